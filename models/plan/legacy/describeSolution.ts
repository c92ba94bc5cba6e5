import { getStation } from '@/models/content/network';
import { countChanges, listBoardings } from '@/models/routing/routes';
import type { Route } from '@/models/routing/types';
import { listDistinctReasons } from '@/models/tariff/estimates';
import { sumBy } from '@/utils/collections';

import { describePurchases } from './describePurchases';
import type { TripContext } from './passWindows';
import type { Charge, DatedLeg, LegChoice, Solution } from './problem';
import { listLegCharges } from './solution';
import type { PaymentMix, PlanCharge, PlanLeg, PlanReroute } from '@/models/plan/types';

const getName = (stationId: string) => getStation(stationId).nameEn;

function describeCharge({ kind, label, yen, estimateReasons, rides }: Charge, route: Route | undefined): PlanCharge {
  const fromStationId = rides[0]?.fromStationId;
  const toStationId = rides.at(-1)?.toStationId;
  const isWholeLeg = fromStationId === route?.fromStationId && toStationId === route?.toStationId;
  if (!fromStationId || !toStationId || isWholeLeg || kind === 'tax')
    return { label, ends: null, yen, estimateReasons };
  return { label, ends: [getName(fromStationId), getName(toStationId)], yen, estimateReasons };
}

function describeReroute(route: Route, ownRoute: Route): PlanReroute {
  const firstRides = route.rides.filter((ride) => !ride.isThrough);
  return {
    rides: listBoardings(route).map(({ fromStationId, toStationId }, index) => ({
      trainName: firstRides[index]!.service.nameEn,
      fromName: getName(fromStationId),
      toName: getName(toStationId),
    })),
    addedMinutes: Math.round(route.minutes - ownRoute.minutes),
    addedChangeCount: countChanges(route) - countChanges(ownRoute),
  };
}

function describeLeg(choice: LegChoice, { pricedLeg }: DatedLeg): PlanLeg {
  const ownRoute = pricedLeg.segment?.route;
  const { reroute } = choice.option;
  const charges = listLegCharges(choice).map((charge) => describeCharge(charge, ownRoute));
  return {
    pricedLeg,
    charges,
    owedYen: sumBy(charges, ({ yen }) => yen),
    reroute: reroute && ownRoute ? describeReroute(reroute, ownRoute) : null,
  };
}

/** Converts a solution to what the screens show. */
export function describeSolution(solution: Solution, datedLegs: readonly DatedLeg[], trip: TripContext): PaymentMix {
  const legs = solution.choices.map((choice, legIndex) => describeLeg(choice, datedLegs[legIndex]!));
  const purchases = describePurchases(solution, datedLegs, trip);
  const reasons = [...purchases, ...legs.flatMap((leg) => leg.charges)].flatMap((item) => item.estimateReasons);
  return { totalYen: solution.totalYen, purchases, legs, estimateReasons: listDistinctReasons(reasons) };
}
