import { BucketQueue } from './bucketQueue';
import { matchesRide } from './filters';
import { type Departure, getGraph, type Node } from './graph';
import type { LowerBounds, SearchSetup, SearchSide } from './searchSetup';
import { COST_PER_MINUTE, INFINITE_COST } from './weights';

/** Stands for the tree's own end of the route, where a state is expected. */
export const ROOT_STATE = -1;

/** The start of a ride, which is the best one from any of `departures`. */
interface RideStart {
  state: number;
  departures: readonly Departure[];
}

/** What a tree needs to know of the search from the other end. */
export interface Meeting {
  /** No path that must cost this or more is followed. */
  readonly maxCost: number;
  /** The same for a path that changes at a minor node. */
  readonly maxMinorCost: number;
  /** Is called for each whole path below `maxCost`, which boards at `state` and goes on as the other tree came. */
  recordPath(tree: SearchTree, state: number, oppositeState: number, cost: number): void;
}

/**
 * The best paths from one end of a route, grown by A* in which one step is a whole ride. A state is a node in a layer,
 * and each bit of a layer stands for one of `requiredRides` that the path has had. The loops are indexed because an
 * interpreter allocates an iterator for each `for…of`.
 */
export class SearchTree {
  /** These four are by state. */
  readonly arrivalCosts: Int32Array;
  readonly departureCosts: Int32Array;
  readonly rideStarts: RideStart[];
  /** The state of the arrival that precedes each departure. */
  readonly transferStarts: number[];
  /** The states at which a path has changed trains. One can be listed twice. */
  readonly boardedStates: number[] = [];
  readonly setup: SearchSetup;
  readonly side: SearchSide;
  readonly queue = new BucketQueue<number>();
  private readonly isQueued: Uint8Array;
  private readonly nodes = getGraph().nodes;
  private readonly meeting: Meeting;
  /** The least cost from each node to the other end. */
  private readonly remainingMinutes: LowerBounds;

  constructor(setup: SearchSetup, side: SearchSide, oppositeSide: SearchSide, meeting: Meeting) {
    const stateCount = this.nodes.length << setup.requiredRides.length;
    this.setup = setup;
    this.side = side;
    this.meeting = meeting;
    this.remainingMinutes = oppositeSide.lowerBounds;
    this.arrivalCosts = new Int32Array(stateCount).fill(INFINITE_COST);
    this.departureCosts = this.arrivalCosts.slice();
    this.rideStarts = new Array<RideStart>(stateCount);
    this.transferStarts = new Array<number>(stateCount);
    this.isQueued = new Uint8Array(stateCount);
    for (const entry of side.entries) this.followDeparture(entry, ROOT_STATE, 0, setup.costs.getAccessCost(entry));
  }

  /**
   * Continues from the queue's lowest bucket. `opposite` has expanded every state that it queued below `oppositeCost`.
   * A connection is skipped if it leaves no more than `minRemainingCost` below the maximum cost.
   */
  expandBucket(opposite: SearchTree, oppositeCost: number, minRemainingCost: number) {
    const { arrivalCosts, departureCosts, remainingMinutes, isQueued, nodes, meeting } = this;
    const { transferCosts, lowerBounds } = this.side;
    const states = this.queue.popBucket();
    for (let stateIndex = states.length - 1; stateIndex >= 0; stateIndex--) {
      const arrivalState = states[stateIndex]!;
      if (!isQueued[arrivalState]) continue;
      isQueued[arrivalState] = 0;
      const { index, transfers, isMinor } = nodes[arrivalState % nodes.length]!;
      const layerStart = arrivalState - index;
      // The other tree's path must have had the other required rides.
      const oppositeLayerStart = arrivalCosts.length - nodes.length - layerStart;
      const arrivalCost = arrivalCosts[arrivalState]!;
      const maxRemainingCost = (isMinor ? meeting.maxMinorCost : meeting.maxCost) - arrivalCost;
      if (remainingMinutes[index]! * COST_PER_MINUTE >= maxRemainingCost) continue;
      // A cost in `opposite` is exact, or else the true one is at least `oppositeCost` less this side's lower bound.
      if (
        oppositeCost - lowerBounds[index]! * COST_PER_MINUTE >= maxRemainingCost &&
        opposite.departureCosts[oppositeLayerStart + index]! >= maxRemainingCost
      ) {
        continue;
      }

      for (let transferIndex = 0; transferIndex < transfers.length; transferIndex++) {
        const transfer = transfers[transferIndex]!;
        const toIndex = transfer.toNode.index;
        const state = layerStart + toIndex;
        const cost = arrivalCost + transferCosts[transfer.index]!;
        if (cost >= departureCosts[state]!) continue;
        departureCosts[state] = cost;
        this.transferStarts[state] = arrivalState;
        const pathCost = cost + opposite.arrivalCosts[oppositeLayerStart + toIndex]!;
        if (pathCost < meeting.maxCost) meeting.recordPath(this, state, oppositeLayerStart + toIndex, pathCost);

        const maxCost = isMinor ? meeting.maxMinorCost : meeting.maxCost;
        const mayImprove =
          cost + remainingMinutes[toIndex]! * COST_PER_MINUTE < maxCost &&
          cost + oppositeCost - lowerBounds[toIndex]! * COST_PER_MINUTE < maxCost;
        if (mayImprove || pathCost < maxCost) {
          this.boardAt(transfer.toNode, layerStart, cost, meeting.maxCost - cost - minRemainingCost);
        }
      }
    }
  }

  /** Lists the nodes at which a path without required rides has changed trains. One can be listed twice. */
  listBoardedNodes(): Node[] {
    return this.boardedStates.map((state) => this.nodes[state]!);
  }

  /** Lists the nodes at which the path that boards at `state` has changed trains, from the last to the first. */
  listChangeNodes(state: number): Node[] {
    if (state === ROOT_STATE) return [];
    const previousState = this.rideStarts[this.transferStarts[state]!]!.state;
    return [this.nodes[state % this.nodes.length]!].concat(this.listChangeNodes(previousState));
  }

  private boardAt(node: Node, layerStart: number, cost: number, maxRideCost: number) {
    const state = layerStart + node.index;
    this.boardedStates.push(state);
    this.followConnections(node, layerStart, cost, maxRideCost);
    const departures = this.side.listDepartures(node);
    for (let index = 0; index < departures.length; index++) {
      this.followDeparture(departures[index]!, state, layerStart, cost);
    }
  }

  private followConnections(node: Node, layerStart: number, departureCost: number, maxRideCost: number) {
    const { arrivalCosts } = this;
    const { nodeIndexes, costs, prepare } = this.setup.connections;
    prepare(node);
    const start = { state: layerStart + node.index, departures: node.regularDepartures };
    for (let index = node.connectionStart, endIndex = node.connectionEnd; index < endIndex; index++) {
      const rideCost = costs[index]!;
      if (rideCost >= maxRideCost) return;
      const cost = departureCost + rideCost;
      const nodeIndex = nodeIndexes[index]!;
      if (cost < arrivalCosts[layerStart + nodeIndex]!) this.recordArrival(nodeIndex, layerStart, cost, start);
    }
  }

  private followDeparture(departure: Departure, state: number, layerStart: number, departureCost: number) {
    const { arrivalCosts, setup } = this;
    const runCosts = setup.costs.getRunCosts(departure.directedRun);
    if (!runCosts) return;
    const { alightCosts } = runCosts;
    const onBoardCost = departureCost + runCosts.boardCosts[departure.stopIndex]!;
    const start = { state, departures: [departure] };
    for (let call = departure.nextCall; call; call = call.nextCall) {
      const { index } = call.arrivalNode;
      const cost = onBoardCost + alightCosts[call.stopIndex]!;
      if (cost < arrivalCosts[layerStart + index]!) this.recordArrival(index, layerStart, cost, start);
    }
    if (setup.requiredRides.length === 0) return;

    const nodeCount = this.nodes.length;
    for (let call = departure.nextCall; call; call = call.nextCall) {
      const { index } = call.arrivalNode;
      const cost = onBoardCost + alightCosts[call.stopIndex]!;
      const reachedLayer = (layerStart / nodeCount) | getRideLayer(setup, departure, call.stopIndex);
      // The ride may count for any subset of what it matches, because the other tree's path may match some of it too.
      for (let layer = layerStart / nodeCount + 1; layer <= reachedLayer; layer++) {
        const isImprovement = (layer & reachedLayer) === layer && cost < arrivalCosts[layer * nodeCount + index]!;
        if (isImprovement) this.recordArrival(index, layer * nodeCount, cost, start);
      }
    }
  }

  private recordArrival(nodeIndex: number, layerStart: number, cost: number, start: RideStart) {
    const state = layerStart + nodeIndex;
    this.arrivalCosts[state] = cost;
    this.rideStarts[state] = start;
    const minPathCost = cost + this.remainingMinutes[nodeIndex]! * COST_PER_MINUTE;
    const { meeting } = this;
    if (minPathCost >= (this.nodes[nodeIndex]!.isMinor ? meeting.maxMinorCost : meeting.maxCost)) return;
    this.isQueued[state] = 1;
    this.queue.push(state, minPathCost);
  }
}

/** Returns the bits of the required rides that a ride matches. A full lap of a loop matches none. */
export function getRideLayer({ requiredRides }: SearchSetup, departure: Departure, toStopIndex: number): number {
  const { stopIndex } = departure;
  const { run } = departure.directedRun;
  if (run.stops[toStopIndex]!.stationId === run.stops[stopIndex]!.stationId) return 0;
  return requiredRides.reduce(
    (layer, filter, bit) => (matchesRide(filter, run, stopIndex, toStopIndex) ? layer | (1 << bit) : layer),
    0,
  );
}
