import type { Locale as DateLocale } from 'date-fns';

import translatedLocales from '@/assets/locales';

import { i18n } from './i18n';
import { SOURCE_LOCALE } from './languages';
import { memoizeByValue } from './lazy';
import { createLazyModule, type LazyModule } from './lazyModule';

/** `launch` is the first screen's part of `screens`. `rail` loads with the engine, and `kit` with the survival kit. */
export type CatalogName = 'launch' | 'screens' | 'rail' | 'kit';

/** What loads with a catalogue, besides its messages. */
interface CatalogResources {
  dateLocale?: DateLocale;
  /** The contents of search.json. */
  kitSearch?: object;
}

export const CATALOG_NAMES: readonly CatalogName[] = ['launch', 'screens', 'rail', 'kit'];

const NO_RESOURCES: CatalogResources = {};
const NO_RESOURCES_PROMISE = Promise.resolve(NO_RESOURCES);

/** English is in the code and the content, so it has nothing to load. */
const SOURCE_CATALOG: LazyModule<CatalogResources> = { load: () => NO_RESOURCES_PROMISE, read: () => NO_RESOURCES };

const getCatalogs = memoizeByValue((locale: string): Record<CatalogName, LazyModule<CatalogResources>> => {
  const files = translatedLocales[locale as keyof typeof translatedLocales];
  const addMessages = ({ default: messages }: { default: Record<string, string> }) => i18n.load(locale, messages);
  return {
    launch: createLazyModule(async () => {
      const [dateLocale] = await Promise.all([files.importDateLocale(), files.importLaunch().then(addMessages)]);
      return { dateLocale };
    }),
    screens: createLazyModule(async () => {
      addMessages(await files.importScreens());
      return NO_RESOURCES;
    }),
    rail: createLazyModule(async () => {
      addMessages(await files.importRail());
      return NO_RESOURCES;
    }),
    kit: createLazyModule(async () => {
      const [search] = await Promise.all([files.importSearch(), files.importKit().then(addMessages)]);
      return { kitSearch: search.default };
    }),
  };
});

/** Loading a catalogue adds its messages to `i18n`. */
export function getCatalog(name: CatalogName, locale = i18n.locale): LazyModule<CatalogResources> {
  return locale === SOURCE_LOCALE ? SOURCE_CATALOG : getCatalogs(locale)[name];
}

export async function loadCatalogs(locale: string, names = CATALOG_NAMES): Promise<void> {
  await Promise.all(names.map((name) => getCatalog(name, locale).load()));
}
