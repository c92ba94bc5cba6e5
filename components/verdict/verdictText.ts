import { FARES_KNOWN_UNTIL } from '@/constants/dataVersion';
import { PASS_CLASS_LABELS, PASS_DAY_OPTIONS } from '@/constants/tripOptions';
import type { Outcome, Party, TripNotice, TripSettings, Verdict } from '@/models/trips/types';
import { formatDate } from '@/utils/dates';
import { formatFare } from '@/utils/money';
import { formatCount } from '@/utils/text';

export const OUTCOME_LABELS: Record<Outcome, string> = {
  buy: 'Buy the pass',
  close: 'Close call',
  dont_buy: "Don't buy: pay per ride",
};

export function formatPassName({ passDays, passClass }: Pick<TripSettings, 'passDays' | 'passClass'>): string {
  return `${passDays}-day ${PASS_CLASS_LABELS[passClass]} pass`;
}

export function formatParty({ adults, children }: Party): string {
  const adultText = formatCount(adults, 'adult');
  return children === 0 ? adultText : `${adultText} and ${formatCount(children, 'child', 'children')}`;
}

/** Completes a sentence whose subject is a pass: "saves ¥3,110", "costs ¥30 more". */
export function formatSaving({ savingYen }: Verdict, isEstimate: boolean): string {
  if (savingYen === 0) return 'costs the same';
  const amount = formatFare(Math.abs(savingYen), isEstimate);
  return savingYen > 0 ? `saves ${amount}` : `costs ${amount} more`;
}

export function describeNotice(notice: TripNotice): { title: string; message: string } {
  switch (notice.kind) {
    case 'longer_than_pass': {
      const hasLongerPass = PASS_DAY_OPTIONS.some((passDays) => passDays > notice.passDays);
      const advice = hasLongerPass ? 'Consider a longer pass.' : 'There is no longer pass.';
      return {
        title: 'Your trip is longer than the pass',
        message: `Your legs span ${notice.spanDays} days and the pass lasts ${notice.passDays}. ${advice}`,
      };
    }
    case 'route_gap':
      return {
        title: 'Is a leg missing?',
        message: `One leg ends at ${notice.endName} and the next starts at ${notice.startName}. Travel between them is not counted.`,
      };
    case 'green_pass_with_ordinary_seats':
      return {
        title: 'A Green pass against ordinary seats',
        message: `The first-class pass is compared with ordinary seats on ${formatCount(notice.legCount, 'leg')}. Choose Green seats there, or an Ordinary pass, to compare like with like.`,
      };
    case 'beyond_known_fares':
      return {
        title: 'Fares may change before you travel',
        message: `Fares and busy-season dates are known up to ${formatDate(FARES_KNOWN_UNTIL, 'dayMonthYear')}. Later legs use the latest prices that we have.`,
      };
  }
}
