import { t } from '@lingui/core/macro';
import Ticket from 'lucide-react-native/icons/ticket';
import { memo, useRef } from 'react';
import { type LayoutChangeEvent, ScrollView, StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Layout';
import { Touchable } from '@/components/ui/Touchable';
import { radius, space } from '@/constants/theme';
import { useDeferredMount } from '@/hooks/useDeferredMount';
import { useLocale } from '@/hooks/useLocale';
import { useTheme } from '@/hooks/useTheme';
import { formatDate, type IsoDate } from '@/utils/dates';

interface DayPickerProps {
  label: string;
  dates: readonly IsoDate[];
  passDates: readonly IsoDate[];
  value: string;
  onChange: (date: IsoDate) => void;
}

interface DayFaceProps {
  date: IsoDate;
  isSelected: boolean;
  isPassDay: boolean;
}

/** Enough to fill the width of a phone. */
const INITIAL_DAY_COUNT = 9;

const DayFace = memo(function DayFace({ date, isSelected, isPassDay }: DayFaceProps) {
  useLocale();
  const theme = useTheme();
  const ink = isSelected ? theme.onInk : theme.ink;
  return (
    <>
      <AppText variant="small" color={ink}>
        {formatDate(date, 'weekday')}
      </AppText>
      <AppText variant="heading" color={ink}>
        {formatDate(date, 'dayOfMonth')}
      </AppText>
      {isPassDay && <Icon glyph={Ticket} size={14} color={isSelected ? ink : theme.tones.positive.ink} />}
    </>
  );
});

/** A scrolling strip of days. A ticket icon marks each day on which a pass is valid. */
export function DayPicker({ label, dates, passDates, value, onChange }: DayPickerProps) {
  const theme = useTheme();
  const hasPass = passDates.length > 0;
  const scrollViewRef = useRef<ScrollView>(null);

  // The strip scrolls to a later day only after its layout, so the first frame needs just the days at its start.
  const needsAllDates = useDeferredMount() || dates.indexOf(value) < INITIAL_DAY_COUNT;
  const mountedDates = needsAllDates ? dates : dates.slice(0, INITIAL_DAY_COUNT);

  function scrollToDay({ nativeEvent: { layout } }: LayoutChangeEvent) {
    scrollViewRef.current?.scrollTo({ x: Math.max(layout.x - 2 * layout.width, 0), animated: false });
  }

  return (
    <Column gap="xs">
      <ScrollView
        ref={scrollViewRef}
        role="radiogroup"
        aria-label={label}
        horizontal
        keyboardShouldPersistTaps="handled"
        style={styles.scrollView}
        contentContainerStyle={styles.strip}
      >
        {mountedDates.map((date) => {
          const isSelected = date === value;
          const isPassDay = passDates.includes(date);
          const day = formatDate(date);
          const fill = isSelected ? theme.ink : theme.surface;
          return (
            <Touchable
              key={date}
              role="radio"
              aria-checked={isSelected}
              aria-label={isPassDay || !hasPass ? day : t`${day}, outside the pass window`}
              onLayout={isSelected ? scrollToDay : undefined}
              onPress={() => onChange(date)}
              style={[styles.day, { backgroundColor: fill, borderColor: isSelected ? fill : theme.borderStrong }]}
            >
              <DayFace date={date} isSelected={isSelected} isPassDay={isPassDay} />
            </Touchable>
          );
        })}
      </ScrollView>
      {hasPass && (
        <Row gap="xs" aria-hidden>
          <Icon glyph={Ticket} size={14} color={theme.tones.positive.ink} />
          <AppText variant="caption" isMuted>
            {t`Days on the pass`}
          </AppText>
        </Row>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  // Extends over the screen's padding, where a partly visible day shows that the strip scrolls.
  scrollView: { marginHorizontal: -space.lg },
  strip: { flexGrow: 1, gap: space.xs, paddingHorizontal: space.lg },
  day: {
    flexGrow: 1,
    maxWidth: 88,
    alignItems: 'center',
    justifyContent: 'flex-start',
    padding: 6,
    borderWidth: 1,
    borderRadius: radius.md,
  },
});
