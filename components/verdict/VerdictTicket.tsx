import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet } from 'react-native';

import { FareText } from '@/components/segments/FareText';
import { AppText } from '@/components/ui/AppText';
import { Heading } from '@/components/ui/Heading';
import { Icon } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Layout';
import { radius, space } from '@/constants/theme';
import { useFontScale } from '@/hooks/useFontScale';
import { useIsShortWindow } from '@/hooks/useIsShortWindow';
import { useTheme } from '@/hooks/useTheme';
import type { Judgement, TripSettings } from '@/models/trips/types';

import { CostBar } from './CostBar';
import { OUTCOME_STYLES } from './outcomeStyles';
import { Perforation } from './Perforation';
import { formatParty, formatPassName, OUTCOME_LABELS } from './verdictText';

interface VerdictTicketProps {
  settings: TripSettings;
  judgement: Judgement;
  /** Uses a smaller figure, and omits the bars in a short window. */
  isCompact?: boolean;
}

const MIN_HEIGHT_FOR_BARS = 640;
/** Above this scale a six-digit figure in the `display` variant breaks across lines on a small phone. */
const MAX_DISPLAY_FONT_SCALE = 1.3;

/** The verdict as a ticket: the outcome, the difference, and a bar for each way to pay. */
export function VerdictTicket({ settings, judgement: { verdict, estimateReasons }, isCompact }: VerdictTicketProps) {
  const theme = useTheme();
  const isShortWindow = useIsShortWindow(MIN_HEIGHT_FOR_BARS);
  const isTextLarge = useFontScale() > MAX_DISPLAY_FONT_SCALE;
  const hasBars = !isCompact || !isShortWindow;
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
        style={[styles.part, hasBars && styles.head, { borderColor: ink }]}
      >
        <Row>
          <Icon glyph={icon} size={24} color={ink} />
          <Heading variant="title" color={ink}>
            {OUTCOME_LABELS[verdict.outcome]}
          </Heading>
        </Row>
        <Row>
          <FareText
            yen={differenceYen}
            estimateReasons={estimateReasons}
            variant={isCompact || isTextLarge ? 'largeTitle' : 'display'}
          />
        </Row>
        <AppText variant="caption">
          {`${isPassCheaper ? 'saved' : 'more'} with the ${formatPassName(settings)}, for ${formatParty(settings)}`}
        </AppText>
      </LinearGradient>
      {hasBars && (
        <>
          <Perforation color={ink} />
          <Column gap="md" style={[styles.part, styles.stub, { backgroundColor: theme.surface, borderColor: ink }]}>
            <CostBar
              label="Pay per ride"
              yen={verdict.payPerRideYen}
              color={getBarColor(!isPassCheaper)}
              {...barProps}
            />
            <CostBar label="With the pass" yen={withPassYen} color={getBarColor(isPassCheaper)} {...barProps} />
          </Column>
        </>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  ticket: { overflow: 'hidden' },
  part: { padding: space.lg, borderWidth: 1, borderRadius: radius.md },
  head: { borderBottomWidth: 0, borderBottomLeftRadius: 0, borderBottomRightRadius: 0 },
  stub: { borderTopWidth: 0, borderTopLeftRadius: 0, borderTopRightRadius: 0 },
});
