import type { Section } from '@/models/content/types';
import { createSteppedGetter } from '@/utils/steppedGetter';
import type { Task } from '@/utils/task';

import { getPatterns, isRestrictedRide, type Pattern, type PatternStop } from './patterns';

/** Stops of one pattern, in its order, between any two of which a search may ride. A hop joins two adjacent ones. */
export interface Run {
  index: number;
  pattern: Pattern;
  stops: readonly PatternStop[];
}

export interface RunStop {
  run: Run;
  stopIndex: number;
}

interface RunIndex {
  runs: readonly Run[];
  stopsByStationId: ReadonlyMap<string, readonly RunStop[]>;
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
  const stopsByStationId = new Map<string, RunStop[]>();
  for (const pattern of patterns) {
    for (const stops of listRunStops(pattern, replacedSections)) {
      const run = { index: runs.length, pattern, stops };
      runs.push(run);
      stops.forEach(({ stationId }, stopIndex) => {
        stopsByStationId.set(stationId, (stopsByStationId.get(stationId) ?? []).concat({ run, stopIndex }));
      });
    }
    yield;
  }
  return { runs, stopsByStationId };
}

export const getRunIndex = createSteppedGetter(buildRunIndex);
