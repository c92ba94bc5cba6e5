import { readdirSync, readFileSync } from 'node:fs';

import { compileMessageOrThrow } from '@lingui/message-utils/compileMessage';
import * as v from 'valibot';

import { compileCatalog, getCompiledPath, listCatalogs, TRANSLATED_LOCALES } from '@/dev/locales/catalogs';
import { listContentStrings } from '@/dev/locales/contentStrings';
import { buildLocaleIndexes } from '@/dev/locales/indexes';
import { buildLaunchCatalogs } from '@/dev/locales/launchMessages';
import { searchFileSchema } from '@/models/content/schemas/survival';
import { groupBy } from '@/utils/collections';

// `npm run messages` extracts and compiles again when one of these fails.

/** The content fields whose words are names, identifiers or search terms. */
const UNTRANSLATED_FIELD = /(^|\.)(nameEn|nameJa|romaji|aliases\.\d+|(addOns|products)\.\d+\.name|address)$/;
const SEARCH_TABLE = /^(searchVariants|translatedNames|survival\/search)/;

let catalogs;
let sourceMessagesByCatalog;

beforeAll(async () => {
  catalogs = await listCatalogs();
  sourceMessagesByCatalog = new Map();
  for (const catalog of catalogs) sourceMessagesByCatalog.set(catalog, await catalog.collect());
});

async function listMessages(locale) {
  const catalogMessages = await Promise.all(catalogs.map((catalog) => catalog.read(locale)));
  return catalogMessages
    .flatMap(Object.entries)
    .map(([id, { message = id, translation, comments }]) => ({ id, message, translation, comments }));
}

const listTranslatedMessages = async (locale) => (await listMessages(locale)).filter(({ translation }) => translation);

function listPlaceholders(message) {
  const listNames = (tokens) =>
    tokens
      .filter(Array.isArray)
      .flatMap(([name, , cases = {}]) => [name, ...Object.values(cases).filter(Array.isArray).flatMap(listNames)]);
  return [...new Set(listNames(compileMessageOrThrow(message)))].sort();
}

/** Lists the numbers of three digits or more: amounts, years and telephone numbers. Smaller ones may become words. */
const listFigures = (text) => text.replaceAll(/(?<=\d),(?=\d{3})/g, '').match(/\d{3,}/g) ?? [];

describe.each(TRANSLATED_LOCALES)('%s', (locale) => {
  test('has exactly the messages of the source', async () => {
    for (const [catalog, sourceMessages] of sourceMessagesByCatalog) {
      const messages = await catalog.read(locale);
      const unmatchedMessages = Object.entries({ ...sourceMessages, ...messages })
        .filter(([id]) => !(id in messages && id in sourceMessages))
        .map(([id, { message = id }]) => message);
      expect(unmatchedMessages).toEqual([]);
    }
  });

  test('translates every message', async () => {
    const missingMessages = (await listMessages(locale)).filter(({ translation }) => !translation);
    expect(missingMessages.map(({ message }) => message)).toEqual([]);
  });

  test('keeps the placeholders of every message', async () => {
    const hasOtherPlaceholders = ({ message, translation }) =>
      listPlaceholders(translation).join() !== listPlaceholders(message).join();
    expect((await listTranslatedMessages(locale)).filter(hasOtherPlaceholders)).toEqual([]);
  });

  test('keeps every amount and telephone number', async () => {
    const lacksFigure = ({ message, translation }) =>
      listFigures(message).some((figure) => !listFigures(translation).includes(figure));
    expect((await listTranslatedMessages(locale)).filter(lacksFigure)).toEqual([]);
  });

  test('copies no English sentence', async () => {
    const isCopy = ({ message, translation, comments }) =>
      translation === message &&
      !comments.some((comment) => comment.startsWith('sources.')) &&
      / [a-z]{3}/.test(message);
    expect((await listTranslatedMessages(locale)).filter(isCopy)).toEqual([]);
  });

  test('translates an id in two catalogues alike, since the app merges them', async () => {
    const groups = [...groupBy(await listTranslatedMessages(locale), ({ id }) => id).values()];
    expect(groups.filter((group) => new Set(group.map(({ translation }) => translation)).size > 1)).toEqual([]);
  });

  test('is compiled', async () => {
    for (const catalog of catalogs) {
      expect(readFileSync(getCompiledPath(catalog, locale), 'utf8')).toBe(await compileCatalog(catalog, locale));
    }
  });

  test('has a valid search vocabulary', () => {
    const searchFile = JSON.parse(readFileSync(`assets/locales/${locale}/search.json`, 'utf8'));
    expect(v.safeParse(searchFileSchema, searchFile).issues?.map(v.getDotPath)).toBeUndefined();
  });
});

test.each([
  ['ko', /영어/],
  ['zh-Hant', /英[語文]/],
  ['zh-Hans', /英[语文]/],
])('in %s, a phrase whose Japanese asks for English says so', async (locale, expectedWord) => {
  const phrases = (await listMessages(locale)).filter(({ comments }) => comments.join().includes('英語'));
  expect(phrases).toHaveLength(4);
  expect(phrases.filter(({ translation }) => !expectedWord.test(translation))).toEqual([]);
});

test('the launch catalogues hold the messages of the start-up script', async () => {
  for (const { path, json } of await buildLaunchCatalogs()) expect(readFileSync(path, 'utf8')).toBe(json);
});

test.each(buildLocaleIndexes())('%s lists every language', (path, expectedSource) => {
  expect(readFileSync(path, 'utf8')).toBe(expectedSource);
});

test('every content field that holds English words has contentTextSchema', async () => {
  const files = readdirSync('assets/content', { recursive: true }).filter(
    (file) => file.endsWith('.json') && !SEARCH_TABLE.test(file),
  );
  const missedFields = (await Promise.all(files.map(listContentStrings)))
    .flat()
    .filter(({ text, isContentText }) => !isContentText && /[a-z] [a-z]/i.test(text))
    .map(({ path }) => path.join('.'))
    .filter((path) => !UNTRANSLATED_FIELD.test(path));
  expect(missedFields).toEqual([]);
});
