import { groupBy } from '@/utils/collections';

import { createStop } from './stops';
import type { ParsedStop } from './text/types';
import type { ConnectionRecord, Stay, Stop } from './types';

interface PastedStays {
  stays: readonly Stay[];
  /** The modes that the text states. */
  records: readonly ConnectionRecord[];
  parsedStops: ReadonlyMap<Stop, ParsedStop>;
}

/** Groups the stops of a pasted text into stays. A visit before the day's last base is a stop on the way. */
export function groupPastedStops(parsedList: readonly ParsedStop[]): PastedStays {
  const entries = parsedList.map((parsed) => ({ parsed, stop: createStop(parsed.choice) }));
  const entriesByDay = groupBy(entries, ({ parsed }) => parsed.day);
  const lastDay = Math.max(...parsedList.map(({ day, nights }) => day + (nights ?? 0)));

  const stays: { base: Stop; days: Stop[][] }[] = entries.slice(0, 1).map(({ stop }) => ({ base: stop, days: [] }));
  const records: ConnectionRecord[] = [];
  for (let day = 1; day <= lastDay; day++) {
    let visits: Stop[] = [];
    for (const entry of entriesByDay.get(day) ?? []) {
      if (entry === entries[0]) continue;
      const from = visits.at(-1) ?? stays.at(-1)!.base;
      if (entry.parsed.mode) records.push({ from, to: entry.stop, mode: entry.parsed.mode });
      visits.push(entry.stop);
      if (entry.parsed.role === 'visit') continue;
      stays.push(...visits.map((base) => ({ base, days: [] })));
      visits = [];
    }
    if (day < lastDay || visits.length > 0) stays.at(-1)!.days.push(visits);
  }

  return { stays, records, parsedStops: new Map(entries.map(({ stop, parsed }) => [stop, parsed])) };
}
