import { AppText } from '@/components/ui/AppText';
import type { SourceText } from '@/models/itinerary/text/types';

/** The characters shown on either side of the name. */
const CONTEXT_LENGTH = 18;

/** Cuts at a space where there is one, so that no word is split. */
function shortenBefore(text: string): string {
  const characters = [...text.trimStart()];
  if (characters.length <= CONTEXT_LENGTH) return characters.join('');
  return `…${characters
    .slice(-CONTEXT_LENGTH)
    .join('')
    .replace(/^\S*\s/, '')}`;
}

function shortenAfter(text: string): string {
  const characters = [...text.trimEnd()];
  if (characters.length <= CONTEXT_LENGTH) return characters.join('');
  return `${characters
    .slice(0, CONTEXT_LENGTH)
    .join('')
    .replace(/\s\S*$/, '')}…`;
}

/** The pasted words, with the place's name emphasized. */
export function SourceQuote({ source: { before, name, after } }: { source: SourceText }) {
  return (
    <AppText variant="caption" isMuted>
      “{shortenBefore(before)}
      <AppText variant="label" isMuted>
        {name}
      </AppText>
      {shortenAfter(after)}”
    </AppText>
  );
}
