import Share from 'lucide-react-native/icons/share';

import { IconButton } from '@/components/ui/IconButton';
import { useServices } from '@/hooks/useServices';
import { useShowToast } from '@/hooks/useShowToast';
import { useTripPlan } from '@/hooks/useTripPlan';
import type { Trip } from '@/models/trips/types';

import { buildShareText } from './shareText';

/** A header button that shares the trip and its verdict as text, with the plan once that has been found. */
export function ShareTripButton({ trip }: { trip: Trip }) {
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

  if (legs.length === 0) return null;
  return <IconButton icon={Share} label="Share trip" onPress={shareTrip} />;
}
