import type { LucideIcon } from 'lucide-react-native';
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
  onPress?: () => void;
}

export function ListRow({ title, subtitle, icon, color, trailing, onPress }: ListRowProps) {
  const theme = useTheme();
  const hasChevron = onPress && trailing === undefined;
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
    </View>
  );
  return onPress ? <Touchable onPress={onPress}>{content}</Touchable> : content;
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
