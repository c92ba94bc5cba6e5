/**
 * Finds the lowest cost of a short trip by trying every set of products, on every choice of routes, with every set of
 * stopover tickets. It has only the routers and the evaluation in common with the optimiser. A plan is skipped only if it
 * would be no cheaper than the best so far even with its purchases in hand and without their limits.
 */
import { findProduct } from '@/models/passes';
import { formatSegmentId } from '@/models/segments/segmentId';
import { evaluatePlan } from '@/models/trips';
import { evaluateHypothetically } from '@/models/trips/verdict/verdict';
import { sumBy } from '@/utils/collections';
import { runTask } from '@/utils/task';

import { canBuyBoth, getEffortYen, isValidOnRoute, listProductPurchases, listRoutes } from './bruteForceChoices';
import { createTicketLister } from './bruteForceTickets';
import { listTuples, memoize } from './enumeration';

function getPurchaseWeight({ productId }, { preference }) {
  if (preference === 'lowest_price') return 0;
  return findProduct(productId)?.family.delivery.kind === 'machine' ? 100 : 500;
}

const getRouteWeight = (effortYen, { preference, adults, children }) =>
  preference === 'lowest_price' ? 0 : effortYen * (adults + children);

/** Returns the total of `plan` plus the weights of the trip's preference. */
export function getWeightedYen({ totalYen, forgoneIcSavingYen, purchases, legs }, terms) {
  const effortYen = sumBy(legs, (leg) => (leg.reroute ? getEffortYen(leg.reroute.ownRoute, leg.segment.route) : 0));
  const purchaseWeight = sumBy(purchases, ({ stored }) => getPurchaseWeight(stored, terms));
  return totalYen + forgoneIcSavingYen + purchaseWeight + getRouteWeight(effortYen, terms);
}

/** Describes an owed JR base fare as a leg of its own. Its `fareYen` includes any through line on the way. */
function convertCharge(charge, parts, leg) {
  const isCharged = parts.map(({ baseFare }) => baseFare.charge === charge);
  const journeyParts = parts.slice(isCharged.indexOf(true), isCharged.lastIndexOf(true) + 1);
  const rides = journeyParts.map(({ ride }) => ride);
  const charges = new Set(journeyParts.flatMap(({ baseFare }) => baseFare.charge ?? []));
  const ends = { fromStationId: charge.from.id, toStationId: charge.to.id };
  return {
    ...leg,
    ...ends,
    segmentId: formatSegmentId({ ...ends, rides }),
    fareYen: sumBy([...charges], ({ partyYen }) => partyYen),
  };
}

const isRideBack = ({ isRoundTrip, from, to }, part) =>
  isRoundTrip && from.stationIds.includes(part.to.id) && (!to || to.stationIds.includes(part.from.id));

const getRopewayYen = (charges) => charges.find(({ from }) => from.id === 'owakudani')?.partyYen ?? 0;

/** Returns the least that a leg costs on a route with `purchases` unused and in hand, and the JR journeys that it still owes. */
function priceAlone(leg, { segmentId, effortYen }, purchases, terms) {
  const routedLeg = { ...leg, segmentId };
  const boughtPurchases = purchases.map((purchase) => ({ ...purchase, isBought: true }));
  const { owedYen, charges, parts } = runTask(evaluateHypothetically([routedLeg], boughtPurchases, terms)).legs[0];
  // An earlier leg may have begun a return ticket, or a ropeway ticket with a stop, that pays for this one.
  const isReturn = purchases.some(({ productId }) => parts.some((part) => isRideBack(findProduct(productId), part)));
  const leastYen = isReturn ? 0 : owedYen - (leg.fromStationId === 'owakudani' ? getRopewayYen(charges) : 0);
  const jrCharges = charges.filter(({ label }) => label.kind === 'jr_base_fare');
  const journeys = jrCharges.map((charge) => convertCharge(charge, parts, leg));
  return {
    segmentId,
    journeys,
    jrBaseYen: sumBy(journeys, ({ fareYen }) => fareYen),
    yen: leastYen + getRouteWeight(effortYen, terms),
  };
}

/** Prices each route of `leg` alone, with the purchases that are valid on it. */
function createLegPricer(leg, allPurchases, terms) {
  const routes = listRoutes(leg, terms.preference).map((route) => ({
    validPurchases: allPurchases.filter((purchase) => isValidOnRoute(purchase, route.segmentId, leg)),
    price: memoize(
      (purchases) => priceAlone(leg, route, purchases, terms),
      (purchases) => purchases.map(({ productId }) => productId).join(),
    ),
  }));
  return {
    isValid: (purchase) => routes.some(({ validPurchases }) => validPurchases.includes(purchase)),
    listOutcomes: (purchases) =>
      routes.map(({ validPurchases, price }) => price(purchases.filter((held) => validPurchases.includes(held)))),
  };
}

/** Plans that must cost more than `maxYen` are not tried. */
export function findLowestWeightedYen(legs, terms, maxYen) {
  const allPurchases = listProductPurchases(legs, terms);
  const pricers = legs.map((leg) => createLegPricer(leg, allPurchases, terms));
  const ownJourneysByLeg = legs.map((leg) => priceAlone(leg, leg, [], terms).journeys);
  const listTicketSets = createTicketLister(terms, getPurchaseWeight({}, terms), ownJourneysByLeg);

  let lowestYen = Infinity;
  const isTooDear = (yen) => yen > maxYen || yen >= lowestYen;

  function tryRoutesAndTickets(purchases, priceYen) {
    for (const outcomes of listTuples(pricers.map(({ listOutcomes }) => listOutcomes(purchases)))) {
      const unlimitedYen = priceYen + sumBy(outcomes, ({ yen }) => yen);
      if (isTooDear(unlimitedYen - sumBy(outcomes, ({ jrBaseYen }) => jrBaseYen))) continue;
      for (const tickets of listTicketSets(outcomes.map(({ journeys }) => journeys))) {
        if (isTooDear(unlimitedYen - tickets.gainYen)) continue;
        const routedLegs = legs.map((leg, index) => ({ ...leg, plannedSegmentId: outcomes[index].segmentId }));
        const plan = evaluatePlan(routedLegs, [...purchases, ...tickets.purchases], terms);
        lowestYen = Math.min(lowestYen, getWeightedYen(plan, terms));
      }
    }
  }

  const candidates = allPurchases
    .filter((purchase) => pricers.some(({ isValid }) => isValid(purchase)))
    .map((purchase) => ({ purchase, yen: getWeightedYen(evaluatePlan([], [purchase], terms), terms) }));
  // The loop also visits the sets that it appends, so smaller sets come first.
  const sets = [{ purchases: [], priceYen: 0, nextIndex: 0 }];
  for (const { purchases, priceYen, nextIndex } of sets) {
    tryRoutesAndTickets(purchases, priceYen);
    candidates.forEach(({ purchase, yen }, index) => {
      if (index < nextIndex || isTooDear(priceYen + yen) || !purchases.every((other) => canBuyBoth(purchase, other)))
        return;
      sets.push({ purchases: [...purchases, purchase], priceYen: priceYen + yen, nextIndex: index + 1 });
    });
  }
  return lowestYen;
}
