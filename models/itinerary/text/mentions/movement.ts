import { isAirport } from '../geography';
import { isSameSentence } from '../lexer/splitClauses';
import { findTag, isFollowedBy, isLatin, isPrecededBy, MODE_TAGS } from '../lexer/tags';
import type { Clause, Lexeme, Tag } from '../lexer/types';
import { findCaption } from './scope';
import type { Movement, Name } from './types';

/** Words that extend a name, as in "Kyoto Station hotel". */
export const NAME_EXTENSION_TAGS: Tag[] = ['station', 'airport', 'lodging', 'activity'];
const TRAVEL_TAGS: Tag[] = ['filler', 'number', ...MODE_TAGS];
const ROUTE_TAGS: Tag[] = [...TRAVEL_TAGS, 'airport', 'arrow', 'dash', 'to', 'fromSuffix', 'atSuffix'];
const GATEWAY_PHRASE_TAGS: Tag[] = [...ROUTE_TAGS, 'at', 'from', 'enRoute', 'toSuffix', 'time'];
const PHRASE_TAGS: Tag[] = [...TRAVEL_TAGS, ...NAME_EXTENSION_TAGS, 'at', 'atSuffix', 'consumption', 'unknown'];

/** In Korean, every cue follows its name. */
const HANGUL = /[가-힣]/;

function isDestination(name: Name): boolean {
  return (
    name.clause.cell.column === 'destination' ||
    isPrecededBy(name, ['to', 'arrow'], [...TRAVEL_TAGS, 'at']) ||
    isFollowedBy(name, ['toSuffix'], NAME_EXTENSION_TAGS)
  );
}

function isOrigin(name: Name): boolean {
  if (name.clause.cell.column === 'origin' || isPrecededBy(name, ['from'], ['filler', 'lodging', 'rail'])) return true;
  if (isFollowedBy(name, ['fromSuffix'], [...NAME_EXTENSION_TAGS, 'atSuffix'])) return true;
  const startsRoute = isFollowedBy(name, ['arrow', 'dash', 'to'], ['station', 'airport', 'lodging', ...TRAVEL_TAGS]);
  return startsRoute && !isDestination(name) && !isPrecededBy(name, ['dash', 'at']);
}

/** Says whether `clause` has `tag` and no name of its own, so that it describes a name in another clause. */
const describesOtherClause = (clause: Clause | undefined, tag: Tag) =>
  !!clause && clause.tags.has(tag) && !clause.tags.has('place');

/** Says whether a `tag` after `name` describes it, and not a later name as in "Kyoto via Nagoya". */
function isDescribedBySuffix(name: Name, tag: Tag, skippedTags: Tag[], objectTags: Tag[]): boolean {
  const cue = findTag(name, 1, [tag], skippedTags);
  return !!cue && !(isFollowedBy(cue, objectTags, ['filler']) && isFollowedBy(cue, ['place'], ['filler', 'to', 'at']));
}

function isDayTrip(name: Name): boolean {
  const { clauses, clauseIndex, clause } = name;
  const [nextClause, laterClause] = [clauses[clauseIndex + 1], clauses[clauseIndex + 2]];
  const remark = nextClause?.tags.has('place') || nextClause?.tags.has('dayTrip') ? nextClause : laterClause;
  return (
    isPrecededBy(name, ['dayTrip', 'dayTripPrefix'], [...PHRASE_TAGS, 'to', 'from', 'and', 'place']) ||
    isDescribedBySuffix(name, 'dayTrip', [...PHRASE_TAGS, 'toSuffix', 'on', 'and', 'place'], ['to', 'at']) ||
    describesOtherClause(findCaption(name), 'dayTrip') ||
    (describesOtherClause(remark, 'dayTrip') && !remark?.closingTags.includes('colon'))
  );
}

function isEnRoute(name: Name): boolean {
  const nextClause = name.clauses[name.clauseIndex + 1];
  return (
    isPrecededBy(name, ['enRoute'], PHRASE_TAGS) ||
    isDescribedBySuffix(name, 'enRoute', PHRASE_TAGS, HANGUL.test(name.lexeme.text) ? [] : ['at', 'place']) ||
    (isSameSentence(name.clause, nextClause) && describesOtherClause(nextClause, 'enRoute'))
  );
}

function findGateway(name: Name): Movement['gateway'] {
  // A cue before "Osaka Kansai" describes the airport too.
  const start = isPrecededBy(name, ['place']) ? { ...name, index: name.index - 1 } : name;
  if (isPrecededBy(start, ['abroad'], ROUTE_TAGS)) return 'arrival';
  if (isFollowedBy(name, ['abroad'], ROUTE_TAGS)) return 'departure';
  // The cue precedes the name in "into Narita out of Kansai", and follows it in 成田進關西出.
  const directions = isLatin(name.lexeme) ? ([-1, 1] as const) : ([1, -1] as const);
  for (const direction of directions) {
    for (const gateway of ['arrival', 'departure'] as const) {
      if (findTag(direction === 1 ? name : start, direction, [gateway], GATEWAY_PHRASE_TAGS)) return gateway;
    }
  }

  return (
    (['arrival', 'departure'] as const).find((gateway) => describesOtherClause(findCaption(name), gateway)) ?? null
  );
}

export const isAirportName = (lexeme: Lexeme | undefined) => isAirport(lexeme?.candidates?.[0]);

function isAirportCity({ lexeme, lexemes, index, clause, clauses, clauseIndex }: Name): boolean {
  const isAfterAirport =
    clause.isParenthetical && lexemes.length === 1 && isAirportName(clauses[clauseIndex - 1]?.lexemes.at(-1));
  const isBeforeAirport =
    index === lexemes.length - 1 &&
    clause.closingTags.includes('openParenthesis') &&
    isAirportName(clauses[clauseIndex + 1]?.lexemes[0]);
  return !isAirportName(lexeme) && (isAfterAirport || isBeforeAirport);
}

export function readMovement(name: Name): Movement {
  return {
    isOrigin: isOrigin(name),
    isDestination: isDestination(name),
    isDayTrip: !isOrigin(name) && isDayTrip(name),
    isEnRoute: isEnRoute(name),
    gateway: findGateway(name),
    isAirportCity: isAirportCity(name),
  };
}
