import { getProminence, WELL_KNOWN_PROMINENCE } from '@/models/content/search/prominence';

import { isFollowedBy, isPrecededBy } from '../lexer/tags';
import { resolveMentions } from '../mentions/resolveMentions';
import type { Mention, ResolvedMention } from '../mentions/types';
import { listEntryMentions } from './listEntries';
import type { Entry, Sections } from './types';

const isWellKnown = ({ lexeme }: Mention) =>
  lexeme.candidates!.some(
    ({ target, quality }) => quality === 'exact' && getProminence(target) >= WELL_KNOWN_PROMINENCE,
  );

/**
 * Lists the mentions of each day up to its first well-known one. In prose, where days are not marked, any mention
 * counts that is not in parentheses and follows no unknown word.
 */
function listHeadlines(entries: readonly Entry[], isDated: boolean): Set<Mention> {
  const headlines = new Set<Mention>();
  let startsDay = true;
  for (const item of entries.flatMap(({ items }) => items)) {
    if (item.kind === 'label') {
      startsDay = true;
      continue;
    }
    const isInMainText =
      !isDated && !item.clause.isParenthetical && !isPrecededBy(item, ['unknown']) && !isFollowedBy(item, ['copula']);
    if (startsDay || isInMainText) headlines.add(item);
    startsDay &&= !isWellKnown(item);
  }
  return headlines;
}

function resolveEntries(entries: readonly Entry[], isDated: boolean): Entry<ResolvedMention>[] {
  const resolvedMentions = resolveMentions(entries.flatMap(listEntryMentions), listHeadlines(entries, isDated));
  return entries.map((entry) => ({
    ...entry,
    items: entry.items.flatMap((item): Entry<ResolvedMention>['items'] => {
      const resolvedItem = item.kind === 'label' ? item : resolvedMentions.get(item);
      return resolvedItem ? [resolvedItem] : [];
    }),
  }));
}

export function resolveSections({ body, margins, isDated }: Sections): Sections<ResolvedMention> {
  return { body: resolveEntries(body, isDated), margins: resolveEntries(margins, false), isDated };
}
