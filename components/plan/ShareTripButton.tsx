import { t } from '@lingui/core/macro';
import Share from 'lucide-react-native/icons/share';
import { useEffect, useEffectEvent, useRef } from 'react';

import { IconButton } from '@/components/ui/IconButton';
import { useEngine } from '@/hooks/useEngine';
import { useServices } from '@/hooks/useServices';
import { useShowToast } from '@/hooks/useShowToast';
import { useTripAdvice } from '@/hooks/useTripAdvice';
import type { Trip } from '@/models/trips/records';

import { buildShareText } from './shareText';

/** A header button that shares the trip, its plan and its verdict as text. Pressed during the search, it waits. */
export function ShareTripButton({ trip }: { trip: Trip }) {
  const engine = useEngine();
  const services = useServices();
  const showToast = useShowToast();
  const isSharePendingRef = useRef(false);
  const { assessment, advice, isSearching } = useTripAdvice(trip);

  async function shareTrip() {
    isSharePendingRef.current = isSearching;
    if (isSearching) return showToast(t`Finishing your plan first…`);
    try {
      const outcome = await services.shareText(buildShareText(engine, trip, assessment, advice));
      if (outcome === 'copied') showToast(t`Trip copied. Paste it into a message.`);
    } catch {
      showToast(t`The trip could not be shared. Please try again.`);
    }
  }

  const sharePendingTrip = useEffectEvent(shareTrip);
  useEffect(() => {
    if (!isSearching && isSharePendingRef.current) void sharePendingTrip();
  }, [isSearching]);

  if (assessment.kind === 'no_legs') return null;
  return <IconButton icon={Share} label={t`Share trip`} onPress={shareTrip} />;
}
