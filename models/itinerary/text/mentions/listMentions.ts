import { hasKind } from '../geography';
import { hasTag } from '../lexer/tags';
import type { Clause } from '../lexer/types';
import { getCertainty } from './certainty';
import { namesSomethingElse } from './compounds';
import { listCues } from './cues';
import { isDirection, isExcluded } from './exclusions';
import { assignModes } from './modes';
import { findGateway, isDayTrip, isDestination, isEnRoute, isOrigin } from './movement';
import { findReading, listNames } from './names';
import { assignOvernights } from './overnights';
import type { Mention, Name } from './types';

/** "Osaka (Namba) 2 nights". */
function isHotelDistrict({ lexeme, lexemes, clause, clauses }: Name): boolean {
  const isAlone =
    lexemes.length === 1 &&
    clause.openingTags.includes('openParenthesis') &&
    clause.closingTags.includes('closeParenthesis');
  return isAlone && hasKind(findReading(lexeme), 'district') && clauses.some(({ tags }) => tags.has('nights'));
}

function createMention(name: Name): Mention {
  const startsRide = isOrigin(name);
  const { lexemes, index, lexeme, clause, clauses, clauseIndex } = name;
  return {
    lexemes,
    index,
    lexeme,
    clause,
    clauses,
    clauseIndex,
    kind: 'mention',
    certainty: getCertainty(name),
    isOrigin: startsRide,
    isDestination: isDestination(name),
    isDayTrip: !startsRide && isDayTrip(name),
    isEnRoute: isEnRoute(name),
    gateway: findGateway(name),
    overnight: (clause.cell.column === 'lodging' && !startsRide) || isHotelDistrict(name) ? 'here' : null,
    nights: null,
    mode: null,
  };
}

/** Lists the places that one line names as part of the trip. `countsInDays` is true if the text gives stays in days. */
export function listMentions(clauses: readonly Clause[], countsInDays: boolean): Mention[] {
  const places = listNames(clauses, 'place')
    .map(createMention)
    .filter((mention) => !namesSomethingElse(mention) && !isExcluded(mention));
  if (places.length === 0) return [];
  const stops = places.filter((mention) => !isDirection(mention));
  const mentions = stops.some((stop) => stop.isDestination || stop.overnight) ? stops : places;
  const cues = listCues(clauses, mentions);
  assignOvernights(cues, countsInDays);
  assignModes(cues, mentions);
  return mentions.filter(({ lexeme, nights }) => nights !== null || !hasTag(lexeme, 'filler'));
}
