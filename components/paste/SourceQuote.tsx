import { AppText } from '@/components/ui/AppText';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import type { SourceText } from '@/models/itinerary/text/types';

/** The most characters shown before the name, so that the name fits on the line. */
const MAX_LEAD_LENGTH = 12;

/** Drops a bullet or an arrow, and cuts at a space where there is one. */
function shortenLead(text: string): string {
  const characters = [...text.replace(/^[^\p{L}\p{N}]+/u, '')];
  if (characters.length <= MAX_LEAD_LENGTH) return characters.join('');
  const lead = characters.slice(-MAX_LEAD_LENGTH).join('');
  return `…${lead.replace(/^\S*\s/, '')}`;
}

/** An excerpt of the pasted words, with the place's name emphasized. */
export function SourceQuote({ source: { before, name, after } }: { source: SourceText }) {
  const lineCount = useIsLargeText() ? 2 : 1;
  return (
    <AppText variant="caption" isMuted numberOfLines={lineCount}>
      “{shortenLead(before)}
      <AppText variant="label" isMuted>
        {name}
      </AppText>
      {after.trimEnd()}”
    </AppText>
  );
}
