import { createGroup, createPattern, createTagPattern, type Groups } from './pattern';
import type { Tag } from './types';

const { raw } = String;

/** Full-width punctuation has already been replaced with ASCII. Other symbols are ignored. */
const SYMBOLS: readonly [symbols: string, ...tags: Tag[]][] = [
  ['↔⇄⇆⇔⟷⇋⇌🔁', 'arrow', 'dayTrip'],
  ['→⇒⇨⟶➔➜➝➞➡➤⮕↓⬇»👉', 'arrow'],
  ['✈🛫🛬', 'flight'],
  ['🚌🚍', 'bus'],
  ['⛴🚢', 'ferry'],
  ['🚗🚙', 'car'],
  ['🚄🚅🚃🚆', 'rail'],
  ['🏨🛏💤', 'overnight'],
  ['🍽🍴🍜🍣🍱🥩🍺🍻🍛🥢', 'consumption', 'colon'],
  ['📦', 'luggage', 'send'],
  ['❌✗✘🚫', 'negation', 'negationSuffix'],
  ['💡⚠※', 'advice'],
  ['@', 'at'],
  ['&+/、', 'and'],
  ['–—―~〜', 'dash'],
  [',', 'comma'],
  [':', 'colon'],
  ['?', 'sentenceEnd', 'question'],
  ['。!;|\t\n•…', 'sentenceEnd'],
  ['(', 'openParenthesis'],
  [')', 'closeParenthesis'],
];

const TAGS_BY_SYMBOL = new Map(SYMBOLS.flatMap(([symbols, ...tags]) => [...symbols].map((symbol) => [symbol, tags])));

function readSymbol([symbol = '']: Groups) {
  const tags = TAGS_BY_SYMBOL.get(symbol);
  return tags ? { tags } : null;
}

export const PUNCTUATION_PATTERNS = createGroup(/[->.]/, [
  createTagPattern('<[-=]{0,2}>', 'arrow', 'dayTrip'),
  // At the start of a line, ">" marks a quotation.
  createTagPattern('[-=–—]{1,3}>|>(?<!^[> ]{1,8})', 'arrow'),
  // A hyphen inside a word is not a dash, and a full stop after an abbreviation ends no sentence.
  createTagPattern(raw`-(?:(?<![^ \0]-)|(?![^ \0-]))`, 'dash'),
  createTagPattern(raw`\.(?<!\b(?:mt|st|mrs?|dr|prof|incl|approx|arr|dep|vs|[a-z])\.)`, 'sentenceEnd'),
]);

/** Korean has a verb ending for "if". */
export const CONDITION_PATTERNS = createGroup(/면/, [
  createTagPattern('(?<![가-힣])[가-힣]{0,4}[으다되하나오려시]면', 'condition'),
]);

/** 나리타 IN 간사이 OUT, "in NRT, out KIX". */
export const GATEWAY_PATTERNS = createGroup(/in|out/i, [
  createTagPattern(raw`in\b(?<=[\u3041-\ud7a3] ?in)`, 'arrival'),
  createTagPattern(raw`out\b(?! of)(?<=(?:[\u3041-\ud7a3] ?|^in:? \w+,? | in,? \w+ )out)`, 'departure'),
]);

/** Any character outside the scripts that the parser reads. */
const OTHER_CHARACTER = raw`[^\w \0\u3041-\ud7a3]`;

export const SYMBOL_PATTERNS = createGroup(new RegExp(OTHER_CHARACTER), [
  createPattern(raw`[\ud800-\udbff][\udc00-\udfff]|${OTHER_CHARACTER}`, readSymbol),
]);
