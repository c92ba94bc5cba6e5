import { t } from '@lingui/core/macro';
import { useState } from 'react';

import { Button } from '@/components/ui/Button';
import { Overlay } from '@/components/ui/Overlay';
import { Screen } from '@/components/ui/Screen';
import { TextField } from '@/components/ui/TextField';
import { useRestoreFocus } from '@/hooks/useRestoreFocus';
import { isStationSlot, type Slot, type SlotValue } from '@/utils/phraseSlots';

import { getSlotFieldProps } from './slotFields';
import { StationNameSearch } from './StationNameSearch';

interface SlotFormProps {
  slot: Slot;
  onSubmit: (value: SlotValue) => void;
}

function TextSlotForm({ slot, onSubmit }: SlotFormProps) {
  const [text, setText] = useState('');
  const submitText = () => onSubmit(text);
  return (
    <>
      <TextField
        {...getSlotFieldProps(slot)}
        autoFocus
        autoCorrect={false}
        value={text}
        onChangeText={setText}
        onSubmitEditing={submitText}
      />
      <Button label={t`Continue`} disabled={text.trim() === ''} onPress={submitText} />
    </>
  );
}

/** Asks for the value of one slot. It is open while it is mounted. */
export function SlotPrompt({ slot, onSubmit, onClose }: SlotFormProps & { onClose: () => void }) {
  useRestoreFocus();
  const { label, maxLength } = getSlotFieldProps(slot);
  const title = isStationSlot(slot) ? label : t`Fill in the blank`;
  return (
    <Overlay label={title} onClose={onClose}>
      <Screen title={title} onClose={onClose}>
        {isStationSlot(slot) ? (
          <StationNameSearch maxLength={maxLength} onPick={onSubmit} />
        ) : (
          <TextSlotForm slot={slot} onSubmit={onSubmit} />
        )}
      </Screen>
    </Overlay>
  );
}
