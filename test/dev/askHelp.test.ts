import { answerHelp } from '@/dev/ask/help';

test('the numbers screen has the id emergency-numbers', () => {
  expect(answerHelp({ query: '911', language: 'en' })).toEqual({ results: [{ id: 'emergency-numbers' }] });
});

test('a sign has its Japanese text as its id', () => {
  expect(answerHelp({ query: 'kitaguchi' })).toEqual({ results: [{ id: '北口' }] });
});

test('an empty query has no results', () => {
  expect(answerHelp({ query: '' })).toEqual({ results: [] });
});

test('an unsupported language is refused', () => {
  expect(() => answerHelp({ query: 'billet', language: 'fr' })).toThrow('"fr"');
});
