import { memoizeByIdentity } from '@/utils/lazy';

import type { HopCosts } from './goalCosts';
import { getRunningSeconds, getRunningTenthsKm } from './patterns';
import type { Run } from './runs';
import type { RideFilter } from './types';
import { convertMinutesToCost, INFINITE_COST } from './weights';

/** The share of its running time that is not counted for a ride that is to be taken as far as it usefully goes. */
export const EXTENDED_RIDE_DISCOUNT = 0.5;

/** Rough stand-ins for the fare of a ride outside `preferredRides`. */
const UNPREFERRED_COST_PER_TENTH_KM = convertMinutesToCost(0.15);
const UNPREFERRED_STOP_COST = convertMinutesToCost(8);
const UNPREFERRED_SURCHARGE_STOP_COST = convertMinutesToCost(20);

/** What a filter accepts of a run: all of it, none of it, or the tenths of a km of each hop. */
type Acceptance = 'all' | 'none' | readonly number[];

/** Evaluates a filter once for each run, when a search first reaches that run. */
const getAcceptances = memoizeByIdentity((filter: RideFilter) =>
  memoizeByIdentity(({ pattern, stops }: Run): Acceptance => {
    const { service, forwardSections } = pattern;
    const acceptedTenthsKm: number[] = [];
    let acceptsAll = true;
    let offset = stops[0]!.offset;
    for (let index = 1; index < stops.length; index++) {
      let tenthsKm = 0;
      for (const endOffset = stops[index]!.offset; offset < endOffset; offset++) {
        const section = forwardSections[offset]!;
        if (filter(service, section)) tenthsKm += section.tenthsKm;
        else acceptsAll = false;
      }
      acceptedTenthsKm.push(tenthsKm);
    }
    if (acceptsAll) return 'all';
    return Math.max(...acceptedTenthsKm) === 0 ? 'none' : acceptedTenthsKm;
  }),
);

/** Returns equal strings for two filters that treat `run` alike. */
export function describeAcceptance(filter: RideFilter, run: Run): string {
  return String(getAcceptances(filter)(run));
}

/** True if `filter` accepts any section of the ride between two stops of `run`. */
export function matchesRide(filter: RideFilter, run: Run, stopIndex: number, otherStopIndex: number): boolean {
  const acceptance = getAcceptances(filter)(run);
  if (typeof acceptance === 'string') return acceptance === 'all';
  return acceptance
    .slice(Math.min(stopIndex, otherStopIndex), Math.max(stopIndex, otherStopIndex))
    .some((tenthsKm) => tenthsKm > 0);
}

function listRejectedTenthsKm({ pattern, stops }: Run, acceptance: Acceptance): number[] {
  return stops.slice(1).map((stop, hop) => {
    if (acceptance === 'all') return 0;
    return (
      getRunningTenthsKm(pattern, stops[hop]!.offset, stop.offset) - (acceptance === 'none' ? 0 : acceptance[hop]!)
    );
  });
}

export function applyExtendedRides(costs: HopCosts, run: Run, filter: RideFilter): HopCosts {
  const acceptance = getAcceptances(filter)(run);
  if (acceptance === 'none') return costs;
  const rejectedTenthsKm = listRejectedTenthsKm(run, acceptance);
  const getDiscount = (hop: number) =>
    Math.round(
      getRunningSeconds(run.pattern, run.stops[hop]!.offset, run.stops[hop + 1]!.offset) * EXTENDED_RIDE_DISCOUNT,
    );
  return {
    ...costs,
    rideCosts: costs.rideCosts.map((cost, hop) => (rejectedTenthsKm[hop] ? cost : cost - getDiscount(hop))),
  };
}

function addUnpreferredCosts(costs: HopCosts, run: Run, acceptance: Acceptance): HopCosts {
  const rejectedTenthsKm = listRejectedTenthsKm(run, acceptance);
  const stopCost = run.pattern.service.hasSurcharge ? UNPREFERRED_SURCHARGE_STOP_COST : UNPREFERRED_STOP_COST;
  const addStopCost = (cost: number, hop: number) => cost + (rejectedTenthsKm[hop] ? stopCost : 0);
  return {
    rideCosts: costs.rideCosts.map((cost, hop) => cost + rejectedTenthsKm[hop]! * UNPREFERRED_COST_PER_TENTH_KM),
    firstStopCosts: costs.firstStopCosts.map(addStopCost),
    secondStopCosts: costs.secondStopCosts.map(addStopCost),
  };
}

// Most runs lie wholly outside most filters, so the filters share these costs.
const whollyUnpreferredCosts = new WeakMap<HopCosts, HopCosts>();

export function applyPreferredRides(costs: HopCosts, run: Run, filter: RideFilter): HopCosts {
  const acceptance = getAcceptances(filter)(run);
  if (acceptance === 'all') return costs;
  if (acceptance !== 'none') return addUnpreferredCosts(costs, run, acceptance);
  const sharedCosts = whollyUnpreferredCosts.get(costs) ?? addUnpreferredCosts(costs, run, 'none');
  whollyUnpreferredCosts.set(costs, sharedCosts);
  return sharedCosts;
}

/** Returns null if `filter` allows no part of `run`. */
export function applyAllowedRides(costs: HopCosts, run: Run, filter: RideFilter): HopCosts | null {
  const acceptance = getAcceptances(filter)(run);
  if (acceptance === 'all') return costs;
  if (acceptance === 'none') return null;
  const rejectedTenthsKm = listRejectedTenthsKm(run, acceptance);
  return { ...costs, rideCosts: costs.rideCosts.map((cost, hop) => (rejectedTenthsKm[hop] ? INFINITE_COST : cost)) };
}
