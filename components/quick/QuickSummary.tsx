import { AppText } from '@/components/ui/AppText';
import { Column, Row } from '@/components/ui/Layout';
import { OutcomeBadge } from '@/components/verdict/VerdictBadge';
import { formatParty, formatSaving } from '@/components/verdict/verdictText';
import { DEFAULT_SEATS, SEAT_LABELS } from '@/constants/tripOptions';
import type { Judgement, TripSettings } from '@/models/trips/types';
import { formatDate } from '@/utils/dates';

/** The outcome and its assumptions in two lines, which stay in view while stops are tapped. */
export function QuickSummary({ settings, judgement }: { settings: TripSettings; judgement: Judgement }) {
  const { verdict, estimateReasons } = judgement;
  const seatLabel = SEAT_LABELS[DEFAULT_SEATS[settings.passClass]];
  return (
    <Column gap="xs" role="status" aria-live="polite" accessible>
      <Row isWrapping>
        <OutcomeBadge outcome={verdict.outcome} />
        <AppText variant="label">{`Pass ${formatSaving(verdict, estimateReasons.length > 0)}`}</AppText>
      </Row>
      <AppText variant="caption" isMuted>
        {`From ${formatDate(settings.startDate, 'dayMonth')} · ${formatParty(settings)} · ${seatLabel} seats`}
      </AppText>
    </Column>
  );
}
