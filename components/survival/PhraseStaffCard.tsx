import { useState } from 'react';

import type { Answer } from '@/models/content/survival/types';
import { fillSlots, listEmptySlots, type PhraseTemplate, type SlotValues } from '@/utils/phraseSlots';

import { SlotPrompt } from './SlotPrompt';
import { StaffCard } from './StaffCard';

interface PhraseStaffCardProps {
  template: PhraseTemplate & { answers?: readonly Answer[] };
  slotValues?: SlotValues;
  onClose: () => void;
}

/** Asks for each empty slot of `template`, and then shows it to staff. */
export function PhraseStaffCard({ template, slotValues: initialValues = {}, onClose }: PhraseStaffCardProps) {
  const [slotValues, setSlotValues] = useState(initialValues);
  const [emptySlot] = listEmptySlots(template, slotValues);
  const { en, ja } = fillSlots(template, slotValues);

  if (!emptySlot)
    return <StaffCard en={en} ja={ja} answers={template.answers} slotValues={slotValues} onClose={onClose} />;
  return (
    <SlotPrompt
      key={emptySlot}
      slot={emptySlot}
      onSubmit={(value) => setSlotValues({ ...slotValues, [emptySlot]: value })}
      onClose={onClose}
    />
  );
}
