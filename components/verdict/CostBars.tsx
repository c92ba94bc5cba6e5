import { StyleSheet, View } from 'react-native';

import { HomeAmount } from '@/components/settings/HomeAmount';
import { AppText } from '@/components/ui/AppText';
import { Column, Row } from '@/components/ui/Layout';
import { radius, space } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';
import { formatYen } from '@/utils/money';

interface Cost {
  label: string;
  yen: number;
  isHighlighted: boolean;
}

/** What the whole trip costs in each way of paying, to scale. */
export function CostBars({ costs }: { costs: readonly Cost[] }) {
  const theme = useTheme();
  const maxYen = Math.max(1, ...costs.map(({ yen }) => yen));
  return costs.map(({ label, yen, isHighlighted }) => (
    <Column key={label} gap="xxs" accessible>
      <Row isWrapping style={styles.labels}>
        <AppText variant="caption" style={styles.name}>
          {label}
        </AppText>
        <Row isWrapping style={[styles.labels, styles.amounts]}>
          <HomeAmount yen={yen} />
          <AppText variant="label">{formatYen(yen)}</AppText>
        </Row>
      </Row>
      <View
        style={[
          styles.bar,
          { width: `${(100 * yen) / maxYen}%`, backgroundColor: isHighlighted ? theme.ink : theme.borderStrong },
        ]}
      />
    </Column>
  ));
}

const styles = StyleSheet.create({
  labels: { rowGap: 0, justifyContent: 'flex-end' },
  name: { flexGrow: 1 },
  amounts: { maxWidth: '100%' },
  bar: { height: 6, minWidth: space.sm, borderRadius: radius.sm },
});
