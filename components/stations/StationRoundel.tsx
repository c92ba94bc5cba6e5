import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { lightTheme, radius, space } from '@/constants/theme';

interface StationRoundelProps {
  /** A station number such as "JY17". */
  number: string;
  /** The line's colour. */
  color: string;
}

/** As on station signs, the number is dark on white in both themes, so it is legible with any line colour. */
export function StationRoundel({ number, color }: StationRoundelProps) {
  return (
    <View style={[styles.roundel, { borderColor: color }]}>
      <AppText variant="small" color={lightTheme.ink}>
        {number.replace(/^(\D+)/, '$1\u00A0')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  roundel: {
    paddingHorizontal: space.xs + 1,
    paddingVertical: 1,
    borderWidth: 3,
    borderRadius: radius.pill,
    backgroundColor: lightTheme.surface,
  },
});
