import { sumTenthsKm } from '@/models/content/lineSections';
import type { Section } from '@/models/content/types';
import { createLazyGetter } from '@/utils/lazy';

import { getPatterns, getRunningSeconds, listPatternSections, type Pattern, type PatternStop } from './patterns';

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
}

/** A listed local service on a single line replaces that line's implicit stopping service on the track it covers. */
function listReplacedSections(patterns: readonly Pattern[]): Section[] {
  return patterns
    .filter(({ record }) => record?.kind === 'local' && record.route.length === 1)
    .flatMap((pattern) => [...pattern.forwardSections, ...pattern.backwardSections]);
}

/** Returns the hops that a search may ride, pattern by pattern and in order within each pattern. */
export const getHops = createLazyGetter((): readonly Hop[] => {
  const patterns = [...getPatterns().values()];
  const replacedSections = new Set(listReplacedSections(patterns));
  const hops: Hop[] = [];
  for (const pattern of patterns) {
    for (let index = 1; index < pattern.stops.length; index++) {
      const fromStop = pattern.stops[index - 1]!;
      const toStop = pattern.stops[index]!;
      const sections = listPatternSections(pattern, fromStop.offset, toStop.offset);
      if (!pattern.record && replacedSections.has(sections[0]!)) continue;
      const seconds = getRunningSeconds(pattern, fromStop.offset, toStop.offset);
      const startsFareSystem = pattern.fareBoundaryOffsets.includes(fromStop.offset);
      hops.push({ pattern, fromStop, toStop, sections, tenthsKm: sumTenthsKm(sections), seconds, startsFareSystem });
    }
  }
  return hops;
});
