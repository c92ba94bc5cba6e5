import * as fc from 'fast-check';

import { listPhrases } from '@/models/content/survival/kit';
import { fitJapaneseText } from '@/utils/japaneseLayout';
import { fillSlots } from '@/utils/phraseSlots';

const HALF_PHONE_SCREEN = { width: 358, height: 358 };

const phraseTexts = listPhrases().map((phrase) => fillSlots(phrase).ja);

test.each([
  ['改札を通れません。', ['改札を', '通れません。']],
  ['英語の通訳をお願いします。', ['英語の通訳を', 'お願いします。']],
  ['Universal Studios', ['Universal ', 'Studios']],
  ['東京\n京都', ['東京', '京都']],
])('%s breaks between words', (text, expectedLines) => {
  expect(fitJapaneseText(text, HALF_PHONE_SCREEN).lines).toEqual(expectedLines);
});

test('the font size is the largest at which the longest word fits the width', () => {
  expect(fitJapaneseText('通れません。', { width: 302, height: 500 }).fontSize).toBe(50);
});

test('text that cannot fit keeps a legible size', () => {
  expect(fitJapaneseText('改札を通れません。', { width: 0, height: 0 }).fontSize).toBe(14);
});

test('every phrase fits half of a phone screen at 28 points or more', () => {
  expect(phraseTexts.filter((text) => fitJapaneseText(text, HALF_PHONE_SCREEN).fontSize < 28)).toEqual([]);
});

test('no character is lost in a box of any size', () => {
  const length = fc.integer({ min: 0, max: 1200 });
  fc.assert(
    fc.property(fc.constantFrom(...phraseTexts), length, length, (text, width, height) => {
      expect(fitJapaneseText(text, { width, height }).lines.join('')).toBe(text.replaceAll('\n', ''));
    }),
    { seed: 1 },
  );
});
