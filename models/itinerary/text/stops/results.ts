import { createChoice } from '@/models/content/search/places';
import type { Candidate, PlaceChoice } from '@/models/content/search/types';

import type { ScheduledMention } from '../days/types';
import { getKmBetween, getSeparationKm, isAirport, isLocal, isWellKnown } from '../geography';
import { findReading, isKnownName } from '../mentions/names';
import type { Mention } from '../mentions/types';
import type { Doubt, Omission, ParsedStop, SourceText, StatedMode } from '../types';
import type { DraftStop } from './types';

const MAX_CONTEXT_LENGTH = 200;
const MAX_ALTERNATIVE_COUNT = 3;
/** Less than a town's advantage over a station of the same name. */
const MAX_NAMESAKE_COST_DIFFERENCE = 10;
/** Nobody flies a shorter way within Japan's main islands. */
const MIN_FLIGHT_DISTANCE_KM = 200;

function getSourceText({ lexeme: { startIndex, endIndex }, clause }: Mention): SourceText {
  const { text } = clause.cell;
  return {
    name: text.slice(startIndex, endIndex),
    before: text.slice(Math.max(startIndex - MAX_CONTEXT_LENGTH, 0), startIndex),
    after: text.slice(endIndex, endIndex + MAX_CONTEXT_LENGTH),
  };
}

function listChoices(candidates: readonly Candidate[]): PlaceChoice[] {
  return candidates
    .filter((candidate, index) => candidates.findIndex(({ station }) => station === candidate.station) === index)
    .slice(0, MAX_ALTERNATIVE_COUNT)
    .map(({ target, station }) => createChoice(target, station));
}

function findDoubt(stop: DraftStop, previous: DraftStop | undefined): Doubt | null {
  const { candidate, lexeme } = stop;
  if (stop.isImplied) return { kind: 'implied' };
  const others = lexeme.candidates!.filter((other) => !isLocal(other, candidate));
  if (candidate.quality !== 'exact') return { kind: 'misspelled', alternatives: listChoices(others) };
  // From Tokyo, "Tateyama" may be the town across the bay, though the mountain is better known.
  const isNearer = (other: Candidate) =>
    !!previous && getSeparationKm(previous.candidate, other) < getKmBetween(previous, stop) / 2;
  const namesakes = others.filter(
    (other) => other.cost - candidate.cost <= MAX_NAMESAKE_COST_DIFFERENCE || isNearer(other),
  );
  if (stop.isIsolated && (namesakes.length > 0 || !isWellKnown(candidate)))
    return { kind: 'namesake', alternatives: listChoices(namesakes) };
  if (stop.certainty === 'tentative') return { kind: 'tentative' };
  if (stop.isRoleAssumed) return { kind: 'role_assumed' };
  return stop.isDayAssumed ? { kind: 'day_assumed' } : null;
}

/** Two distant airports imply a flight. */
function getMode(stop: DraftStop, previous: DraftStop | undefined): StatedMode | null {
  if (!previous) return null;
  const isFar = getSeparationKm(previous.candidate, stop.candidate) >= MIN_FLIGHT_DISTANCE_KM;
  if (isFar && isAirport(previous.candidate) && isAirport(stop.candidate)) return 'flight';
  return stop.mode === 'flight' && !isFar ? null : stop.mode;
}

export function createStops(stops: readonly DraftStop[], lastDay: number): ParsedStop[] {
  const stays = stops.filter(({ role }) => role === 'stay');
  const nightsByStay = new Map(stays.map((stay, index) => [stay, (stays[index + 1]?.day ?? lastDay) - stay.day]));
  return stops.map((stop, index) => ({
    choice: createChoice(stop.candidate.target, stop.candidate.station),
    day: stop.day,
    role: stop.role,
    nights: nightsByStay.get(stop) || null,
    mode: getMode(stop, stops[index - 1]),
    source: getSourceText(stop),
    doubt: findDoubt(stop, stops[index - 1]),
  }));
}

function getOmissionReason({ candidate, lexeme, isCancelled, evidence }: ScheduledMention): Omission['reason'] {
  if (candidate) return isCancelled ? 'cancelled' : 'optional';
  if (!isKnownName(lexeme)) return 'unrecognized';
  return evidence === 'embedded' || evidence === 'modifier' ? 'incidental' : 'distant';
}

export function createOmissions(mentions: readonly ScheduledMention[], stops: readonly DraftStop[]): Omission[] {
  const visitedTargets = new Set(stops.map(({ candidate }) => candidate.target));
  function isVisitedAnyway({ candidate, lexeme, isIncidental }: ScheduledMention): boolean {
    const reading = candidate ?? (isIncidental ? findReading(lexeme) : undefined);
    return !!reading && visitedTargets.has(reading.target);
  }

  return mentions
    .filter((mention) => !isVisitedAnyway(mention))
    .map((mention) => {
      const { day, candidate, lexeme } = mention;
      const candidates = listChoices(candidate ? [candidate] : lexeme.candidates!);
      return { reason: getOmissionReason(mention), source: getSourceText(mention), candidates, day };
    });
}
