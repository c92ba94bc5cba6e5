import { memoizeByIdentity } from '@/utils/lazy';

import { INFINITE_COST } from './costs';
import { getGraph } from './graph';
import type { StateGraph } from './stateGraph';

export type Direction = 'forward' | 'backward';

/** What a search knows of the best paths from its source. The arrays are by state, except `baseCosts`. */
export interface Labels {
  /** The lowest cost of having alighted, and the ride that gives it. */
  arrivalCosts: Int32Array;
  firstArcs: Int32Array;
  lastArcs: Int32Array;
  /** 1 if the arrival cost has fallen since the state's transfers were last relaxed. */
  isPending: Uint8Array;
  /** The lowest cost of being ready to board, and the state where that path alighted: NONE at the source. */
  departureCosts: Int32Array;
  previousStates: Int32Array;
  /** The cost of leaving for the search's target. */
  exitCosts: Int32Array;
  /** By arc: the lowest base cost of being on board at its end. */
  baseCosts: Int32Array;
}

function createLabels({ layerCount, nextArcs }: StateGraph): Labels {
  const stateCount = layerCount * getGraph().nodeCount;
  return {
    arrivalCosts: new Int32Array(stateCount),
    firstArcs: new Int32Array(stateCount),
    lastArcs: new Int32Array(stateCount),
    isPending: new Uint8Array(stateCount),
    departureCosts: new Int32Array(stateCount),
    previousStates: new Int32Array(stateCount),
    exitCosts: new Int32Array(stateCount),
    baseCosts: new Int32Array(nextArcs.length),
  };
}

const LABEL_GETTERS = { forward: memoizeByIdentity(createLabels), backward: memoizeByIdentity(createLabels) };

/** Returns empty labels. They reuse the memory of the previous search in `direction`. */
export function resetLabels(stateGraph: StateGraph, direction: Direction): Labels {
  const labels = LABEL_GETTERS[direction](stateGraph);
  labels.arrivalCosts.fill(INFINITE_COST);
  labels.isPending.fill(0);
  labels.departureCosts.fill(INFINITE_COST);
  labels.exitCosts.fill(INFINITE_COST);
  labels.baseCosts.fill(INFINITE_COST);
  return labels;
}
