import { createLazyGetter } from '@/utils/lazy';

import { getGraph, type Hop, type Transfer } from './graph';
import type { Pattern, PatternStop } from './patterns';
import { crossesTicketGates, getChangeMinutes, getChangeWalkMinutes, type PlatformGroup } from './platforms';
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
  perKm: number;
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
    perKm: 0.1,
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
    perKm: 0.02,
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
    perKm: 1.5,
    perSurchargeKm: 1,
    perWalkMinute: 0.2,
    perOccasionalStop: 12,
  },
};

/** Costs are integer seconds, and a route costs the same in both directions. */
export interface CostTable {
  weights: Weights;
  /** The cost of riding a hop, of boarding at its start and of alighting at its end, by hop index. */
  rideCosts: Int32Array;
  boardCosts: Int32Array;
  alightCosts: Int32Array;
  /** By transfer index. */
  transferCosts: Int32Array;
}

/** Greater than the cost of any route. An integer, so that it fits in an Int32Array. */
export const INFINITE_COST = 100_000_000;

export function convertMinutesToCost(minutes: number): number {
  return Math.round(minutes * 60);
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
  const minutesPerKm = weights.perKm + (hop.pattern.service.trainId === null ? 0 : weights.perSurchargeKm);
  return hop.seconds + convertMinutesToCost((minutesPerKm * hop.tenthsKm) / 10);
}

function getTransferCost(weights: Weights, transfer: Transfer): number {
  const from = transfer.fromNode.platforms;
  const to = transfer.toNode.platforms;
  const gateMinutes = crossesTicketGates(from, to) ? getGateMinutes(weights, from) + getGateMinutes(weights, to) : 0;
  return convertMinutesToCost(
    getChangeMinutes(from, to) + getChangeWalkMinutes(from, to) * weights.perWalkMinute + gateMinutes,
  );
}

/** Returns the cost between an end of the route and `platforms`, which are `walkMinutes` away from it. */
export function getAccessCost({ weights }: CostTable, platforms: PlatformGroup, walkMinutes: number): number {
  return convertMinutesToCost(walkMinutes * (1 + weights.perWalkMinute) + getGateMinutes(weights, platforms));
}

function buildCostTable(weights: Weights): CostTable {
  const { hops, transfers } = getGraph();
  return {
    weights,
    rideCosts: new Int32Array(hops.map((hop) => getRideCost(weights, hop))),
    boardCosts: new Int32Array(hops.map((hop) => getStopCost(weights, hop.pattern, hop.fromStop))),
    alightCosts: new Int32Array(hops.map((hop) => getStopCost(weights, hop.pattern, hop.toStop))),
    transferCosts: new Int32Array(transfers.map((transfer) => getTransferCost(weights, transfer))),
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
