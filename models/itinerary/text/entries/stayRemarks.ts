import { isAirport, isLocal } from '../geography';
import { isSameSentence } from '../lexer/splitClauses';
import type { ResolvedMention } from '../mentions/types';
import { type Entry, listEntryMentions, replaceMentions } from './entry';

/** Only this many stays before a remark are compared with it, which keeps the time linear. */
const MAX_COMPARED_STAY_COUNT = 20;

/** Splits `mentions` into stays of known length, and the runs of other mentions in one sentence. */
function splitRuns(mentions: readonly ResolvedMention[]): ResolvedMention[][] {
  const runs: ResolvedMention[][] = [];
  mentions.forEach((mention, index) => {
    const previous = mentions[index - 1];
    const continuesRun =
      mention.nights === null && previous?.nights === null && isSameSentence(mention.clause, previous.clause);
    if (continuesRun) runs.at(-1)!.push(mention);
    else runs.push([mention]);
  });
  return runs;
}

/** "Back to Tokyo" and "then Tokyo" continue the route. */
function mayReferToStay({ isDestination, gateway, overnight, clause }: ResolvedMention): boolean {
  const isListItem = clause.lexemes.length === 1 && !clause.closingTags.includes('colon');
  return !isDestination && !gateway && !overnight && !isListItem && !clause.openingTags.includes('then');
}

/** Moves the places of a remark on an earlier stay, such as "from Tokyo we will also see Nikko", to that stay. */
export function attachStayRemarks(body: readonly Entry<ResolvedMention>[]) {
  const mentions = body.flatMap(listEntryMentions).filter(({ candidate }) => candidate && !isAirport(candidate));
  const replacements = new Map<ResolvedMention, ResolvedMention[]>();
  const stays: ResolvedMention[] = [];
  const findStay = ({ candidate }: ResolvedMention) =>
    stays
      .slice(-MAX_COMPARED_STAY_COUNT)
      .reverse()
      .find((stay) => isLocal(stay.candidate!, candidate!));

  for (const run of splitRuns(mentions)) {
    if (run[0]!.nights !== null) {
      stays.push(run[0]!);
      continue;
    }
    const references = run.filter((mention) => findStay(mention) && mayReferToStay(mention));
    if (references.length === 0 || run.every(findStay)) continue;
    let host = findStay(references[0]!)!;
    for (const mention of run) {
      if (references.includes(mention)) host = findStay(mention)!;
      if (host === stays.at(-1) && host === findStay(references[0]!)) continue;
      replacements.set(mention, []);
      if (findStay(mention)) continue;
      replacements.set(host, [...(replacements.get(host) ?? [host]), { ...mention, isDayTrip: !mention.isEnRoute }]);
    }
  }
  return replaceMentions(body, replacements);
}
