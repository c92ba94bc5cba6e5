import { restrictLineBreaks } from '@/utils/lineBreaks';

/** Writes a word joiner as + and a no-break space as _. */
const showJoiners = (text) => text.replaceAll('\u2060', '+').replaceAll('\u00A0', '_');

test.each([
  ['en', 'Hikari · 2 h 34 min', 'Hikari_· 2_h_34_min'],
  ['en', 'It costs about ¥5,780 for 5 days', 'It costs about ¥5,780 for 5_days'],
  ['en', 'Dial +81 50 3816 2787', 'Dial +81_50_3816_2787'],
  ['ko', '어른 2명 약 14,170엔', '어른 2+명 약 14,170+엔'],
  ['zh-Hant', '可省下1,200日圓。', '可省下1,200+日+圓。'],
  ['zh-Hant', '以日圓計價', '以日+圓計價'],
  ['zh-Hant', '成田機場 › 東京 › 京都', '成田機場_› 東+京_› 京+都'],
  ['zh-Hans', '第3天约需15分钟', '第+3+天约需15+分+钟'],
])('in %s, %s becomes %s', (locale, text, expected) => {
  expect(showJoiners(restrictLineBreaks(text, locale))).toBe(expected);
});
