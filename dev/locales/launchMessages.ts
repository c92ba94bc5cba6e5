import { build, type Plugin } from 'esbuild';

import { compileCatalog, listCatalogs, TRANSLATED_LOCALES } from './catalogs';

const skipDynamicImports: Plugin = {
  name: 'skip-dynamic-imports',
  setup: ({ onResolve }) =>
    onResolve({ filter: /./ }, ({ kind }) => (kind === 'dynamic-import' ? { external: true } : null)),
};

/** Lists the source files that the entry point and the routes import statically. */
async function listLaunchSourcePaths(): Promise<string[]> {
  const { metafile } = await build({
    entryPoints: ['index.tsx', 'app/**/*.tsx'],
    bundle: true,
    packages: 'external',
    loader: { '.ttf': 'empty' },
    plugins: [skipDynamicImports],
    metafile: true,
    outdir: 'dist',
    write: false,
  });
  return Object.keys(metafile.inputs);
}

/** Returns the path and JSON of each `launch` catalogue: the messages of `screens` that the start-up script holds. */
export async function buildLaunchCatalogs(): Promise<{ path: string; json: string }[]> {
  const screensCatalog = (await listCatalogs()).find(({ name }) => name === 'screens')!;
  const messages = await screensCatalog.collect({ files: await listLaunchSourcePaths() });
  if (!messages) throw new Error('Extraction failed for the catalogue launch');
  return Promise.all(
    TRANSLATED_LOCALES.map(async (locale) => ({
      path: `assets/locales/${locale}/compiled/launch.json`,
      json: await compileCatalog(screensCatalog, locale, Object.keys(messages)),
    })),
  );
}
