import { Notice } from '@/components/ui/Notice';
import { formatNoRouteReason } from '@/components/wording/noRouteText';
import { useEngine } from '@/hooks/useEngine';
import type { SegmentSearch } from '@/models/segments/types';

interface NoSegmentsNoticeProps {
  search: SegmentSearch;
  /** When given, the notice offers to replace a destination without fares with its nearest covered station. */
  onReplaceStation?: (stationId: string, nearestCoveredStationId: string) => void;
}

/** Says why a search has no ways to go. StationPairFields reports `same_station`, so that renders nothing here. */
export function NoSegmentsNotice({ search, onReplaceStation }: NoSegmentsNoticeProps) {
  const { getStation } = useEngine();
  switch (search.kind) {
    case 'found':
    case 'same_station':
      return null;
    case 'unknown_station':
      return <Notice tone="caution" title="Station not found" message="Choose the station again." />;
    case 'no_route':
      return <Notice tone="caution" title="No route found" message={formatNoRouteReason(search.reason)} />;
    case 'not_covered': {
      const { stationId, nearestCoveredStationId } = search;
      const nearestName = getStation(nearestCoveredStationId).nameEn;
      return (
        <Notice
          tone="caution"
          title="This route isn't covered yet"
          message={`Tabifare has no fares for ${getStation(stationId).nameEn}. The nearest covered station is ${nearestName}.`}
          action={
            onReplaceStation && {
              label: `Use ${nearestName} instead`,
              onPress: () => onReplaceStation(stationId, nearestCoveredStationId),
            }
          }
        />
      );
    }
  }
}
