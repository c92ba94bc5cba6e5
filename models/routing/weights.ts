import type { RouteGoal } from './types';

/** What each feature of a route costs on top of its real time, in equivalent minutes of riding. */
export interface Weights {
  perRide: number;
  perLimitedExpress: number;
  perShinkansen: number;
  /** Once for all the trains between entering and leaving the shinkansen gates. */
  perShinkansenJourney: number;
  /** A bus is harder to find and to pay for than a train, and may be held up. */
  perBus: number;
  /** For a link that is not how most visitors make its journey. */
  perUnusualLink: number;
  /** Once for each operator's base fare. */
  perFare: number;
  perSplitFare: number;
  perKm: number;
  perSurchargeKm: number;
  /** For the base fare that the query's `estimateFareRate` expects. */
  perYen: number;
  perWalkMinute: number;
  perOccasionalStop: number;
}

const RECOMMENDED_WEIGHTS: Weights = {
  perRide: 8,
  perLimitedExpress: 15,
  perShinkansen: 8,
  perShinkansenJourney: 18,
  perBus: 5,
  perUnusualLink: 25,
  perFare: 4,
  perSplitFare: 15,
  perKm: 0.1,
  perSurchargeKm: 0,
  perYen: 0,
  perWalkMinute: 0.8,
  perOccasionalStop: 12,
};

const CHEAPEST_WEIGHTS: Weights = {
  perRide: 5,
  perLimitedExpress: 110,
  perShinkansen: 8,
  perShinkansenJourney: 180,
  perBus: 2,
  perUnusualLink: 0,
  perFare: 0,
  perSplitFare: 30,
  perKm: 0,
  perSurchargeKm: 1.6,
  perYen: 1 / 6,
  perWalkMinute: 0.2,
  perOccasionalStop: 12,
};

export const WEIGHTS: Record<RouteGoal, Weights> = {
  recommended: RECOMMENDED_WEIGHTS,
  fastest: {
    perRide: 3,
    perLimitedExpress: 4,
    perShinkansen: 2,
    perShinkansenJourney: 6,
    perBus: 2,
    perUnusualLink: 0,
    perFare: 1,
    perSplitFare: 3,
    perKm: 0.02,
    perSurchargeKm: 0,
    perYen: 0,
    perWalkMinute: 0.2,
    perOccasionalStop: 8,
  },
  cheapest: CHEAPEST_WEIGHTS,
  shortest: { ...CHEAPEST_WEIGHTS, perKm: 15, perFare: 100, perSplitFare: 300, perWalkMinute: 2 },
};

/** Greater than the cost of any route, yet small enough that its sum over the hops of a run fits in 31 bits. */
export const INFINITE_COST = 5_000_000;

/** Costs are integer seconds. */
export const COST_PER_MINUTE = 60;

export function convertMinutesToCost(minutes: number): number {
  return Math.round(minutes * COST_PER_MINUTE);
}
