import { getSeparationKm, SAME_OUTING_KM } from '../geography';
import { containsTag, hasTag, isFollowedBy, isPrecededBy, isWord } from '../lexer/tags';
import type { StatedMode } from '../types';
import type { Cue } from './cues';
import { findReading, isAirportName } from './names';
import type { Mention } from './types';

export const STATED_MODES: readonly StatedMode[] = ['bus', 'ferry', 'car', 'flight'];

/** "No car", "car 7", "bus pass" and "bus terminal" state no mode. */
function findMode(cue: Cue): StatedMode | undefined {
  const mode = STATED_MODES.find((tag) => hasTag(cue.lexeme, tag));
  if (!mode || isPrecededBy(cue, ['negation'], ['filler'])) return undefined;
  // "Bus + shinkansen" is not a bus all the way.
  if (isFollowedBy(cue, ['and']) && isFollowedBy(cue, ['rail'], ['and', 'filler'])) return undefined;
  const isSeat = mode === 'car' && isFollowedBy(cue, ['number']);
  return isSeat || isFollowedBy(cue, ['pass', 'station', 'airport'], ['passQualifier']) ? undefined : mode;
}

/** Returns the end of the ride: Kyoto in "bus Tokyo → Kyoto", "to Kyoto by bus" and "Kyoto (bus)". */
function findRideEnd(cue: Cue): Mention | undefined {
  const { lexemes, index, clause, previous, next, afterNext } = cue;
  const followsDestination = previous?.clause === clause && previous.isDestination && isWord(lexemes[index - 1], 'by');
  if (next?.clause === clause && !followsDestination) {
    if (!next.isOrigin) return next;
    if (afterNext?.clause === clause) return afterNext;
    // "Hakuba, bus from Tokyo" tells how one got there. "Okayama, ferry from Uno" tells how one goes on.
    const [end, origin] = [previous, next].map((mention) => findReading(mention?.lexeme));
    return end && origin && getSeparationKm(end, origin) > SAME_OUTING_KM ? previous : undefined;
  }
  if (previous?.clause === clause) return previous;

  // "Bus to the hotel" is another ride.
  if (isFollowedBy(cue, ['to', 'arrow'], ['filler']) || containsTag(clause, 'departure', 'activity', 'nightRide'))
    return undefined;
  const followsStay = !!previous && previous.nights !== null && !clause.isParenthetical;
  const end = followsStay ? next : (previous ?? next);
  return end === next && containsTag(next?.clause, 'rail') ? undefined : end;
}

/** In "to Kansai Airport for the flight" and "to Hakata and fly on Friday", the flight leaves from the place. */
function isFlightOrigin(mention: Mention, cue: Cue): boolean {
  const describesRide = cue.clause.isParenthetical || isPrecededBy(cue, ['place'], ['filler']);
  return mention === cue.previous && (isAirportName(mention.lexeme) || !describesRide);
}

/** The mode in a table's own column applies to each ride of the row. "Train + bus" does not say which is the bus. */
function assignRowMode(cues: readonly Cue[], mentions: readonly Mention[]) {
  const mode = cues.map(findMode).find(Boolean);
  if (!mode || cues.some(({ lexeme }) => hasTag(lexeme, 'rail'))) return;
  const rideEnds = mentions.filter(
    ({ isDestination, isEnRoute, overnight }) => isDestination || isEnRoute || overnight,
  );
  for (const mention of rideEnds.length > 0 ? rideEnds : mentions.slice(0, 1)) mention.mode ??= mode;
}

/** Sets `mode` on the mentions that `cues` describe. */
export function assignModes(cues: readonly Cue[], mentions: readonly Mention[]) {
  const describesRow = ({ clause }: Cue) => clause.cell.column === 'transport' && !clause.tags.has('place');
  for (const cue of cues.filter((other) => !describesRow(other))) {
    const mode = findMode(cue);
    const mention = mode && findRideEnd(cue);
    if (mention && !(mode === 'flight' && isFlightOrigin(mention, cue))) mention.mode ??= mode;
  }
  assignRowMode(cues.filter(describesRow), mentions);
}
