import { isSameSentence } from '../lexer/splitClauses';
import { containsTag, hasTag } from '../lexer/tags';
import type { Clause } from '../lexer/types';
import type { ResolvedMention } from '../mentions/types';
import { type Entry, mapMentions } from './entry';

/** A sender's name, a reason and the answer. */
const REPLY_CLAUSE_COUNT = 3;

/** "Sam: …" */
function isMessage({ line, clauses: [clause] }: Entry): boolean {
  return line.kind === 'message' || (!!clause?.closingTags.includes('colon') && hasTag(clause.lexemes[0], 'unknown'));
}

/** Says whether `reply` starts by refusing, as "No way, too far" does. */
function isRefusal(reply: Entry | undefined): boolean {
  if (!reply || reply.label) return false;
  return reply.clauses
    .slice(0, REPLY_CLAUSE_COUNT)
    .some((clause) => containsTag(clause, 'negation', 'negationSuffix') && !clause.tags.has('place'));
}

/** Says whether the mention at `itemIndex` has a day, or continues a route. */
function isInPlan({ label, items }: Entry, itemIndex: number): boolean {
  const { clause } = items[itemIndex]!;
  const previousItem = items[itemIndex - 1];
  const isDated = !!label || (previousItem?.kind === 'label' && isSameSentence(clause, previousItem.clause));
  return isDated || clause.openingTags.includes('then') || clause.openingTags.includes('comma');
}

/**
 * Keeps a place that is asked about if it has a day or nights, and removes one that the next line refuses. Where
 * `acceptsAll` is true, the question is the itinerary: "Is Tokyo, Hakone and Kyoto too much?".
 */
export function resolveQuestions(body: readonly Entry<ResolvedMention>[], acceptsAll: boolean) {
  const earlierTargets = new Set<unknown>();
  let lastStayClause: Clause | undefined;
  return mapMentions(body, (mention, entryIndex, itemIndex): ResolvedMention | null => {
    const { certainty, nights, candidate, gateway } = mention;
    const isRepeated = earlierTargets.has(candidate?.target);
    earlierTargets.add(candidate?.target);
    if (certainty === 'optional') return nights === null ? mention : { ...mention, certainty: 'tentative' };
    const isNewStay = nights !== null && (!isRepeated || isSameSentence(mention.clause, lastStayClause));
    if (isNewStay) lastStayClause = mention.clause;
    if (isNewStay || gateway) return { ...mention, certainty: 'planned' };

    const entry = body[entryIndex]!;
    const isProposal = certainty === 'tentative' || (entry.items.length === 1 && isMessage(entry));
    if (isProposal && isRefusal(body[entryIndex + 1])) return null;
    if (certainty === 'planned' || isInPlan(entry, itemIndex)) return mention;
    if (isRepeated) return null;
    return acceptsAll ? mention : { ...mention, certainty: 'optional' };
  });
}
