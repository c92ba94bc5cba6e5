import type { Access } from './ends';
import { type DirectedRun, getGraph, getOppositeRun, type Node } from './graph';
import type { SearchSetup } from './searchSetup';

/** A stop at which a route boards or leaves a run: after or before a change at `node`, or else at one of its ends. */
export type ReachedStop = { isBoarding: boolean; stopIndex: number } & (
  { node: Node; access: null } | { node: null; access: Access }
);

export interface ReachedRun {
  directedRun: DirectedRun;
  /** In travel order. At one stop, alighting comes first. */
  stops: ReachedStop[];
}

const compareForwardStops = (first: ReachedStop, second: ReachedStop) => first.stopIndex - second.stopIndex;
const compareBackwardStops = (first: ReachedStop, second: ReachedStop) => second.stopIndex - first.stopIndex;

/** Sorts in place. The sort is stable, so the alightings must have been added first. */
export function sortStops(run: ReachedRun): ReachedRun {
  run.stops.sort(run.directedRun.step > 0 ? compareForwardStops : compareBackwardStops);
  return run;
}

/** Lists the available runs that serve the origin or `boardingNodes`, and also the destination or `alightingNodes`. */
export function listReachedRuns(
  { forward, backward }: SearchSetup,
  boardingNodes: readonly Node[],
  alightingNodes: readonly Node[],
): ReachedRun[] {
  const runs: ReachedRun[] = [];
  const stopsByRun = new Array<ReachedStop[] | undefined>(getGraph().directedRuns.length);
  function addAlighting(directedRun: DirectedRun, stop: ReachedStop) {
    const stops = stopsByRun[directedRun.index];
    if (stops) stops.push(stop);
    else runs.push({ directedRun, stops: (stopsByRun[directedRun.index] = [stop]) });
  }

  // To leave a run is to board its opposite.
  for (const access of backward.entries) {
    addAlighting(getOppositeRun(access.directedRun), {
      isBoarding: false,
      stopIndex: access.stopIndex,
      node: null,
      access,
    });
  }
  for (const node of alightingNodes) {
    node.departures.forEach(({ directedRun, stopIndex }) => {
      addAlighting(getOppositeRun(directedRun), { isBoarding: false, stopIndex, node, access: null });
    });
  }
  for (const access of forward.entries) {
    stopsByRun[access.directedRun.index]?.push({ isBoarding: true, stopIndex: access.stopIndex, node: null, access });
  }
  for (const node of boardingNodes) {
    node.departures.forEach(({ directedRun, stopIndex }) => {
      stopsByRun[directedRun.index]?.push({ isBoarding: true, stopIndex, node, access: null });
    });
  }

  const hasTwoStations = ({ stops }: ReachedRun) => stops.some(({ stopIndex }) => stopIndex !== stops[0]!.stopIndex);
  return runs.filter((run) => hasTwoStations(run) && forward.isAvailable(run.directedRun)).map(sortStops);
}
