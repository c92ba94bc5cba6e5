import { StyleSheet, View, type ViewProps } from 'react-native';

import { space } from '@/constants/theme';

interface ColumnProps extends ViewProps {
  gap?: keyof typeof space;
  align?: keyof typeof alignStyles;
  /** Takes the space that its siblings leave. */
  isFlexible?: boolean;
}

interface RowProps extends ColumnProps {
  justify?: keyof typeof justifyStyles;
  isWrapping?: boolean;
}

export function Column({ gap, align, isFlexible, style, ...props }: ColumnProps) {
  return (
    <View
      {...props}
      style={[gap && gapStyles[gap], align && alignStyles[align], isFlexible && styles.flexible, style]}
    />
  );
}

export function Row({ gap = 'sm', align = 'center', justify, isFlexible, isWrapping, style, ...props }: RowProps) {
  return (
    <View
      {...props}
      style={[
        styles.row,
        gapStyles[gap],
        alignStyles[align],
        justify && justifyStyles[justify],
        isFlexible && styles.flexible,
        isWrapping && styles.wrapping,
        style,
      ]}
    />
  );
}

// On the web, the `gap` shorthand could override a `rowGap` or `columnGap` in `style`.
const gapStyles = StyleSheet.create(
  Object.fromEntries(Object.entries(space).map(([name, size]) => [name, { rowGap: size, columnGap: size }])),
);

const alignStyles = StyleSheet.create({
  'flex-start': { alignItems: 'flex-start' },
  center: { alignItems: 'center' },
  'flex-end': { alignItems: 'flex-end' },
  baseline: { alignItems: 'baseline' },
  stretch: { alignItems: 'stretch' },
});

const justifyStyles = StyleSheet.create({
  'flex-start': { justifyContent: 'flex-start' },
  center: { justifyContent: 'center' },
  'flex-end': { justifyContent: 'flex-end' },
  'space-between': { justifyContent: 'space-between' },
});

const styles = StyleSheet.create({
  flexible: { flex: 1 },
  row: { flexDirection: 'row' },
  wrapping: { flexWrap: 'wrap' },
});
