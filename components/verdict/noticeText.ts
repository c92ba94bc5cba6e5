import { plural, t } from '@lingui/core/macro';

import { FARES_KNOWN_UNTIL } from '@/constants/dataVersion';
import type { Fix, VerdictNotice } from '@/models/trips/verdict/types';
import { formatDate } from '@/utils/dates';
import { getLocalName } from '@/utils/i18n';
import { formatYen } from '@/utils/money';
import { joinSentences } from '@/utils/sentences';

import { formatNationalPassName, formatOutcome } from './verdictText';

interface NoticeText {
  title: string;
  message: string;
  action?: { label: string; fix: Fix };
}

type NoticeOf<Kind> = VerdictNotice & { kind: Kind };

function describeOtherPass({ settings, verdict }: Fix): string {
  const pass = formatNationalPassName(settings);
  const total = formatYen(verdict.withPassYen);
  const outcome = formatOutcome(verdict.outcome);
  if (!settings.passStartDate) return t`With a ${pass} from your first day, the trip costs ${total}: “${outcome}”.`;
  const day = formatDate(settings.passStartDate);
  return t`With a ${pass} from ${day}, the trip costs ${total}: “${outcome}”.`;
}

function offerOtherPass(title: string, fix: Fix): NoticeText {
  return { title, message: describeOtherPass(fix), action: { label: t`Apply to trip`, fix } };
}

function describeLongTrip({ spanDays, passDays, longerPass }: NoticeOf<'longer_than_pass'>): NoticeText {
  const title = t`Your trip is longer than the pass`;
  const span = t`Your legs span ${spanDays} days and the pass lasts ${passDays}.`;
  if (!longerPass) return { title, message: joinSentences(span, t`There is no longer pass.`) };

  const { fix, gainYen, isAdvised } = longerPass;
  if (isAdvised) {
    return {
      ...offerOtherPass(title, fix),
      message: joinSentences(span, t`Consider a longer pass.`, describeOtherPass(fix)),
    };
  }
  const pass = formatNationalPassName(fix.settings);
  const total = formatYen(fix.verdict.withPassYen);
  const amount = formatYen(-gainYen);
  const cost =
    gainYen < 0
      ? t`A ${pass} would not help: the trip would cost ${total}, which is ${amount} more.`
      : t`A ${pass} would not pay either: the trip would cost ${total}.`;
  return { title, message: joinSentences(span, cost) };
}

function describeSeatMismatch(
  notice: NoticeOf<'green_pass_with_ordinary_seats' | 'ordinary_pass_with_green_seats'>,
): NoticeText {
  const { legCount, fix } = notice;
  const outcome = formatOutcome(fix.verdict.outcome);
  if (notice.kind === 'green_pass_with_ordinary_seats') {
    return {
      title: plural(legCount, {
        one: 'A Green pass against ordinary seats on # leg',
        other: 'A Green pass against ordinary seats on # legs',
      }),
      message: t`Compared with Green seats, the verdict is “${outcome}”.`,
      action: { label: t`Change to Green seats`, fix },
    };
  }
  return {
    title: plural(legCount, {
      one: 'An Ordinary pass with Green seats on # leg',
      other: 'An Ordinary pass with Green seats on # legs',
    }),
    message: t`In a Green seat it pays only the base fare. With ordinary seats, the verdict is “${outcome}”.`,
    action: { label: t`Change to ordinary seats`, fix },
  };
}

export function describeNotice(notice: VerdictNotice): NoticeText {
  switch (notice.kind) {
    case 'better_start':
      return offerOtherPass(t`Another start day does better`, notice.fix);
    case 'shorter_pass': {
      const amount = formatYen(notice.gainYen);
      return offerOtherPass(t`A shorter pass costs ${amount} less`, notice.fix);
    }
    case 'longer_than_pass':
      return describeLongTrip(notice);
    case 'green_pass_with_ordinary_seats':
    case 'ordinary_pass_with_green_seats':
      return describeSeatMismatch(notice);
    case 'agency_price': {
      const amount = formatYen(notice.verdict.passPriceYen);
      const outcome = formatOutcome(notice.verdict.outcome);
      return {
        title: t`The seller changes the verdict`,
        message: t`Travel agents charge ${amount} for the Japan Rail Pass. At that price the verdict is “${outcome}”.`,
      };
    }
    case 'missing_fares': {
      const legCount = notice.legIndexes.length;
      return {
        title: plural(legCount, { one: '# leg has no fare yet', other: '# legs have no fare yet' }),
        message: t`The totals leave out any fare that you have not entered.`,
      };
    }
    case 'route_gap': {
      const end = getLocalName(notice.end);
      const start = getLocalName(notice.start);
      return {
        title: t`Is a leg missing?`,
        message: t`One leg ends at ${end} and the next starts at ${start}. Travel between them is not counted.`,
      };
    }
    case 'beyond_known_fares': {
      const day = formatDate(FARES_KNOWN_UNTIL, 'dayMonthYear');
      return {
        title: t`Fares may change before you travel`,
        message: t`Fares and busy-season dates are known up to ${day}. Later legs use the latest prices that we have.`,
      };
    }
  }
}
