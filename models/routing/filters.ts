import { sumBy } from '@/utils/collections';
import { memoizeByIdentity, memoizeByIndex } from '@/utils/lazy';

import type { RunCosts } from './costs';
import { getRunningSeconds, getRunningTenthsKm } from './patterns';
import { getRunIndex, type Run } from './runs';
import type { RideFilter } from './types';
import { convertMinutesToCost, INFINITE_COST } from './weights';

export const acceptAll: RideFilter = () => true;
export const acceptNone: RideFilter = () => false;

/** The share of its running time that is not counted for a ride that is to be taken as far as it usefully goes. */
export const EXTENDED_RIDE_DISCOUNT = 0.5;

/** Rough stand-ins for the fare of a ride outside `preferredRides`. */
const UNPREFERRED_COST_PER_TENTH_KM = convertMinutesToCost(0.15);
const UNPREFERRED_STOP_COST = convertMinutesToCost(8);
const UNPREFERRED_SURCHARGE_STOP_COST = convertMinutesToCost(20);

/** What a filter accepts of a run: all of it, none of it, or all but these tenths of a km of each hop. */
type Acceptance = 'all' | 'none' | readonly number[];

function evaluateFilter(filter: RideFilter, { pattern, stops }: Run): Acceptance {
  const { service, forwardSections } = pattern;
  const rejectedTenthsKm = new Array<number>(stops.length - 1).fill(0);
  let acceptsAny = false;
  let rejectsAny = false;
  for (let hop = 0, offset = stops[0]!.offset; hop < rejectedTenthsKm.length; hop++) {
    for (const endOffset = stops[hop + 1]!.offset; offset < endOffset; offset++) {
      const section = forwardSections[offset]!;
      if (filter(service, section)) acceptsAny = true;
      else {
        rejectsAny = true;
        rejectedTenthsKm[hop]! += section.tenthsKm;
      }
    }
  }
  if (!rejectsAny) return 'all';
  return acceptsAny ? rejectedTenthsKm : 'none';
}

/** Evaluates a filter once for each run, when a search first reaches that run. */
const getAcceptances = memoizeByIdentity((filter: RideFilter) =>
  memoizeByIndex(getRunIndex().runs, (run) => evaluateFilter(filter, run)),
);

function narrowAcceptance(acceptance: Acceptance, run: Run, stopIndex: number, otherStopIndex: number): Acceptance {
  if (typeof acceptance === 'string') return acceptance;
  const hopTenthsKm = acceptance.slice(Math.min(stopIndex, otherStopIndex), Math.max(stopIndex, otherStopIndex));
  const rejectedTenthsKm = sumBy(hopTenthsKm, (tenthsKm) => tenthsKm);
  if (rejectedTenthsKm === 0) return 'all';
  const tenthsKm = getRunningTenthsKm(run.pattern, run.stops[stopIndex]!.offset, run.stops[otherStopIndex]!.offset);
  return rejectedTenthsKm === tenthsKm ? 'none' : hopTenthsKm;
}

/** True if `filter` accepts any section of the ride between two stops of `run`. */
export function matchesRide(filter: RideFilter, run: Run, stopIndex: number, otherStopIndex: number): boolean {
  return narrowAcceptance(getAcceptances(filter)(run), run, stopIndex, otherStopIndex) !== 'none';
}

/** Adds `rideCosts[hop]` for riding over each hop, and `stopCosts[hop]` for starting or ending a ride with it. */
function addHopCosts(costs: RunCosts, rideCosts: readonly number[], stopCosts?: readonly number[]): RunCosts {
  const boardCosts = costs.boardCosts.slice();
  const alightCosts = costs.alightCosts.slice();
  let elapsedCost = 0;
  for (let hop = 0; hop < rideCosts.length; hop++) {
    const stopCost = stopCosts?.[hop] ?? 0;
    boardCosts[hop]! += stopCost - elapsedCost;
    elapsedCost += rideCosts[hop]!;
    alightCosts[hop + 1]! += stopCost + elapsedCost;
  }
  return { boardCosts, alightCosts };
}

function listRejectedTenthsKm({ pattern, stops }: Run, acceptance: Acceptance): readonly number[] {
  if (typeof acceptance !== 'string') return acceptance;
  return stops
    .slice(1)
    .map((stop, hop) => (acceptance === 'all' ? 0 : getRunningTenthsKm(pattern, stops[hop]!.offset, stop.offset)));
}

export function applyExtendedRides(costs: RunCosts, run: Run, filter: RideFilter): RunCosts {
  const acceptance = getAcceptances(filter)(run);
  if (acceptance === 'none') return costs;
  const getSeconds = (hop: number) =>
    getRunningSeconds(run.pattern, run.stops[hop]!.offset, run.stops[hop + 1]!.offset);
  const rideCosts = listRejectedTenthsKm(run, acceptance).map((tenthsKm, hop) =>
    tenthsKm > 0 ? 0 : -Math.round(getSeconds(hop) * EXTENDED_RIDE_DISCOUNT),
  );
  return addHopCosts(costs, rideCosts);
}

export function applyPreferredRides(costs: RunCosts, run: Run, filter: RideFilter): RunCosts {
  const acceptance = getAcceptances(filter)(run);
  if (acceptance === 'all') return costs;
  const rejectedTenthsKm = listRejectedTenthsKm(run, acceptance);
  const stopCost = run.pattern.service.hasSurcharge ? UNPREFERRED_SURCHARGE_STOP_COST : UNPREFERRED_STOP_COST;
  return addHopCosts(
    costs,
    rejectedTenthsKm.map((tenthsKm) => tenthsKm * UNPREFERRED_COST_PER_TENTH_KM),
    rejectedTenthsKm.map((tenthsKm) => (tenthsKm > 0 ? stopCost : 0)),
  );
}

/** Returns null if `filter` allows no part of `run`. */
export function applyAllowedRides(costs: RunCosts, run: Run, filter: RideFilter): RunCosts | null {
  const acceptance = getAcceptances(filter)(run);
  if (acceptance === 'all') return costs;
  if (acceptance === 'none') return null;
  return addHopCosts(
    costs,
    acceptance.map((tenthsKm) => (tenthsKm > 0 ? INFINITE_COST : 0)),
  );
}
