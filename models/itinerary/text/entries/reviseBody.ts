import { sumBy } from '@/utils/collections';

import { getSeparationKm, hasKind, isAirport, isLocal, isTown, LONG_DAY_TRIP_KM } from '../geography';
import { namesDay } from '../labels/dayLabel';
import { findReading } from '../mentions/names';
import type { ResolvedMention } from '../mentions/types';
import {
  type Entry,
  listEntryLabels,
  listEntryMentions,
  MIN_LIST_LENGTH,
  removeMentions,
  replaceMentions,
  statesNights,
} from './entry';
import { addNightRides } from './nightRides';
import { resolveQuestions } from './questions';
import { attachStayRemarks } from './stayRemarks';

type Body = readonly Entry<ResolvedMention>[];

/** The nights of each town in a route that gives no days. */
const ASSUMED_NIGHTS = 2;
const MAX_TITLE_NAME_COUNT = 5;

const hasSeveralDays = (body: Body) => body.flatMap(listEntryLabels).filter(namesDay).length > 1;

/** Says whether `body` is a bare route, such as "Tokyo → Hakone → Kyoto", with a start date at most. */
const isBareRoute = (body: Body) => !body.some(statesNights) && !hasSeveralDays(body);

function mayBeStay({ candidate, certainty, isDayTrip, isEnRoute, clause }: ResolvedMention): boolean {
  const isVisit = isDayTrip || isEnRoute || clause.isParenthetical;
  return !!candidate && isTown(candidate) && certainty !== 'optional' && !isVisit;
}

/** Lists the towns of a route that stops counting nights: "Tokyo 3 nights, Hakone, Kyoto". */
function listUncountedTowns(body: Body): ResolvedMention[] {
  const mentions = body.flatMap(listEntryMentions);
  const stayIndex = mentions.map(({ nights }) => nights !== null).lastIndexOf(true);
  const base = mentions[stayIndex]?.candidate;
  const laterMentions = mentions.slice(stayIndex + 1);
  if (!base || laterMentions.some(({ candidate }) => isAirport(candidate))) return [];
  const towns = laterMentions.filter((mention) => mayBeStay(mention) && !isLocal(mention.candidate!, base));
  return towns.some(({ candidate }) => getSeparationKm(candidate!, base) > LONG_DAY_TRIP_KM) ? towns : [];
}

/** A list that repeats its towns, as a spreadsheet's column of hotels does, has one name for each night. */
function assumeNights(body: Body, towns: readonly ResolvedMention[]): Body {
  const runs: ResolvedMention[][] = [];
  for (const town of towns) {
    if (town.candidate!.target === runs.at(-1)?.[0]!.candidate!.target) runs.at(-1)!.push(town);
    else runs.push([town]);
  }
  // The nights of one town alone would date nothing.
  if (runs.length < MIN_LIST_LENGTH) return body;
  const listsNights = runs.length < towns.length && towns.every(({ clause }) => clause.lexemes.length === 1);
  const createStay = (run: readonly ResolvedMention[]): ResolvedMention => ({
    ...run[0]!,
    nights: listsNights ? run.length : ASSUMED_NIGHTS,
    overnight: 'here',
    areNightsAssumed: !listsNights,
  });
  return replaceMentions(body, new Map(runs.map((run) => [run[0]!, [createStay(run)]])));
}

/** Says whether the count of `mention` is the sum of the later stays, in nights or in days, and announces the first. */
function isTripLength(
  { nights, lexemes, index, candidate }: ResolvedMention,
  stays: readonly ResolvedMention[],
): boolean {
  const otherNights = sumBy(stays, (stay) => stay.nights!) - nights!;
  if (stays.length <= MIN_LIST_LENGTH || (nights !== otherNights && nights !== otherNights + 1)) return false;
  const firstBase = stays[1]!.candidate;
  const titlePlaces = lexemes.slice(0, index + 1).flatMap((lexeme) => findReading(lexeme) ?? []);
  return hasKind(candidate, 'region') || titlePlaces.some((place) => !!firstBase && isLocal(place, firstBase));
}

/** Lists the names that only announce the trip: "Tokyo and Kyoto in 7 days: Tokyo 4 nights, Kyoto 2". */
function listTitleMentions(body: Body): ResolvedMention[] {
  const items = body.flatMap((entry) => entry.items).filter((item) => item.kind === 'mention' || namesDay(item));
  const mentions = body.flatMap(listEntryMentions);
  const stays = mentions.filter(({ nights }) => nights !== null);
  const titleMentions: ResolvedMention[] = [];
  for (const item of items.slice(0, MAX_TITLE_NAME_COUNT)) {
    if (item.kind === 'label') break;
    const { candidate, clause, isOrigin, gateway, nights } = item;
    if (!candidate || isOrigin || gateway || isAirport(candidate) || (nights !== null && !isTripLength(item, stays)))
      break;
    const recurs = mentions.some(
      (other) => other.clause !== clause && other.candidate && isLocal(other.candidate, candidate),
    );
    if (recurs) titleMentions.push(item);
  }
  return titleMentions;
}

/** In Chinese, Taipei's Songshan Airport has the name of Matsuyama. Its flights to Japan go to Tokyo. */
function listLeadingSongshanMentions(mentions: readonly ResolvedMention[]): ResolvedMention[] {
  const index = mentions.findIndex(({ lexeme }) => !lexeme.text.startsWith('松山'));
  return mentions[index]?.candidate?.station.prefecture === 'Tokyo' ? mentions.slice(0, index) : [];
}

/** Applies the rules that need the whole itinerary. */
export function reviseBody(body: Body): Body {
  const mentions = body.flatMap(listEntryMentions);
  const homeMentions = [mentions, [...mentions].reverse()].flatMap(listLeadingSongshanMentions);
  const isBare = isBareRoute(body);
  const resolvedBody = resolveQuestions(removeMentions(body, homeMentions), isBare);
  if (isBare) return assumeNights(resolvedBody, resolvedBody.flatMap(listEntryMentions).filter(mayBeStay));
  const untitledBody = addNightRides(removeMentions(resolvedBody, listTitleMentions(resolvedBody)));
  if (hasSeveralDays(body)) return untitledBody;
  const stayList = attachStayRemarks(untitledBody);
  return assumeNights(stayList, listUncountedTowns(stayList));
}
