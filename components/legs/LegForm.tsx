import { valibotResolver } from '@hookform/resolvers/valibot';
import { t } from '@lingui/core/macro';
import { useRouter } from 'expo-router';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import TrainFront from 'lucide-react-native/icons/train-front';
import { memo, type ReactNode, useEffect, useMemo, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';

import { DiscardGuard } from '@/components/navigation/DiscardGuard';
import { NoSegmentsNotice } from '@/components/segments/NoSegmentsNotice';
import { type OwnFareSuggestion, TravelHints } from '@/components/segments/TravelHints';
import { type EndpointPair, EndpointPairFields } from '@/components/stations/EndpointPairFields';
import { isTravelDate } from '@/components/trips/isTravelDate';
import { SaveBar } from '@/components/trips/SaveBar';
import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { useEngine } from '@/hooks/useEngine';
import { useLegRoutes } from '@/hooks/useLegRoutes';
import { useLegs } from '@/hooks/useLegs';
import { useTripPasses } from '@/hooks/useTripPasses';
import { type JourneyDraft, listLegStationIds, type RoundTrip } from '@/models/store/legEdits';
import type { EditResult } from '@/models/store/types';
import type { Leg, Trip } from '@/models/trips/records';

import { LastStretchField } from './LastStretchField';
import { buildDrafts } from './legDrafts';
import {
  getKindForEndpoints,
  getRoutesInput,
  getStretchFares,
  hasSameEnds,
  hasTypedName,
  legFormSchema,
  type LegFormValues,
  listLastStretches,
  type ParsedLegForm,
} from './legFormValues';
import { OutboundDateField } from './OutboundDateField';
import { OwnFareFields } from './OwnFareFields';
import { ReturnFields } from './ReturnFields';
import { RouteChangeNotice, RouteFields, SelectedSegment } from './RouteFields';

interface LegFormProps {
  title: string;
  trip: Trip;
  initialValues: LegFormValues;
  /** The return that the edited leg already has. */
  savedReturn?: Leg | null;
  /** True when the edited leg is itself the return of another. */
  isReturn?: boolean;
  onSave: (drafts: RoundTrip<JourneyDraft>) => EditResult;
}

const USER_EDIT = { shouldDirty: true, shouldValidate: true };

/** A form that has been saved is about to close, so rendering its fields again would only delay the trip's screen. */
const FormFields = memo(
  function FormFields({ children }: { isSaved: boolean; children: ReactNode }) {
    return children;
  },
  (_previousProps, { isSaved }) => isSaved,
);

export function LegForm({ title, trip, initialValues, savedReturn = null, isReturn, onSave }: LegFormProps) {
  const router = useRouter();
  const engine = useEngine();
  const legs = useLegs(trip.id);
  const { listPassIds } = useTripPasses(trip);
  const contextStationIds = useMemo(() => legs.flatMap(listLegStationIds), [legs]);
  const [saveResult, setSaveResult] = useState<EditResult | null>(null);
  const [isOwnFareRequested, setIsOwnFareRequested] = useState(false);
  const { control, formState, handleSubmit, setValue, trigger } = useForm<LegFormValues, unknown, ParsedLegForm>({
    defaultValues: initialValues,
    resolver: valibotResolver(legFormSchema),
    mode: 'onChange',
  });
  const values = useWatch({ control }) as LegFormValues;
  const { kind, from, to } = values;
  // A saved return keeps its own train or fare until the ends change.
  const keptReturn = hasSameEnds(values, initialValues) ? savedReturn : null;
  const routes = useLegRoutes(getRoutesInput(values, keptReturn), initialValues.segmentId);
  const stretches = routes.segment ? listLastStretches(engine, values, routes.segment) : [];

  // The date of an old trip finds no routes, and its error says why.
  const isInitialDateValid = isTravelDate(initialValues.date);
  useEffect(() => {
    if (!isInitialDateValid) void trigger('date');
  }, [isInitialDateValid, trigger]);

  function changeEndpoints(endpoints: EndpointPair) {
    setValue('kind', getKindForEndpoints(values, endpoints), USER_EDIT);
    setValue('from', endpoints.from, USER_EDIT);
    setValue('to', endpoints.to, USER_EDIT);
    setValue('stretchFares', getStretchFares(values, endpoints), USER_EDIT);
  }

  function changeKind(newKind: LegFormValues['kind']) {
    setIsOwnFareRequested(newKind === 'own_fare');
    setValue('kind', newKind, USER_EDIT);
  }

  function enterSuggestedFare({ mode, adultYen }: OwnFareSuggestion) {
    setValue('mode', mode, USER_EDIT);
    setValue('fareYen', String(adultYen ?? ''), USER_EDIT);
    changeKind('own_fare');
  }

  function saveLeg(form: ParsedLegForm) {
    const drafts = buildDrafts(form, { routes, stretches, keptReturn });
    if (!drafts) return;
    const result = onSave(drafts);
    setSaveResult(result);
    if (result.kind === 'done') router.dismissTo({ pathname: '/trips/[tripId]', params: { tripId: trip.id } });
  }

  const canSave = kind === 'route' ? routes.segment !== null && !routes.isReturnUnpriced : from && to;
  const footer = (
    <>
      {routes.segment && <SelectedSegment segment={routes.segment} />}
      <SaveBar label={t`Save leg`} result={saveResult} isDisabled={!canSave} onSave={handleSubmit(saveLeg)} />
    </>
  );
  const ownFareButton = (
    <Button
      variant="secondary"
      label={t`Enter the fare myself`}
      icon={PencilLine}
      onPress={() => changeKind('own_fare')}
    />
  );
  const travelHints = routes.search && from?.stationId && to?.stationId && (
    <TravelHints
      fromStationId={from.stationId}
      toStationId={to.stationId}
      date={values.date}
      search={routes.search}
      onEnterFare={enterSuggestedFare}
    />
  );
  const isSaved = saveResult?.kind === 'done';
  const hasRoutes = routes.choices.length > 0;
  const hasFailedSearch = routes.search !== null && !hasRoutes;

  return (
    <Screen title={title} footer={footer}>
      <FormFields isSaved={isSaved}>
        <EndpointPairFields
          from={from}
          to={to}
          allowsTypedNames
          allowsSameEndpoint={kind === 'own_fare'}
          contextStationIds={contextStationIds}
          onChange={changeEndpoints}
        />
        {routes.search && !hasRoutes && <NoSegmentsNotice search={routes.search} />}
        {hasFailedSearch && travelHints}
        {hasFailedSearch && ownFareButton}
        {hasRoutes && <RouteChangeNotice routes={routes} />}
        {hasRoutes && stretches.map((props) => <LastStretchField key={props.end} control={control} {...props} />)}
        {kind === 'own_fare' && (
          <OwnFareFields
            control={control}
            hasChildren={trip.children + trip.seatedInfants > 0}
            autoFocus={isOwnFareRequested}
          />
        )}
        <OutboundDateField control={control} trip={trip} />
        {!isReturn && (
          <ReturnFields
            control={control}
            trip={trip}
            routes={routes}
            savedReturn={savedReturn}
            isKept={keptReturn !== null}
          />
        )}
        {hasRoutes && (
          <RouteFields
            routes={routes}
            passIds={listPassIds(values.date)}
            onSegmentChange={(segmentId) => setValue('segmentId', segmentId, USER_EDIT)}
            onSeatChange={(seat) => setValue('seat', seat, USER_EDIT)}
          />
        )}
        {hasRoutes && travelHints}
        {kind === 'route' && !hasFailedSearch && ownFareButton}
        {kind === 'own_fare' && !hasTypedName(values) && (
          <Button
            variant="secondary"
            label={t`Look up trains instead`}
            icon={TrainFront}
            onPress={() => changeKind('route')}
          />
        )}
      </FormFields>
      <DiscardGuard hasUnsavedChanges={formState.isDirty && !isSaved} />
    </Screen>
  );
}
