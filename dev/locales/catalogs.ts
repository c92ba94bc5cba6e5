import { getCatalogs } from '@lingui/cli/api';
import { getConfig } from '@lingui/conf';

import { contentExtractor, permissionExtractor } from './extractors';

type Catalog = Awaited<ReturnType<typeof getCatalogs>>[number];

const config = getConfig();

/** The directories of assets/locales. */
export const TRANSLATED_LOCALES = config.locales;

const CONTENT_CATALOGS = [
  { name: 'rail', include: ['assets/content'], exclude: ['**/survival/**'] },
  { name: 'kit', include: ['assets/content/survival'] },
  { name: 'permissions', include: ['app.json'] },
];

export async function listCatalogs(): Promise<Catalog[]> {
  const contentCatalogs = await getCatalogs({
    ...config,
    catalogs: CONTENT_CATALOGS.map((catalog) => ({ ...catalog, path: `assets/locales/{locale}/${catalog.name}` })),
    extractors: [contentExtractor, permissionExtractor],
  });
  return [...(await getCatalogs(config)), ...contentCatalogs];
}

export function getCompiledPath(catalog: Catalog, locale: string): string {
  return `assets/locales/${locale}/compiled/${catalog.name}.json`;
}

/**
 * Returns the JSON that the app loads: translations by message id. A message without one is omitted. `ids`
 * restricts it to those messages.
 */
export async function compileCatalog(catalog: Catalog, locale: string, ids?: readonly string[]): Promise<string> {
  const translations = Object.entries(await catalog.read(locale))
    .filter(([id, { translation }]) => translation && (ids?.includes(id) ?? true))
    .map(([id, { translation }]) => [id, translation]);
  return `${JSON.stringify(Object.fromEntries(translations), null, 2)}\n`;
}
