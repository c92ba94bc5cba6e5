import { copyFileSync, readFileSync, writeFileSync } from 'node:fs';
import subsetFont from 'subset-font';

import { FONT_FAMILIES } from '@/constants/typography';

import { listBundledCharacters } from './fontCharacters';

const LATIN_PACKAGE = 'node_modules/@expo-google-fonts/fira-sans';
const JAPANESE_PACKAGE = 'node_modules/@expo-google-fonts/noto-sans-jp';
const OUTPUT_DIRECTORY = 'assets/fonts';

function createCharacterRange(firstCodePoint: number, lastCodePoint: number): string {
  const length = lastCodePoint - firstCodePoint + 1;
  return String.fromCodePoint(...Array.from({ length }, (_, offset) => firstCodePoint + offset));
}

// Users type trip names and searches, so whole alphabets are kept besides the bundled characters.
const LATIN_CHARACTERS = createCharacterRange(0x20, 0x17f) + createCharacterRange(0x2010, 0x20bf);
const KANA_CHARACTERS = createCharacterRange(0x3000, 0x30ff);

/** Kerning and tabular figures. Other features would keep hundreds of alternate glyphs. */
const OPENTYPE_FEATURES = ['kern', 'tnum'];

const FONTS = [
  {
    family: FONT_FAMILIES.latin.regular,
    path: `${LATIN_PACKAGE}/400Regular/FiraSans_400Regular.ttf`,
    isJapanese: false,
  },
  {
    family: FONT_FAMILIES.latin.bold,
    path: `${LATIN_PACKAGE}/600SemiBold/FiraSans_600SemiBold.ttf`,
    isJapanese: false,
  },
  { family: FONT_FAMILIES.japanese, path: `${JAPANESE_PACKAGE}/500Medium/NotoSansJP_500Medium.ttf`, isJapanese: true },
];

async function buildFonts() {
  const bundledCharacters = listBundledCharacters().join('');
  for (const { family, path, isJapanese } of FONTS) {
    const characters = bundledCharacters + (isJapanese ? KANA_CHARACTERS : LATIN_CHARACTERS);
    const subset = await subsetFont(readFileSync(path), characters, {
      targetFormat: 'truetype',
      keepFeatures: OPENTYPE_FEATURES,
      noHinting: true,
    });
    writeFileSync(`${OUTPUT_DIRECTORY}/${family}.ttf`, subset);
  }
  copyFileSync(`${LATIN_PACKAGE}/LICENSE_FONT`, `${OUTPUT_DIRECTORY}/FiraSans-OFL.txt`);
  copyFileSync(`${JAPANESE_PACKAGE}/LICENSE_FONT`, `${OUTPUT_DIRECTORY}/NotoSansJP-OFL.txt`);
}

void buildFonts();
