import { t } from '@lingui/core/macro';
import { useState } from 'react';

import { ListRow } from '@/components/ui/ListRow';
import type { HeldPasses } from '@/hooks/useHeldPasses';
import type { PassChoice } from '@/models/store/types';
import { translateContent } from '@/utils/i18n';
import { formatList } from '@/utils/text';

import { PassPicker } from './PassPicker';

interface PassRowProps {
  title: string;
  subtitle?: string;
  choice: PassChoice;
  onChange: (choice: PassChoice) => void;
}

export function describeHeldPasses({ passes, isUnknown }: HeldPasses, choice: PassChoice) {
  if (isUnknown) return { title: t`My pass: not chosen`, subtitle: t`The pass labels are for the Japan Rail Pass.` };
  if (passes.length === 0) return { title: t`My pass: none` };
  const names = formatList(passes.map(({ name }) => translateContent(name)));
  return {
    title: t`My pass: ${names}`,
    subtitle: choice.kind === 'pass' ? undefined : t`From your trip, valid on this day.`,
  };
}

/** A row for a ListCard, which opens the list of passes. */
export function PassRow({ title, subtitle, choice, onChange }: PassRowProps) {
  const [isOpen, setIsOpen] = useState(false);

  function selectChoice(newChoice: PassChoice) {
    setIsOpen(false);
    onChange(newChoice);
  }

  return (
    <>
      <ListRow title={title} subtitle={subtitle} onPress={() => setIsOpen(true)} />
      {isOpen && <PassPicker choice={choice} onChoose={selectChoice} onClose={() => setIsOpen(false)} />}
    </>
  );
}
