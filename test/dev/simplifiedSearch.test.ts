import simplifiedSearch from '@/assets/locales/zh-Hans/search.json';
import { buildSimplifiedSearch } from '@/dev/assets/simplifiedSearch';

// `npm run assets:han` rebuilds the file when this fails.
test('the Simplified Chinese search file is converted from the current Traditional one', () => {
  expect(simplifiedSearch).toEqual(buildSimplifiedSearch());
});
