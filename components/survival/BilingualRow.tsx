import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Column } from '@/components/ui/Layout';
import { Touchable } from '@/components/ui/Touchable';
import { space } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';
import type { BilingualText } from '@/models/content/survival/types';

interface BilingualRowProps {
  text: BilingualText;
  trailingIcon?: LucideIcon;
  onPress: () => void;
}

/** A row for a ListCard, with the meaning above the Japanese. */
export function BilingualRow({ text, trailingIcon, onPress }: BilingualRowProps) {
  const theme = useTheme();
  return (
    <Touchable onPress={onPress} style={styles.row}>
      <Column gap="xxs" isFlexible>
        <AppText>{text.en}</AppText>
        <AppText variant="caption" isJapanese isMuted>
          {text.ja}
        </AppText>
      </Column>
      {trailingIcon && <Icon glyph={trailingIcon} color={theme.inkMuted} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
  },
});
