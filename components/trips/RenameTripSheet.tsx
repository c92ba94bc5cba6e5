import { t } from '@lingui/core/macro';
import { useState } from 'react';
import * as v from 'valibot';

import { DiscardDialog } from '@/components/navigation/DiscardGuard';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { Notice } from '@/components/ui/Notice';
import { Sheet } from '@/components/ui/Sheet';
import { TextField } from '@/components/ui/TextField';
import { describeRefusal } from '@/hooks/refusalText';
import { useTripActions } from '@/hooks/useTripActions';
import { tripNameSchema } from '@/models/store/inputSchemas';
import type { Refusal } from '@/models/store/types';
import type { Trip } from '@/models/trips/records';

import { describeInputError } from './inputErrorText';

export function RenameTripSheet({ trip, onClose }: { trip: Trip; onClose: () => void }) {
  const { updateTrip } = useTripActions();
  const [name, setName] = useState(trip.name);
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const [refusal, setRefusal] = useState<Refusal | null>(null);
  const parsedName = v.safeParse(tripNameSchema, name);

  function saveName() {
    setIsSubmitted(true);
    if (!parsedName.success) return;
    const result = updateTrip(trip.id, { name: parsedName.output });
    if (result.kind === 'refused') setRefusal(result);
    else onClose();
  }

  function dismissSheet() {
    if (name === trip.name) onClose();
    else setIsConfirmingDiscard(true);
  }

  if (isConfirmingDiscard) return <DiscardDialog onDiscard={onClose} onCancel={() => setIsConfirmingDiscard(false)} />;
  return (
    <Sheet title={t`Rename trip`} onClose={dismissSheet}>
      <TextField
        label={t`Trip name`}
        value={name}
        onChangeText={setName}
        error={isSubmitted ? describeInputError(parsedName.issues?.[0]) : undefined}
        autoFocus
        selectTextOnFocus
        enterKeyHint="done"
        onSubmitEditing={saveName}
      />
      {refusal && <Notice tone="negative" message={describeRefusal(refusal)} />}
      <ButtonRow>
        <Button variant="secondary" label={t`Cancel`} onPress={onClose} />
        <Button label={t`Save name`} onPress={saveName} />
      </ButtonRow>
    </Sheet>
  );
}
