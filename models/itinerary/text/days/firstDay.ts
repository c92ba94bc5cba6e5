import { minBy } from '@/utils/collections';

import { type Entry, entryHasTag, listEntryLabels, listEntryMentions } from '../entries/entry';
import { isAirport, isNear } from '../geography';
import { isRange, listReferences } from '../labels/dayLabel';
import { containsTag, isOnlyTime } from '../lexer/tags';
import type { Tag } from '../lexer/types';
import { isVisit } from '../mentions/names';
import type { ResolvedMention } from '../mentions/types';
import type { Schedule } from './types';

type Line = Entry<ResolvedMention>;

/** What a day holds only after the landing. */
const IN_JAPAN_TAGS: Tag[] = ['lodging', 'checkIn', 'nights', 'rail', 'bus'];
const TIME_OF_DAY = /\d\d?:\d\d(?! ?[ap]m)/gi;
/** From this time of day, even the shortest flights land after midnight. */
const LATE_TAKE_OFF_TIME = '21:30';
const MAX_UNDATED_DAY_COUNT = 14;

const joinLines = (lines: readonly Line[]): Line => ({
  ...lines[0]!,
  clauses: lines.flatMap(({ clauses }) => clauses),
  items: lines.flatMap(({ items }) => items),
});

const isJourney = (line: Line) => entryHasTag(line, 'abroad', 'flight', 'departure');

/** "Lands next morning", "arrives 3 April". */
const landsLater = (line: Line) =>
  listEntryLabels(line).some(({ isLeading, clause }) => !isLeading && clause.tags.has('arrival'));

/** Says whether the flight of `line` to `destination` lands on the next day, by its words, its times or its origin. */
function isOvernightFlight(line: Line, { clause, lexeme }: ResolvedMention): boolean {
  const times = line.line.cells.flatMap(({ text }) => text.match(TIME_OF_DAY) ?? []);
  const [firstTime = '', secondTime] = times.map((time) => time.padStart(5, '0'));
  if (secondTime && secondTime < firstTime) return true;
  if (entryHasTag(line, 'arrival')) return false;
  const isNightOnBoard = line.clauses.some(
    ({ tags, cell }) => tags.has('nightRide') || (cell.column === 'lodging' && tags.has('flight')),
  );
  // In "LHR → HND 06:50", the date and the time are those of the landing.
  if (clause.cell.text.slice(lexeme.endIndex).search(TIME_OF_DAY) === 1 && !secondTime) return isNightOnBoard;
  const isTakeOffTime = entryHasTag(line, 'departure') || clause.cell.text.indexOf(times[0]!) < lexeme.startIndex;
  return isNightOnBoard || entryHasTag(line, 'longHaul') || (isTakeOffTime && firstTime >= LATE_TAKE_OFF_TIME);
}

/** Says whether `line` has the landing of a flight to `destination`. */
function hasLanding(line: Line, destination: ResolvedMention): boolean {
  const [first] = listEntryMentions(line);
  if (isAirport(first?.candidate)) return first!.gateway === 'arrival' || !isAirport(destination.candidate);
  if (first?.gateway === 'arrival') return isNear(first, destination);
  const opening = line.clauses.find((clause) => !isOnlyTime(clause));
  return containsTag(opening, 'arrival') && !containsTag(opening, 'place', 'unknown');
}

/** Says whether a dated line precedes the arrival in Japan: "Day 1: fly London → Tokyo". */
function isBeforeArrival(line: Line, nextLine: Line | undefined): boolean {
  if (isJourney(line) && landsLater(line)) return true;
  const mentions = listEntryMentions(line).filter(({ candidate }) => candidate);
  const [destination] = mentions;
  if (!destination) {
    const precedesAirport = !!nextLine && isAirport(listEntryMentions(nextLine)[0]?.candidate);
    const hasArrived = entryHasTag(line, 'arrival') || (entryHasTag(line, 'lodging') && !entryHasTag(line, 'abroad'));
    return (
      precedesAirport || (!hasArrived && (isJourney(line) || !listReferences(line.label!, 'day_number')[0]?.dayNumber))
    );
  }
  if (!isJourney(line) || !nextLine || mentions.length > 1 || entryHasTag(line, ...IN_JAPAN_TAGS)) return false;
  if (isRange(line.label!)) return isAirport(destination.candidate);
  return isOvernightFlight(line, destination) || (!entryHasTag(line, 'arrival') && hasLanding(nextLine, destination));
}

/** Says whether `line` may date a preparation, such as a sale of tickets. */
const mayBePreparation = (line: Line) =>
  entryHasTag(line, 'ticket', 'unknown') &&
  !listEntryMentions(line).some(({ gateway, overnight }) => gateway || overnight);

/** Returns the first day in Japan, or undefined if the schedule has no place. */
export function findFirstDay({ mentions, datedLines }: Schedule): number | undefined {
  if (!mentions.some(isVisit)) return undefined;
  const lines = datedLines
    .map(({ entries, day }) => ({ ...joinLines(entries), day }))
    .sort((first, second) => first.day - second.day);
  const gapIndex = lines.findIndex(({ day }, index) => day - (lines[index - 1]?.day ?? day) > MAX_UNDATED_DAY_COUNT);
  const arrivalIndex = lines.findIndex(
    (line, index) => !isBeforeArrival(line, lines[index + 1]) && !(index < gapIndex && mayBePreparation(line)),
  );
  const earlierLines = lines.slice(0, Math.max(arrivalIndex, 0));
  const earlierClauses = new Set(earlierLines.flatMap(({ clauses }) => clauses));
  const laterMentions = mentions.filter(
    ({ clause, certainty }) => certainty !== 'optional' && !earlierClauses.has(clause),
  );
  const landings = earlierLines
    .filter((line) => isJourney(line) && entryHasTag(line, 'place'))
    .map(({ day }) => ({ day: day + 1 }));
  return minBy([...landings, ...laterMentions, lines[arrivalIndex] ?? { day: Infinity }], ({ day }) => day)!.day;
}
