import { isPrecededBy } from '../lexer/tags';
import { resolveMentions } from '../mentions/resolveMentions';
import type { Mention, ResolvedMention } from '../mentions/types';
import { listEntryMentions } from './listEntries';
import type { Entry, Sections } from './types';

/** Lists the first mention of each day and, outside a list of dated lines, each mention that no unknown word precedes. */
function listHeadlines(entries: readonly Entry[], isDated: boolean): Set<Mention> {
  const items = entries.flatMap((entry) => entry.items);
  return new Set(
    items.filter(
      (item, index): item is Mention =>
        item.kind === 'mention' &&
        (items[index - 1]?.kind !== 'mention' ||
          (!isDated && !item.clause.isParenthetical && !isPrecededBy(item, ['unknown']))),
    ),
  );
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
