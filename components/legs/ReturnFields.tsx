import { t } from '@lingui/core/macro';
import { useController, useWatch } from 'react-hook-form';

import { describeInputError } from '@/components/trips/inputErrorText';
import { ListCard } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { formatClosure } from '@/components/wording/closureText';
import type { LegRoutes } from '@/hooks/useLegRoutes';
import type { Segment } from '@/models/segments/types';
import type { Leg, Trip } from '@/models/trips/records';
import { formatDate } from '@/utils/dates';
import { formatFare } from '@/utils/money';

import { LegDateField } from './LegDateField';
import type { LegFormControl } from './legFormValues';

interface ReturnFieldsProps {
  control: LegFormControl;
  trip: Trip;
  routes: LegRoutes;
  savedReturn: Leg | null;
  /** True while `savedReturn` keeps its train or fare. */
  isKept: boolean;
}

function describeNewReturn(returnSegment: Segment | null): string {
  if (!returnSegment || returnSegment.mode === 'walk') return t`Adds the way back as a second leg.`;
  const fare = formatFare(returnSegment.totalYen, returnSegment.estimateReasons.length > 0);
  return t`The way back costs ${fare}.`;
}

/** The return journey, with a date of its own. */
export function ReturnFields({ control, trip, routes, savedReturn, isKept }: ReturnFieldsProps) {
  const date = useWatch({ control, name: 'date' });
  const { field, fieldState } = useController({ control, name: 'returnDate' });
  const hasReturn = field.value !== null;
  const defaultDate = savedReturn && savedReturn.date > date ? savedReturn.date : date;

  function describeReturn(): string {
    if (savedReturn && !hasReturn) {
      const day = formatDate(savedReturn.date);
      return t`Saving deletes the way back on ${day}.`;
    }
    return isKept
      ? t`The way back is a leg of its own. Edit that leg to change how you go.`
      : describeNewReturn(routes.returnSegment);
  }

  return (
    <>
      <ListCard>
        <SwitchRow
          label={t`Return journey`}
          hint={describeReturn()}
          value={hasReturn}
          onChange={(isOn) => field.onChange(isOn ? defaultDate : null)}
        />
      </ListCard>
      {field.value !== null && (
        <LegDateField
          trip={trip}
          isReturn
          value={field.value}
          error={describeInputError(fieldState.error)}
          onChange={field.onChange}
        />
      )}
      {routes.returnSegment?.closure && <Notice tone="caution" message={formatClosure(routes.returnSegment.closure)} />}
      {routes.isReturnUnpriced && (
        <Notice
          tone="negative"
          message={t`This route has no fare on the way back. Add the return as a leg of its own.`}
        />
      )}
    </>
  );
}
