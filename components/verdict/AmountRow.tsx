import { StyleSheet } from 'react-native';

import { HomeAmount } from '@/components/settings/HomeAmount';
import { AppText } from '@/components/ui/AppText';
import { Column, Row } from '@/components/ui/Layout';
import { useFontScale } from '@/hooks/useFontScale';
import { formatFare } from '@/utils/money';

interface AmountRowProps {
  label: string;
  hint?: string;
  yen: number;
  isEstimate?: boolean;
  isTotal?: boolean;
}

const MIN_LABEL_WIDTH = 110;

/** A line of a bill. The amount moves below the label when large text leaves no room beside it. */
export function AmountRow({ label, hint, yen, isEstimate = false, isTotal }: AmountRowProps) {
  const fontScale = useFontScale();
  return (
    <Row align="flex-start" justify="flex-end" isWrapping accessible>
      <Column style={[styles.label, { flexBasis: MIN_LABEL_WIDTH * fontScale }]}>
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
  label: { flexGrow: 1 },
  amount: { maxWidth: '100%' },
});
