import { valibotResolver } from '@hookform/resolvers/valibot';
import { useState } from 'react';
import { Controller, useController, useForm } from 'react-hook-form';

import { DiscardGuard } from '@/components/navigation/DiscardGuard';
import { DateField } from '@/components/ui/DateField';
import { Screen } from '@/components/ui/Screen';
import { TextField } from '@/components/ui/TextField';
import { PartyField } from '@/components/verdict/PartyField';
import { tripInputSchema } from '@/models/store/inputSchemas';
import type { EditResult, TripFields } from '@/models/store/types';
import type { Party } from '@/models/trips/types';
import { addIsoDays, countDaysBetween } from '@/utils/dates';

import { describeInputError } from './inputErrorText';
import { isTravelDate } from './isTravelDate';
import { PassFields } from './PassFields';
import { SaveBar } from './SaveBar';

interface TripFormProps {
  title: string;
  initialFields: TripFields;
  hasLegs?: boolean;
  /** Stores the fields and, unless that is refused, navigates away. */
  onSave: (fields: TripFields) => EditResult;
}

export function TripForm({ title, initialFields, hasLegs, onSave }: TripFormProps) {
  const { control, formState, handleSubmit, setValue } = useForm<TripFields>({
    defaultValues: initialFields,
    resolver: valibotResolver(tripInputSchema),
  });
  const { isDirty, touchedFields } = formState;
  const [saveResult, setSaveResult] = useState<EditResult | null>(null);
  const adults = useController({ control, name: 'adults' }).field;
  const children = useController({ control, name: 'children' }).field;
  const submitForm = handleSubmit((fields) => setSaveResult(onSave(fields)));

  function changeParty(party: Party) {
    adults.onChange(party.adults);
    children.onChange(party.children);
  }

  /** A saved pass start keeps its offset from the start date, as the legs do, until the user edits it. */
  function shiftPassStart(startDate: string) {
    if (!initialFields.passStartDate || touchedFields.passStartDate) return;
    if (!isTravelDate(startDate)) return;
    const shiftDays = countDaysBetween(initialFields.startDate, startDate);
    setValue('passStartDate', addIsoDays(initialFields.passStartDate, shiftDays));
  }

  return (
    <Screen title={title} footer={<SaveBar label="Save trip" result={saveResult} onSave={submitForm} />}>
      <Controller
        control={control}
        name="name"
        render={({ field, fieldState }) => (
          <TextField
            ref={field.ref}
            label="Trip name"
            placeholder="Spring in Japan"
            enterKeyHint="done"
            value={field.value}
            onChangeText={field.onChange}
            error={describeInputError(fieldState.error)}
          />
        )}
      />
      <Controller
        control={control}
        name="startDate"
        render={({ field, fieldState }) => (
          <DateField
            label="Start date"
            hint={hasLegs ? 'If you change it, every leg moves with it.' : 'Your first day in Japan.'}
            value={field.value}
            onChange={(startDate) => {
              shiftPassStart(startDate);
              field.onChange(startDate);
            }}
            error={describeInputError(fieldState.error)}
          />
        )}
      />
      <PartyField party={{ ...initialFields, adults: adults.value, children: children.value }} onChange={changeParty} />
      <PassFields control={control} />
      <DiscardGuard hasUnsavedChanges={isDirty && saveResult?.kind !== 'done'} />
    </Screen>
  );
}
