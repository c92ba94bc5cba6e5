import { plural, t } from '@lingui/core/macro';
import { useState } from 'react';

import { MissingScreen, MissingTripScreen } from '@/components/navigation/MissingScreen';
import { useConfirmSave } from '@/hooks/useConfirmSave';
import { useEngine } from '@/hooks/useEngine';
import { useLegs } from '@/hooks/useLegs';
import { useReportEdit } from '@/hooks/useReportEdit';
import { useTrack } from '@/hooks/useTrack';
import { useTrip } from '@/hooks/useTrip';
import { useTripActions } from '@/hooks/useTripActions';
import { type JourneyDraft, listJourneyLegs, listRoundTrips, type RoundTrip } from '@/models/store/legEdits';
import type { Leg, Trip } from '@/models/trips/records';

import { LegForm } from './LegForm';
import { getNewLegValues, getSavedLegValues } from './legFormValues';
import type { LegPrefill } from './legPrefill';

function listDraftLegs({ outbound, inbound }: RoundTrip<JourneyDraft>) {
  return [outbound, inbound].flatMap(listJourneyLegs);
}

function describeSave(drafts: RoundTrip<JourneyDraft>): string {
  const legCount = listDraftLegs(drafts).length;
  return plural(legCount, { 1: 'Leg saved', 2: 'Both legs saved', other: '# legs saved' });
}

export function NewLegScreen({ tripId, prefill }: { tripId: string; prefill: LegPrefill }) {
  const engine = useEngine();
  const { addLegs } = useTripActions();
  const confirmSave = useConfirmSave();
  const track = useTrack();
  const trip = useTrip(tripId);
  const lastLeg = useLegs(tripId).at(-1);
  if (!trip) return <MissingTripScreen />;

  function saveLegs(drafts: RoundTrip<JourneyDraft>) {
    const result = addLegs(tripId, listDraftLegs(drafts));
    if (result.kind === 'refused') return result;
    track({ name: 'leg_added', kind: drafts.outbound.leg.kind });
    void confirmSave(describeSave(drafts));
    return result;
  }

  const initialValues = getNewLegValues(engine, trip, lastLeg, prefill);
  return <LegForm title={t`Add leg`} trip={trip} initialValues={initialValues} onSave={saveLegs} />;
}

function SavedLegForm({ trip, leg }: { trip: Trip; leg: Leg }) {
  const engine = useEngine();
  const { updateRoundTrip } = useTripActions();
  const confirmSave = useConfirmSave();
  const reportEdit = useReportEdit();
  const legs = useLegs(trip.id);
  // The legs as they were when the form opened. Another tab may change them before it is saved.
  const [{ opened, isReturn }] = useState(() => {
    const roundTrip = listRoundTrips(legs).find(({ outbound }) => outbound === leg);
    return { opened: roundTrip ?? { outbound: leg, inbound: null }, isReturn: !roundTrip };
  });

  function saveLegs(drafts: RoundTrip<JourneyDraft>) {
    const result = updateRoundTrip(opened, drafts);
    if (result.kind === 'refused') return result;
    if (opened.inbound && !drafts.inbound) reportEdit(result, t`Return deleted`);
    else void confirmSave(describeSave(drafts));
    return result;
  }

  return (
    <LegForm
      title={t`Edit leg`}
      trip={trip}
      initialValues={{ ...getSavedLegValues(engine, trip, opened.outbound), returnDate: opened.inbound?.date ?? null }}
      savedReturn={opened.inbound}
      isReturn={isReturn}
      onSave={saveLegs}
    />
  );
}

export function EditLegScreen({ tripId, legId }: { tripId: string; legId: string }) {
  const trip = useTrip(tripId);
  const leg = useLegs(tripId).find(({ id }) => id === legId);
  if (!trip) return <MissingTripScreen />;
  if (leg) return <SavedLegForm trip={trip} leg={leg} />;
  const tripName = trip.name;
  return <MissingScreen title={t`This leg is no longer here`} message={t`It was deleted from “${tripName}”.`} />;
}
