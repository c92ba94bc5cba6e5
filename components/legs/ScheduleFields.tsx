import { useController } from 'react-hook-form';

import { describeInputError } from '@/components/trips/inputErrorText';
import { isTravelDate } from '@/components/trips/isTravelDate';
import { ListCard } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { SwitchRow } from '@/components/ui/SwitchRow';
import type { LegRoutes } from '@/hooks/useLegRoutes';
import type { Segment } from '@/models/segments/types';
import type { Trip } from '@/models/trips/types';
import { formatFare } from '@/utils/money';

import { LegDateField } from './LegDateField';
import type { LegFormControl } from './legFormValues';

interface ScheduleFieldsProps {
  control: LegFormControl;
  trip: Trip;
  routes: LegRoutes;
}

function describeReturn(returnSegment: Segment | null): string {
  if (!returnSegment || returnSegment.mode === 'walk') return 'Adds the way back as a second leg.';
  return `The way back costs ${formatFare(returnSegment.totalYen, returnSegment.estimateReasons.length > 0)}.`;
}

/** The leg's date, and the return journey with a date of its own. */
export function ScheduleFields({ control, trip, routes }: ScheduleFieldsProps) {
  const date = useController({ control, name: 'date', rules: { deps: 'returnDate' } });
  const returnDate = useController({ control, name: 'returnDate' });

  /** A same-day return stays on the same day, and a later one never falls before the journey out. */
  function changeDate(newDate: string) {
    const oldReturnDate = returnDate.field.value;
    const isSameDayReturn = oldReturnDate === date.field.value;
    date.field.onChange(newDate);
    if (oldReturnDate === null || !isTravelDate(newDate)) return;
    if (isSameDayReturn || oldReturnDate < newDate) returnDate.field.onChange(newDate);
  }

  return (
    <>
      <LegDateField
        trip={trip}
        label="Date"
        value={date.field.value}
        error={describeInputError(date.fieldState.error)}
        onChange={changeDate}
      />
      <ListCard>
        <SwitchRow
          label="Return journey"
          hint={describeReturn(routes.returnSegment)}
          value={returnDate.field.value !== null}
          onChange={(hasReturn) => returnDate.field.onChange(hasReturn ? date.field.value : null)}
        />
      </ListCard>
      {returnDate.field.value !== null && (
        <LegDateField
          trip={trip}
          label="Return date"
          value={returnDate.field.value}
          error={describeInputError(returnDate.fieldState.error)}
          onChange={returnDate.field.onChange}
        />
      )}
      {routes.isReturnUnpriced && (
        <Notice tone="negative" message="This route has no fare on the way back. Add the return as a leg of its own." />
      )}
    </>
  );
}
