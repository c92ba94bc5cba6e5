import { AppText } from '@/components/ui/AppText';
import type { CheckNote } from '@/models/guidance/types';

import { formatCheckNote } from './checkText';

/** Ignoring one of these costs money or a ticket. */
const WARNING_NOTE_KINDS: readonly CheckNote['kind'][] = [
  'dont_tap',
  'orange_gate',
  'keep_return_ticket',
  'before_stopover',
  'after_stopover',
];

export function CheckNotes({ notes }: { notes: readonly CheckNote[] }) {
  return notes.map((note, index) => {
    const isWarning = WARNING_NOTE_KINDS.includes(note.kind);
    return (
      <AppText key={index} variant={isWarning ? 'label' : 'caption'} isMuted={!isWarning}>
        {formatCheckNote(note)}
      </AppText>
    );
  });
}
