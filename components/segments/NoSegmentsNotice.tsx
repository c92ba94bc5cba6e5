import { t } from '@lingui/core/macro';

import { Notice } from '@/components/ui/Notice';
import { formatNoRouteReason } from '@/components/wording/noRouteText';
import type { NoRouteReason, SegmentSearch } from '@/models/segments/types';

function formatTitle({ kind }: NoRouteReason): string {
  switch (kind) {
    case 'not_linked':
    case 'missing_fare':
      return t`This route isn't covered yet`;
    case 'filtered_out':
      return t`No route found`;
    case 'not_running':
      return t`Not running on this day`;
    case 'before_fares':
      return t`No fares for this day`;
  }
}

/** Says why a search has no ways to go. The station fields report `same_station`, so that renders nothing here. */
export function NoSegmentsNotice({ search }: { search: SegmentSearch }) {
  switch (search.kind) {
    case 'found':
    case 'same_station':
      return null;
    case 'unknown_station':
      return <Notice tone="caution" title={t`Station not found`} message={t`Choose the station again.`} />;
    case 'no_route':
      return <Notice tone="caution" title={formatTitle(search.reason)} message={formatNoRouteReason(search.reason)} />;
  }
}
