import { plural, t } from '@lingui/core/macro';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { memo } from 'react';
import { StyleSheet } from 'react-native';

import { DayLabel } from '@/components/itinerary/DayLabel';
import { OverloadBadge } from '@/components/itinerary/OverloadBadge';
import { formatStopName } from '@/components/itinerary/stopText';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Layout';
import { Touchable } from '@/components/ui/Touchable';
import { space } from '@/constants/theme';
import { useEngine } from '@/hooks/useEngine';
import { useLocale } from '@/hooks/useLocale';
import { useTheme } from '@/hooks/useTheme';
import type { FreeDays, TripDay } from '@/models/itinerary/tripDays';
import type { EvaluatedLeg } from '@/models/trips/evaluation/types';
import { formatDate, type IsoDate } from '@/utils/dates';

import { DayEntryLine } from './DayEntryLine';
import { formatAdultTotal } from './legSummaryText';

interface TripDayRowProps {
  day: TripDay;
  /** The trip's start date. */
  startDate: IsoDate;
  /** Every leg of the trip, with the fares to show. */
  legs: readonly EvaluatedLeg[];
  isToday: boolean;
  isUnfolded: boolean;
  onToggle: (date: IsoDate) => void;
}

function FreeDaysText({ day: { base, date, lastDate } }: { day: FreeDays }) {
  const place = formatStopName(useEngine(), base);
  const lastDay = formatDate(lastDate);
  return (
    <AppText variant="caption" isMuted style={styles.summary}>
      {lastDate === date ? t`In ${place}` : t`In ${place} until ${lastDay}`}
    </AppText>
  );
}

/** A day of Trip detail. Folded, it summarizes its legs. Unfolded, it is their heading. */
export const TripDayRow = memo(function TripDayRow({
  day,
  startDate,
  legs,
  isToday,
  isUnfolded,
  onToggle,
}: TripDayRowProps) {
  useLocale();
  const theme = useTheme();
  const rowStyle = [styles.row, { borderColor: theme.border }];
  const label = <DayLabel startDate={startDate} date={day.date} isToday={isToday} />;
  if (day.kind === 'free_days') {
    return (
      <Row isWrapping accessible style={rowStyle}>
        {label}
        <FreeDaysText day={day} />
      </Row>
    );
  }

  const legCount = day.legIndexes.length;
  const totals = [
    plural(legCount, { one: '# leg', other: '# legs' }),
    formatAdultTotal(day.legIndexes.map((legIndex) => legs[legIndex]!)),
  ];
  return (
    <Touchable aria-expanded={isUnfolded} onPress={() => onToggle(day.date)} style={rowStyle}>
      <Row gap="xs" align={isUnfolded ? 'center' : 'flex-start'}>
        <Row align={isUnfolded ? 'center' : 'flex-start'} isWrapping isFlexible>
          {label}
          <Column gap="xs" style={styles.summary}>
            {!isUnfolded && day.entries.map((entry, index) => <DayEntryLine key={index} entry={entry} legs={legs} />)}
            {isUnfolded && legCount > 1 && (
              <AppText variant="caption" isMuted style={styles.totals}>
                {totals.filter(Boolean).join(' · ')}
              </AppText>
            )}
            {day.overloadMinutes !== null && <OverloadBadge travelMinutes={day.overloadMinutes} />}
          </Column>
        </Row>
        <Column style={styles.chevron}>
          <Icon glyph={isUnfolded ? ChevronUp : ChevronDown} size={16} color={theme.inkMuted} />
        </Column>
      </Row>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  row: { marginHorizontal: space.lg, paddingVertical: space.sm, borderTopWidth: 1 },
  summary: { flexGrow: 1, flexShrink: 1, flexBasis: 160 },
  totals: { textAlign: 'right' },
  chevron: { paddingVertical: space.xs },
});
