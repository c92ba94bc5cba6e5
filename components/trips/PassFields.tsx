import { plural, t } from '@lingui/core/macro';
import { type Control, useController, useWatch } from 'react-hook-form';

import { Button } from '@/components/ui/Button';
import { ChoiceField } from '@/components/ui/ChoiceField';
import { DateField } from '@/components/ui/DateField';
import { Column } from '@/components/ui/Layout';
import { Notice } from '@/components/ui/Notice';
import { Section } from '@/components/ui/Section';
import { explainPassClass, formatPassClass } from '@/components/wording/termText';
import { PASS_CLASSES, PASS_DAY_OPTIONS, type PassClass } from '@/constants/tripOptions';
import type { TripFields } from '@/models/store/types';
import { formatDate } from '@/utils/dates';
import { getPassWindow } from '@/utils/tripDates';

import { describeInputError } from './inputErrorText';
import { isTravelDate } from './isTravelDate';

interface PassStartFieldProps {
  control: Control<TripFields>;
  onPassStartChange: (passStartDate: string | null) => void;
}

interface PassFieldsProps extends PassStartFieldProps {
  /** The class for which the legs' seats were chosen. Null for a trip without legs. */
  seatClass: PassClass | null;
}

function describePassStart(schedule: Pick<TripFields, 'startDate' | 'passStartDate' | 'passDays'>): string | undefined {
  const { startDate, passStartDate } = schedule;
  if (!isTravelDate(passStartDate ?? startDate)) return undefined;
  const lastDay = formatDate(getPassWindow(schedule).lastDate);
  if (passStartDate === null) return t`The pass starts with your trip and runs until ${lastDay}.`;
  if (passStartDate < startDate) return t`The pass starts before your trip does, and runs until ${lastDay}.`;
  return t`The pass runs until ${lastDay}.`;
}

function describeSeatChange(passClass: PassClass): string {
  return passClass === 'green'
    ? t`Reserved seats on this trip become Green, except those you have booked.`
    : t`Green seats on this trip become ordinary reserved seats, except those you have booked.`;
}

function PassStartField({ control, onPassStartChange }: PassStartFieldProps) {
  const [startDate, passDays] = useWatch({ control, name: ['startDate', 'passDays'] });
  const { field, fieldState } = useController({ control, name: 'passStartDate' });

  function changePassStart(passStartDate: string | null) {
    field.onChange(passStartDate);
    onPassStartChange(passStartDate);
  }

  return (
    <Column>
      <DateField
        label={t`First day of the pass`}
        hint={describePassStart({ startDate, passDays, passStartDate: field.value })}
        value={field.value ?? startDate}
        onChange={changePassStart}
        error={describeInputError(fieldState.error)}
      />
      {field.value !== null && (
        <Button variant="link" label={t`Start the pass with the trip`} onPress={() => changePassStart(null)} />
      )}
    </Column>
  );
}

export function PassFields({ control, seatClass, onPassStartChange }: PassFieldsProps) {
  const passDays = useController({ control, name: 'passDays' }).field;
  const passClass = useController({ control, name: 'passClass' }).field;
  return (
    <Section
      title={t`Japan Rail Pass to compare`}
      hint={t`Not sure? Tabifare will say if another length or day is better.`}
    >
      <Column gap="lg">
        <ChoiceField
          label={t`Pass length`}
          options={PASS_DAY_OPTIONS}
          getLabel={(dayCount) => plural(dayCount, { one: '# day', other: '# days' })}
          value={passDays.value}
          onChange={passDays.onChange}
        />
        <ChoiceField
          label={t`Pass class`}
          hint={explainPassClass(passClass.value)}
          options={PASS_CLASSES}
          getLabel={formatPassClass}
          value={passClass.value}
          onChange={passClass.onChange}
        />
        {seatClass !== null && seatClass !== passClass.value && (
          <Notice message={describeSeatChange(passClass.value)} />
        )}
        <PassStartField control={control} onPassStartChange={onPassStartChange} />
      </Column>
    </Section>
  );
}
