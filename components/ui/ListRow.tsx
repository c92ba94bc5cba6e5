import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { space } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { Column } from './Layout';
import { Touchable } from './Touchable';

interface ListRowProps {
  title: string;
  subtitle?: string;
  icon?: LucideIcon;
  /** The colour of the title and icon. */
  color?: string;
  /** Replaces the chevron that a row with `onPress` shows. Pass null for neither. */
  trailing?: ReactNode;
  /** When defined, the row is a radio button, with a check mark while it is selected. */
  isSelected?: boolean;
  onPress?: () => void;
}

export function ListRow({ title, subtitle, icon, color, trailing, isSelected, onPress }: ListRowProps) {
  const theme = useTheme();
  const isRadio = isSelected !== undefined;
  const hasChevron = onPress && !isRadio && trailing === undefined;
  const content = (
    <View style={styles.row}>
      {icon && <Icon glyph={icon} size={22} color={color} />}
      <Column isFlexible>
        <AppText variant="bodyStrong" color={color}>
          {title}
        </AppText>
        {subtitle ? (
          <AppText variant="caption" isMuted>
            {subtitle}
          </AppText>
        ) : null}
      </Column>
      {hasChevron ? <Icon glyph={ChevronRight} color={theme.inkMuted} /> : trailing}
      {isSelected && <Icon glyph={Check} />}
    </View>
  );
  if (!onPress) return content;
  return (
    <Touchable role={isRadio ? 'radio' : 'button'} aria-checked={isSelected} onPress={onPress}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: 52,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
  },
});
