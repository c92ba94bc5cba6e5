import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/Layout';
import { radius, space, type Tone } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';
import { formatDate, type IsoDate } from '@/utils/dates';
import { type DateRange, formatDateRange, isInWindow, listRangeDates, listWeeks } from '@/utils/tripDates';

interface DayBand extends DateRange {
  label: string;
  tone: Tone;
}

interface DayStripProps {
  /** The date of each leg. */
  legDates: readonly IsoDate[];
  /** The validity of each pass. Bands may overlap. */
  bands: readonly DayBand[];
}

/** A band's number links it to the legend, so that colour is not the only cue. */
function Band({ tone, label, flex }: { tone: Tone; label: string; flex?: number }) {
  const { fill, ink } = useTheme().tones[tone];
  return (
    <View style={{ flex }}>
      <View style={[styles.band, { backgroundColor: fill, borderColor: ink }]}>
        <AppText variant="small" color={ink} isCentered>
          {label}
        </AppText>
      </View>
    </View>
  );
}

function LegDot({ isVisible }: { isVisible: boolean }) {
  const theme = useTheme();
  return <View style={[styles.dot, isVisible && { backgroundColor: theme.accent }]} />;
}

const getBandMark = (bands: readonly DayBand[], index: number) => (bands.length > 1 ? String(index + 1) : '');

function Week({ dates, legDates, bands }: DayStripProps & { dates: readonly IsoDate[] }) {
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
      {bands.map((band, bandIndex) => {
        const firstIndex = dates.findIndex((date) => isInWindow(band, date));
        const dayCount = dates.filter((date) => isInWindow(band, date)).length;
        if (dayCount === 0) return null;
        return (
          <View key={bandIndex} style={styles.cells}>
            <View style={{ flex: firstIndex }} />
            <Band tone={band.tone} label={getBandMark(bands, bandIndex)} flex={dayCount} />
            <View style={{ flex: dates.length - firstIndex - dayCount }} />
          </View>
        );
      })}
    </Column>
  );
}

/** The trip's days in rows of seven, with each pass laid under the days that it is valid. */
export function DayStrip({ legDates, bands }: DayStripProps) {
  const weeks = listWeeks([...legDates, ...bands.flatMap(listRangeDates)]);
  return (
    <Card style={styles.card}>
      <Column gap="md" aria-hidden>
        {weeks.map((dates) => (
          <Week key={dates[0]} dates={dates} legDates={legDates} bands={bands} />
        ))}
      </Column>
      <Column gap="xs">
        {bands.map((band, bandIndex) => (
          <Row key={bandIndex}>
            <Band tone={band.tone} label={getBandMark(bands, bandIndex)} />
            <AppText variant="caption">{`${band.label}, ${formatDateRange(band)}`}</AppText>
          </Row>
        ))}
        <Row aria-hidden>
          <View style={styles.legendMark}>
            <LegDot isVisible />
          </View>
          <AppText variant="caption">A day that you travel</AppText>
        </Row>
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: space.md },
  cells: { flexDirection: 'row' },
  band: { minWidth: space.xl, minHeight: space.md, borderWidth: 1, borderRadius: radius.sm },
  dot: { width: space.sm, height: space.sm, marginTop: space.xxs, borderRadius: radius.pill },
  legendMark: { width: space.xl, alignItems: 'center' },
});
