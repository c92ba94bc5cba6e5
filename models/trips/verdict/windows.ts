import { PASS_DAY_OPTIONS, type PassDays } from '@/constants/tripOptions';
import { getNationalPass, getNationalProduct } from '@/models/passes/nationalPass';
import { getPassSaving } from '@/models/trips/evaluation/passSavings';
import type { EvaluatedPlan } from '@/models/trips/evaluation/types';
import { getHeadcount } from '@/models/trips/party';
import { listPriceRows, sumPriceRow } from '@/models/trips/productPrice';
import type { LegDraft } from '@/models/trips/records';
import { groupBy, minBy, sumBy } from '@/utils/collections';
import { addIsoDays } from '@/utils/dates';
import { mapInSteps, type Task } from '@/utils/task';

import type { Fix, VerdictTerms } from './types';
import { createVerdict } from './verdict';

/** Lists what the national pass would save on each day of travel. */
function listDaySavings(legs: readonly LegDraft[], terms: VerdictTerms) {
  const pass = getNationalPass(terms.passClass);
  const legIndexesByDate = groupBy(legs.keys(), (legIndex) => legs[legIndex]!.date);
  return mapInSteps(legIndexesByDate, ([date, legIndexes]) => {
    const savings = legIndexes.map((legIndex) => getPassSaving(pass, legs, legIndex, terms));
    const hasReservedSeat = savings.some((saving) => saving.hasReservedSeat);
    return { date, yen: sumBy(savings, ({ yen }) => yen), hasReservedSeat };
  });
}

/** Lists each length of the national pass at its best start date, shortest first. `singleFares` has legs. */
export function* listBestWindows(singleFares: EvaluatedPlan, terms: VerdictTerms): Task<Fix[]> {
  const legs = singleFares.legs.map(({ leg }) => leg);
  const savings = yield* listDaySavings(legs, terms);

  function judgeWindow(passDays: PassDays, firstDayIndex: number): Fix {
    const { passClass, startDate } = terms;
    const firstDate = savings[firstDayIndex]!.date;
    const lastDate = addIsoDays(firstDate, passDays - 1);
    const validSavings = savings.slice(firstDayIndex, firstDayIndex + passDays).filter(({ date }) => date <= lastDate);
    const hasReservedSeat = validSavings.some((saving) => saving.hasReservedSeat);
    const [priceRow] = listPriceRows(getNationalProduct({ passDays, passClass }), firstDate, startDate);
    const passPriceYen = sumPriceRow(priceRow!, getHeadcount(terms, hasReservedSeat));
    const uncoveredYen = singleFares.totalYen - sumBy(validSavings, ({ yen }) => yen);
    return {
      settings: { passDays, passClass, passStartDate: firstDate === startDate ? null : firstDate },
      seats: null,
      verdict: createVerdict(singleFares.totalYen, passPriceYen, uncoveredYen),
    };
  }

  // Moving a window forward to its first leg loses no leg, so only travel days need to be tried.
  const windows: Fix[] = [];
  for (const passDays of PASS_DAY_OPTIONS) {
    windows.push(findCheapestFix(savings.map((_saving, dayIndex) => judgeWindow(passDays, dayIndex)))!);
    yield;
  }
  return windows;
}

/** On a tie, the first wins. */
export function findCheapestFix(fixes: readonly Fix[]): Fix | undefined {
  return minBy(fixes, ({ verdict }) => verdict.withPassYen);
}
