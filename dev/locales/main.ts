import { mkdirSync, writeFileSync } from 'node:fs';
import { dirname } from 'node:path';

import { compileCatalog, getCompiledPath, listCatalogs, TRANSLATED_LOCALES } from './catalogs';
import { buildLocaleIndexes } from './indexes';
import { buildLaunchCatalogs } from './launchMessages';

/** Adds new messages to each PO file of `locales`, removes unused ones, and compiles it. */
async function updateCatalogs(locales: string[]): Promise<void> {
  const unknownLocale = locales.find((locale) => !TRANSLATED_LOCALES.includes(locale));
  if (unknownLocale) throw new Error(`No directory assets/locales/${unknownLocale}`);

  for (const catalog of await listCatalogs()) {
    const messagesByLocale = await catalog.make({ locale: locales, clean: true, overwrite: false, orderBy: 'origin' });
    if (!messagesByLocale) throw new Error(`Extraction failed for the catalogue ${catalog.name}`);
    for (const locale of locales) {
      const compiledPath = getCompiledPath(catalog, locale);
      mkdirSync(dirname(compiledPath), { recursive: true });
      writeFileSync(compiledPath, await compileCatalog(catalog, locale));
      const messages = Object.values(messagesByLocale[locale] ?? {});
      const missingCount = messages.filter(({ translation }) => !translation).length;
      console.log(`${locale}/${catalog.name}.po: ${missingCount} of ${messages.length} messages to translate`);
    }
  }
  for (const { path, json } of await buildLaunchCatalogs()) writeFileSync(path, json);
}

for (const [path, source] of buildLocaleIndexes()) writeFileSync(path, source);

const requestedLocales = process.argv.slice(2);
void updateCatalogs(requestedLocales.length > 0 ? requestedLocales : TRANSLATED_LOCALES);
