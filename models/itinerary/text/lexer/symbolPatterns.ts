import { createTagPattern, type Pattern } from './pattern';

const { raw } = String;

/** Full-width punctuation has already been replaced with ASCII. Other symbols are ignored. */
export const SYMBOL_PATTERNS: readonly Pattern[] = [
  createTagPattern('<[-=]{0,2}>|[↔⇄⇆⇔⟷⇋⇌]|🔁', 'arrow', 'dayTrip'),
  createTagPattern('(?<!^)[-=–—]{0,3}>{1,3}|[→⇒⇨⟶➔➜➝➞➡➤⮕↓⬇»]|👉', 'arrow'),
  createTagPattern('✈|🛫|🛬', 'flight'),
  createTagPattern('🚌|🚍', 'bus'),
  createTagPattern('⛴|🚢', 'ferry'),
  createTagPattern('🚗|🚙', 'car'),
  createTagPattern('🚄|🚅|🚃|🚆', 'rail'),
  createTagPattern('🏨|🛏|💤', 'overnight'),
  createTagPattern('🍽|🍴|🍜|🍣|🍱|🥩|🍺|🍻|🍛|🥢', 'consumption', 'colon'),
  createTagPattern('📦', 'luggage', 'send'),
  createTagPattern('[❌✗✘]|🚫', 'negation', 'negationSuffix'),
  createTagPattern('💡|[⚠※]', 'advice'),
  createTagPattern('@', 'at'),
  // Korean has a verb ending for "if".
  createTagPattern('(?<![가-힣])[가-힣]{0,4}[으다되하나오]면', 'condition'),
  createTagPattern('[&+/、]', 'and'),
  createTagPattern(raw`(?<![^ \0])-+|-+(?![^ \0])|[–—―~〜]+`, 'dash'),
  createTagPattern(',', 'comma'),
  createTagPattern(':', 'colon'),
  createTagPattern(raw`\?`, 'sentenceEnd', 'question'),
  createTagPattern(raw`(?<!\b(?:mt|st|incl|approx|arr|dep|vs|[a-z]))\.|[。!;|\t\n•…]`, 'sentenceEnd'),
  createTagPattern(raw`\(`, 'openParenthesis'),
  createTagPattern(raw`\)`, 'closeParenthesis'),
];
