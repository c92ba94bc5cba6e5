import { t } from '@lingui/core/macro';
import { memo } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/Layout';
import { radius, space } from '@/constants/theme';
import { useLocale } from '@/hooks/useLocale';
import { useTheme } from '@/hooks/useTheme';
import type { TripSettings } from '@/models/trips/records';
import { formatDate, type IsoDate } from '@/utils/dates';
import {
  type DateRange,
  formatDateRange,
  getPassWindow,
  isInWindow,
  listRangeDates,
  listWeeks,
} from '@/utils/tripDates';

import { formatNationalPassName } from './verdictText';

interface WeekProps {
  dates: readonly IsoDate[];
  legDates: readonly IsoDate[];
  passWindow: DateRange;
}

function PassBand({ style }: { style: ViewStyle }) {
  const { fill, ink } = useTheme().tones.positive;
  return <View style={[styles.band, { backgroundColor: fill, borderColor: ink }, style]} />;
}

function LegDot({ isVisible }: { isVisible: boolean }) {
  const theme = useTheme();
  return <View style={[styles.dot, isVisible && { backgroundColor: theme.accent }]} />;
}

function Week({ dates, legDates, passWindow }: WeekProps) {
  const firstIndex = dates.findIndex((date) => isInWindow(passWindow, date));
  const dayCount = dates.filter((date) => isInWindow(passWindow, date)).length;
  return (
    <Column gap="xs">
      <View style={styles.cells}>
        {dates.map((date) => (
          <Column key={date} align="center" isFlexible>
            <AppText variant="small" isMuted>
              {formatDate(date, 'weekday').slice(0, 2)}
            </AppText>
            <AppText variant="label">{formatDate(date, 'dayOfMonth')}</AppText>
            <LegDot isVisible={legDates.includes(date)} />
          </Column>
        ))}
      </View>
      {dayCount > 0 && (
        <View style={styles.cells}>
          <View style={{ flex: firstIndex }} />
          <PassBand style={{ flex: dayCount }} />
          <View style={{ flex: dates.length - firstIndex - dayCount }} />
        </View>
      )}
    </Column>
  );
}

/** The trip's days in rows of seven, with the national pass laid under the days that it is valid. */
export const PassWindowStrip = memo(function PassWindowStrip({
  settings,
  legDates,
}: {
  settings: TripSettings;
  legDates: readonly IsoDate[];
}) {
  useLocale();
  const passWindow = getPassWindow(settings);
  return (
    <Card style={styles.card}>
      <Column gap="md" aria-hidden>
        {listWeeks([...legDates, ...listRangeDates(passWindow)]).map((dates) => (
          <Week key={dates[0]} dates={dates} legDates={legDates} passWindow={passWindow} />
        ))}
      </Column>
      <Column gap="xs">
        <Row>
          <PassBand style={styles.legendMark} />
          <AppText variant="caption">{`${formatNationalPassName(settings)} · ${formatDateRange(passWindow)}`}</AppText>
        </Row>
        <Row aria-hidden>
          <View style={styles.legendMark}>
            <LegDot isVisible />
          </View>
          <AppText variant="caption">{t`A day that you travel`}</AppText>
        </Row>
      </Column>
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { padding: space.md },
  cells: { flexDirection: 'row' },
  band: { height: space.md, borderWidth: 1, borderRadius: radius.sm },
  dot: { width: space.sm, height: space.sm, marginTop: space.xxs, borderRadius: radius.pill },
  legendMark: { width: space.xl, alignItems: 'center' },
});
