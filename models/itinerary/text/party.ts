import { MAX_ADULT_COUNT, MAX_CHILD_COUNT, MAX_INFANT_COUNT } from '@/constants/limits';

import { ENGLISH_NUMBER, HAN_NUMBER, parseNumeral } from './lexer/numerals';
import type { ParsedParty } from './types';

const { raw } = String;

type Group = keyof ParsedParty;

/** JR's age bands. */
const MIN_AGES = { children: 6, adults: 12 };
/** A count, or a list of ages, is within this many characters of its noun. */
const MAX_PHRASE_LENGTH = 30;

const NOUNS: Record<Group, string> = {
  adults: raw`\badults?\b|大人|成人|おとな|성인|어른|大(?=${HAN_NUMBER}小)`,
  children: raw`\b(?:child(?:ren)?|kids?)\b|小孩|孩子|[兒儿]童|小朋友|子供|[子こ]ども|小学生|아이|어린이|아동|小(?<=大${HAN_NUMBER}小)`,
  infants: raw`\b(?:infants?|toddlers?|baby|babies)\b|[嬰婴幼][兒儿児]|赤ちゃん|유아|아기`,
};
const GROUPS = Object.keys(NOUNS) as Group[];
const NOUN = new RegExp(GROUPS.map((group) => `(${NOUNS[group]})`).join('|'), 'gi');

const NUMBER = `(${ENGLISH_NUMBER}|${HAN_NUMBER}|a)`;
/** "2 adults", 兩位大人. "An adult" usually follows a price. */
const COUNT_BEFORE = new RegExp(raw`(?<![a-z\d/.:])${NUMBER}(?: (?:x|young|little|small))? ?[位名個个]?$`, 'i');
/** "Adults: 2", 大人2名, 성인 2명. */
const COUNT_AFTER = new RegExp(raw`^ ?[:：x×]? ?(${HAN_NUMBER})(?![,.]?\d|[歲岁歳才살세])`);
/** "(8 and 13)", "aged 4", 8歲, 7살. */
const AGE_LIST =
  /^\W*(?:\(|age[ds]?\b)[ a-z]{0,6}(\d\d?(?:\W+(?:and )?\d\d?)*)|(\d\d?(?:[歲岁歳才살세]?\D{1,2}\d\d?)*)[歲岁歳才살세]/i;

const TOTAL = new RegExp(
  [
    raw`\b(?:family|group|party) of ${NUMBER}`,
    raw`\b${NUMBER} (?:people|persons|pax|travell?ers|guests|passengers|of us)\b`,
    raw`(?<![\d,])(${HAN_NUMBER}) ?(?:[個个]?人|名様|명|인)(?![房間间份前部均氣气気당분실승기천])`,
  ].join('|'),
  'i',
);
const COUPLE =
  /\b(?:my|the) (?:wife|husband|partner|girlfriend|boyfriend)\b|\bhoneymoon|夫[妻婦](?!岩)|蜜月|新婚|부부|신혼/i;
/** "Our 8 year old", but not "a 12-year-old whisky". */
const OWN_CHILD = /\b(?:our|my) ((?:\d\d?\W+(?:and )?){1,4})(?:years?|yrs?)[ -]old/i;

function getAgeGroup(age: number): Group {
  if (age >= MIN_AGES.adults) return 'adults';
  return age >= MIN_AGES.children ? 'children' : 'infants';
}

const listNumbers = (match: RegExpExecArray | null) => (match?.slice(1).join().match(/\d+/g) ?? []).map(Number);

/** Returns the first count that `text` gives for each group, and the ages that follow that of the children. */
function findCounts(text: string) {
  const counts: Partial<ParsedParty> = {};
  let ages: number[] = [];
  // In 大人2名子供1名 and 2名大人1名小孩, the first noun shows on which side the counts are.
  let putsCountFirst: boolean | undefined;
  for (const match of text.matchAll(NOUN)) {
    const group = GROUPS.find((_group, index) => match[index + 1])!;
    const before = text.slice(Math.max(match.index - MAX_PHRASE_LENGTH, 0), match.index);
    const [after = ''] = text.slice(match.index + match[0].length, match.index + MAX_PHRASE_LENGTH).split('\n');
    const countBefore = putsCountFirst === false ? undefined : COUNT_BEFORE.exec(before)?.[1];
    const count = countBefore ?? (putsCountFirst ? undefined : COUNT_AFTER.exec(after)?.[1]);
    if (count === undefined || group in counts) continue;
    putsCountFirst = countBefore !== undefined;
    counts[group] = parseNumeral(count);
    if (group === 'children') ages = listNumbers(AGE_LIST.exec(after));
  }
  if (counts.children !== undefined) return { counts, ages };
  ages = listNumbers(OWN_CHILD.exec(text));
  return { counts: { ...counts, children: ages.length }, ages };
}

function findTotal(text: string): number | undefined {
  const count = TOTAL.exec(text)?.slice(1).find(Boolean);
  // "For one person" follows a price.
  return count !== undefined && parseNumeral(count) > 1 ? parseNumeral(count) : undefined;
}

/** Reads who travels from "2 adults and a child", "family of 4" or 2大1小. A child without an age pays a child's fare. */
export function findParty(text: string): ParsedParty | null {
  const { counts, ages } = findCounts(text);
  const { children = 0, infants = 0 } = counts;
  const adults =
    counts.adults ?? (findTotal(text) ?? (COUPLE.test(text) ? 2 + children + infants : 0)) - children - infants;
  const party = { adults, children, infants };
  for (const age of ages.reverse().slice(0, children)) {
    party.children--;
    party[getAgeGroup(age)]++;
  }
  const isPossible =
    party.adults <= MAX_ADULT_COUNT && party.children <= MAX_CHILD_COUNT && party.infants <= MAX_INFANT_COUNT;
  return adults > 0 && isPossible ? party : null;
}
