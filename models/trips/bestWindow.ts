import { PASS_DAY_OPTIONS } from '@/constants/tripOptions';
import { minBy } from '@/utils/collections';

import type { PricedLeg, TripSettings, Verdict, WindowOption } from './types';
import { calculateVerdict } from './verdict';

const findHighestSaving = (options: WindowOption[]) => minBy(options, ({ verdict }) => -verdict.savingYen);

/** Lists each pass length at its best start date, shortest first. Empty if `legs` is empty. */
export function listBestWindows(settings: TripSettings, legs: readonly PricedLeg[]): WindowOption[] {
  // Moving a window forward to its first leg loses no leg, so only leg dates need to be tried.
  const legDates = [...new Set(legs.map(({ leg }) => leg.date))].sort();
  return PASS_DAY_OPTIONS.flatMap((passDays) => {
    const options = legDates.map((passStartDate) => ({
      passDays,
      passStartDate,
      verdict: calculateVerdict({ ...settings, passDays, passStartDate }, legs),
    }));
    return findHighestSaving(options) ?? [];
  });
}

/** On a tie, the shorter pass and then the earlier start date wins. */
export function findBestWindow(settings: TripSettings, legs: readonly PricedLeg[]): WindowOption | undefined {
  return findHighestSaving(listBestWindows(settings, legs));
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
