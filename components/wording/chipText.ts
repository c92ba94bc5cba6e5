import type { LegChip, RefusalReason, ValidPurchase } from '@/models/trips/evaluation/types';
import { i18n, translateContent } from '@/utils/i18n';
import { formatYen } from '@/utils/money';

/** Names `purchase` without its length or its stations. */
export function formatShortPurchaseName(purchase: ValidPurchase): string {
  if (purchase.kind !== 'stopover_ticket') return translateContent(purchase.product.family.name);
  return purchase.isCircular ? i18n._('Circular ticket') : i18n._('Stopover ticket');
}

export function formatChip(chip: LegChip): string {
  switch (chip.kind) {
    case 'ic':
      return i18n._('IC card OK');
    case 'ic_and_express_ticket':
      return i18n._('IC + express ticket');
    case 'ticket':
      return i18n._('Ticket needed');
    case 'covered':
      return i18n._('Pass covers');
    case 'partial':
      return i18n._('Pass + {amount}', { amount: formatYen(chip.owedYen) });
    case 'not_covered':
      return i18n._('Not on pass');
    case 'outside_window':
      return i18n._('Outside the pass window');
    case 'paid_by': {
      const name = formatShortPurchaseName(chip.purchase);
      return chip.owedYen === 0 ? name : i18n._('{name} + {amount}', { name, amount: formatYen(chip.owedYen) });
    }
    case 'walk':
      return i18n._('{minutes, plural, one {Walk, about # minute} other {Walk, about # minutes}}', {
        minutes: chip.minutes,
      });
  }
}

/** Says in one sentence why a pass does not pay. */
export function describeRefusalReason(reason: RefusalReason): string {
  switch (reason) {
    case 'other_operator':
      return i18n._('The pass does not include this operator.');
    case 'outside_area':
      return i18n._('This line or stretch is outside the pass’s area.');
    case 'outside_days':
      return i18n._('The pass is not valid on this day.');
    case 'not_collected':
      return i18n._('You will not have collected the pass yet.');
    case 'excluded_train':
      return i18n._('The pass does not include this train.');
    case 'seat_class':
      return i18n._('The pass does not include this kind of seat.');
    case 'reservations_used':
      return i18n._('The pass’s free seat reservations are used on other rides.');
    case 'round_trip_used':
      return i18n._('The pass includes this stretch only once each way, outward first.');
    case 'travel_days_used':
      return i18n._('The pass’s travel days are used on other days.');
    case 'pass_through_only':
      return i18n._('On this railway, the pass is valid only for a ride that connects two JR lines.');
    case 'no_saving':
      return i18n._('An ordinary ticket costs no more than the pass’s extra charge here.');
  }
}
