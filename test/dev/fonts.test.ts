import { openSync } from 'fontkit';

import { FONT_FAMILIES } from '@/constants/typography';
import { listBundledCharacters } from '@/dev/assets/fontCharacters';

const isJapanese = (character) => character.codePointAt(0) >= 0x2e80;

function listMissingCharacters(fontFamily, characters) {
  const font = openSync(`assets/fonts/${fontFamily}.ttf`);
  return characters.filter((character) => !font.hasGlyphForCodePoint(character.codePointAt(0)));
}

// `npm run assets:fonts` rebuilds the fonts when one of these fails.

test('the Japanese font has every Japanese character of the content', () => {
  const characters = listBundledCharacters().filter(isJapanese);
  expect(characters).toContain('駅');
  expect(listMissingCharacters(FONT_FAMILIES.japanese, characters)).toEqual([]);
});

test.each(Object.values(FONT_FAMILIES.latin))('%s has every other character of the content', (fontFamily) => {
  const characters = listBundledCharacters().filter((character) => !isJapanese(character));
  expect(listMissingCharacters(fontFamily, characters)).toEqual([]);
});
