import { type Control, useController, useWatch } from 'react-hook-form';

import { Button } from '@/components/ui/Button';
import { ChoiceField } from '@/components/ui/ChoiceField';
import { DateField } from '@/components/ui/DateField';
import { Column } from '@/components/ui/Layout';
import { Section } from '@/components/ui/Section';
import { PASS_CLASS_EXPLANATIONS } from '@/constants/terms';
import { PASS_CLASS_LABELS, PASS_CLASSES, PASS_DAY_OPTIONS } from '@/constants/tripOptions';
import type { TripFields } from '@/models/store/types';
import { formatDate } from '@/utils/dates';
import { formatCount } from '@/utils/text';
import { getPassWindow } from '@/utils/tripDates';

import { describeInputError } from './inputErrorText';
import { isTravelDate } from './isTravelDate';

interface PassFieldsProps {
  control: Control<TripFields>;
}

function describePassStart(schedule: Pick<TripFields, 'startDate' | 'passStartDate' | 'passDays'>): string | undefined {
  const { startDate, passStartDate } = schedule;
  if (!isTravelDate(passStartDate ?? startDate)) return undefined;
  const lastDateText = formatDate(getPassWindow(schedule).lastDate);
  if (passStartDate === null) return `The pass starts with your trip and runs until ${lastDateText}.`;
  if (passStartDate < startDate) return `The pass starts before your trip does, and runs until ${lastDateText}.`;
  return `The pass runs until ${lastDateText}.`;
}

function PassStartField({ control }: PassFieldsProps) {
  const [startDate, passDays] = useWatch({ control, name: ['startDate', 'passDays'] });
  const { field, fieldState } = useController({ control, name: 'passStartDate' });

  function changePassStart(passStartDate: string | null) {
    field.onChange(passStartDate);
    // A date picker has no blur event, and this marks the field as touched.
    field.onBlur();
  }

  return (
    <Column>
      <DateField
        label="First day of the pass"
        hint={describePassStart({ startDate, passDays, passStartDate: field.value })}
        value={field.value ?? startDate}
        onChange={changePassStart}
        error={describeInputError(fieldState.error)}
      />
      {field.value !== null && (
        <Button variant="link" label="Start the pass with the trip" onPress={() => changePassStart(null)} />
      )}
    </Column>
  );
}

export function PassFields({ control }: PassFieldsProps) {
  const passDays = useController({ control, name: 'passDays' }).field;
  const passClass = useController({ control, name: 'passClass' }).field;
  return (
    <Section title="Japan Rail Pass to compare" hint="Not sure? Tabifare will say if another length or day is better.">
      <Column gap="lg">
        <ChoiceField
          label="Pass length"
          options={PASS_DAY_OPTIONS}
          getLabel={(dayCount) => formatCount(dayCount, 'day')}
          value={passDays.value}
          onChange={passDays.onChange}
        />
        <ChoiceField
          label="Pass class"
          hint={PASS_CLASS_EXPLANATIONS[passClass.value]}
          options={PASS_CLASSES}
          getLabel={(option) => PASS_CLASS_LABELS[option]}
          value={passClass.value}
          onChange={passClass.onChange}
        />
        <PassStartField control={control} />
      </Column>
    </Section>
  );
}
