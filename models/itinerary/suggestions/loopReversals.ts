import { listStayGroups } from '@/models/itinerary/edits/stayEdits';
import { spliceItems } from '@/models/itinerary/edits/stayLists';
import { getStopDistanceKm, isSamePlace } from '@/models/itinerary/stops';
import type { Stay } from '@/models/itinerary/types';

import type { Variant } from './types';

/** A loop ends this close to where it starts, such as at the city's airport. */
const MAX_LOOP_GAP_KM = 70;

/** Reverses the stays inside each loop that has at least two bases. Of two nested loops, the inner one counts. */
export function* iterateLoopReversals(stays: readonly Stay[]): Generator<Variant> {
  const groups = listStayGroups(stays);
  for (let start = 0; start < groups.length; start++) {
    for (let end = groups.length - 1; end > start + 2; end--) {
      if (getStopDistanceKm(groups[start]![0]!.base, groups[end]![0]!.base) > MAX_LOOP_GAP_KM) continue;
      const reversedGroups = groups.slice(start + 1, end).reverse();
      const bases = reversedGroups.flat().flatMap(({ base, days }) => (days.length > 0 ? base : []));
      if (bases.length < 2 || isSamePlace(bases[0]!, bases.at(-1)!)) continue;
      yield {
        change: { kind: 'reverse_loop', bases },
        stays: spliceItems(groups, start + 1, reversedGroups.length, ...reversedGroups).flat(),
      };
    }
  }
}
