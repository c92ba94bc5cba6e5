import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet } from 'react-native';

import { radius, space } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

interface ChoiceChipProps extends Omit<TouchableProps, 'children'> {
  label: string;
  icon?: LucideIcon;
  /** When defined, the chip is a radio button. Otherwise it is a plain button. */
  isSelected?: boolean;
  /** Shares the free width of its row with its siblings. */
  isGrowing?: boolean;
}

export function ChoiceChip({ label, icon, isSelected, isGrowing, style, ...props }: ChoiceChipProps) {
  const theme = useTheme();
  const ink = isSelected ? theme.onInk : theme.ink;
  const colors = isSelected
    ? { backgroundColor: theme.ink, borderColor: theme.ink }
    : { backgroundColor: theme.surface, borderColor: theme.borderStrong };
  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-checked={isSelected}
      {...props}
      style={[styles.chip, isGrowing && styles.growing, colors, style]}
    >
      {icon && <Icon glyph={icon} size={16} color={ink} />}
      <AppText variant="label" color={ink} isCentered>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    maxWidth: '100%',
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderWidth: 1,
    borderRadius: radius.md,
  },
  growing: { flexGrow: 1 },
});
