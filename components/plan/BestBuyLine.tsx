import { t } from '@lingui/core/macro';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Column, Row } from '@/components/ui/Layout';
import type { AdviceState } from '@/hooks/useTripAdvice';

import { formatPlanName } from './planName';
import { formatPlanTotal } from './planText';

/** What to buy and its total, on one row. An interim best plan is not named, since it may change. */
export function BestBuyLine({ state: { advice, isSearching, hasFailed } }: { state: AdviceState }) {
  if (!advice || (isSearching && !advice.inUse)) {
    return <AppText isMuted>{hasFailed ? t`No plan could be worked out` : t`Finding your best buy…`}</AppText>;
  }
  return (
    <Row align="flex-start" gap="md" isWrapping style={styles.row}>
      <Column style={styles.name}>
        <AppText variant="bodyStrong">{formatPlanName(advice.followed)}</AppText>
      </Column>
      <Column align="flex-end" style={styles.total}>
        <AppText variant="heading">{formatPlanTotal(advice.followed)}</AppText>
        <AppText variant="small" isMuted>{t`Whole trip`}</AppText>
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { rowGap: 0 },
  name: { flexGrow: 1, flexBasis: 120 },
  total: { maxWidth: '100%', marginLeft: 'auto' },
});
