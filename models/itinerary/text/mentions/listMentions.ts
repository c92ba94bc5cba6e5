import { hasTag } from '../lexer/tags';
import type { Clause } from '../lexer/types';
import { getCertainty } from './certainty';
import { listCues } from './cues';
import { isExcluded } from './exclusions';
import { assignModes } from './modes';
import { readMovement } from './movement';
import { assignOvernights } from './overnights';
import type { Mention, Name } from './types';

function listNames(clauses: readonly Clause[]): Name[] {
  return clauses.flatMap((clause, clauseIndex) => {
    const { lexemes } = clause;
    return lexemes.flatMap((lexeme, index) =>
      hasTag(lexeme, 'place') ? { lexemes, index, lexeme, clause, clauses, clauseIndex } : [],
    );
  });
}

/** Lists the places that one line names as part of the trip. `countsInDays` is true if the text gives its stays in days. */
export function listMentions(clauses: readonly Clause[], countsInDays: boolean): Mention[] {
  const mentions = listNames(clauses)
    .map((name) => ({ ...name, ...readMovement(name) }))
    .filter((name) => !isExcluded(name))
    .map((name): Mention => ({
      ...name,
      kind: 'mention',
      certainty: getCertainty(name),
      overnight: name.clause.cell.column === 'lodging' && !name.isOrigin ? 'here' : null,
      nights: null,
      mode: null,
    }));
  if (mentions.length === 0) return [];
  const cues = listCues(clauses, mentions);
  assignOvernights(cues, countsInDays);
  assignModes(cues, mentions);
  return mentions;
}
