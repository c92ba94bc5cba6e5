import { getOrInsert } from '@/utils/lazy';

import { isAirport, isNear } from '../geography';
import { isSameSentence } from '../lexer/splitClauses';
import type { ResolvedMention } from '../mentions/types';
import { type Entry, listEntryMentions, replaceMentions } from './entry';

/** A place is compared with only this many stays, which keeps the time linear. */
export const MAX_COMPARED_STAY_COUNT = 20;

/** "Back to Tokyo" and "then Tokyo" continue the route. */
function mayReferToStay({ isDestination, gateway, overnight, clause }: ResolvedMention): boolean {
  const isListItem = clause.lexemes.length === 1 && !clause.closingTags.includes('colon');
  return !isDestination && !gateway && !overnight && !isListItem && !clause.openingTags.includes('then');
}

/** Moves the places of a remark on an earlier stay, such as "from Tokyo we will also see Nikko", to that stay. */
export function attachStayRemarks(body: readonly Entry<ResolvedMention>[]) {
  const replacements = new Map<ResolvedMention, ResolvedMention[]>();
  const stays: ResolvedMention[] = [];
  const findStay = (mention: ResolvedMention) =>
    stays.slice(0, MAX_COMPARED_STAY_COUNT).find((stay) => isNear(stay, mention));

  function attachRemark(remark: readonly ResolvedMention[]) {
    const host = remark.filter(mayReferToStay).map(findStay).find(Boolean);
    if (!host || host === stays[0]) return;
    const dayTrips = remark
      .filter((mention) => !findStay(mention))
      .map((mention) => ({ ...mention, isDayTrip: !mention.isEnRoute }));
    for (const mention of dayTrips.length > 0 ? remark : []) replacements.set(mention, []);
    getOrInsert(replacements, host, () => [host]).push(...dayTrips);
  }

  // A remark is the mentions of one sentence that have no nights.
  let remark: ResolvedMention[] = [];
  for (const mention of body.flatMap(listEntryMentions)) {
    if (!mention.candidate || isAirport(mention.candidate)) continue;
    if (mention.nights !== null || !isSameSentence(mention.clause, remark[0]?.clause)) {
      attachRemark(remark);
      remark = [];
    }
    if (mention.nights === null) remark.push(mention);
    else stays.unshift(mention);
  }
  attachRemark(remark);
  return replaceMentions(body, replacements);
}
