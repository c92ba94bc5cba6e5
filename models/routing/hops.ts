import { sumTenthsKm } from '@/models/content/lineSections';
import type { Section } from '@/models/content/types';
import { createLazyGetter } from '@/utils/lazy';

import {
  getPatterns,
  getRunningSeconds,
  isRestrictedRide,
  listPatternSections,
  type Pattern,
  type PatternStop,
} from './patterns';

/** A train's movement from one stop to its next, in its pattern's forward direction. */
export interface Hop {
  pattern: Pattern;
  fromStop: PatternStop;
  toStop: PatternStop;
  sections: readonly Section[];
  tenthsKm: number;
  seconds: number;
  /** True when the train's previous hop is in another fare system. */
  startsFareSystem: boolean;
  /** False where the train only sets down at `fromStop`, or only picks up at `toStop`. */
  allowsBoarding: boolean;
  allowsAlighting: boolean;
}

/** A listed local service on a single line replaces that line's implicit stopping service on the track it covers. */
function listReplacedSections(patterns: readonly Pattern[]): Section[] {
  return patterns
    .filter(({ record }) => record?.kind === 'local' && record.route.length === 1)
    .flatMap((pattern) => [...pattern.forwardSections, ...pattern.backwardSections]);
}

function buildHop(pattern: Pattern, fromStop: PatternStop, toStop: PatternStop): Hop {
  const sections = listPatternSections(pattern, fromStop.offset, toStop.offset);
  return {
    pattern,
    fromStop,
    toStop,
    sections,
    tenthsKm: sumTenthsKm(sections),
    seconds: getRunningSeconds(pattern, fromStop.offset, toStop.offset),
    startsFareSystem: pattern.fareBoundaryOffsets.includes(fromStop.offset),
    allowsBoarding: !isRestrictedRide(pattern, fromStop.stationId, pattern.stopIds.at(-1)!),
    allowsAlighting: !isRestrictedRide(pattern, pattern.stopIds[0]!, toStop.stationId),
  };
}

/** Returns the hops that a search may ride, pattern by pattern and in order within each pattern. */
export const getHops = createLazyGetter((): readonly Hop[] => {
  const patterns = [...getPatterns().values()];
  const replacedSections = new Set(listReplacedSections(patterns));
  const hops: Hop[] = [];
  for (const pattern of patterns) {
    for (let index = 1; index < pattern.stops.length; index++) {
      const fromStop = pattern.stops[index - 1]!;
      if (!pattern.record && replacedSections.has(pattern.forwardSections[fromStop.offset]!)) continue;
      hops.push(buildHop(pattern, fromStop, pattern.stops[index]!));
    }
  }
  return hops;
});
