/**
 * Totals count paper fares, but a traveller without a pass taps an IC card, which can cost less. A plan forgoes that
 * saving where it replaces such a fare, so it pays only if it saves more than that on paper.
 */

import { COVER_LEVELS } from '@/models/passes/coverage';
import type { DatedRoute } from '@/models/passes/datedRoute';
import { listSingleFares } from '@/models/passes/owedFares';
import { getPayment } from '@/models/tariff/payment';
import { listGateToGateGroups } from '@/models/trips/gateGroups';
import { memoizeByPartyFares, sumForParty } from '@/models/trips/party';
import type { Party } from '@/models/trips/records';
import { listIndexes, sumBy } from '@/utils/collections';

import { includesRide } from './charges';

/** What the party saves on one single fare by paying with IC cards. */
interface IcSaving {
  yen: number;
  /** The spans between the entry gate and the exit gate. A cover of any of them leaves only paper tickets to buy. */
  spanIndexes: readonly number[];
}

export const listIcSavings = memoizeByPartyFares((datedRoute, party): readonly IcSaving[] => {
  const savings: IcSaving[] = [];
  for (const fare of listSingleFares(datedRoute)!) {
    const yen = sumForParty(fare, party) - sumForParty(fare, party, 'icYen');
    if (yen <= 0) continue;
    const groups = listGateToGateGroups(datedRoute.route).filter(
      (group) => includesRide(group, fare.firstRideIndex) || includesRide(fare, group.firstRideIndex),
    );
    if (groups.some(({ rides }) => getPayment(rides).kind === 'ticket')) continue;
    const spanIndexes = listIndexes(datedRoute.spans, ({ rideIndex }) =>
      groups.some((group) => includesRide(group, rideIndex)),
    );
    savings.push({ yen, spanIndexes });
  }
  return savings;
});

/** Sums those of a route's `savings` that covers with `levels` rule out. */
export function sumForgoneByCovers(savings: readonly IcSaving[], levels: readonly number[]): number {
  return sumBy(savings, ({ yen, spanIndexes }) =>
    spanIndexes.some((spanIndex) => levels[spanIndex]! > COVER_LEVELS.none) ? yen : 0,
  );
}

/** Returns how much less IC cards save on `route` than on `ownRoute`, or 0 if they save as much. */
export function sumForgoneByReroute(ownRoute: DatedRoute, route: DatedRoute, party: Party): number {
  const sumSavings = (datedRoute: DatedRoute) => sumBy(listIcSavings(datedRoute, party), ({ yen }) => yen);
  const ownYen = route === ownRoute ? 0 : sumSavings(ownRoute);
  return ownYen > 0 ? Math.max(0, ownYen - sumSavings(route)) : 0;
}
