import { PASS_DAY_OPTIONS, type PassDays } from '@/constants/tripOptions';
import { getNationalProduct } from '@/models/passes/nationalPass';
import type { EvaluatedLeg, EvaluatedPlan } from '@/models/trips/evaluation/types';
import { getHeadcount } from '@/models/trips/party';
import { listPriceRows, sumPriceRow } from '@/models/trips/productPrice';
import type { LegDraft, Purchase } from '@/models/trips/records';
import { groupBy, minBy, sumBy } from '@/utils/collections';
import { addIsoDays, type IsoDate } from '@/utils/dates';
import type { Task } from '@/utils/task';

import type { Fix, VerdictTerms } from './types';
import { createNationalPurchase, createVerdict, evaluateHypothetically } from './verdict';

const LONGEST_PASS_DAYS = PASS_DAY_OPTIONS.at(-1)!;

/** Lists back-to-back passes that are valid on the day of every leg. */
function listCoveringPasses(legs: readonly LegDraft[], terms: VerdictTerms): Purchase[] {
  const purchases: Purchase[] = [];
  let lastDate = '';
  for (const { date } of legs) {
    if (date <= lastDate) continue;
    purchases.push(createNationalPurchase({ ...terms, passDays: LONGEST_PASS_DAYS, passStartDate: date }));
    lastDate = addIsoDays(date, LONGEST_PASS_DAYS - 1);
  }
  return purchases;
}

function hasReservedSeatOnPass(leg: EvaluatedLeg): boolean {
  const parts = leg.kind === 'route' ? leg.parts : [];
  return parts.some(({ baseFare, seat }) => baseFare.kind === 'purchase' && (seat === 'reserved' || seat === 'green'));
}

/**
 * Lists each length of the national pass at its best start date, shortest first. The pass has no limits, so what it
 * saves on a leg does not depend on the other legs, and one evaluation serves every window. `singleFares` has legs.
 */
export function* listBestWindows(singleFares: EvaluatedPlan, terms: VerdictTerms): Task<Fix[]> {
  const legs = singleFares.legs.map(({ leg }) => leg);
  const covered = yield* evaluateHypothetically(legs, listCoveringPasses(legs, terms), terms);
  const legIndexesByDate = groupBy(legs.keys(), (index) => legs[index]!.date);
  const savings = [...legIndexesByDate].map(([date, indexes]) => ({
    date,
    yen: sumBy(indexes, (index) => singleFares.legs[index]!.owedYen - covered.legs[index]!.owedYen),
    hasReservedSeat: terms.seatedInfants > 0 && indexes.some((index) => hasReservedSeatOnPass(covered.legs[index]!)),
  }));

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
