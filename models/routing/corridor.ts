import { connectEnds, listPathRides } from './paths';
import { searchPaths } from './search';
import type { Route, RouteQuery } from './types';
import type { SearchPair } from './viaRides';
import { convertMinutesToCost, INFINITE_COST } from './weights';

export type CorridorQuery = Omit<RouteQuery, 'requiredRides' | 'excludedChangeStationIds'>;

/** The part of the network that the sensible routes of a query use. */
export interface Corridor extends SearchPair {
  query: CorridorQuery;
  bestRoute: Route;
  /** The cost up to which a route is sensible. */
  maxCost: number;
  /** For `findRoute`. It keeps the search exact, if no ride or change costs less than it does in `query`. */
  lowerBounds: Int32Array;
  /** For `findRoute`. It confines the changes of a search with any costs to the corridor. */
  confinement: Int32Array;
}

/** A sensible route may cost a base amount plus a share of the best route's cost more than it, up to a maximum. */
const BASE_EXTRA_COST = convertMinutesToCost(22);
const EXTRA_COST_SHARE = 0.3;
const MAX_EXTRA_COST = convertMinutesToCost(60);

/** Searches from the destination, and then from the origin as A*. Returns null if there is no route. */
export function findCorridor(query: CorridorQuery): Corridor | null {
  const backward = searchPaths(query, { direction: 'backward' });
  if (!backward.bestPath) return null;

  // The backward search settled every label below `bestCost`, so the true value of any other is at least that.
  const bestCost = backward.bestPath.cost;
  const lowerBounds = backward.departureCosts.map((cost) => (cost < bestCost ? cost : bestCost));
  const margin = Math.min(BASE_EXTRA_COST + Math.round(bestCost * EXTRA_COST_SHARE), MAX_EXTRA_COST);
  const maxCost = bestCost + margin;
  const forward = searchPaths(query, { remainingCosts: lowerBounds, margin, maxCost });
  const bestRoute = connectEnds(query, listPathRides(forward.bestPath, 'forward'));
  const confinement = forward.arrivalCosts.map((cost) => (cost < INFINITE_COST ? 0 : INFINITE_COST));
  return bestRoute && { query, forward, backward, bestRoute, maxCost, lowerBounds, confinement };
}
