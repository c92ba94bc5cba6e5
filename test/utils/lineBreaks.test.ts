import { joinUnits } from '@/utils/lineBreaks';

const showJoiners = (text) => text.replaceAll('\u2060', '+');

test.each([
  ['zh-Hant', '可省下1,200日圓。', '可省下1,200+日+圓。'],
  ['zh-Hant', '以日圓計價', '以日+圓計價'],
  ['zh-Hans', '2小时15分钟', '2+小+时15+分+钟'],
  ['ko', '어른 2명 14,170엔', '어른 2+명 14,170+엔'],
  ['ko', 'JY17 플랫폼', 'JY17 플랫폼'],
])('in %s, %s is joined as %s', (locale, text, expected) => {
  expect(showJoiners(joinUnits(text, locale))).toBe(expected);
});
