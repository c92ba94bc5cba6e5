import { valibotResolver } from '@hookform/resolvers/valibot';
import { t } from '@lingui/core/macro';
import { useState } from 'react';
import { Controller, useForm, useWatch } from 'react-hook-form';

import { DiscardGuard } from '@/components/navigation/DiscardGuard';
import { ListCard } from '@/components/ui/Card';
import { Screen } from '@/components/ui/Screen';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { getChanges } from '@/models/store/changes';
import { tripInputSchema } from '@/models/store/inputSchemas';
import type { EditResult, TripFields } from '@/models/store/types';
import type { Party } from '@/models/trips/records';
import { followStartDate } from '@/utils/followStartDate';

import { FormTextField } from './FormTextField';
import { describeInputError } from './inputErrorText';
import { isTravelDate } from './isTravelDate';
import { PartyField } from './PartyField';
import { PassFields } from './PassFields';
import { SaveBar } from './SaveBar';
import { StartDateField } from './StartDateField';

interface TripFormProps {
  title: string;
  /** Read once, when the form opens. */
  initialFields: TripFields;
  hasLegs?: boolean;
  /**
   * Stores `changes` and, unless that is refused, navigates away. They hold only the fields that the user edited, so
   * that another tab's edits of the other fields are kept.
   */
  onSave: (changes: Partial<TripFields>) => EditResult;
}

const PARTY_FIELDS = ['adults', 'children', 'infants', 'seatedInfants'] as const;

function describeStartDate({ purchases }: TripFields, hasLegs: boolean): string {
  if (purchases.some(({ isBought }) => isBought)) {
    return t`If you change it, every leg moves with it. What you have bought keeps its dates.`;
  }
  return hasLegs ? t`If you change it, every leg moves with it.` : t`Your first day in Japan.`;
}

export function TripForm({ title, initialFields, hasLegs = false, onSave }: TripFormProps) {
  const [openedFields] = useState(initialFields);
  const { control, formState, getValues, handleSubmit, setValue } = useForm<TripFields>({
    defaultValues: openedFields,
    resolver: valibotResolver(tripInputSchema),
  });
  const [saveResult, setSaveResult] = useState<EditResult | null>(null);
  const [passStartChoice, setPassStartChoice] = useState({
    startDate: openedFields.startDate,
    passStartDate: openedFields.passStartDate,
    isSaved: true,
  });
  const [adults, children, infants, seatedInfants] = useWatch({ control, name: PARTY_FIELDS });

  function changeParty(party: Party) {
    for (const name of PARTY_FIELDS) setValue(name, party[name], { shouldDirty: true });
  }

  function recordPassStart(passStartDate: string | null) {
    const startDate = getValues('startDate');
    const canFollow = isTravelDate(startDate) && isTravelDate(passStartDate);
    setPassStartChoice({ startDate, passStartDate: canFollow ? passStartDate : null, isSaved: false });
  }

  function movePassStart(startDate: string) {
    const { passStartDate } = passStartChoice;
    if (passStartDate === null || !isTravelDate(startDate)) return;
    setValue('passStartDate', followStartDate({ ...passStartChoice, passStartDate }, startDate), {
      shouldValidate: true,
    });
  }

  function saveTrip({ passStartDate, ...otherFields }: TripFields) {
    const changes = getChanges(openedFields, { ...openedFields, ...otherFields });
    // The store moves a saved pass start with the trip, as this form has.
    setSaveResult(onSave(passStartChoice.isSaved ? changes : { ...changes, passStartDate }));
  }

  return (
    <Screen title={title} footer={<SaveBar label={t`Save trip`} result={saveResult} onSave={handleSubmit(saveTrip)} />}>
      <FormTextField
        control={control}
        name="name"
        label={t`Trip name`}
        placeholder={t`Spring in Japan`}
        enterKeyHint="done"
      />
      <Controller
        control={control}
        name="startDate"
        render={({ field, fieldState }) => (
          <StartDateField
            savedDate={openedFields.startDate}
            hint={describeStartDate(openedFields, hasLegs)}
            value={field.value}
            onChange={(startDate) => {
              movePassStart(startDate);
              field.onChange(startDate);
            }}
            error={describeInputError(fieldState.error)}
          />
        )}
      />
      <PartyField party={{ adults, children, infants, seatedInfants }} onChange={changeParty} />
      <PassFields
        control={control}
        seatClass={hasLegs ? openedFields.passClass : null}
        onPassStartChange={recordPassStart}
      />
      <Controller
        control={control}
        name="livesInJapan"
        render={({ field }) => (
          <ListCard>
            <SwitchRow
              label={t`I live in Japan`}
              hint={t`Your plan then leaves out the passes and tickets that only visitors can buy.`}
              value={field.value}
              onChange={field.onChange}
            />
          </ListCard>
        )}
      />
      <DiscardGuard hasUnsavedChanges={formState.isDirty && saveResult?.kind !== 'done'} />
    </Screen>
  );
}
