import { StyleSheet } from 'react-native';

import { HomeAmount } from '@/components/settings/HomeAmount';
import { AppText } from '@/components/ui/AppText';
import { Column, Row } from '@/components/ui/Layout';
import { OutcomeBadge } from '@/components/verdict/VerdictBadge';
import { formatParty, formatSaving } from '@/components/verdict/verdictText';
import { DEFAULT_SEATS, SEAT_LABELS } from '@/constants/tripOptions';
import { useIsShortWindow } from '@/hooks/useIsShortWindow';
import type { Judgement, TripSettings } from '@/models/trips/types';
import { formatDate } from '@/utils/dates';

/** In a shorter window the full summary would cover the stops. */
const MIN_HEIGHT_FOR_DETAILS = 500;

/** The outcome and its assumptions, which stay in view while stops are tapped. */
export function QuickSummary({ settings, judgement }: { settings: TripSettings; judgement: Judgement }) {
  const { verdict, estimateReasons } = judgement;
  const seatLabel = SEAT_LABELS[DEFAULT_SEATS[settings.passClass]];
  const hasDetails = !useIsShortWindow(MIN_HEIGHT_FOR_DETAILS);
  return (
    <Column gap="xs" role="status" aria-live="polite" accessible>
      <Row gap="xs" isWrapping>
        <OutcomeBadge outcome={verdict.outcome} />
        {hasDetails && (
          <Row gap="xs" isWrapping style={styles.saving}>
            <AppText variant="label">{`Pass ${formatSaving(verdict, estimateReasons.length > 0)}`}</AppText>
            <HomeAmount yen={Math.abs(verdict.savingYen)} />
          </Row>
        )}
      </Row>
      {hasDetails && (
        <AppText variant="caption" isMuted>
          {`From ${formatDate(settings.startDate, 'dayMonth')} · ${formatParty(settings)} · ${seatLabel} seats`}
        </AppText>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  saving: { maxWidth: '100%' },
});
