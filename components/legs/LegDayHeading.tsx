import { memo } from 'react';
import { StyleSheet } from 'react-native';

import { Heading } from '@/components/ui/Heading';
import { space } from '@/constants/theme';
import type { IsoDate } from '@/utils/dates';

import { formatTripDay } from './legText';

interface LegDayHeadingProps {
  date: IsoDate;
  /** The trip's start date. */
  startDate: IsoDate;
}

export const LegDayHeading = memo(function LegDayHeading({ date, startDate }: LegDayHeadingProps) {
  return (
    <Heading variant="bodyStrong" style={styles.heading}>
      {formatTripDay({ startDate }, date)}
    </Heading>
  );
});

const styles = StyleSheet.create({
  heading: { paddingHorizontal: space.lg, paddingTop: space.md, paddingBottom: space.sm },
});
