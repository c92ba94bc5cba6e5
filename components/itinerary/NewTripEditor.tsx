import { t } from '@lingui/core/macro';
import { useRouter } from 'expo-router';
import { useMemo, useState } from 'react';
import * as v from 'valibot';

import { DiscardGuard } from '@/components/navigation/DiscardGuard';
import { describeInputError } from '@/components/trips/inputErrorText';
import { isTravelDate } from '@/components/trips/isTravelDate';
import { SaveBar } from '@/components/trips/SaveBar';
import { Section } from '@/components/ui/Section';
import { TRIP_DEFAULTS } from '@/constants/tripDefaults';
import { useEngine } from '@/hooks/useEngine';
import { useItineraryDraft } from '@/hooks/useItineraryDraft';
import { useToday } from '@/hooks/useToday';
import { useTrack } from '@/hooks/useTrack';
import { useTripActions } from '@/hooks/useTripActions';
import type { ConnectionRecord, Stay } from '@/models/itinerary/types';
import { travelDateSchema } from '@/models/store/inputSchemas';
import type { EditResult } from '@/models/store/types';
import type { Party } from '@/models/trips/records';
import { addIsoDays, type IsoDate } from '@/utils/dates';

import { AssumptionFields, type Assumptions } from './editor/AssumptionFields';
import type { Annotations } from './editor/editorTypes';
import { StopEditor } from './editor/StopEditor';
import { suggestTripName } from './tripName';

interface NewTripEditorProps {
  title: string;
  origin: 'quick_verdict' | 'paste';
  /** What the editor opens with. */
  initial?: {
    stays: readonly Stay[];
    records: readonly ConnectionRecord[];
    startDate: IsoDate | undefined;
    party: Partial<Party> | null;
  };
  annotations?: Annotations;
}

const DEFAULT_DAYS_UNTIL_START = 28;

/** The stop editor for a trip that is not saved yet. */
export function NewTripEditor({ title, origin, initial, annotations }: NewTripEditorProps) {
  const engine = useEngine();
  const router = useRouter();
  const track = useTrack();
  const today = useToday();
  const { createTrip } = useTripActions();
  const [saveResult, setSaveResult] = useState<EditResult | null>(null);
  const [assumptions, setAssumptions] = useState<Assumptions>({
    ...TRIP_DEFAULTS,
    ...initial?.party,
    startDate: initial?.startDate ?? addIsoDays(today, DEFAULT_DAYS_UNTIL_START),
  });
  const draft = useItineraryDraft(() => engine.buildItinerary(initial?.stays ?? [], assumptions, initial?.records));
  const { stays, legs, startDate } = draft.itinerary;
  const startDateError = describeInputError(v.safeParse(travelDateSchema, assumptions.startDate).issues?.[0]);

  const fields = useMemo(() => {
    const settings = { ...TRIP_DEFAULTS, ...assumptions, startDate };
    return { ...settings, ...engine.findCheapestPassWindow(legs, settings) };
  }, [engine, assumptions, startDate, legs]);

  /** While the typed date is invalid, the itinerary keeps the last valid one. */
  function changeAssumptions(changes: Partial<Assumptions>) {
    const { startDate: typedDate, passClass } = { ...assumptions, ...changes };
    const settings = { startDate: isTravelDate(typedDate) ? typedDate : startDate, passClass };
    setAssumptions({ ...assumptions, ...changes });
    if (settings.startDate !== startDate || passClass !== assumptions.passClass) draft.changeSettings(settings);
  }

  function saveTrip() {
    const result = createTrip({ ...fields, name: suggestTripName(engine.outlineTrip(stays)) }, legs);
    setSaveResult(result);
    if (result.kind === 'refused') return;
    track({ name: 'trip_created', origin });
    router.replace({ pathname: '/trips/[tripId]', params: { tripId: result.tripId } });
  }

  const saveLabel = startDateError ? t`Check the start date` : t`Save as a trip`;
  const saveBar = legs.length > 0 && (
    <SaveBar label={saveLabel} result={saveResult} isDisabled={Boolean(startDateError)} onSave={saveTrip} />
  );
  return (
    <>
      <StopEditor title={title} draft={draft} trip={fields} annotations={annotations} saveBar={saveBar}>
        <Section title={t`When and who`}>
          <AssumptionFields assumptions={assumptions} startDateError={startDateError} onChange={changeAssumptions} />
        </Section>
      </StopEditor>
      <DiscardGuard hasUnsavedChanges={legs.length > 0 && saveResult?.kind !== 'done'} />
    </>
  );
}
