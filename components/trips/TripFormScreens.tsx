import { t } from '@lingui/core/macro';
import { useRouter } from 'expo-router';
import { useState } from 'react';

import type { LegPrefill } from '@/components/legs/legPrefill';
import { MissingTripScreen } from '@/components/navigation/MissingScreen';
import { TRIP_DEFAULTS } from '@/constants/tripDefaults';
import { useLegs } from '@/hooks/useLegs';
import { useToday } from '@/hooks/useToday';
import { useTrack } from '@/hooks/useTrack';
import { useTrip } from '@/hooks/useTrip';
import { useTripActions } from '@/hooks/useTripActions';
import type { TripFields } from '@/models/store/types';

import { TripForm } from './TripForm';

/** With `legPrefill.from`, saving continues to the leg editor instead of the trip. */
export function NewTripScreen({ legPrefill }: { legPrefill: LegPrefill }) {
  const router = useRouter();
  const { createTrip } = useTripActions();
  const track = useTrack();
  const [initialFields] = useState({ ...TRIP_DEFAULTS, name: '', startDate: useToday() });

  function saveTrip(changes: Partial<TripFields>) {
    const result = createTrip({ ...initialFields, ...changes });
    if (result.kind === 'refused') return result;
    track({ name: 'trip_created', origin: 'form' });
    const { tripId } = result;
    router.replace(
      legPrefill.from
        ? { pathname: '/trips/[tripId]/legs/new', params: { ...legPrefill, tripId } }
        : { pathname: '/trips/[tripId]', params: { tripId } },
    );
    return result;
  }

  return <TripForm title={t`New trip`} initialFields={initialFields} onSave={saveTrip} />;
}

export function EditTripScreen({ tripId }: { tripId: string }) {
  const router = useRouter();
  const { updateTrip } = useTripActions();
  const trip = useTrip(tripId);
  const legs = useLegs(tripId);
  if (!trip) return <MissingTripScreen />;

  function saveTrip(changes: Partial<TripFields>) {
    const result = updateTrip(tripId, changes);
    if (result.kind === 'done') router.dismissTo({ pathname: '/trips/[tripId]', params: { tripId } });
    return result;
  }

  return <TripForm title={t`Edit trip`} initialFields={trip} hasLegs={legs.length > 0} onSave={saveTrip} />;
}
