import { isPlace } from '@/models/content/search/places';
import type { Candidate } from '@/models/content/search/types';

import { findCityOf, isTown } from '../geography';
import type { Visit } from './types';

/** A town and its main station are one stop, unless the town lies beyond the network. */
function getStopKey(candidate: Candidate) {
  const { target, station } = candidate;
  return isTown(candidate) && !(isPlace(target) && target.onward) ? station : target;
}

/** Says whether `visit` only names `base` again, or its city. */
export function repeatsBase({ candidate }: Visit, base: Visit | undefined): boolean {
  if (!base) return false;
  return getStopKey(candidate) === getStopKey(base.candidate) || candidate.target === findCityOf(base.candidate);
}

/** Keeps the first mention of each place, with a mode from any of them. */
export function mergeRepeats(visits: readonly Visit[]): Visit[] {
  const visitsByKey = new Map<unknown, Visit>();
  for (const visit of visits) {
    const first = visitsByKey.get(getStopKey(visit.candidate));
    visitsByKey.set(getStopKey(visit.candidate), first ? { ...first, mode: first.mode ?? visit.mode } : visit);
  }
  return [...visitsByKey.values()];
}
