import { StyleSheet, View } from 'react-native';

import { HomeAmount } from '@/components/settings/HomeAmount';
import { AppText } from '@/components/ui/AppText';
import { Column, Row } from '@/components/ui/Layout';
import { radius, space } from '@/constants/theme';
import { formatFare } from '@/utils/money';

interface CostBarProps {
  label: string;
  yen: number;
  /** The amount that fills the width. */
  maxYen: number;
  isEstimate: boolean;
  color: string;
}

export function CostBar({ label, yen, maxYen, isEstimate, color }: CostBarProps) {
  return (
    <Column gap="xs" accessible>
      <Row justify="space-between" isWrapping style={styles.labels}>
        <AppText variant="caption">{label}</AppText>
        <Row justify="flex-end" isWrapping style={[styles.labels, styles.amounts]}>
          <HomeAmount yen={yen} />
          <AppText variant="bodyStrong">{formatFare(yen, isEstimate)}</AppText>
        </Row>
      </Row>
      <View style={[styles.bar, { width: `${(100 * yen) / maxYen}%`, backgroundColor: color }]} />
    </Column>
  );
}

const styles = StyleSheet.create({
  labels: { rowGap: 0, maxWidth: '100%' },
  amounts: { flexGrow: 1 },
  bar: { height: space.sm, minWidth: space.sm, borderRadius: radius.sm },
});
