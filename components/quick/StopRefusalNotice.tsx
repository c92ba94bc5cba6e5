import { Notice } from '@/components/ui/Notice';
import { useEngine } from '@/hooks/useEngine';
import type { StopRefusal } from '@/hooks/useStopList';

export function StopRefusalNotice({ refusal }: { refusal: StopRefusal }) {
  const { getStation } = useEngine();
  if (refusal.kind === 'limit') {
    return <Notice tone="negative" message={`A quick verdict takes up to ${refusal.maxStopCount} stops.`} />;
  }

  const { nameEn } = getStation(refusal.stationId);
  return <Notice tone="negative" message={`${nameEn} is already your last stop. To stay longer, add nights.`} />;
}
