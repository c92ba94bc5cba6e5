import type { EvaluatedLeg } from '@/models/trips/evaluation/types';
import { isSameStationWalk } from '@/models/trips/ownFares';
import { groupBy } from '@/utils/collections';
import { addIsoDays, type IsoDate } from '@/utils/dates';

import { findOverloadedDays } from './overloadedDays';
import { areNearby, getLegStops, isAirport, isSamePlace, isTown } from './stops';
import type { Stop } from './types';

/** One line of a day's summary. */
export type DayEntry =
  /** A long ride, or a leg that needs the traveller's attention. `way_back` is the long ride that ends a day trip. */
  | { kind: 'main_leg' | 'way_back'; legIndex: number }
  /** Consecutive short rides. `stops` are the places reached, without the way back to where they or the day began. */
  | { kind: 'local_legs'; legIndexes: readonly number[]; stops: readonly Stop[] };

interface TravelDay {
  kind: 'travel_day';
  date: IsoDate;
  legIndexes: readonly number[];
  entries: readonly DayEntry[];
  /** The minutes of travel, if the day holds too much. */
  overloadMinutes: number | null;
}

/** One or more consecutive days without legs. */
export interface FreeDays {
  kind: 'free_days';
  date: IsoDate;
  lastDate: IsoDate;
  base: Stop;
}

export type TripDay = TravelDay | FreeDays;

/** Says whether the leg is a short ride or a walk inside a town, with nothing to book and nothing wrong. */
export function isLocalLeg(evaluatedLeg: EvaluatedLeg): boolean {
  if (evaluatedLeg.kind !== 'route') return isSameStationWalk(evaluatedLeg.leg);
  const { from, to } = getLegStops(evaluatedLeg.leg);
  const { closure, mode } = evaluatedLeg.segment;
  const leavesTown = !areNearby(from, to) || isAirport(from) || isAirport(to) || (isTown(from) && isTown(to));
  return !leavesTown && !closure && mode !== 'shinkansen';
}

function listDayEntries(legs: readonly EvaluatedLeg[], legIndexes: readonly number[]): DayEntry[] {
  const getStops = (legIndex: number) => getLegStops(legs[legIndex]!.leg);
  const dayOrigin = getStops(legIndexes[0]!).from;

  function createLocalEntry(run: readonly number[]): DayEntry {
    const origins = [dayOrigin, getStops(run[0]!).from];
    const stops = run.map((legIndex) => getStops(legIndex).to);
    const newStops = stops.filter((stop) => !origins.some((origin) => isSamePlace(origin, stop)));
    return { kind: 'local_legs', legIndexes: run, stops: newStops.length > 0 ? newStops : stops };
  }

  const entries: DayEntry[] = [];
  let run: number[] = [];
  for (const legIndex of legIndexes) {
    const leg = legs[legIndex]!;
    if (isLocalLeg(leg)) {
      run.push(legIndex);
      continue;
    }
    if (run.length > 0) entries.push(createLocalEntry(run));
    run = [];
    const isWayBack = leg.kind === 'route' && !leg.segment.closure && isSamePlace(getStops(legIndex).to, dayOrigin);
    entries.push({ kind: isWayBack ? 'way_back' : 'main_leg', legIndex });
  }
  return run.length > 0 ? [...entries, createLocalEntry(run)] : entries;
}

/** Splits the days at `today`, so that a row starts with it. */
function listFreeDays(date: IsoDate, lastDate: IsoDate, base: Stop, today: IsoDate): FreeDays[] {
  const days = { kind: 'free_days', date, lastDate, base } as const;
  if (today <= date || today > lastDate) return [days];
  return [
    { ...days, lastDate: addIsoDays(today, -1) },
    { ...days, date: today },
  ];
}

/** Summarizes each day from `startDate` to the last of `legs`, which are in travel order. */
export function listTripDays(legs: readonly EvaluatedLeg[], startDate: IsoDate, today: IsoDate): TripDay[] {
  const overloadedDays = findOverloadedDays(legs.map(({ leg }) => leg));
  const days: TripDay[] = [];
  let nextDate = startDate;
  for (const [date, legIndexes] of groupBy(legs.keys(), (legIndex) => legs[legIndex]!.leg.date)) {
    if (nextDate < date) {
      const previousLeg = legs[legIndexes[0]! - 1];
      const base = previousLeg ? getLegStops(previousLeg.leg).to : getLegStops(legs[0]!.leg).from;
      days.push(...listFreeDays(nextDate, addIsoDays(date, -1), base, today));
    }
    const overloadMinutes = overloadedDays.get(date) ?? null;
    days.push({ kind: 'travel_day', date, legIndexes, entries: listDayEntries(legs, legIndexes), overloadMinutes });
    nextDate = addIsoDays(date, 1);
  }
  return days;
}
