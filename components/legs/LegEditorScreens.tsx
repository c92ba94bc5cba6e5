import { MissingScreen, MissingTripScreen } from '@/components/navigation/MissingScreen';
import { useEngine } from '@/hooks/useEngine';
import { useLegs } from '@/hooks/useLegs';
import { useTrack } from '@/hooks/useTrack';
import { useTrip } from '@/hooks/useTrip';
import { useTripActions } from '@/hooks/useTripActions';

import type { LegDrafts } from './legDrafts';
import { LegForm } from './LegForm';
import { getNewLegValues, getSavedLegValues } from './legFormValues';
import type { LegPrefill } from './legPrefill';

export function NewLegScreen({ tripId, prefill }: { tripId: string; prefill: LegPrefill }) {
  const engine = useEngine();
  const { addLegs } = useTripActions();
  const track = useTrack();
  const trip = useTrip(tripId);
  const lastLeg = useLegs(tripId).at(-1);
  if (!trip) return <MissingTripScreen />;

  function saveLegs({ outbound, inbound }: LegDrafts) {
    const result = addLegs(tripId, inbound ? [outbound, inbound] : [outbound]);
    if (result.kind === 'done') track({ name: 'leg_added', kind: outbound.kind });
    return result;
  }

  const initialValues = getNewLegValues(engine, trip, lastLeg, prefill);
  return <LegForm title="Add leg" trip={trip} initialValues={initialValues} onSave={saveLegs} />;
}

export function EditLegScreen({ tripId, legId }: { tripId: string; legId: string }) {
  const engine = useEngine();
  const { addLegs, updateLeg } = useTripActions();
  const trip = useTrip(tripId);
  const leg = useLegs(tripId).find(({ id }) => id === legId);
  if (!trip) return <MissingTripScreen />;
  if (!leg) return <MissingScreen title="This leg is no longer here" message={`It was deleted from “${trip.name}”.`} />;
  const { isReturn } = leg;

  function saveLegs({ outbound, inbound }: LegDrafts) {
    const result = updateLeg(legId, { ...outbound, isReturn });
    return result.kind === 'done' && inbound ? addLegs(tripId, [inbound]) : result;
  }

  const initialValues = getSavedLegValues(engine, trip, leg);
  return <LegForm title="Edit leg" trip={trip} initialValues={initialValues} onSave={saveLegs} />;
}
