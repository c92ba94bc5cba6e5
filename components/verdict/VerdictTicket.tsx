import { t } from '@lingui/core/macro';
import { memo } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Heading } from '@/components/ui/Heading';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Layout';
import { useLocale } from '@/hooks/useLocale';
import { useTheme } from '@/hooks/useTheme';
import type { TripSettings } from '@/models/trips/records';
import type { Verdict } from '@/models/trips/verdict/types';

import { OUTCOME_STYLES } from './outcomeStyles';
import { TicketFrame } from './TicketFrame';
import { VerdictBars } from './VerdictBars';
import { describePassSaving, formatOutcome, formatParty } from './verdictText';

/** The verdict as a ticket: the outcome, the difference, and a bar for each way to pay. */
export const VerdictTicket = memo(function VerdictTicket({
  settings,
  verdict,
}: {
  settings: TripSettings;
  verdict: Verdict;
}) {
  useLocale();
  const { tone, icon } = OUTCOME_STYLES[verdict.outcome];
  const { ink } = useTheme().tones[tone];
  const party = formatParty(settings);
  return (
    <TicketFrame tone={tone} stub={<VerdictBars verdict={verdict} settings={settings} />}>
      <AppText variant="caption">{t`The Japan Rail Pass, for ${party}`}</AppText>
      <Row>
        <Icon glyph={icon} size={24} color={ink} />
        <Heading variant="title" color={ink}>
          {formatOutcome(verdict.outcome)}
        </Heading>
      </Row>
      <AppText>{describePassSaving(verdict)}</AppText>
    </TicketFrame>
  );
});
