import { PASS_DAY_OPTIONS } from '@/constants/tripOptions';
import { groupBy, minBy, sumBy } from '@/utils/collections';
import { countDaysBetween, type IsoDate } from '@/utils/dates';

import type { PricedLeg, TripSettings, Verdict, WindowOption } from './types';
import { calculateVerdict } from './legacyVerdict';

interface TravelDay {
  date: IsoDate;
  /** Days from the trip's start date. */
  dayOffset: number;
  /** The part of the day's fares that a valid pass pays. */
  coveredYen: number;
}

function listTravelDays({ startDate }: TripSettings, legs: readonly PricedLeg[]): TravelDay[] {
  return [...groupBy(legs, ({ leg }) => leg.date)]
    .map(([date, dayLegs]) => ({
      date,
      dayOffset: countDaysBetween(startDate, date),
      coveredYen: sumBy(dayLegs, (leg) => leg.partyYen - leg.partyOwedYen),
    }))
    .sort((first, second) => first.dayOffset - second.dayOffset);
}

function sumCoveredYen(travelDays: readonly TravelDay[], firstOffset: number, passDays: number): number {
  const validDays = travelDays.filter(
    ({ dayOffset }) => dayOffset >= firstOffset && dayOffset < firstOffset + passDays,
  );
  return sumBy(validDays, (day) => day.coveredYen);
}

/** Lists each pass length at its best start date, shortest first. Empty if `legs` is empty. */
export function listBestWindows(settings: TripSettings, legs: readonly PricedLeg[]): WindowOption[] {
  const travelDays = listTravelDays(settings, legs);
  return PASS_DAY_OPTIONS.flatMap((passDays) => {
    // Moving a window forward to its first leg loses no leg, so only travel days need to be tried.
    const firstDay = minBy(travelDays, ({ dayOffset }) => -sumCoveredYen(travelDays, dayOffset, passDays));
    if (!firstDay) return [];
    const window = { passDays, passStartDate: firstDay.date };
    return { ...window, verdict: calculateVerdict({ ...settings, ...window }, legs) };
  });
}

/** On a tie, the shorter pass and then the earlier start date wins. */
export function findBestWindow(settings: TripSettings, legs: readonly PricedLeg[]): WindowOption | undefined {
  return minBy(listBestWindows(settings, legs), ({ verdict }) => -verdict.savingYen);
}

/** Returns the best window if it improves the outcome of `currentVerdict` or, where the pass pays, its saving. */
export function findBetterWindow(
  settings: TripSettings,
  legs: readonly PricedLeg[],
  currentVerdict: Verdict,
): WindowOption | null {
  const bestWindow = findBestWindow(settings, legs);
  if (!bestWindow || bestWindow.verdict.savingYen <= currentVerdict.savingYen) return null;
  const { outcome } = bestWindow.verdict;
  return outcome === 'buy' || outcome !== currentVerdict.outcome ? bestWindow : null;
}
