/** The wording that the Plan screen and the shared text have in common. */

import type { PaymentMix, PlanReroute, Purchase } from '@/models/plan/types';
import { formatDate } from '@/utils/dates';
import { formatFare } from '@/utils/money';
import { formatCount, formatMinutes } from '@/utils/text';

export function formatTotal({ totalYen, estimateReasons }: Pick<PaymentMix, 'totalYen' | 'estimateReasons'>): string {
  return formatFare(totalYen, estimateReasons.length > 0);
}

export function formatPurchaseDates({ kind, startDate, endDate }: Purchase): string {
  if (startDate === endDate) return `Use on ${formatDate(startDate)}`;
  if (kind === 'airport_ticket') return `Use on ${formatDate(startDate)} and ${formatDate(endDate)}`;
  return `Start on ${formatDate(startDate)}, valid to ${formatDate(endDate)}`;
}

/** Names the passes of a mix and counts its tickets: "5-day Kansai WIDE Area Pass + 2 stopover tickets". */
export function summarizePurchases(purchases: readonly Purchase[]): string {
  const countKind = (kind: Purchase['kind'], noun: string) => {
    const count = purchases.filter((purchase) => purchase.kind === kind).length;
    return count > 0 ? [formatCount(count, noun)] : [];
  };
  const passNames = purchases.filter(({ kind }) => kind === 'pass').map(({ name }) => name);
  const items = [
    ...(passNames.length > 3 ? [`${passNames.length} passes`] : passNames),
    ...countKind('stopover_ticket', 'stopover ticket'),
    ...countKind('airport_ticket', 'airport ticket'),
  ];
  return items.length > 0 ? items.join(' + ') : 'Single fares';
}

export function formatRerouteCost({ addedMinutes, addedChangeCount }: PlanReroute): string {
  const time = `about ${formatMinutes(Math.abs(addedMinutes))} ${addedMinutes > 0 ? 'longer' : 'quicker'}`;
  const changes = formatCount(Math.abs(addedChangeCount), addedChangeCount > 0 ? 'extra change' : 'fewer change');
  return `${addedMinutes === 0 ? 'no slower' : time}, ${addedChangeCount === 0 ? 'no extra change' : changes} of train`;
}

export function listRerouteRides({ rides }: PlanReroute): string[] {
  return rides.map(({ trainName, fromName, toName }) => `${trainName}: ${fromName} to ${toName}`);
}
