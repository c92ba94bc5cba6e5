import { groupBy } from '@/utils/collections';

import { areNearby, createStop, isSamePlace } from './stops';
import type { ParsedStop } from './text/types';
import type { ConnectionRecord, Stay, Stop } from './types';

interface PastedStays {
  stays: readonly Stay[];
  /** The modes that the text states. */
  records: readonly ConnectionRecord[];
  parsedStops: ReadonlyMap<Stop, ParsedStop>;
}

/** Splits one day's `visits` so that no day holds two day trips, unless the text itself puts them together. */
function spreadDayTrips(base: Stop, visits: readonly Stop[], parsedStops: PastedStays['parsedStops']): Stop[][] {
  const days: Stop[][] = [[]];
  for (const visit of visits) {
    const canMove = parsedStops.get(visit)?.doubt?.kind === 'day_assumed' && !areNearby(base, visit);
    const hasRoom = (day: Stop[]) => day.every((other) => areNearby(other, base) || areNearby(other, visit));
    const day = canMove ? days.find(hasRoom) : days[0];
    if (day) day.push(visit);
    else days.push([visit]);
  }
  return days;
}

function listStatedModes(stays: readonly Stay[], parsedStops: PastedStays['parsedStops']): ConnectionRecord[] {
  const sequences = stays.flatMap(({ base, days }) => days.map((visits) => [base, ...visits]));
  return [stays.map(({ base }) => base), ...sequences].flatMap((stops) =>
    stops.slice(1).flatMap((to, index) => {
      const mode = parsedStops.get(to)?.mode;
      return mode ? { from: stops[index]!, to, mode } : [];
    }),
  );
}

/**
 * Groups the stops of a pasted text into stays, whose nights grow to fit their day trips. A visit before the day's last
 * base is a stop on the way.
 */
export function groupPastedStops(parsedList: readonly ParsedStop[]): PastedStays {
  const entries = parsedList.map((parsed) => ({ parsed, stop: createStop(parsed.choice) }));
  const parsedStops = new Map(entries.map(({ stop, parsed }) => [stop, parsed]));
  const entriesByDay = groupBy(entries, ({ parsed }) => parsed.day);
  const lastDay = Math.max(...parsedList.map(({ day, nights }) => day + (nights ?? 0)));

  const stays: { base: Stop; days: Stop[][] }[] = entries.slice(0, 1).map(({ stop }) => ({ base: stop, days: [] }));
  for (let day = 1; day <= lastDay; day++) {
    let visits: Stop[] = [];
    for (const entry of entriesByDay.get(day) ?? []) {
      const continuesStay =
        entry.parsed.role === 'stay' && visits.length === 0 && isSamePlace(entry.stop, stays.at(-1)!.base);
      if (entry === entries[0] || (continuesStay && stays.at(-1)!.days.length > 0)) continue;
      visits.push(entry.stop);
      if (entry.parsed.role === 'visit') continue;
      stays.push(...visits.map((base) => ({ base, days: [] })));
      visits = [];
    }
    const { base, days } = stays.at(-1)!;
    if (day < lastDay || visits.length > 0) days.push(...spreadDayTrips(base, visits, parsedStops));
  }

  return { stays, records: listStatedModes(stays, parsedStops), parsedStops };
}
