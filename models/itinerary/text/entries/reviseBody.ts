import { sumBy } from '@/utils/collections';

import { getKmBetween, isAirport, isNear, LONG_DAY_TRIP_KM } from '../geography';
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

const isCoveredTown = (mention: ResolvedMention) => !!mention.candidate && mayBeStay(mention);

/** Lists the towns of a route that stops counting nights: "Tokyo 3 nights, Hakone, Kyoto". */
function listUncountedTowns(body: Body): ResolvedMention[] {
  const mentions = body.flatMap(listEntryMentions);
  const stayIndex = mentions.map(({ nights }) => nights !== null).lastIndexOf(true);
  const base = mentions[stayIndex];
  const laterMentions = mentions.slice(stayIndex + 1);
  if (!base?.candidate || laterMentions.some(({ candidate }) => isAirport(candidate))) return [];
  const towns = laterMentions.filter((mention) => isCoveredTown(mention) && !isNear(mention, base));
  return towns.some((town) => getKmBetween(town, base) > LONG_DAY_TRIP_KM) ? towns : [];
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
  const [firstStay, ...laterStays] = mentions.filter(({ nights }) => nights !== null);
  // The length of the trip, in nights or in days, is the sum of the stays after it, and its line names the first.
  const hasTripLength =
    laterStays.length >= MIN_LIST_LENGTH &&
    [0, 1].includes(firstStay!.nights! - sumBy(laterStays, ({ nights }) => nights!)) &&
    mentions
      .slice(0, mentions.indexOf(firstStay!) + 1)
      .some((other) => isCoveredTown(other) && isNear(other, laterStays[0]));
  const title: ResolvedMention[] = [];
  for (const item of body
    .flatMap(({ items }) => items)
    .filter((other) => other.kind === 'mention' || namesDay(other))) {
    if (item.kind === 'label' || item.isOrigin || item.gateway || isAirport(item.candidate)) break;
    if (item === (hasTripLength ? laterStays[0] : firstStay) || title.length === MAX_TITLE_NAME_COUNT) break;
    title.push(item);
  }
  return title.filter((mention) => mentions.slice(title.length).some((other) => isNear(mention, other)));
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
  // A bare route, such as "Tokyo → Hakone → Kyoto", has a start date at most.
  const isBare = !body.some(statesNights) && !hasSeveralDays(body);
  const resolvedBody = resolveQuestions(removeMentions(body, homeMentions), isBare);
  if (isBare) return assumeNights(resolvedBody, resolvedBody.flatMap(listEntryMentions).filter(isCoveredTown));
  const untitledBody = addNightRides(removeMentions(resolvedBody, listTitleMentions(resolvedBody)));
  if (hasSeveralDays(body)) return untitledBody;
  const stayList = attachStayRemarks(untitledBody);
  return assumeNights(stayList, listUncountedTowns(stayList));
}
