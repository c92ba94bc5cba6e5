import { memo } from 'react';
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
  const date = useController({ control, name: 'date', rules: { deps: 'returnDate' } });
  const returnDate = useController({ control, name: 'returnDate' }).field;

  /** A same-day return stays on the same day, and a later one never falls before the journey out. */
  function changeDate(newDate: string) {
    const isSameDayReturn = returnDate.value === date.field.value;
    date.field.onChange(newDate);
    if (returnDate.value === null || !isTravelDate(newDate)) return;
    if (isSameDayReturn || returnDate.value < newDate) returnDate.onChange(newDate);
  }

  return (
    <LegDateField
      trip={trip}
      value={date.field.value}
      error={describeInputError(date.fieldState.error)}
      onChange={changeDate}
    />
  );
});
