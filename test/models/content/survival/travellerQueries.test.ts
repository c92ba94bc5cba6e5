import { readFileSync } from 'node:fs';

import { searchKit } from '@/models/content/survival';
import { activateLocale } from '@/test/support/languages';
import { LOCALES } from '@/utils/languages';

function listMisses(cases, resultCount) {
  return Object.entries(cases).filter(([query, expectedIds]) => {
    const entries = searchKit(query)?.entries ?? [];
    return entries.slice(0, resultCount).every(({ id }) => !expectedIds.includes(id));
  });
}

describe.each(LOCALES)('model-written traveller queries in %s', (locale) => {
  const readQueries = () => JSON.parse(readFileSync(`test/fixtures/help-queries-${locale}.json`, 'utf8'));

  beforeAll(() => activateLocale(locale));

  test('each urgent query has an expected entry first', () => {
    expect(listMisses(readQueries().urgent, 1)).toEqual([]);
  });

  test('each other query has an expected entry in the first three', () => {
    expect(listMisses(readQueries().other, 3)).toEqual([]);
  });
});
