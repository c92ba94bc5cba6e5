import { AppText } from '@/components/ui/AppText';
import type { SourceText } from '@/models/itinerary/text/types';

/** The most characters shown on each side of the name. */
const MAX_CONTEXT_LENGTH = 24;

/** A full stop or comma that no space follows is part of a figure or a date. */
const CLAUSE_BOUNDARY = /[,;.!?](?:\s|$)|[，、；。！？→]|\s-?>\s/;

const MARKDOWN_MARK = /[*#`]/g;

const splitClauses = (text: string) => text.replace(MARKDOWN_MARK, '').replace(/\s+/g, ' ').split(CLAUSE_BOUNDARY);

/** Drops a bullet. A clause over `MAX_CONTEXT_LENGTH` is shortened at a space, where it has one. */
function getClauseStart(before: string): string {
  const clause = splitClauses(before).at(-1)!;
  const characters = [...clause.replace(/^[^\p{L}\p{N}]+/u, '')];
  const text = characters.slice(-MAX_CONTEXT_LENGTH).join('');
  return characters.length > MAX_CONTEXT_LENGTH ? `…${text.replace(/^\S*\s/, '')}` : text;
}

function getClauseEnd(after: string): string {
  const characters = [...splitClauses(after)[0]!.trimEnd()];
  const text = characters.slice(0, MAX_CONTEXT_LENGTH).join('');
  return characters.length > MAX_CONTEXT_LENGTH ? `${text.replace(/\s\S*$/, '')}…` : text;
}

/** The clause of the pasted text that names a place, with the name emphasized. */
export function SourceQuote({ source: { before, name, after } }: { source: SourceText }) {
  return (
    <AppText variant="caption" isMuted>
      “{getClauseStart(before)}
      <AppText variant="label" isMuted>
        {name}
      </AppText>
      {getClauseEnd(after)}”
    </AppText>
  );
}
