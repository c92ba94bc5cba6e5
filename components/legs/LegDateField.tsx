import { t } from '@lingui/core/macro';
import CalendarOff from 'lucide-react-native/icons/calendar-off';
import { memo, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'react-redux';

import { isTravelDate } from '@/components/trips/isTravelDate';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { DateField } from '@/components/ui/DateField';
import type { DateFieldProps } from '@/components/ui/dateFieldProps';
import { Column, Row } from '@/components/ui/Layout';
import { Notice } from '@/components/ui/Notice';
import { MIN_TOUCH_SIZE } from '@/constants/theme';
import { useLocale } from '@/hooks/useLocale';
import { useTripPasses } from '@/hooks/useTripPasses';
import { selectLegs } from '@/models/store/selectors';
import type { RootState } from '@/models/store/types';
import type { Leg, Trip } from '@/models/trips/records';
import { formatDate, type IsoDate } from '@/utils/dates';
import { getPassWindow, listTripDates } from '@/utils/tripDates';

import { DayPicker } from './DayPicker';
import { formatTripDay } from './legText';

interface LegDateFieldProps extends Omit<DateFieldProps, 'label' | 'hint'> {
  trip: Trip;
  isReturn?: boolean;
}

const MAX_STRIP_RADIUS_DAYS = 30;

/** A leg far in the future would otherwise give the strip thousands of days. */
function listStripDates(trip: Trip, legs: readonly Leg[], centerDate: IsoDate): IsoDate[] {
  const tripDates = listTripDates(trip, legs);
  const centerIndex = Math.max(tripDates.indexOf(centerDate), 0);
  return tripDates.slice(Math.max(centerIndex - MAX_STRIP_RADIUS_DAYS, 0), centerIndex + MAX_STRIP_RADIUS_DAYS);
}

export const LegDateField = memo(function LegDateField({ trip, isReturn, value, error, onChange }: LegDateFieldProps) {
  useLocale();
  const store = useStore<RootState>();
  const { isPassDay } = useTripPasses(trip);
  const [stripDates] = useState(() => listStripDates(trip, selectLegs(store.getState().savedData, trip.id), value));
  const [isCalendarRequested, setIsCalendarRequested] = useState(!stripDates.includes(value));
  const passWindow = getPassWindow(trip);
  const isValid = isTravelDate(value);
  const label = isReturn ? t`Return date` : t`Date`;
  const calendarLabel = isReturn ? t`Another return date` : t`Another date`;
  const day = isValid ? formatTripDay(trip, value) : null;
  const firstDay = formatDate(passWindow.firstDate);
  const lastDay = formatDate(passWindow.lastDate);
  return (
    <Column gap="sm">
      <Column>
        <Row justify="space-between" isWrapping style={styles.header}>
          <AppText variant="label">{day ? t`${label}: ${day}` : label}</AppText>
          {!isCalendarRequested && (
            <Button variant="link" label={calendarLabel} onPress={() => setIsCalendarRequested(true)} />
          )}
        </Row>
        <DayPicker
          label={label}
          dates={stripDates}
          passDates={stripDates.filter(isPassDay)}
          value={value}
          onChange={onChange}
        />
      </Column>
      {isCalendarRequested && <DateField label={calendarLabel} value={value} error={error} onChange={onChange} />}
      {!isCalendarRequested && error ? <Notice tone="negative" message={error} /> : null}
      {isValid && !trip.isPlanInUse && !isPassDay(value) && (
        <Notice
          tone="caution"
          icon={CalendarOff}
          title={t`Outside the pass window`}
          message={t`The Japan Rail Pass runs from ${firstDay} to ${lastDay}, so it would not pay for this leg.`}
        />
      )}
    </Column>
  );
});

const styles = StyleSheet.create({
  header: { minHeight: MIN_TOUCH_SIZE, rowGap: 0 },
});
