/**
 * Finds the lowest cost of a trip of up to three legs by trying every set of products, on every choice of routes, with
 * every stopover ticket. It has only the router and the evaluation in common with the optimiser. A plan is skipped only
 * if it would be no cheaper than the best so far even with its products in hand and without their limits.
 */
import { findProduct } from '@/models/passes';
import { findRoute } from '@/models/routing/findRoute';
import { sumRideTenthsKm } from '@/models/routing/rides';
import { formatSegmentId } from '@/models/segments/segmentId';
import { evaluatePlan } from '@/models/trips';
import { evaluateHypothetically } from '@/models/trips/verdict/verdict';
import { sumBy } from '@/utils/collections';
import { runTask } from '@/utils/task';

import { canBuyBoth, getEffortYen, isValidOn, listProductPurchases, listRoutes } from './bruteForceChoices';

const isJrLocal = (service, { operator }) => operator.group === 'jr' && !service.hasSurcharge;

const listTuples = (lists) =>
  lists.reduce((tuples, list) => tuples.flatMap((tuple) => list.map((item) => [...tuple, item])), [[]]);

function memoize(compute, getKey) {
  const cache = new Map();
  return (...args) => {
    const key = getKey(...args);
    if (!cache.has(key)) cache.set(key, compute(...args));
    return cache.get(key);
  };
}

function getPurchaseWeight({ productId }, { preference }) {
  if (preference === 'lowest_price') return 0;
  return findProduct(productId)?.family.delivery.kind === 'machine' ? 100 : 500;
}

const getRouteWeight = (effortYen, { preference, adults, children }) =>
  preference === 'lowest_price' ? 0 : effortYen * (adults + children);

/** Returns the total of `plan` plus the weights of the trip's preference. */
export function getWeightedYen({ totalYen, forgoneIcSavingYen, purchases, legs }, terms) {
  const effortYen = sumBy(legs, (leg) =>
    leg.reroute ? getEffortYen(leg.reroute.ownSegment.route, leg.segment.route) : 0,
  );
  const purchaseWeight = sumBy(purchases, ({ stored }) => getPurchaseWeight(stored, terms));
  return totalYen + forgoneIcSavingYen + purchaseWeight + getRouteWeight(effortYen, terms);
}

/** Describes an owed JR base fare as a leg of its own. */
function convertCharge({ from, to, rides }, leg) {
  const ends = { fromStationId: from.id, toStationId: to.id };
  return { ...leg, ...ends, segmentId: formatSegmentId({ ...ends, rides }), tenthsKm: sumRideTenthsKm(rides) };
}

/** Lists no bridge and, across a gap between two journeys, the shortest JR route. */
function listBridges(earlier, later) {
  const ends = { fromStationId: earlier.toStationId, toStationId: later.fromStationId };
  const route = findRoute({ ...ends, goal: 'shortest', allowedRides: isJrLocal });
  return route ? [[], [formatSegmentId(route)]] : [[]];
}

/** Lists the stopover tickets for all of `journeys` that save anything. */
function listTickets(journeys, terms) {
  const idChoices = journeys.map((journey, index) =>
    (index > 0 ? listBridges(journeys[index - 1], journey) : [[]]).map((bridge) => [...bridge, journey.segmentId]),
  );
  return listTuples(idChoices).flatMap((ids) => {
    const purchase = { kind: 'stopover_ticket', segmentIds: ids.flat(), startDate: journeys[0].date, isBought: false };
    if (evaluatePlan([], [purchase], terms).purchases.length === 0) return [];
    const { totalYen } = evaluatePlan(journeys, [purchase], terms);
    const gainYen = evaluatePlan(journeys, [], terms).totalYen - totalYen - getPurchaseWeight(purchase, terms);
    return gainYen > 0 ? { purchases: [purchase], gainYen } : [];
  });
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
  const journeys = charges
    .filter(({ label }) => label.kind === 'jr_base_fare')
    .map((charge) => convertCharge(charge, leg));
  return { segmentId, journeys, yen: leastYen + getRouteWeight(effortYen, terms) };
}

export function findLowestWeightedYen(legs, terms) {
  const routesByLeg = legs.map((leg) => listRoutes(leg, terms.preference));
  const listOutcomes = memoize(
    (index, purchases) => routesByLeg[index].map((route) => priceAlone(legs[index], route, purchases, terms)),
    (index, purchases) => `${index} ${purchases.map(({ productId }) => productId).sort()}`,
  );
  const listOutcomesByLeg = (purchases) =>
    legs.map(({ date }, index) =>
      listOutcomes(
        index,
        purchases.filter((purchase) => isValidOn(purchase, date)),
      ),
    );
  const getTickets = memoize(
    (journeys) => listTickets(journeys, terms),
    (journeys) => journeys.map(({ date, segmentId }) => `${date} ${segmentId}`).join(),
  );
  const listTicketChoices = (outcomes) =>
    listTuples(outcomes.map(({ journeys }) => [null, ...journeys]))
      .map((journeys) => journeys.filter(Boolean))
      .flatMap((journeys) => (journeys.length > 1 ? getTickets(journeys) : []))
      .concat({ purchases: [], gainYen: 0 });

  let lowestYen = Infinity;
  function tryRoutesAndTickets(purchases, priceYen) {
    for (const outcomes of listTuples(listOutcomesByLeg(purchases))) {
      const unlimitedYen = priceYen + sumBy(outcomes, ({ yen }) => yen);
      for (const ticket of listTicketChoices(outcomes)) {
        if (unlimitedYen - ticket.gainYen >= lowestYen) continue;
        const routedLegs = legs.map((leg, index) => ({ ...leg, plannedSegmentId: outcomes[index].segmentId }));
        const plan = evaluatePlan(routedLegs, [...purchases, ...ticket.purchases], terms);
        lowestYen = Math.min(lowestYen, getWeightedYen(plan, terms));
      }
    }
  }

  const sumOutcomes = (purchases) => sumBy(listOutcomesByLeg(purchases).flat(), ({ yen }) => yen);
  const candidates = listProductPurchases(legs, terms)
    .filter((purchase) => sumOutcomes([purchase]) < sumOutcomes([]))
    .map((purchase) => ({ purchase, yen: getWeightedYen(evaluatePlan([], [purchase], terms), terms) }));

  // The loop also visits the sets that it appends, so smaller sets come first.
  const sets = [{ purchases: [], priceYen: 0, nextIndex: 0 }];
  for (const { purchases, priceYen, nextIndex } of sets) {
    if (priceYen >= lowestYen) continue;
    tryRoutesAndTickets(purchases, priceYen);
    candidates.forEach(({ purchase, yen }, index) => {
      if (index < nextIndex || priceYen + yen >= lowestYen || !purchases.every((other) => canBuyBoth(purchase, other)))
        return;
      sets.push({ purchases: [...purchases, purchase], priceYen: priceYen + yen, nextIndex: index + 1 });
    });
  }
  return lowestYen;
}
