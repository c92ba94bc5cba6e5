import { t } from '@lingui/core/macro';
import { memo } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Column } from '@/components/ui/Layout';
import { useFontScale } from '@/hooks/useFontScale';
import { useLocale } from '@/hooks/useLocale';
import { useTheme } from '@/hooks/useTheme';
import { formatDate, type IsoDate } from '@/utils/dates';
import { getDayNumber } from '@/utils/tripDates';

interface DayLabelProps {
  /** The trip's start date. */
  startDate: IsoDate;
  date: IsoDate;
  isToday?: boolean;
}

/** Fits "Wed 30 Sep" at the default text size. */
const LABEL_WIDTH = 68;

/** A day's number above its date, as the first column of the day's row. */
export const DayLabel = memo(function DayLabel({ startDate, date, isToday }: DayLabelProps) {
  useLocale();
  const theme = useTheme();
  const dayNumber = getDayNumber({ startDate }, date);
  const dayName = dayNumber > 0 ? t`Day ${dayNumber}` : t`Before the trip`;
  return (
    <Column style={{ width: LABEL_WIDTH * useFontScale() }}>
      <AppText variant="bodyStrong" color={isToday ? theme.accent : undefined}>
        {isToday ? t`Today` : dayName}
      </AppText>
      <AppText variant="small" isMuted>
        {formatDate(date, 'compactWeekdayDayMonth')}
      </AppText>
    </Column>
  );
});
