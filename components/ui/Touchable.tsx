import { Platform, Pressable, type PressableProps, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { MIN_TOUCH_SIZE, RIPPLE_COLOR } from '@/constants/theme';
import { useGuardedPress } from '@/hooks/useGuardedPress';
import { useServices } from '@/hooks/useServices';

import { KEYBOARD_PROPS } from './keyboardProps';

export interface TouchableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
  /** Identifies what a press does, for a control where that can change between the two taps of a double tap. */
  actionKey?: string;
}

const HAS_RIPPLE = Platform.OS === 'android';
const RIPPLE = { color: RIPPLE_COLOR, foreground: true };

/**
 * The base of every control: a button role by default, the minimum target size, the platform's touch feedback, a
 * disabled state, and the guard against double taps.
 */
export function Touchable({
  style,
  disabled,
  role = 'button',
  actionKey,
  onPress,
  onLongPress,
  ...props
}: TouchableProps) {
  const { playHaptic } = useServices();

  const handlePress = useGuardedPress((event) => {
    if (role === 'radio' || role === 'checkbox') playHaptic('selection');
    onPress?.(event);
  }, actionKey);

  const handleLongPress: PressableProps['onLongPress'] = (event) => {
    playHaptic('lift');
    onLongPress?.(event);
  };

  return (
    <Pressable
      {...KEYBOARD_PROPS}
      {...props}
      role={role}
      disabled={disabled}
      android_ripple={RIPPLE}
      onPress={handlePress}
      onLongPress={onLongPress && handleLongPress}
      style={({ pressed }) => [
        styles.target,
        style,
        HAS_RIPPLE ? styles.rippleBounds : pressed && styles.pressed,
        disabled && styles.disabled,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: MIN_TOUCH_SIZE, minWidth: MIN_TOUCH_SIZE, justifyContent: 'center' },
  rippleBounds: { overflow: 'hidden' },
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.4 },
});
