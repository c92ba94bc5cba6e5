import { StyleSheet, View, type ViewProps, type ViewStyle } from 'react-native';

import { space } from '@/constants/theme';

interface ColumnProps extends ViewProps {
  gap?: keyof typeof space;
  align?: ViewStyle['alignItems'];
  /** Takes the space that its siblings leave. */
  isFlexible?: boolean;
}

interface RowProps extends ColumnProps {
  justify?: ViewStyle['justifyContent'];
  isWrapping?: boolean;
}

export function Column({ gap, align, isFlexible, style, ...props }: ColumnProps) {
  const gapSize = gap && space[gap];
  // On the web, an inline `gap` would override a `rowGap` or `columnGap` from the stylesheet of `style`.
  const layout = { rowGap: gapSize, columnGap: gapSize, alignItems: align };
  return <View {...props} style={[layout, isFlexible && styles.flexible, style]} />;
}

export function Row({ gap = 'sm', align = 'center', justify, isWrapping, style, ...props }: RowProps) {
  return (
    <Column
      {...props}
      gap={gap}
      align={align}
      style={[styles.row, { justifyContent: justify }, isWrapping && styles.wrapping, style]}
    />
  );
}

const styles = StyleSheet.create({
  flexible: { flex: 1 },
  row: { flexDirection: 'row' },
  wrapping: { flexWrap: 'wrap' },
});
