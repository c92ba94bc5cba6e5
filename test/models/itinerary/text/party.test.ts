import { parse } from './parsing';

const findParty = (words) => parse(`${words}\nTokyo 3 nights, Kyoto 2 nights`).party;

// JR's child fares are for ages 6 to 11.
test.each([
  ['Japan April 2027, 2 adults', 2, 0, 0],
  ['3 adults and a child', 3, 1, 0],
  ['Two adults in our sixties', 2, 0, 0],
  ['Adults: 2, Children: 1', 2, 1, 0],
  ['2 adults, 3 kids (4, 9 and 13)', 3, 1, 1],
  ['two adults and a toddler', 2, 0, 1],
  ['family of 4 with 2 children aged 6 and 11', 2, 2, 0],
  ['the three of us', 3, 0, 0],
  ['my wife and I', 2, 0, 0],
  ['me, my wife and our 8 year old', 2, 1, 0],
  ['2大1小', 2, 1, 0],
  ['兩位大人、一個小孩（5歲）', 2, 0, 1],
  ['我们4个人', 4, 0, 0],
  ['성인 2명 아이 1명(8살)', 2, 1, 0],
  ['어른2 아이2', 2, 2, 0],
  ['4인 가족', 4, 0, 0],
  ['大人2名 子供1名', 2, 1, 0],
])('"%s" is %i adults, %i children and %i under-sixes', (words, adults, children, infants) => {
  expect(findParty(words)).toEqual({ adults, children, infants });
});

test.each([
  'Spring trip',
  'museum: adults 1,500 yen, kids free',
  'tickets are ¥2,000 an adult',
  'a 12-year-old whisky',
  'the hall seats 50 people',
  '交通一個人3萬日圓',
  '大人500円',
  '1인당 3만 엔',
  '訂4人房',
])('"%s" does not say who travels', (words) => {
  expect(findParty(words)).toBeNull();
});
