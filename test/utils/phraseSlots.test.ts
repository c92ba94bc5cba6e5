import * as fc from 'fast-check';

import { fillSlots, listEmptySlots } from '@/utils/phraseSlots';

const TEMPLATE = { en: 'From {from}, car {car}.', ja: '{from}から、{car}号車。', romaji: '{from} kara, {car}-gōsha.' };

test('a station is written in each text’s own script', () => {
  expect(fillSlots(TEMPLATE, { from: { nameEn: 'Kyoto', nameJa: '京都' }, car: '5' })).toEqual({
    en: 'From Kyoto, car 5.',
    ja: '京都から、5号車。',
    romaji: 'Kyoto kara, 5-gōsha.',
  });
});

test('an empty slot shows a blank', () => {
  expect(fillSlots(TEMPLATE, { car: '5' })).toMatchObject({ en: 'From ____, car 5.', ja: '〇〇から、5号車。' });
});

test('a value of spaces leaves its slot empty', () => {
  expect(listEmptySlots(TEMPLATE, { from: 'Susukino', car: '  ' })).toEqual(['car']);
});

test('typed text is never interpreted', () => {
  const typedText = fc.string().filter((text) => text !== '' && text === text.trim());
  fc.assert(
    fc.property(typedText, (from) => {
      expect(fillSlots(TEMPLATE, { from, car: '5' })).toMatchObject({
        en: `From ${from}, car 5.`,
        ja: `${from}から、5号車。`,
      });
    }),
    { seed: 1, examples: [['$&'], ['{car}'], ["it's #1"]] },
  );
});
