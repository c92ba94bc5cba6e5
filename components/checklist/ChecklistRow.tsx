import { t } from '@lingui/core/macro';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Square from 'lucide-react-native/icons/square';
import SquareCheckBig from 'lucide-react-native/icons/square-check-big';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Column, Row } from '@/components/ui/Layout';
import { Touchable } from '@/components/ui/Touchable';
import { space } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';
import type { ChecklistItem } from '@/models/guidance/checklist/types';
import type { IsoDate } from '@/utils/dates';

import { listBookingFlags } from './bookingText';
import { formatItemSummary, formatItemTiming, formatItemTitle } from './itemText';

interface ChecklistRowProps {
  item: ChecklistItem;
  today: IsoDate;
  onToggle: () => void;
  onOpen: () => void;
}

export function ChecklistRow({ item, today, onToggle, onOpen }: ChecklistRowProps) {
  const theme = useTheme();
  const { isDone } = item;
  const title = formatItemTitle(item);
  const summary = formatItemSummary(item);
  const timing = formatItemTiming(item, today);
  const flags = item.kind === 'book' ? listBookingFlags(item.booking) : [];
  return (
    <Row gap="xxs" style={styles.row}>
      <IconButton
        role="checkbox"
        aria-checked={isDone}
        label={t`${title}: ${summary}`}
        icon={isDone ? SquareCheckBig : Square}
        color={isDone ? theme.tones.positive.ink : theme.borderStrong}
        onPress={onToggle}
      />
      <Touchable onPress={onOpen} style={styles.details}>
        <Column isFlexible>
          <AppText variant="label" isMuted={isDone}>
            {title}
          </AppText>
          <View style={styles.facts}>
            <AppText variant="caption" isMuted>
              {summary}
            </AppText>
            {flags.map((flag) => (
              <AppText key={flag} variant="small" color={isDone ? theme.inkMuted : theme.tones.caution.ink}>
                {flag}
              </AppText>
            ))}
            {timing !== null && (
              <AppText variant="small" color={isDone ? theme.inkMuted : theme.tones.info.ink}>
                {timing}
              </AppText>
            )}
          </View>
          {item.hasChanged && (
            <AppText variant="label" color={theme.tones.negative.ink}>{t`Changed since you ticked it`}</AppText>
          )}
        </Column>
        <Icon glyph={ChevronRight} size={16} color={theme.inkMuted} />
      </Touchable>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { paddingLeft: space.xxs },
  details: { flex: 1, flexDirection: 'row', alignItems: 'center', paddingVertical: space.sm, paddingRight: space.sm },
  facts: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.sm },
});
