import { memo, useCallback } from 'react';
import { useController } from 'react-hook-form';

import { describeInputError } from '@/components/trips/inputErrorText';
import { isTravelDate } from '@/components/trips/isTravelDate';
import { useLocale } from '@/hooks/useLocale';
import type { Trip } from '@/models/trips/records';

import { LegDateField } from './LegDateField';
import type { LegFormControl } from './legFormValues';

export const OutboundDateField = memo(function OutboundDateField({
  control,
  trip,
}: {
  control: LegFormControl;
  trip: Trip;
}) {
  useLocale();
  const { field: date, fieldState } = useController({ control, name: 'date', rules: { deps: 'returnDate' } });
  const { field: returnDate } = useController({ control, name: 'returnDate' });

  /** A same-day return stays on the same day, and a later one never falls before the journey out. */
  const changeDate = useCallback(
    (newDate: string) => {
      const isSameDayReturn = returnDate.value === date.value;
      date.onChange(newDate);
      if (returnDate.value === null || !isTravelDate(newDate)) return;
      if (isSameDayReturn || returnDate.value < newDate) returnDate.onChange(newDate);
    },
    [date, returnDate],
  );

  return (
    <LegDateField trip={trip} value={date.value} error={describeInputError(fieldState.error)} onChange={changeDate} />
  );
});
