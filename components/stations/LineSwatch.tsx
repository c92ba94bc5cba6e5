import { StyleSheet, View, type ViewProps } from 'react-native';

import { radius } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

interface LineSwatchProps {
  color: string;
  /** Gives the swatch its size. */
  style: ViewProps['style'];
}

/** A bar in a line's colour. In the dark theme an outline keeps navy lines visible. */
export function LineSwatch({ color, style }: LineSwatchProps) {
  return <View style={[styles.swatch, useTheme().isDark && styles.outlined, { backgroundColor: color }, style]} />;
}

const styles = StyleSheet.create({
  swatch: { borderRadius: radius.pill },
  outlined: { borderWidth: 1, borderColor: 'rgba(255, 255, 255, 0.35)' },
});
