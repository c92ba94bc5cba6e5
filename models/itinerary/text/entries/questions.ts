import { isSameSentence } from '../lexer/splitClauses';
import type { Clause } from '../lexer/types';
import type { ResolvedMention } from '../mentions/types';
import { type Entry, entryHasTag, mapMentions } from './entry';

/** "No way, too far". */
const isRefusal = (reply: Entry | undefined) =>
  reply?.items.length === 0 && entryHasTag(reply, 'negation', 'negationSuffix');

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
    const isProposal = certainty === 'tentative' || (entry.line.kind === 'message' && entry.items.length === 1);
    if (isProposal && isRefusal(body[entryIndex + 1])) return null;
    if (certainty === 'planned' || isInPlan(entry, itemIndex)) return mention;
    if (isRepeated) return null;
    return acceptsAll ? mention : { ...mention, certainty: 'optional' };
  });
}
