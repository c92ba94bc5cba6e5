import { t } from '@lingui/core/macro';

import { DateField } from '@/components/ui/DateField';
import type { DateFieldProps } from '@/components/ui/dateFieldProps';
import { Column } from '@/components/ui/Layout';
import { Notice } from '@/components/ui/Notice';
import { useToday } from '@/hooks/useToday';
import type { IsoDate } from '@/utils/dates';

import { isTravelDate } from './isTravelDate';

interface StartDateFieldProps extends Omit<DateFieldProps, 'label'> {
  /** The date that the trip already has. It is not questioned, since the trip may be under way. */
  savedDate?: IsoDate;
}

export function StartDateField({ savedDate, ...fieldProps }: StartDateFieldProps) {
  const today = useToday();
  const { value } = fieldProps;
  return (
    <Column gap="sm">
      <DateField {...fieldProps} label={t`Start date`} />
      {isTravelDate(value) && value < today && value !== savedDate && (
        <Notice
          tone="caution"
          title={t`This date has passed`}
          message={t`Check the month and the year, unless your trip has already begun.`}
        />
      )}
    </Column>
  );
}
