import { isAscii } from '@/models/content/search/normalize';

import { isSameSentence } from '../lexer/splitClauses';
import { hasTag, isFollowedBy, isPrecededBy, MODE_TAGS, skipLexemes } from '../lexer/tags';
import type { Clause, Tag } from '../lexer/types';
import type { Movement, Name } from './types';

/** Words that extend a name, as in "Kyoto Station hotel". */
export const NAME_EXTENSION_TAGS: Tag[] = ['station', 'airport', 'lodging', 'activity'];
const TRAVEL_TAGS: Tag[] = ['filler', 'number', ...MODE_TAGS];
const ROUTE_TAGS: Tag[] = [...TRAVEL_TAGS, 'airport', 'arrow', 'dash', 'to', 'fromSuffix', 'atSuffix'];
const PHRASE_TAGS: Tag[] = [...TRAVEL_TAGS, ...NAME_EXTENSION_TAGS, 'at', 'atSuffix', 'consumption', 'unknown'];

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

function isDayTrip(name: Name): boolean {
  const { clauses, clauseIndex, clause } = name;
  const previousClause = clauses[clauseIndex - 1];
  return (
    isPrecededBy(name, ['dayTrip'], [...PHRASE_TAGS, 'to', 'from', 'and', 'place']) ||
    isFollowedBy(name, ['dayTrip'], [...PHRASE_TAGS, 'toSuffix', 'on', 'and', 'place']) ||
    (describesOtherClause(previousClause, 'dayTrip') && clause.openingTags.includes('colon')) ||
    describesOtherClause(clauses[clauseIndex + 1], 'dayTrip') ||
    (!clauses[clauseIndex + 1]?.tags.has('place') && describesOtherClause(clauses[clauseIndex + 2], 'dayTrip'))
  );
}

function isEnRoute(name: Name): boolean {
  const nextClause = name.clauses[name.clauseIndex + 1];
  return (
    isPrecededBy(name, ['enRoute'], PHRASE_TAGS) ||
    isFollowedBy(name, ['enRoute'], PHRASE_TAGS) ||
    (isSameSentence(name.clause, nextClause) && describesOtherClause(nextClause, 'enRoute'))
  );
}

function findGateway(name: Name): Movement['gateway'] {
  if (isPrecededBy(name, ['abroad'], ROUTE_TAGS)) return 'arrival';
  if (isFollowedBy(name, ['abroad'], ROUTE_TAGS)) return 'departure';
  // The cue precedes the name in "into Narita out of Kansai", and follows it in 成田進關西出.
  const directions = isAscii(name.lexeme.text) ? ([-1, 1] as const) : ([1, -1] as const);
  for (const direction of directions) {
    const isNextTo = direction === 1 ? isFollowedBy : isPrecededBy;
    for (const gateway of ['arrival', 'departure'] as const) {
      if (isNextTo(name, [gateway], [...ROUTE_TAGS, 'at', 'from', 'enRoute', 'toSuffix', 'time'])) return gateway;
    }
  }
  const label = name.clause.openingTags.includes('colon') ? name.clauses[name.clauseIndex - 1] : undefined;
  return (['arrival', 'departure'] as const).find((gateway) => describesOtherClause(label, gateway)) ?? null;
}

export function readMovement(name: Name): Movement {
  const origin = isOrigin(name);
  // In "Kyoto via Nagoya", the cue describes the name after it.
  const cueIndex = skipLexemes(name.lexemes, name.index, 1, PHRASE_TAGS);
  const precedesWaypoint =
    hasTag(name.lexemes[cueIndex], 'enRoute') &&
    isAscii(name.lexemes[cueIndex]!.text) &&
    isFollowedBy({ ...name, index: cueIndex }, ['place'], ['filler', 'at']);
  return {
    isOrigin: origin,
    isDestination: isDestination(name),
    isDayTrip: !origin && isDayTrip(name),
    isEnRoute: !precedesWaypoint && isEnRoute(name),
    gateway: findGateway(name),
  };
}
