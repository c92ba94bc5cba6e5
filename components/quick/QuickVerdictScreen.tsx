import { useRouter } from 'expo-router';
import { useMemo, useState } from 'react';
import * as v from 'valibot';

import { DiscardGuard } from '@/components/navigation/DiscardGuard';
import { describeInputError } from '@/components/trips/inputErrorText';
import { SaveBar } from '@/components/trips/SaveBar';
import { ListCard } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { TRIP_DEFAULTS } from '@/constants/tripDefaults';
import { useEngine } from '@/hooks/useEngine';
import { useStopList } from '@/hooks/useStopList';
import { useToday } from '@/hooks/useToday';
import { useTrack } from '@/hooks/useTrack';
import { useTripActions } from '@/hooks/useTripActions';
import { useAdvice } from '@/hooks/useTripAdvice';
import { travelDateSchema } from '@/models/store/inputSchemas';
import type { EditResult } from '@/models/store/types';
import type { LegDraft, QuickAssumptions } from '@/models/trips/types';
import { addIsoDays } from '@/utils/dates';

import { AssumptionFields } from './AssumptionFields';
import { QuickResult } from './QuickResult';
import { QuickSummary } from './QuickSummary';
import { StopChips } from './StopChips';
import { StopRefusalNotice } from './StopRefusalNotice';
import { StopRow } from './StopRow';
import { suggestTripName } from './tripName';

const DEFAULT_DAYS_UNTIL_START = 28;
const NO_LEGS: readonly LegDraft[] = [];

export function QuickVerdictScreen() {
  const engine = useEngine();
  const router = useRouter();
  const track = useTrack();
  const today = useToday();
  const { createTrip } = useTripActions();
  const { stops, refusal, addStop, updateStop, moveStopUp, removeStop } = useStopList();
  const [saveResult, setSaveResult] = useState<EditResult | null>(null);
  const [assumptions, setAssumptions] = useState<QuickAssumptions>({
    startDate: addIsoDays(today, DEFAULT_DAYS_UNTIL_START),
    adults: 1,
    children: 0,
    infants: 0,
    seatedInfants: 0,
    passClass: 'ordinary',
  });

  const startDateError = describeInputError(v.safeParse(travelDateSchema, assumptions.startDate).issues?.[0]);
  const trip = useMemo(
    () => (startDateError ? null : engine.buildQuickTrip(stops, assumptions)),
    [engine, stops, assumptions, startDateError],
  );
  const routedTrip = trip?.kind === 'routed' ? trip : null;
  const fields = { ...TRIP_DEFAULTS, startDate: today, ...routedTrip?.settings };
  const state = useAdvice(routedTrip?.legs ?? NO_LEGS, fields);

  function saveTrip() {
    const result = createTrip({ ...fields, name: suggestTripName(engine.listStopCities(stops)) }, routedTrip?.legs);
    setSaveResult(result);
    if (result.kind === 'refused') return;
    track({ name: 'trip_created', origin: 'quick_verdict' });
    router.replace({ pathname: '/trips/[tripId]', params: { tripId: result.tripId } });
  }

  const lastStop = stops.at(-1);
  const prompt = lastStop
    ? `Where next from ${engine.getStation(lastStop.stationId).nameEn}?`
    : 'Start where you land.';

  const footer = state.assessment.kind === 'judged' && (
    <>
      <QuickSummary settings={fields} state={state} outcome={state.assessment.verdict.outcome} />
      <SaveBar label="Save as a trip" result={saveResult} onSave={saveTrip} />
    </>
  );

  return (
    <Screen title="Quick verdict" footer={footer}>
      <Section title="Tap your stops in order" hint={prompt}>
        <StopChips onAdd={addStop} />
        {refusal && <StopRefusalNotice refusal={refusal} />}
        {trip?.kind === 'no_route' && (
          <Notice
            tone="negative"
            title={`We have no fare from ${trip.from.nameEn} to ${trip.to.nameEn}`}
            message="Remove one of them to see a verdict. Once you save the trip, you can add that leg and enter its fare yourself."
          />
        )}
      </Section>
      {stops.length > 0 && (
        <Section title="Your stops" hint={stops.length === 1 ? 'Add one more to see a verdict.' : undefined}>
          <ListCard>
            {stops.map((stop, index) => (
              <StopRow
                key={index}
                stop={stop}
                index={index}
                onChange={(changes) => updateStop(index, changes)}
                onMoveUp={() => moveStopUp(index)}
                onRemove={() => removeStop(index)}
              />
            ))}
          </ListCard>
        </Section>
      )}
      <Section title="When and who">
        <AssumptionFields
          assumptions={assumptions}
          startDateError={startDateError}
          onChange={(changes) => setAssumptions({ ...assumptions, ...changes })}
        />
      </Section>
      <QuickResult settings={fields} state={state} />
      <DiscardGuard hasUnsavedChanges={stops.length > 1 && saveResult?.kind !== 'done'} />
    </Screen>
  );
}
