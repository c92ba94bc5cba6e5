import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet } from 'react-native';

import { radius, space, type Theme } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

type ButtonVariant = 'primary' | 'secondary' | 'danger' | 'link';

interface ButtonProps extends Omit<TouchableProps, 'children'> {
  label: string;
  /** A screen has at most one `primary` button. */
  variant?: ButtonVariant;
  icon?: LucideIcon;
}

function getButtonColors(theme: Theme, variant: ButtonVariant) {
  const { negative } = theme.tones;
  return {
    primary: { fill: theme.accent, outline: theme.accent, ink: theme.onAccent },
    secondary: { fill: theme.surface, outline: theme.borderStrong, ink: theme.ink },
    danger: { fill: negative.fill, outline: negative.ink, ink: negative.ink },
    link: { fill: 'transparent', outline: 'transparent', ink: theme.accent },
  }[variant];
}

export function Button({ label, variant = 'primary', icon, style, ...props }: ButtonProps) {
  const { fill, outline, ink } = getButtonColors(useTheme(), variant);
  return (
    <Touchable
      actionKey={label}
      {...props}
      style={[
        styles.button,
        variant === 'link' ? styles.link : styles.boxed,
        { backgroundColor: fill, borderColor: outline },
        style,
      ]}
    >
      {icon && <Icon glyph={icon} color={ink} />}
      <AppText variant="bodyStrong" color={ink} isCentered={variant !== 'link'}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { flexDirection: 'row', alignItems: 'center', gap: space.sm, maxWidth: '100%' },
  boxed: {
    minWidth: 80,
    minHeight: 48,
    padding: space.sm,
    borderWidth: 1,
    borderRadius: radius.md,
  },
  link: { alignSelf: 'flex-start', paddingVertical: space.sm },
});
