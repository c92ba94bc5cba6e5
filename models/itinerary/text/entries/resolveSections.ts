import { isWellKnown } from '../geography';
import { type DayLabel, listDayKeys } from '../labels/dayLabel';
import { isSameSentence } from '../lexer/splitClauses';
import { isFollowedBy, isPrecededBy } from '../lexer/tags';
import { findReading, isKnownName } from '../mentions/names';
import { resolveMentions } from '../mentions/resolveMentions';
import type { Mention, ResolvedMention } from '../mentions/types';
import { type Entry, listEntryMentions, mapMentions, type Sections } from './entry';

/**
 * Lists the mentions of each day up to its first well-known one. In prose, where days are not marked, any mention
 * counts that is not in parentheses and follows no unknown word.
 */
function listHeadlines(entries: readonly Entry[], isDated: boolean): Set<Mention> {
  const headlines = new Set<Mention>();
  let startsDay = true;
  let dayKey: string | undefined;
  let inlineLabel: DayLabel | undefined;
  for (const item of entries.flatMap(({ items }) => items)) {
    if (item.kind === 'label') {
      // A spreadsheet repeats the date on each row of a day.
      startsDay ||= listDayKeys(item).join() !== dayKey;
      dayKey = listDayKeys(item).join();
      inlineLabel = item.isLeading ? undefined : item;
      continue;
    }
    if (inlineLabel && !isSameSentence(item.clause, inlineLabel.clause)) startsDay = false;
    const startsSentence = item.clause.openingTags.includes('sentenceEnd') || item.clauseIndex === 0;
    const isInMainText =
      !isDated &&
      !item.clause.isParenthetical &&
      !isPrecededBy(item, ['unknown']) &&
      !isFollowedBy(item, startsSentence ? ['copula', 'unknown'] : ['copula']);
    if (startsDay || isInMainText) headlines.add(item);
    startsDay &&= !isKnownName(item.lexeme) || !isWellKnown(findReading(item.lexeme)!);
  }
  return headlines;
}

function resolveEntries(entries: readonly Entry[], isDated: boolean): Entry<ResolvedMention>[] {
  const resolvedMentions = resolveMentions(entries.flatMap(listEntryMentions), listHeadlines(entries, isDated));
  return mapMentions(entries, (mention) => resolvedMentions.get(mention) ?? null);
}

export function resolveSections({ body, outerEntries, isDated }: Sections): Sections<ResolvedMention> {
  return { body: resolveEntries(body, isDated), outerEntries: resolveEntries(outerEntries, false), isDated };
}
