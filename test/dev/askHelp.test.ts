import { answerHelp, loadHelpLanguages } from '@/dev/ask/help';

test('the numbers screen has the id emergency-numbers', () => {
  expect(answerHelp({ query: '911', language: 'en' })).toEqual({ results: [{ id: 'emergency-numbers' }] });
});

test('a sign has its Japanese text as its id', () => {
  expect(answerHelp({ query: 'kitaguchi' })).toEqual({ results: [{ id: '北口' }] });
});

test('an empty query has no results', () => {
  expect(answerHelp({ query: '' })).toEqual({ results: [] });
});

test('a query is read in the given language', async () => {
  await loadHelpLanguages();
  expect(answerHelp({ query: '車票不見了', language: 'zh-Hant' }).results[0]).toEqual({ id: 'lost-paper-ticket' });
});

test('an unsupported language is refused', () => {
  expect(() => answerHelp({ query: 'billet', language: 'fr' })).toThrow('"fr"');
});
