import { convertMinutesToCost, type CostTable, getGoalCosts, INFINITE_COST } from './costs';
import { getGraph, type Hop } from './graph';
import type { RideFilter, RouteQuery } from './types';

/** The share of its cost that a ride keeps when it is to be taken as far as it usefully goes. */
export const EXTENDED_RIDE_COST_FACTOR = 0.55;

/** Rough stand-ins for the fare of a ride outside `preferredRides`, in equivalent minutes. */
const UNPREFERRED_MINUTES_PER_KM = 1.5;
const UNPREFERRED_MINUTES_PER_TRAIN = 16;

/** The cache is weak, so an entry lives no longer than its argument. */
function memoizeByIdentity<Key extends object, Value>(compute: (key: Key) => Value): (key: Key) => Value {
  const cache = new WeakMap<Key, Value>();
  return (key) => {
    if (!cache.has(key)) cache.set(key, compute(key));
    return cache.get(key)!;
  };
}

/** Returns the distance of each hop that `filter` rejects, in tenths of a km, by hop index. */
const getRejectedDistances = memoizeByIdentity((filter: RideFilter) => {
  const { hops } = getGraph();
  const distances = new Int32Array(hops.length);
  for (const { index, pattern, sections } of hops) {
    for (const section of sections) if (!filter(pattern.service, section)) distances[index]! += section.tenthsKm;
  }
  return distances;
});

/** Returns a memoized function that copies a cost table and calls `adjustHop` on the copy for each hop. */
function createAdjustment(adjustHop: (costs: CostTable, hop: Hop, rejectedTenthsKm: number) => void) {
  const getAdjuster = memoizeByIdentity((base: CostTable) =>
    memoizeByIdentity((filter: RideFilter) => {
      const costs = {
        ...base,
        rideCosts: base.rideCosts.slice(),
        boardCosts: base.boardCosts.slice(),
        alightCosts: base.alightCosts.slice(),
      };
      const rejectedDistances = getRejectedDistances(filter);
      for (const hop of getGraph().hops) adjustHop(costs, hop, rejectedDistances[hop.index]!);
      return costs;
    }),
  );
  return (base: CostTable, filter: RideFilter | undefined): CostTable => (filter ? getAdjuster(base)(filter) : base);
}

const applyExtendedRides = createAdjustment(({ rideCosts }, { index }, rejectedTenthsKm) => {
  if (rejectedTenthsKm === 0) rideCosts[index]! *= EXTENDED_RIDE_COST_FACTOR;
});

const applyPreferredRides = createAdjustment(({ rideCosts, boardCosts, alightCosts }, { index }, rejectedTenthsKm) => {
  if (rejectedTenthsKm === 0) return;
  rideCosts[index]! += convertMinutesToCost((UNPREFERRED_MINUTES_PER_KM * rejectedTenthsKm) / 10);
  boardCosts[index]! += convertMinutesToCost(UNPREFERRED_MINUTES_PER_TRAIN / 2);
  alightCosts[index]! += convertMinutesToCost(UNPREFERRED_MINUTES_PER_TRAIN / 2);
});

const applyAllowedRides = createAdjustment(({ rideCosts }, { index }, rejectedTenthsKm) => {
  if (rejectedTenthsKm > 0) rideCosts[index] = INFINITE_COST;
});

/** Returns the costs of the query's goal, adjusted by its filters. */
export function getQueryCosts({
  goal = 'recommended',
  extendedRides,
  preferredRides,
  allowedRides,
}: RouteQuery): CostTable {
  const extendedCosts = applyExtendedRides(getGoalCosts(goal), extendedRides);
  return applyAllowedRides(applyPreferredRides(extendedCosts, preferredRides), allowedRides);
}

/** Returns a bit mask for each hop, in which bit `i` is set if `filters[i]` accepts any of the hop's sections. */
export const getMatchMasks = memoizeByIdentity((filters: readonly RideFilter[]) => {
  const { hops } = getGraph();
  const masks = new Uint8Array(hops.length);
  filters.map(getRejectedDistances).forEach((rejectedDistances, bit) => {
    for (const { index, tenthsKm } of hops) if (rejectedDistances[index]! < tenthsKm) masks[index]! |= 1 << bit;
  });
  return masks;
});
