import Share from 'lucide-react-native/icons/share';

import { IconButton } from '@/components/ui/IconButton';
import { useServices } from '@/hooks/useServices';
import { useShowToast } from '@/hooks/useShowToast';
import { useTrip } from '@/hooks/useTrip';
import { useTripPlan } from '@/hooks/useTripPlan';
import type { Trip } from '@/models/trips/types';

import { buildShareText } from './shareText';

function ShareButton({ trip }: { trip: Trip }) {
  const services = useServices();
  const showToast = useShowToast();
  const { legs, result, planState } = useTripPlan(trip);

  async function shareTrip() {
    const text = buildShareText(trip, legs, result, planState?.kind === 'done' ? planState.result : null);
    try {
      if ((await services.shareText(text)) === 'copied') showToast('Trip copied. Paste it into a message.');
    } catch {
      showToast('The trip could not be shared. Please try again.');
    }
  }

  return <IconButton icon={Share} label="Share trip" disabled={planState?.kind === 'running'} onPress={shareTrip} />;
}

/** A header button that shares the trip, its verdict and its plan as text. */
export function ShareTripButton({ tripId }: { tripId: string }) {
  const trip = useTrip(tripId);
  return trip ? <ShareButton trip={trip} /> : null;
}
