import { sumBy } from '@/utils/collections';

import { namesDay } from '../days/dayLabels';
import { isAirport, isLocal, isTown } from '../geography';
import { isSameSentence } from '../lexer/splitClauses';
import { hasTag } from '../lexer/tags';
import type { ResolvedMention } from '../mentions/types';
import { listEntryLabels, listEntryMentions } from './listEntries';
import type { Entry } from './types';

type Body = readonly Entry<ResolvedMention>[];

/** The nights of each town in a route that gives no days. */
const ASSUMED_NIGHTS = 2;
const MAX_TITLE_NAME_COUNT = 5;
/** A sender's name, a reason and the answer. */
const REPLY_CLAUSE_COUNT = 3;

/** Returns `body` with each mention replaced by the result of `revise`, or removed if that is null. */
export function mapMentions(
  body: Body,
  revise: (mention: ResolvedMention, entryIndex: number, itemIndex: number) => ResolvedMention | null,
): Entry<ResolvedMention>[] {
  return body.map((entry, entryIndex) => ({
    ...entry,
    items: entry.items
      .map((item, itemIndex) => (item.kind === 'label' ? item : revise(item, entryIndex, itemIndex)))
      .filter((item) => item !== null),
  }));
}

/** "Sam: …" */
function isMessage({ line, clauses: [clause] }: Entry): boolean {
  return (
    line.isMessage ||
    (!!clause && clause.closingTags.includes('colon') && clause.lexemes.every((lexeme) => hasTag(lexeme, 'unknown')))
  );
}

/** Says whether `reply` starts by refusing, as "No way, too far" does. */
function isRefusal(reply: Entry | undefined): boolean {
  const clauses = reply?.clauses.slice(0, REPLY_CLAUSE_COUNT) ?? [];
  return clauses.some(({ tags }) => (tags.has('negation') || tags.has('negationSuffix')) && !tags.has('place'));
}

/** A question is part of the plan if it gives a day or nights. Neither it nor a chat message is if the next line refuses it. */
function settleQuestions(body: Body): Body {
  const isBare = isBareRoute(body);
  const earlierTargets = new Set<unknown>();
  return mapMentions(body, (mention, entryIndex, itemIndex) => {
    const { certainty, nights, candidate, clause, gateway } = mention;
    const isRepeated = earlierTargets.has(candidate?.target);
    earlierTargets.add(candidate?.target);
    if (certainty === 'optional') return nights === null ? mention : { ...mention, certainty: 'tentative' };
    if ((nights !== null && !isRepeated) || gateway) return { ...mention, certainty: 'planned' };

    const entry = body[entryIndex]!;
    const previousItem = entry.items[itemIndex - 1];
    const isDated = !!entry.label || (previousItem?.kind === 'label' && isSameSentence(clause, previousItem.clause));
    const isProposal = certainty === 'tentative' || (isMessage(entry) && entry.items.length === 1);
    if (isProposal && !body[entryIndex + 1]?.label && isRefusal(body[entryIndex + 1])) return null;

    const continuesRoute = clause.openingTags.includes('then') || clause.openingTags.includes('comma');
    if (certainty === 'planned' || isDated || continuesRoute || (isBare && !isRepeated)) return mention;
    return isRepeated ? null : { ...mention, certainty: 'optional' };
  });
}

/** Removes the names that only announce the trip: "Tokyo and Kyoto in 7 days: Tokyo 4 nights, Kyoto 2". */
function removeTitle(body: Body): Body {
  if (isBareRoute(body)) return body;
  const items = body.flatMap((entry) => entry.items).filter((item) => item.kind === 'mention' || namesDay(item));
  const mentions = body.flatMap(listEntryMentions);
  const stays = mentions.filter(({ nights }) => nights !== null);
  const totalNights = sumBy(stays, ({ nights }) => nights!);
  const titleMentions = new Set<ResolvedMention>();
  for (const item of items.slice(0, MAX_TITLE_NAME_COUNT)) {
    if (item.kind === 'label' || !item.candidate || item.isOrigin || isAirport(item.candidate)) break;
    const { candidate, nights, clause } = item;
    const isTripLength =
      nights !== null &&
      stays.length > 2 &&
      [0, 1].includes(2 * nights - totalNights) &&
      !clause.tags.has('arrow') &&
      !clause.closingTags.includes('comma');
    if (nights !== null && !isTripLength) break;
    const recurs = mentions.some(
      (other) => other.clause !== clause && other.candidate && isLocal(other.candidate, candidate),
    );
    if (recurs) titleMentions.add(item);
  }
  return mapMentions(body, (mention) => (titleMentions.has(mention) ? null : mention));
}

/** In Chinese, Taipei's Songshan Airport has the name of Matsuyama. Its flights to Japan go to Haneda. */
function removeSongshan(body: Body): Body {
  const mentions = body.flatMap(listEntryMentions);
  const listAtEnd = (orderedMentions: readonly ResolvedMention[]) => {
    const index = orderedMentions.findIndex(({ lexeme }) => !lexeme.text.startsWith('松山'));
    return orderedMentions[index]?.candidate?.station.prefecture === 'Tokyo' ? orderedMentions.slice(0, index) : [];
  };
  const homeMentions = new Set([...listAtEnd(mentions), ...listAtEnd([...mentions].reverse())]);
  return mapMentions(body, (mention) => (homeMentions.has(mention) ? null : mention));
}

/** Applies the rules that need the whole itinerary. */
export function reviseBody(body: Body): Body {
  return removeSongshan(removeTitle(settleQuestions(body)));
}

/** Says whether `body` is a bare route, such as "Tokyo → Hakone → Kyoto", with a start date at most. */
export function isBareRoute(body: Body): boolean {
  const hasNights = body.flatMap(listEntryMentions).some(({ nights, overnight }) => nights !== null && overnight);
  return !hasNights && body.flatMap(listEntryLabels).filter(namesDay).length <= 1;
}

export function assumeNights(body: Body): Body {
  return mapMentions(body, (mention) => {
    const { candidate, isDayTrip, isEnRoute, clause } = mention;
    const isStay = candidate && isTown(candidate) && !isDayTrip && !isEnRoute && !clause.isParenthetical;
    return isStay ? { ...mention, nights: ASSUMED_NIGHTS, overnight: 'here' } : mention;
  });
}
