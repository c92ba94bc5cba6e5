import QuickLRU from 'quick-lru';

import { createBoarding, getGraph, reverseEdge } from './graph';
import { buildRides } from './rides';
import type { SearchResult } from './search';
import { NONE } from './stateGraph';
import type { Ride } from './types';

// The routes of one answer have most of their trains in common.
const recentRides = new QuickLRU<number, Ride[]>({ maxSize: 64 });

/** Returns the rides of one train, from the start of `firstEdge` to the end of `lastEdge`. A full lap has none. */
export function getTrainRides(firstEdge: number, lastEdge: number): readonly Ride[] {
  const cacheKey = firstEdge * getGraph().endsRun.length + lastEdge;
  let rides = recentRides.get(cacheKey);
  if (!rides) {
    rides = buildRides(createBoarding(firstEdge, lastEdge)) ?? [];
    recentRides.set(cacheKey, rides);
  }
  return rides;
}

/** Lists the rides of the search's best path to `lastState`, in the order of travel from the query's origin. */
export function listPathRides({ setup, labels }: SearchResult, lastState: number): Ride[] {
  const { direction, stateGraph } = setup;
  const edgeCount = getGraph().endsRun.length;
  const rides: Ride[] = [];
  let state = lastState;
  while (state !== NONE) {
    const firstArc = labels.firstArcs[state]!;
    const firstEdge = firstArc % edgeCount;
    const lastEdge = labels.lastArcs[state]! % edgeCount;
    if (direction === 'forward') rides.unshift(...getTrainRides(firstEdge, lastEdge));
    else rides.push(...getTrainRides(reverseEdge(lastEdge), reverseEdge(firstEdge)));
    state = labels.previousStates[stateGraph.arcFromStates[firstArc]!]!;
  }
  return rides;
}
