import { Notice } from '@/components/ui/Notice';
import { useEngine } from '@/hooks/useEngine';
import type { StopRefusal } from '@/hooks/useStopList';

interface StopRefusalNoticeProps {
  refusal: StopRefusal;
  onAdd: (stationId: string) => void;
}

export function StopRefusalNotice({ refusal, onAdd }: StopRefusalNoticeProps) {
  const { getStation } = useEngine();
  if (refusal.kind === 'limit') {
    return <Notice tone="negative" message={`A quick verdict takes up to ${refusal.maxStopCount} stops.`} />;
  }

  const { nameEn } = getStation(refusal.stationId);
  if (refusal.kind === 'repeated') {
    return <Notice tone="negative" message={`${nameEn} is already your last stop. To stay longer, add nights.`} />;
  }

  const nearestStation = getStation(refusal.nearestCoveredStationId);
  return (
    <Notice
      tone="caution"
      title="This route isn't covered yet"
      message={`We have no fares to ${nameEn}. The nearest covered station is ${nearestStation.nameEn}. Once you save the trip, you can add the rest and enter its fare yourself.`}
      action={{ label: `Add ${nearestStation.nameEn} instead`, onPress: () => onAdd(nearestStation.id) }}
    />
  );
}
