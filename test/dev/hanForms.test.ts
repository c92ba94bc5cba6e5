import { buildHanForms } from '@/dev/assets/hanForms';
import { hanForms } from '@/models/content/loader/search';

// `npm run assets:han` rebuilds the table when this fails.
test('the table of Chinese forms has every character of the place names', () => {
  expect(hanForms).toEqual(buildHanForms());
});
