import { groupBy } from '@/utils/collections';

import { getRunningSeconds, getRunsPerDay } from './patterns';
import type { Change } from './platforms';
import type { ReachedStop } from './reachedRuns';
import { estimateHeadwayLossMinutes, estimateWaitMinutes } from './runningTimes';
import type { Run } from './runs';
import type { Scope, ScopeRide } from './scope';
import { INFINITE_COST } from './weights';

interface Duration {
  /** As `Route.minutes` counts them. */
  seconds: number;
  /** `seconds`, plus allowances for boarding, walking and infrequent trains. */
  effortSeconds: number;
}

export interface TimedEdge extends Duration {
  index: number;
  /** The indexes of its vertices. */
  fromIndex: number;
  toIndex: number;
  /** Null for a change. */
  ride: ScopeRide | null;
  keepsTicket: boolean;
  /** A path that has taken longer before this edge cannot arrive in time. */
  maxStartSeconds: number;
}

/** The edges of a scope that a route of at most `maxMinutes` can use. */
export interface TimedScope {
  maxMinutes: number;
  vertexCount: number;
  /** In topological order. */
  edges: readonly TimedEdge[];
  /** The rides among `edges`. */
  runs: readonly { run: Run; edges: readonly TimedEdge[] }[];
  /** The changes among `edges` that keep the ticket. */
  throughChanges: readonly TimedEdge[];
}

const RIDE_EFFORT_MINUTES = 6;
const OCCASIONAL_STOP_EFFORT_MINUTES = 4;
const WALK_EFFORT_SHARE = 0.2;

/** `Route.minutes` rounds each ride and each wait. */
const ROUNDING_MARGIN_MINUTES = 1;

function createDuration(minutes: number, extraEffortMinutes: number): Duration {
  return { seconds: Math.round(minutes * 60), effortSeconds: Math.round((minutes + extraEffortMinutes) * 60) };
}

function getEndEffortMinutes({ access }: ReachedStop): number {
  return access ? access.walkMinutes * WALK_EFFORT_SHARE + access.penaltyMinutes : 0;
}

function getRideDuration({ directedRun, boarding, alighting }: ScopeRide, acceptedLossMinutes: number): Duration {
  const { pattern, stops } = directedRun.run;
  const first = stops[boarding.stopIndex]!;
  const last = stops[alighting.stopIndex]!;
  const runsPerDay = getRunsPerDay(pattern, first.offset, last.offset);
  const halfWaitMinutes = estimateWaitMinutes(pattern.service, runsPerDay) / 2;
  return createDuration(
    (boarding.access?.walkMinutes ?? halfWaitMinutes) +
      getRunningSeconds(pattern, first.offset, last.offset) / 60 +
      (alighting.access?.walkMinutes ?? halfWaitMinutes),
    RIDE_EFFORT_MINUTES +
      Math.max(0, estimateHeadwayLossMinutes(runsPerDay) - acceptedLossMinutes) +
      (first.isOccasional || last.isOccasional ? OCCASIONAL_STOP_EFFORT_MINUTES : 0) +
      getEndEffortMinutes(boarding) +
      getEndEffortMinutes(alighting),
  );
}

const getChangeDuration = ({ minutes, walkMinutes }: Change) =>
  createDuration(minutes, walkMinutes * WALK_EFFORT_SHARE);

const isOnOneTicket = ({ from, to, splitsFare }: Change) => from.fareSystemId === to.fareSystemId && !splitsFare;

interface TimingOptions {
  isAllowed?: (ride: ScopeRide) => boolean;
  /** Only a loss to an infrequent service beyond this counts as effort. */
  acceptedLossMinutes?: number;
}

export function createTimedScope(scope: Scope, maxMinutes: number, options: TimingOptions = {}): TimedScope {
  const { isAllowed, acceptedLossMinutes = 0 } = options;
  /** By vertex index: the least time from the origin, and the most that still reaches the destination in time. */
  const minSeconds = scope.map(({ index }): number => (index === 0 ? 0 : INFINITE_COST));
  const maxSeconds = scope.map(() => -1);
  const allEdges: TimedEdge[] = [];
  scope.forEach(({ index: toIndex, edges }) =>
    edges.forEach(({ from: { index: fromIndex }, ride, transfer }) => {
      if (ride && isAllowed?.(ride) === false) return;
      const { seconds, effortSeconds } = ride
        ? getRideDuration(ride, acceptedLossMinutes)
        : getChangeDuration(transfer.change);
      const keepsTicket = transfer !== null && isOnOneTicket(transfer.change);
      allEdges.push({ index: 0, fromIndex, toIndex, ride, keepsTicket, seconds, effortSeconds, maxStartSeconds: 0 });
      minSeconds[toIndex] = Math.min(minSeconds[toIndex]!, minSeconds[fromIndex]! + seconds);
    }),
  );

  maxSeconds[scope.length - 1] = Math.round((maxMinutes + ROUNDING_MARGIN_MINUTES) * 60);
  for (let index = allEdges.length - 1; index >= 0; index--) {
    const edge = allEdges[index]!;
    edge.maxStartSeconds = maxSeconds[edge.toIndex]! - edge.seconds;
    maxSeconds[edge.fromIndex] = Math.max(maxSeconds[edge.fromIndex]!, edge.maxStartSeconds);
  }

  const edges = allEdges.filter((edge) => minSeconds[edge.fromIndex]! <= edge.maxStartSeconds);
  edges.forEach((edge, index) => (edge.index = index));
  const edgesByRun = groupBy(
    edges.filter(({ ride }) => ride),
    ({ ride }) => ride!.directedRun.run,
  );
  return {
    maxMinutes,
    vertexCount: scope.length,
    edges,
    runs: Array.from(edgesByRun, ([run, runEdges]) => ({ run, edges: runEdges })),
    throughChanges: edges.filter((edge) => edge.keepsTicket),
  };
}
