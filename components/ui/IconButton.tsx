import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet } from 'react-native';

import { radius } from '@/constants/theme';

import { Icon } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

interface IconButtonProps extends Omit<TouchableProps, 'children'> {
  icon: LucideIcon;
  /** The accessible name. */
  label: string;
  color?: string;
  isFilled?: boolean;
}

export function IconButton({ icon, label, color, isFilled, style, ...props }: IconButtonProps) {
  return (
    <Touchable {...props} aria-label={label} style={[styles.button, style]}>
      <Icon glyph={icon} size={22} color={color} isFilled={isFilled} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', borderRadius: radius.pill },
});
