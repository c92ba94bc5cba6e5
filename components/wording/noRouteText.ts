import type { NoRouteReason } from '@/models/segments/types';
import { i18n } from '@/utils/i18n';

import { formatMissingFare } from './fareText';

export function formatNoRouteReason(reason: NoRouteReason): string {
  switch (reason.kind) {
    case 'filtered_out':
      return i18n._('You can’t get between these stations on the trains you chose.');
    case 'not_linked':
      return i18n._('None of the railways in Tabifare links these two stations.');
    case 'missing_fare':
      return formatMissingFare(reason.fare);
  }
}
