import { sumBy } from '@/utils/collections';

import { getSeparationKm, isAirport, isLocal, LONG_DAY_TRIP_KM } from '../geography';
import { namesDay } from '../labels/dayLabel';
import { mayBeStay } from '../mentions/names';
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

const isCoveredTown = (mention: ResolvedMention) => !!mention.candidate && mayBeStay(mention);

/** Lists the towns of a route that stops counting nights: "Tokyo 3 nights, Hakone, Kyoto". */
function listUncountedTowns(body: Body): ResolvedMention[] {
  const mentions = body.flatMap(listEntryMentions);
  const stayIndex = mentions.map(({ nights }) => nights !== null).lastIndexOf(true);
  const base = mentions[stayIndex]?.candidate;
  const laterMentions = mentions.slice(stayIndex + 1);
  if (!base || laterMentions.some(({ candidate }) => isAirport(candidate))) return [];
  const towns = laterMentions.filter((mention) => isCoveredTown(mention) && !isLocal(mention.candidate!, base));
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

/** Lists the names that only announce the trip: "Tokyo and Kyoto in 7 days: Tokyo 4 nights, Kyoto 2". */
function listTitleMentions(body: Body): ResolvedMention[] {
  const mentions = body.flatMap(listEntryMentions);
  const totalNights = sumBy(mentions, ({ nights }) => nights ?? 0);
  // The length of the trip, in nights or in days, is the sum of the stays after it.
  const isTripLength = (count: number) => [0, 1].includes(2 * count - totalNights);
  const startsTrip = ({ candidate, isOrigin, gateway, nights }: ResolvedMention) =>
    isOrigin || !!gateway || isAirport(candidate) || (nights !== null && !isTripLength(nights));
  const titleLength = body
    .flatMap(({ items }) => items)
    .filter((item) => item.kind === 'mention' || namesDay(item))
    .findIndex((item) => item.kind === 'label' || startsTrip(item));
  const title = mentions.slice(0, Math.min(Math.max(titleLength, 0), MAX_TITLE_NAME_COUNT));

  const isSameTown = ({ candidate }: ResolvedMention, other: ResolvedMention | undefined) =>
    !!candidate && !!other?.candidate && isLocal(candidate, other.candidate);
  const nextStay = mentions.slice(title.length).find(({ nights }) => nights !== null);
  const isFirstStay = title.some(({ nights }) => nights) && !title.some((mention) => isSameTown(mention, nextStay));
  if (isFirstStay) return [];
  return title.filter((mention) => mentions.slice(title.length).some((other) => isSameTown(mention, other)));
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
  if (isBare) return assumeNights(resolvedBody, resolvedBody.flatMap(listEntryMentions).filter(isCoveredTown));
  const untitledBody = addNightRides(removeMentions(resolvedBody, listTitleMentions(resolvedBody)));
  if (hasSeveralDays(body)) return untitledBody;
  const stayList = attachStayRemarks(untitledBody);
  return assumeNights(stayList, listUncountedTowns(stayList));
}
