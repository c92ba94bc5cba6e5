import { isLocal } from '../geography';
import type { Clause } from '../lexer/types';
import { STATED_MODES } from '../mentions/modes';
import type { ResolvedMention } from '../mentions/types';
import { type Entry, listEntryMentions, replaceMentions } from './entry';

/** "Arrive by night bus" tells of the night before. */
const startsNightRide = ({ tags }: Clause) => tags.has('nightRide') && !tags.has('arrival') && !tags.has('negation');

/** Gives the end of a night bus, train or ferry a night on board, before any nights that it has in the text. */
function addNightOnBoard(mention: ResolvedMention): ResolvedMention[] {
  const ride: ResolvedMention = { ...mention, nights: 1, overnight: 'here', isOnBoard: true };
  return mention.nights === null ? [ride] : [ride, { ...mention, mode: null }];
}

/** Counts the nights that are spent travelling. A ride whose end is named only on a later line gives that its mode. */
export function addNightRides(body: readonly Entry<ResolvedMention>[]) {
  const replacements = new Map<ResolvedMention, ResolvedMention[]>();
  let ride: Clause | undefined;
  let origin: ResolvedMention | undefined;
  for (const entry of body) {
    const rideIndexes = entry.clauses.flatMap((clause, index) => (startsNightRide(clause) ? index : []));
    for (const mention of listEntryMentions(entry)) {
      const { candidate, certainty, clause, clauseIndex, isOrigin } = mention;
      while (rideIndexes.length > 0 && rideIndexes[0]! <= clauseIndex) ride = entry.clauses[rideIndexes.shift()!];
      if (!candidate || certainty === 'optional') continue;
      if (ride && origin && !isOrigin && !isLocal(candidate, origin.candidate!)) {
        const end = { ...mention, mode: STATED_MODES.find((mode) => ride!.tags.has(mode)) ?? null };
        const isLaterDay = clause.line !== ride.line && entry.label !== null;
        replacements.set(mention, isLaterDay ? [end] : addNightOnBoard(end));
        ride = undefined;
      }
      origin = mention;
    }
    if (rideIndexes.length > 0) ride = entry.clauses[rideIndexes.at(-1)!];
    else if (ride?.line !== entry.line) ride = undefined;
  }
  return replaceMentions(body, replacements);
}
