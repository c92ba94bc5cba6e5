import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Line, Svg } from 'react-native-svg';

import { radius, space } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

const NOTCH_SIZE = 20;

/** A ticket's tear line. It has no height, and its parent must clip the notches. */
export const Perforation = memo(function Perforation({ color }: { color: string }) {
  const notchStyle = [styles.notch, { backgroundColor: useTheme().background, borderColor: color }];
  return (
    <View aria-hidden style={styles.line}>
      <View style={notchStyle} />
      {/* iOS cannot draw a dashed border on a single side. */}
      <View style={styles.dashes}>
        <Svg width="100%" height={1}>
          <Line x2="100%" y1={0.5} y2={0.5} stroke={color} strokeDasharray="6 8" />
        </Svg>
      </View>
      <View style={notchStyle} />
    </View>
  );
});

const styles = StyleSheet.create({
  line: {
    zIndex: 1,
    height: 0,
    flexDirection: 'row',
    alignItems: 'center',
    marginHorizontal: -NOTCH_SIZE / 2,
  },
  notch: { width: NOTCH_SIZE, height: NOTCH_SIZE, borderWidth: 1, borderRadius: radius.pill },
  dashes: { flex: 1, marginHorizontal: space.sm },
});
