import { plural, t } from '@lingui/core/macro';

import { formatPurchaseName } from '@/components/wording/productText';
import type { EvaluatedPlan, ValidPurchase } from '@/models/trips/evaluation/types';
import { minBy, sumBy } from '@/utils/collections';

const MAX_JOINED_NAME_LENGTH = 56;

const isPass = ({ kind }: ValidPurchase) => kind === 'pass';

function formatTickets(tickets: readonly ValidPurchase[]): string {
  const ticketCount = tickets.length;
  if (tickets.every((ticket) => ticket.kind === 'stopover_ticket')) {
    return tickets.every(({ isCircular }) => isCircular)
      ? plural(ticketCount, { one: '# circular ticket', other: '# circular tickets' })
      : plural(ticketCount, { one: '# stopover ticket', other: '# stopover tickets' });
  }
  return plural(ticketCount, { one: '# discount ticket', other: '# discount tickets' });
}

/** The most expensive pass leads. A second one is named if the two names fit a headline, and counted otherwise. */
function formatPasses(passes: readonly ValidPurchase[]): string {
  const mainPass = minBy(passes, ({ price }) => -price.partyYen)!;
  const name = formatPurchaseName(mainPass);
  const otherNames = passes.filter((pass) => pass !== mainPass).map(formatPurchaseName);
  const joinedName = [name, ...otherNames].join(' + ');
  const passCount = otherNames.length;
  if (passCount === 0 || joinedName.length <= MAX_JOINED_NAME_LENGTH) return joinedName;
  return `${name} + ${plural(passCount, { one: '# other pass', other: '# other passes' })}`;
}

function formatPlanWithoutPass({ purchases, legs, purchasesYen }: EvaluatedPlan): string {
  const [ticket] = purchases;
  if (!ticket) {
    const hasReroute = legs.some((leg) => leg.kind === 'route' && leg.reroute);
    return hasReroute ? t`Single fares, on cheaper routes` : t`Single fares`;
  }
  const isOneProduct = purchases.length === 1 && ticket.kind === 'visitor_ticket';
  const tickets = isOneProduct ? formatPurchaseName(ticket) : formatTickets(purchases);
  const singleFaresYen = sumBy(legs, (leg) => (leg.purchases.length === 0 ? leg.owedYen : 0));
  return singleFaresYen > purchasesYen ? `${t`Single fares`} + ${tickets}` : tickets;
}

/** Says what to buy, beginning with what pays for most: "Kansai WIDE Area Pass, 5 days + 2 discount tickets". */
export function formatPlanName(plan: EvaluatedPlan): string {
  const passes = plan.purchases.filter(isPass);
  if (passes.length === 0) return formatPlanWithoutPass(plan);
  const tickets = plan.purchases.filter((purchase) => !isPass(purchase));
  return tickets.length === 0 ? formatPasses(passes) : `${formatPasses(passes)} + ${formatTickets(tickets)}`;
}
