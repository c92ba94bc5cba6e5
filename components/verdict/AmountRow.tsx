import { StyleSheet } from 'react-native';

import { HomeAmount } from '@/components/settings/HomeAmount';
import { AppText } from '@/components/ui/AppText';
import { Column, Row } from '@/components/ui/Layout';
import { formatFare } from '@/utils/money';

interface AmountRowProps {
  label: string;
  hint?: string;
  yen: number;
  isEstimate?: boolean;
  isTotal?: boolean;
}

/** A line of a bill. The amount moves below the label when large text leaves no room beside it. */
export function AmountRow({ label, hint, yen, isEstimate = false, isTotal }: AmountRowProps) {
  return (
    <Row align="flex-start" justify="flex-end" isWrapping accessible>
      <Column style={styles.label}>
        <AppText variant={isTotal ? 'bodyStrong' : 'body'}>{label}</AppText>
        {hint ? (
          <AppText variant="caption" isMuted>
            {hint}
          </AppText>
        ) : null}
      </Column>
      <Column align="flex-end" style={styles.amount}>
        <AppText variant={isTotal ? 'heading' : 'bodyStrong'}>{formatFare(yen, isEstimate)}</AppText>
        <HomeAmount yen={yen} />
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  label: { flexGrow: 1, flexBasis: 150 },
  amount: { maxWidth: '100%' },
});
