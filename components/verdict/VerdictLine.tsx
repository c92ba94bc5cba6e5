import { t } from '@lingui/core/macro';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Badge } from '@/components/ui/Badge';
import { Row } from '@/components/ui/Layout';
import { space } from '@/constants/theme';
import type { Outcome } from '@/models/trips/verdict/types';

import { OUTCOME_STYLES } from './outcomeStyles';
import { formatOutcome } from './verdictText';

/** The verdict, labelled as the national pass's so that it is not read as the best plan's. */
export function VerdictLine({ outcome, isBought }: { outcome: Outcome; isBought?: boolean }) {
  return (
    <Row justify="space-between" isWrapping accessible style={styles.row}>
      <AppText variant="label">{t`Japan Rail Pass`}</AppText>
      {isBought ? (
        <Badge label={t`Bought`} {...OUTCOME_STYLES.buy} />
      ) : (
        <Badge label={formatOutcome(outcome)} {...OUTCOME_STYLES[outcome]} />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { rowGap: space.xxs, marginTop: space.xs },
});
