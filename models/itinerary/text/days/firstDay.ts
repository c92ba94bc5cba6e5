import { type Entry, entryHasTag, listEntryLabels, listEntryMentions } from '../entries/entry';
import { isAirport, isLocal } from '../geography';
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
  if (first?.candidate && first.gateway === 'arrival') return isLocal(first.candidate, destination.candidate!);
  const opening = line.clauses.find((clause) => !isOnlyTime(clause));
  return containsTag(opening, 'arrival') && !containsTag(opening, 'place', 'unknown');
}

/** Says whether a dated line precedes the arrival in Japan: "Day 1: fly London → Tokyo". */
function isBeforeArrival(line: Line, nextLine: Line | undefined): boolean {
  const isJourney = entryHasTag(line, 'abroad', 'flight', 'departure');
  if (isJourney && landsLater(line)) return true;
  const mentions = listEntryMentions(line).filter(({ candidate, isAirportCity }) => candidate && !isAirportCity);
  const [destination] = mentions;
  if (!destination) {
    const precedesAirport = !!nextLine && isAirport(listEntryMentions(nextLine)[0]?.candidate);
    const hasArrived = entryHasTag(line, 'arrival') || (entryHasTag(line, 'lodging') && !entryHasTag(line, 'abroad'));
    return precedesAirport || (!hasArrived && (isJourney || !listReferences(line.label!, 'day_number')[0]?.dayNumber));
  }
  if (!isJourney || !nextLine || mentions.length > 1 || entryHasTag(line, ...IN_JAPAN_TAGS)) return false;
  if (isRange(line.label!)) return isAirport(destination.candidate);
  return isOvernightFlight(line, destination) || (!entryHasTag(line, 'arrival') && hasLanding(nextLine, destination));
}

/** Returns the index of the first of `lines` after any that date the preparations, such as the sale of tickets. */
function findTripIndex(lines: Schedule['datedLines']): number {
  const index = lines.findIndex(
    ({ day }, lineIndex) => day - (lines[lineIndex - 1]?.day ?? day) > MAX_UNDATED_DAY_COUNT,
  );
  const earlierMentions = lines
    .slice(0, Math.max(index, 0))
    .flatMap(({ entries }) => entries.flatMap(listEntryMentions));
  const startsTrip = earlierMentions.some(
    ({ gateway, overnight, clause }) => gateway || overnight || !containsTag(clause, 'ticket', 'unknown'),
  );
  return startsTrip ? 0 : index;
}

/** Returns the first day in Japan, or undefined if the schedule has no place. */
export function findFirstDay({ mentions, datedLines }: Schedule): number | undefined {
  const lines = [...datedLines].sort((first, second) => first.day - second.day);
  const tripIndex = findTripIndex(lines);
  const arrivalIndex = lines.findIndex(({ entries }, index) => {
    const nextLines = lines[index + 1];
    return index >= tripIndex && !isBeforeArrival(joinLines(entries), nextLines && joinLines(nextLines.entries));
  });
  const outboundLines = new Set(
    lines.slice(0, Math.max(arrivalIndex, 0)).flatMap(({ entries }) => entries.map(({ line }) => line)),
  );
  // The destination of an overnight flight is reached the next day.
  const days = mentions
    .filter((mention) => isVisit(mention) && (tripIndex <= 0 || mention.day >= lines[tripIndex]!.day))
    .map(({ day, clause }) => (outboundLines.has(clause.line) ? day + 1 : day));
  if (days.length === 0) return undefined;
  return days.reduce((first, second) => Math.min(first, second), lines[arrivalIndex]?.day ?? Infinity);
}
