import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet } from 'react-native';

import { FareText } from '@/components/segments/FareText';
import { HomeAmount } from '@/components/settings/HomeAmount';
import { AppText } from '@/components/ui/AppText';
import { Heading } from '@/components/ui/Heading';
import { Icon } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Layout';
import { radius, space } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';
import type { Judgement, TripSettings } from '@/models/trips/types';

import { CostBar } from './CostBar';
import { OUTCOME_STYLES } from './outcomeStyles';
import { Perforation } from './Perforation';
import { formatParty, formatPassName, OUTCOME_LABELS } from './verdictText';

interface VerdictTicketProps {
  settings: TripSettings;
  judgement: Judgement;
  isCompact?: boolean;
}

/** The verdict as a ticket: the outcome, the difference, and a bar for each way to pay. */
export function VerdictTicket({ settings, judgement: { verdict, estimateReasons }, isCompact }: VerdictTicketProps) {
  const theme = useTheme();
  const { tone, icon } = OUTCOME_STYLES[verdict.outcome];
  const { fill, ink } = theme.tones[tone];

  const differenceYen = Math.abs(verdict.savingYen);
  const isPassCheaper = verdict.savingYen >= 0;
  const withPassYen = verdict.passPriceYen + verdict.uncoveredYen;
  const barProps = { maxYen: Math.max(verdict.payPerRideYen, withPassYen), isEstimate: estimateReasons.length > 0 };
  const getBarColor = (isCheaper: boolean) => (isCheaper ? theme.ink : theme.borderStrong);

  return (
    <Column style={styles.ticket}>
      <LinearGradient
        colors={[fill, fill, theme.surface]}
        start={[0, 0]}
        end={[1.2, 1.2]}
        style={[styles.part, styles.head, { borderColor: ink }]}
      >
        <Row>
          <Icon glyph={icon} size={24} color={ink} />
          <Heading variant="title" color={ink}>
            {OUTCOME_LABELS[verdict.outcome]}
          </Heading>
        </Row>
        <Row isWrapping>
          <FareText
            yen={differenceYen}
            estimateReasons={estimateReasons}
            variant={isCompact ? 'largeTitle' : 'display'}
          />
          <HomeAmount yen={differenceYen} />
        </Row>
        <AppText variant="caption">
          {`${isPassCheaper ? 'saved' : 'more'} with the ${formatPassName(settings)}, for ${formatParty(settings)}`}
        </AppText>
      </LinearGradient>
      <Perforation color={ink} />
      <Column gap="md" style={[styles.part, styles.stub, { backgroundColor: theme.surface, borderColor: ink }]}>
        <CostBar label="Pay per ride" yen={verdict.payPerRideYen} color={getBarColor(!isPassCheaper)} {...barProps} />
        <CostBar label="With the pass" yen={withPassYen} color={getBarColor(isPassCheaper)} {...barProps} />
      </Column>
    </Column>
  );
}

const styles = StyleSheet.create({
  ticket: { overflow: 'hidden' },
  part: { padding: space.lg, borderWidth: 1 },
  head: { borderBottomWidth: 0, borderTopLeftRadius: radius.md, borderTopRightRadius: radius.md },
  stub: { borderTopWidth: 0, borderBottomLeftRadius: radius.md, borderBottomRightRadius: radius.md },
});
