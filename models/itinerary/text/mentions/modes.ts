import { hasTag, isFollowedBy, isPrecededBy } from '../lexer/tags';
import type { StatedMode } from '../types';
import type { Cue } from './cues';
import { isAirportName } from './movement';
import type { Mention } from './types';

const STATED_MODES: readonly StatedMode[] = ['bus', 'ferry', 'car', 'flight'];

/** Returns the end of the ride: Kyoto in "bus Tokyo → Kyoto", "Kyoto by bus" and "Kyoto (bus)". */
function findRideEnd(cue: Cue, followers: ReadonlyMap<Mention, Mention | undefined>): Mention | undefined {
  const { clause, previous, next } = cue;
  const endsPhrase =
    previous?.isDestination &&
    isPrecededBy(cue, ['place'], ['filler', 'station']) &&
    isPrecededBy(cue, ['filler']) &&
    !isFollowedBy(cue, ['to']);
  if (next?.clause === clause && !endsPhrase) {
    const follower = followers.get(next);
    if (!next.isOrigin) return next;
    return follower?.clause === clause ? follower : previous;
  }
  if (previous?.clause === clause) return previous;

  // A clause with other words, such as "bus to the hotel", is about another ride.
  if (isFollowedBy(cue, ['to', 'arrow'], ['filler']) || clause.tags.has('departure') || clause.tags.has('activity'))
    return undefined;
  const followsStay = previous?.nights != null && !clause.isParenthetical;
  return followsStay ? next : (previous ?? next);
}

/** Sets `mode` on the mentions that `cues` describe. */
export function assignModes(cues: readonly Cue[], mentions: readonly Mention[]) {
  const followers = new Map(mentions.map((mention, index) => [mention, mentions[index + 1]]));
  const isInTransportColumn = (cue: Cue) => cue.clause.cell.column === 'transport' && !cue.clause.tags.has('place');
  let rowMode: StatedMode | undefined;
  for (const cue of cues) {
    const mode = STATED_MODES.find((tag) => hasTag(cue.lexeme, tag));
    if (!mode || isFollowedBy(cue, ['pass', 'station', 'airport'], ['passQualifier'])) continue;
    // "Car 7" is a seat.
    if (isPrecededBy(cue, ['negation'], ['filler']) || (mode === 'car' && isFollowedBy(cue, ['number']))) continue;
    if (isInTransportColumn(cue)) {
      rowMode ??= mode;
    } else {
      const mention = findRideEnd(cue, followers);
      // In "to Kansai Airport for the flight", the flight leaves from the place.
      const leavesMention =
        mode === 'flight' &&
        mention === cue.previous &&
        (isAirportName(mention?.lexeme) || (mention?.clause !== cue.clause && !cue.clause.isParenthetical));
      if (mention && !leavesMention) mention.mode ??= mode;
    }
  }

  // With "train + bus", the row does not say which ride is the bus.
  if (!rowMode || cues.some((cue) => isInTransportColumn(cue) && hasTag(cue.lexeme, 'rail'))) return;
  const rideEnds = mentions.filter((mention) => mention.isDestination || mention.isEnRoute || mention.overnight);
  for (const mention of rideEnds.length > 0 ? rideEnds : mentions.slice(0, 1)) mention.mode ??= rowMode;
}
