import { valibotResolver } from '@hookform/resolvers/valibot';
import { useRouter } from 'expo-router';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import TrainFront from 'lucide-react-native/icons/train-front';
import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';

import { DiscardGuard } from '@/components/navigation/DiscardGuard';
import { NoSegmentsNotice } from '@/components/segments/NoSegmentsNotice';
import { type EndpointPair, EndpointPairFields, isSameEndpoint } from '@/components/stations/EndpointPairFields';
import { findEndpoint } from '@/components/stations/findEndpoint';
import { SaveBar } from '@/components/trips/SaveBar';
import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { useEngine } from '@/hooks/useEngine';
import { useLegRoutes } from '@/hooks/useLegRoutes';
import { useShowToast } from '@/hooks/useShowToast';
import type { EditResult } from '@/models/store/types';
import type { Trip } from '@/models/trips/types';

import { buildOwnFareDrafts, buildRouteDrafts, type LegDrafts } from './legDrafts';
import {
  getKindForEndpoints,
  getRoutesInput,
  hasTypedName,
  legFormSchema,
  type LegFormValues,
  type ParsedLegForm,
} from './legFormValues';
import { OwnFareFields } from './OwnFareFields';
import { RouteFields } from './RouteFields';
import { ScheduleFields } from './ScheduleFields';

interface LegFormProps {
  title: string;
  trip: Trip;
  initialValues: LegFormValues;
  onSave: (drafts: LegDrafts) => EditResult;
}

const USER_EDIT = { shouldDirty: true, shouldValidate: true };

export function LegForm({ title, trip, initialValues, onSave }: LegFormProps) {
  const router = useRouter();
  const engine = useEngine();
  const showToast = useShowToast();
  const [saveResult, setSaveResult] = useState<EditResult | null>(null);
  const { control, formState, handleSubmit, setValue } = useForm<LegFormValues, unknown, ParsedLegForm>({
    defaultValues: initialValues,
    resolver: valibotResolver(legFormSchema),
    mode: 'onChange',
  });
  const values = useWatch({ control }) as LegFormValues;
  const routes = useLegRoutes(getRoutesInput(values, trip), initialValues.segmentId);
  const { kind, from, to } = values;

  function changeEndpoints(endpoints: EndpointPair) {
    setValue('kind', getKindForEndpoints(values, endpoints), USER_EDIT);
    setValue('from', endpoints.from, USER_EDIT);
    setValue('to', endpoints.to, USER_EDIT);
    setValue('segmentId', null, USER_EDIT);
  }

  function replaceStation(oldStationId: string, newStationId: string) {
    const endpoint = findEndpoint(engine, newStationId);
    changeEndpoints(from?.stationId === oldStationId ? { from: endpoint, to } : { from, to: endpoint });
  }

  function saveLeg(form: ParsedLegForm) {
    const drafts =
      form.kind === 'own_fare'
        ? buildOwnFareDrafts(form)
        : routes.segment && buildRouteDrafts(routes.segment, routes.returnSegment);
    if (!drafts) return;
    const result = onSave(drafts);
    setSaveResult(result);
    if (result.kind === 'refused') return;
    showToast(drafts.inbound ? 'Both legs saved' : 'Leg saved');
    router.dismissTo({ pathname: '/trips/[tripId]', params: { tripId: trip.id } });
  }

  const canSave =
    kind === 'route' ? routes.segment !== null && !routes.isReturnUnpriced : from && to && !isSameEndpoint(from, to);
  const footer = <SaveBar label="Save leg" result={saveResult} isDisabled={!canSave} onSave={handleSubmit(saveLeg)} />;
  const ownFareButton = (
    <Button
      variant="secondary"
      label="Enter the fare myself"
      icon={PencilLine}
      onPress={() => setValue('kind', 'own_fare', USER_EDIT)}
    />
  );
  const hasNoRoutes = routes.search !== null && routes.search.kind !== 'same_station' && routes.choices.length === 0;

  return (
    <Screen title={title} footer={footer}>
      <EndpointPairFields from={from} to={to} allowsTypedNames onChange={changeEndpoints} />
      {routes.search && <NoSegmentsNotice search={routes.search} onReplaceStation={replaceStation} />}
      {hasNoRoutes && ownFareButton}
      {kind === 'own_fare' && <OwnFareFields control={control} hasChildren={trip.children > 0} />}
      <ScheduleFields control={control} trip={trip} routes={routes} />
      {routes.choices.length > 0 && (
        <RouteFields
          routes={routes}
          onSegmentChange={(segmentId) => setValue('segmentId', segmentId, USER_EDIT)}
          onSeatChange={(seat) => setValue('seat', seat, USER_EDIT)}
        />
      )}
      {kind === 'route' && !hasNoRoutes && ownFareButton}
      {kind === 'own_fare' && !hasTypedName(values) && (
        <Button
          variant="secondary"
          label="Look up trains instead"
          icon={TrainFront}
          onPress={() => setValue('kind', 'route', USER_EDIT)}
        />
      )}
      <DiscardGuard hasUnsavedChanges={formState.isDirty && saveResult?.kind !== 'done'} />
    </Screen>
  );
}
