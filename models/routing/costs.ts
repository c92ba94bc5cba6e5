import { createLazyGetter } from '@/utils/lazy';

import { getGraph, indexByEdge } from './graph';
import type { Hop } from './hops';
import type { Pattern, PatternStop } from './patterns';
import type { Change, PlatformGroup } from './platforms';
import type { RouteGoal } from './types';

/** What each feature of a route costs on top of its real time, in equivalent minutes of riding. */
interface Weights {
  perTrain: number;
  perLimitedExpress: number;
  perShinkansen: number;
  /** Once for all the trains between entering and leaving the shinkansen gates. */
  perShinkansenJourney: number;
  /** Once for each operator's base fare. */
  perFare: number;
  perSplitFare: number;
  perKm: number;
  /** JR charges more for a long ride than the private railways do. */
  perJrKm: number;
  perSurchargeKm: number;
  perWalkMinute: number;
  perOccasionalStop: number;
}

const WEIGHTS: Record<RouteGoal, Weights> = {
  recommended: {
    perTrain: 8,
    perLimitedExpress: 15,
    perShinkansen: 8,
    perShinkansenJourney: 18,
    perFare: 4,
    perSplitFare: 15,
    perKm: 0.1,
    perJrKm: 0,
    perSurchargeKm: 0,
    perWalkMinute: 0.8,
    perOccasionalStop: 12,
  },
  fastest: {
    perTrain: 3,
    perLimitedExpress: 4,
    perShinkansen: 2,
    perShinkansenJourney: 6,
    perFare: 1,
    perSplitFare: 3,
    perKm: 0.02,
    perJrKm: 0,
    perSurchargeKm: 0,
    perWalkMinute: 0.2,
    perOccasionalStop: 8,
  },
  cheapest: {
    perTrain: 5,
    perLimitedExpress: 70,
    perShinkansen: 8,
    perShinkansenJourney: 110,
    perFare: 25,
    perSplitFare: 45,
    perKm: 1.2,
    perJrKm: 0.6,
    perSurchargeKm: 1,
    perWalkMinute: 0.2,
    perOccasionalStop: 12,
  },
};

/** Costs are integer seconds, and a route costs the same in both directions. */
export interface CostTable {
  weights: Weights;
  /** The cost of riding an edge, of boarding at its start and of alighting at its end, by edge index. */
  rideCosts: Int32Array;
  boardCosts: Int32Array;
  alightCosts: Int32Array;
  /** By transfer index. */
  transferCosts: Int32Array;
}

/** Greater than the cost of any route, yet small enough that its sum over the edges of a run fits in an Int32Array. */
export const INFINITE_COST = 5_000_000;

export function convertMinutesToCost(minutes: number): number {
  // `| 0` yields an engine-level integer. One floating-point value would make the engine box every label.
  return Math.round(minutes * 60) | 0;
}

/** A charge for a whole journey between two gates is split equally between them. */
function getGateMinutes(weights: Weights, platforms: PlatformGroup): number {
  return (platforms.isShinkansen ? weights.perShinkansenJourney : weights.perFare) / 2;
}

/** A charge for a whole train is split equally between boarding and alighting. */
function getStopCost(weights: Weights, { service, waitMinutes }: Pattern, stop: PatternStop): number {
  const surchargeMinutes = service.kind === 'shinkansen' ? weights.perShinkansen : weights.perLimitedExpress;
  const trainMinutes = waitMinutes + weights.perTrain + (service.trainId === null ? 0 : surchargeMinutes);
  return convertMinutesToCost(trainMinutes / 2 + (stop.isOccasional ? weights.perOccasionalStop : 0));
}

function getRideCost(weights: Weights, hop: Hop): number {
  const jrMinutesPerKm = hop.sections[0]?.operator.group === 'jr' ? weights.perJrKm : 0;
  const minutesPerKm =
    weights.perKm + jrMinutesPerKm + (hop.pattern.service.trainId === null ? 0 : weights.perSurchargeKm);
  return hop.seconds + convertMinutesToCost((minutesPerKm * hop.tenthsKm) / 10);
}

function getTransferCost(weights: Weights, change: Change): number {
  const gateMinutes = change.crossesGates
    ? getGateMinutes(weights, change.from) + getGateMinutes(weights, change.to)
    : 0;
  const fareMinutes = change.splitsFare ? weights.perSplitFare : 0;
  return convertMinutesToCost(change.minutes + change.walkMinutes * weights.perWalkMinute + gateMinutes + fareMinutes);
}

/** Returns the cost between an end of the route and `platforms`, which are `walkMinutes` away from it. */
export function getAccessCost({ weights }: CostTable, platforms: PlatformGroup, walkMinutes: number): number {
  return convertMinutesToCost(walkMinutes * (1 + weights.perWalkMinute) + getGateMinutes(weights, platforms));
}

function buildCostTable(weights: Weights): CostTable {
  const { hops, transfers } = getGraph();
  const rideCosts: number[] = [];
  const fromStopCosts: number[] = [];
  const toStopCosts: number[] = [];
  for (const hop of hops) {
    // Riding through onto another operator costs a second fare. A traveller who boards at the boundary has paid it.
    const boundaryCost = hop.startsFareSystem ? convertMinutesToCost(weights.perFare) : 0;
    rideCosts.push(getRideCost(weights, hop) + boundaryCost);
    fromStopCosts.push(
      hop.allowsBoarding ? getStopCost(weights, hop.pattern, hop.fromStop) - boundaryCost : INFINITE_COST,
    );
    toStopCosts.push(hop.allowsAlighting ? getStopCost(weights, hop.pattern, hop.toStop) : INFINITE_COST);
  }
  return {
    weights,
    rideCosts: indexByEdge(rideCosts),
    boardCosts: indexByEdge(fromStopCosts, toStopCosts),
    alightCosts: indexByEdge(toStopCosts, fromStopCosts),
    transferCosts: new Int32Array(transfers.map(({ change }) => getTransferCost(weights, change))),
  };
}

const COST_TABLE_GETTERS: Record<RouteGoal, () => CostTable> = {
  recommended: createLazyGetter(() => buildCostTable(WEIGHTS.recommended)),
  fastest: createLazyGetter(() => buildCostTable(WEIGHTS.fastest)),
  cheapest: createLazyGetter(() => buildCostTable(WEIGHTS.cheapest)),
};

export function getGoalCosts(goal: RouteGoal): CostTable {
  return COST_TABLE_GETTERS[goal]();
}
