import { StyleSheet, View } from 'react-native';

import { radius } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

const NOTCH_SIZE = 20;

// Separate views, because iOS cannot draw a dashed border on a single side.
const DASH_INDEXES = Array.from({ length: 24 }, (_, index) => index);

/** A ticket's tear line. It has no height, and its parent must clip the notches. */
export function Perforation({ color }: { color: string }) {
  const notchStyle = [styles.notch, { backgroundColor: useTheme().background, borderColor: color }];
  return (
    <View style={styles.line}>
      <View style={notchStyle} />
      {DASH_INDEXES.map((index) => (
        <View key={index} style={[styles.dash, { backgroundColor: color }]} />
      ))}
      <View style={notchStyle} />
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    zIndex: 1,
    height: 0,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginHorizontal: -NOTCH_SIZE / 2,
  },
  notch: { width: NOTCH_SIZE, height: NOTCH_SIZE, borderWidth: 1, borderRadius: radius.pill },
  dash: { width: '1.8%', height: 1 },
});
