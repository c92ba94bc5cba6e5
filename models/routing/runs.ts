import { findStation } from '@/models/content/network';
import type { Line, Section } from '@/models/content/types';
import { createSteppedGetter } from '@/utils/steppedGetter';
import type { Task } from '@/utils/task';

import { getPatterns, isRestrictedRide, type Pattern, type PatternStop } from './patterns';

/** Stops of one pattern, in its order, between any two of which a search may ride. A hop joins two adjacent ones. */
export interface Run {
  index: number;
  pattern: Pattern;
  stops: readonly PatternStop[];
  stopIds: readonly string[];
}

export interface RunStop {
  run: Run;
  stopIndex: number;
}

interface RunIndex {
  runs: readonly Run[];
  runsByLine: ReadonlyMap<Line, readonly Run[]>;
}

/** A listed local service on a single line replaces that line's own service on the track that it covers. */
function listReplacedSections(patterns: readonly Pattern[]): Section[] {
  return patterns
    .filter(({ record }) => record?.kind === 'local' && record.route.length === 1)
    .flatMap((pattern) => pattern.forwardSections.concat(pattern.backwardSections));
}

function listFarePairs(pattern: Pattern): PatternStop[][] {
  return pattern.stops.flatMap((fromStop, index) =>
    pattern.stops
      .slice(index + 1)
      .filter((toStop) => !isRestrictedRide(pattern, fromStop.stationId, toStop.stationId))
      .map((toStop) => [fromStop, toStop]),
  );
}

function splitAtReplacedSections(pattern: Pattern, replacedSections: ReadonlySet<Section>): PatternStop[][] {
  const stopLists: PatternStop[][] = [[]];
  for (const stop of pattern.stops) {
    stopLists[stopLists.length - 1]!.push(stop);
    const nextSection = pattern.forwardSections[stop.offset];
    if (nextSection && replacedSections.has(nextSection)) stopLists.push([]);
  }
  return stopLists.filter((stops) => stops.length > 1);
}

function listRunStops(pattern: Pattern, replacedSections: ReadonlySet<Section>): (readonly PatternStop[])[] {
  if (pattern.link) return listFarePairs(pattern);
  return pattern.record ? [pattern.stops] : splitAtReplacedSections(pattern, replacedSections);
}

function* buildRunIndex(): Task<RunIndex> {
  yield* getPatterns.prepare();
  const patterns = [...getPatterns().values()];
  const replacedSections = new Set(listReplacedSections(patterns));
  const runs: Run[] = [];
  const runsByLine = new Map<Line, Run[]>();
  for (const pattern of patterns) {
    for (const stops of listRunStops(pattern, replacedSections)) {
      const stopIds = stops.length === pattern.stops.length ? pattern.stopIds : stops.map((stop) => stop.stationId);
      const run = { index: runs.length, pattern, stops, stopIds };
      runs.push(run);
      for (const line of pattern.lines) runsByLine.set(line, (runsByLine.get(line) ?? []).concat(run));
    }
    yield;
  }
  return { runs, runsByLine };
}

export const getRunIndex = createSteppedGetter(buildRunIndex);

/** Lists the stops that runs make at a station, in the order of the runs. Returns none if `stationId` is unknown. */
export function listStationStops(stationId: string): RunStop[] {
  const { runsByLine } = getRunIndex();
  const runs = new Set(findStation(stationId)?.lines.flatMap((line) => runsByLine.get(line) ?? []));
  const stationStops: RunStop[] = [];
  runs.forEach((run) => {
    for (let index = run.stopIds.indexOf(stationId); index >= 0; index = run.stopIds.indexOf(stationId, index + 1)) {
      stationStops.push({ run, stopIndex: index });
    }
  });
  return stationStops.sort((first, second) => first.run.index - second.run.index);
}
