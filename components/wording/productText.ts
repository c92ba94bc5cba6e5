import type { Product } from '@/models/passes/types';
import type { EvaluatedStopoverTicket, ValidPurchase } from '@/models/trips/evaluation/types';
import { getLocalName, i18n, translateContent } from '@/utils/i18n';

/** Says what tells `product` from the others of its family: "5 days", "24 hours", "round trip". */
export function formatProductVariant(product: Product): string {
  if (product.kind === 'visitor_ticket') {
    if (product.section) return translateContent(product.section);
    return product.isRoundTrip ? i18n._('round trip') : i18n._('one way');
  }
  const { days, hours, dayType } = product;
  if (dayType) return dayType === 'weekday' ? i18n._('one weekday') : i18n._('one weekend day or holiday');
  const { maxTravelDays } = product.family;
  if (maxTravelDays) return i18n._('any {maxTravelDays} of {days} days', { maxTravelDays, days });
  if (hours) return i18n._('{hours} hours', { hours });
  return i18n._('{days, plural, one {# day} other {# days}}', { days });
}

export function formatProductName(product: Product): string {
  const name = translateContent(product.family.name);
  if (product.kind === 'visitor_ticket' && product.family.products.length === 1) return name;
  return i18n._('{name}, {variant}', { name, variant: formatProductVariant(product) });
}

function formatStopoverTicketName(ticket: EvaluatedStopoverTicket): string {
  const ends = { from: getLocalName(ticket.from), to: getLocalName(ticket.to) };
  return ticket.isCircular
    ? i18n._('Circular ticket from {from}', ends)
    : i18n._('Stopover ticket, {from} to {to}', ends);
}

export function formatPurchaseName(purchase: ValidPurchase): string {
  return purchase.kind === 'stopover_ticket' ? formatStopoverTicketName(purchase) : formatProductName(purchase.product);
}
