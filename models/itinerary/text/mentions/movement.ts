import {
  containsTag,
  findTag,
  hasTag,
  isFollowedBy,
  isLatin,
  isPrecededBy,
  MODE_TAGS,
  NAME_EXTENSION_TAGS,
} from '../lexer/tags';
import type { Tag } from '../lexer/types';
import { getScript } from '../lexer/words';
import { findCaption, findContinuation, isRemarkWith, isTownName } from './names';
import type { Gateway, Name } from './types';

const TRAVEL_TAGS: Tag[] = ['filler', 'number', ...MODE_TAGS];
const ROUTE_TAGS: Tag[] = [...TRAVEL_TAGS, 'airport', 'arrow', 'dash', 'to', 'fromSuffix', 'atSuffix'];
const GATEWAY_TAGS: Tag[] = [...ROUTE_TAGS, 'at', 'from', 'enRoute', 'toSuffix', 'time'];
const PHRASE_TAGS: Tag[] = [...TRAVEL_TAGS, ...NAME_EXTENSION_TAGS, 'at', 'atSuffix', 'consumption', 'unknown'];
const DAY_TRIP_PREFIX_TAGS: Tag[] = [...PHRASE_TAGS, 'to', 'from', 'and', 'place', 'dependency'];
const DAY_TRIP_SUFFIX_TAGS: Tag[] = [...PHRASE_TAGS, 'toSuffix', 'on', 'and', 'place'];

export const GATEWAYS = ['arrival', 'departure'] as const;

/** "To Kyoto", "→ Kyoto", 京都へ. */
export function isDestination(name: Name): boolean {
  // "Nagoya - Takayama" is a ride, and "Nara - Todai-ji" is not.
  return (
    (isPrecededBy(name, ['dash']) && isTownName(name.lexeme)) ||
    name.clause.cell.column === 'destination' ||
    isPrecededBy(name, ['to', 'arrow'], [...TRAVEL_TAGS, 'at']) ||
    isFollowedBy(name, ['toSuffix'], NAME_EXTENSION_TAGS)
  );
}

/** "From Tokyo", 東京から, and the first name of "Tokyo → Odawara → Kyoto". */
export function isOrigin(name: Name): boolean {
  if (name.clause.cell.column === 'origin' || isPrecededBy(name, ['from'], ['filler', 'lodging', 'rail'])) return true;
  if (isFollowedBy(name, ['fromSuffix'], [...NAME_EXTENSION_TAGS, 'atSuffix'])) return true;
  const startsRoute = isFollowedBy(name, ['arrow', 'dash', 'to'], ['station', 'airport', 'lodging', ...TRAVEL_TAGS]);
  return startsRoute && !isDestination(name) && !isPrecededBy(name, ['dash', 'at']);
}

/** "Day trip to Nara", "Nara there and back", "Nara, deer, back by six". */
export function isDayTrip(name: Name): boolean {
  if (isPrecededBy(name, ['dayTrip', 'dayTripPrefix'], DAY_TRIP_PREFIX_TAGS)) return true;
  const cue = findTag(name, 1, ['dayTrip'], DAY_TRIP_SUFFIX_TAGS);
  // In "Kyoto with a day trip to Nara", the cue describes the later name.
  if (cue) return !isFollowedBy(cue, ['to', 'at'], ['filler']);
  const remark = name.clauses
    .slice(name.clauseIndex + 1, name.clauseIndex + 3)
    .find(({ tags }) => tags.has('place') || tags.has('dayTrip'));
  // "Nara, a day trip from Kyoto".
  const namesOnlyOrigin = remark?.lexemes.every(
    (lexeme, index) => !hasTag(lexeme, 'place') || hasTag(remark.lexemes[index - 1], 'from'),
  );
  const hasRemark = containsTag(remark, 'dayTrip') && namesOnlyOrigin && !remark!.closingTags.includes('colon');
  return hasRemark || isRemarkWith(findCaption(name), 'dayTrip');
}

/** "Stop at Himeji", "Himeji on the way". */
export function isEnRoute(name: Name): boolean {
  if (isPrecededBy(name, ['enRoute'], PHRASE_TAGS) || isRemarkWith(findContinuation(name), 'enRoute')) return true;
  const cue = findTag(name, 1, ['enRoute'], PHRASE_TAGS);
  // In "Kyoto via Nagoya", the cue describes the later name. In Korean, it never does.
  return !!cue && (getScript(name.lexeme.text) === 'hangul' || !isFollowedBy(cue, ['place'], ['filler', 'at']));
}

export function findGateway(name: Name): Gateway | null {
  // A cue before "Osaka Kansai" describes the airport too.
  const nameStart = findTag(name, -1, ['place']) ?? name;
  if (isPrecededBy(nameStart, ['abroad'], ROUTE_TAGS)) return 'arrival';
  if (isFollowedBy(name, ['abroad'], ROUTE_TAGS)) return 'departure';

  const prefix = findTag(nameStart, -1, GATEWAYS, GATEWAY_TAGS);
  const suffix = findTag(name, 1, GATEWAYS, GATEWAY_TAGS);
  // The cue precedes the name in "into Narita out of Kansai", and follows it in 成田進關西出.
  const cue = isLatin(name.lexeme) ? (prefix ?? suffix) : (suffix ?? prefix);
  if (cue) return name.lexemes[cue.index]!.tags.includes('arrival') ? 'arrival' : 'departure';
  const caption = findCaption(name);
  return GATEWAYS.find((gateway) => isRemarkWith(caption, gateway)) ?? null;
}
