import { Platform, Pressable, StyleSheet, Switch, View } from 'react-native';

import { lightTheme, RIPPLE_COLOR, space } from '@/constants/theme';
import { useGuardedPress } from '@/hooks/useGuardedPress';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { useServices } from '@/hooks/useServices';
import { useTheme } from '@/hooks/useTheme';

import { AppText } from './AppText';
import { ListRow } from './ListRow';

interface SwitchRowProps {
  label: string;
  hint?: string;
  value: boolean;
  onChange: (value: boolean) => void;
}

const THUMB_COLOR = lightTheme.surface;

/** A row for a ListCard. The row takes every touch; a keyboard or a screen reader operates the switch itself. */
export function SwitchRow({ label, hint, value, onChange }: SwitchRowProps) {
  const theme = useTheme();
  const isHintBelow = useIsLargeText() && hint !== undefined;
  const { playHaptic } = useServices();
  const toggleValue = useGuardedPress(() => {
    playHaptic('selection');
    onChange(!value);
  });

  const platformProps = Platform.select({
    // The click on a browser's checkbox bubbles to the row. A separate prop colours the thumb when the switch is on.
    web: { 'aria-label': label, activeThumbColor: THUMB_COLOR },
    // The native Switch ignores `aria-label`.
    default: { accessibilityLabel: label, onValueChange: onChange } as object,
  });
  const toggle = (
    <View style={styles.toggle}>
      <Switch
        {...platformProps}
        value={value}
        thumbColor={THUMB_COLOR}
        trackColor={{ false: theme.borderStrong, true: theme.accent }}
        ios_backgroundColor={theme.borderStrong}
      />
    </View>
  );
  return (
    <Pressable accessible={false} tabIndex={-1} android_ripple={{ color: RIPPLE_COLOR }} onPress={toggleValue}>
      <ListRow title={label} subtitle={isHintBelow ? undefined : hint} trailing={toggle} />
      {isHintBelow && (
        <AppText variant="caption" isMuted style={styles.hint}>
          {hint}
        </AppText>
      )}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  hint: { marginTop: -space.sm, paddingHorizontal: space.lg, paddingBottom: space.md },
  toggle: { pointerEvents: Platform.OS === 'web' ? 'auto' : 'none' },
});
