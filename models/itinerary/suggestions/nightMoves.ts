import { spliceItems } from '@/models/itinerary/edits/stayLists';
import { isAirport } from '@/models/itinerary/stops';
import type { Stay } from '@/models/itinerary/types';
import { minBy } from '@/utils/collections';

import type { Variant } from './types';

const MAX_MOVED_NIGHT_COUNT = 3;

/** The day of arrival is never free, so every stay keeps a night. */
function listFreeDayOffsets({ days }: Stay): number[] {
  return [...days.keys()].filter((offset) => offset > 0 && days[offset]!.length === 0);
}

/** Lists the stay of `run` that gives up each night in turn: the one with the most free days left. */
function listSourceStays(run: readonly Stay[]): Stay[] {
  const sourceStays: Stay[] = [];
  const countFreeDays = (stay: Stay) => listFreeDayOffsets(stay).length - countRemovedNights(sourceStays, stay);
  while (sourceStays.length < MAX_MOVED_NIGHT_COUNT) {
    const sourceStay = minBy(run, (stay) => -countFreeDays(stay));
    if (!sourceStay || countFreeDays(sourceStay) === 0) break;
    sourceStays.push(sourceStay);
  }
  return sourceStays;
}

function countRemovedNights(sourceStays: readonly Stay[], stay: Stay): number {
  return sourceStays.filter((sourceStay) => sourceStay === stay).length;
}

function moveNights(stays: readonly Stay[], sourceStays: readonly Stay[], target: Stay): Variant {
  const nightCount = sourceStays.length;
  const sources = stays
    .map((stay) => ({ base: stay.base, nightCount: countRemovedNights(sourceStays, stay) }))
    .filter((source) => source.nightCount > 0);
  // The target's visits keep their dates.
  const newDayOffset = stays.indexOf(target) < stays.indexOf(sourceStays[0]!) ? target.days.length : 1;

  const newStays = stays.map((stay): Stay => {
    const { base, days } = stay;
    if (stay === target) return { base, days: spliceItems(days, newDayOffset, 0, ...sourceStays.map(() => [])) };
    if (!sourceStays.includes(stay)) return stay;
    const removedOffsets = listFreeDayOffsets(stay).slice(-countRemovedNights(sourceStays, stay));
    return { base, days: days.filter((_visits, offset) => !removedOffsets.includes(offset)) };
  });
  return { change: { kind: 'move_nights', sources, target: target.base, nightCount }, stays: newStays };
}

/**
 * A pass or ticket pays for more legs when they span fewer days. So each variant shortens one run of consecutive stays,
 * and gives the nights to the stay before or after it. The longest runs come first, so the first target of any nights
 * is the one where they part the fewest legs.
 */
export function* iterateNightMoves(stays: readonly Stay[]): Generator<Variant> {
  const overnightStays = stays.filter(({ base, days }) => days.length > 0 && !isAirport(base));
  const yieldedKeys = new Set<string>();
  for (let runLength = overnightStays.length - 1; runLength > 0; runLength--) {
    for (let start = 0; start + runLength <= overnightStays.length; start++) {
      const sourceStays = listSourceStays(overnightStays.slice(start, start + runLength));
      for (const target of [overnightStays[start - 1], overnightStays[start + runLength]]) {
        if (!target || sourceStays.length === 0) continue;
        const key = [target, ...sourceStays].map((stay) => stays.indexOf(stay)).join();
        if (yieldedKeys.has(key)) continue;
        yieldedKeys.add(key);
        const variants = sourceStays.map((_stay, index) => moveNights(stays, sourceStays.slice(0, index + 1), target));
        yield { ...variants.at(-1)!, smallerVariants: variants.slice(0, -1) };
      }
    }
  }
}
