import type { NoRouteReason } from '@/models/segments/types';
import { formatDate } from '@/utils/dates';
import { i18n } from '@/utils/i18n';

import { formatClosure } from './closureText';
import { formatMissingFare } from './fareText';

export function formatNoRouteReason(reason: NoRouteReason): string {
  switch (reason.kind) {
    case 'filtered_out':
      return i18n._('You can’t get between these stations on the trains you chose.');
    case 'not_linked':
      return i18n._('No train, bus or ferry in Tabifare links these two places.');
    case 'not_running':
      return formatClosure(reason.closure);
    case 'before_fares':
      return i18n._('We hold no fares for this journey before {date}.', {
        date: formatDate(reason.firstDate, 'dayMonthYear'),
      });
    case 'missing_fare':
      return formatMissingFare(reason.fare);
  }
}
