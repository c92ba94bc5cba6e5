import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import type { ConfigContext, ExpoConfig } from 'expo/config';
import {
  AndroidConfig,
  type ConfigPlugin,
  withAndroidColors,
  withAndroidColorsNight,
  withAndroidStyles,
} from 'expo/config-plugins';

// Adds to app.json what it has no setting for. `npm run check:native` compares these colours with the theme.
const ACCENT_COLORS = { light: '#BE3519', dark: '#FF8A6B' };

const { Colors, Styles } = AndroidConfig;

/** Android's alerts, date picker and text cursor take `colorAccent`, which is teal by default. */
const withAndroidAccent: ConfigPlugin = (config) => {
  const name = 'colorAccent';
  config = withAndroidColors(config, (mod) => {
    mod.modResults = Colors.assignColorValue(mod.modResults, { name, value: ACCENT_COLORS.light });
    return mod;
  });
  config = withAndroidColorsNight(config, (mod) => {
    mod.modResults = Colors.assignColorValue(mod.modResults, { name, value: ACCENT_COLORS.dark });
    return mod;
  });
  return withAndroidStyles(config, (mod) => {
    const parent = Styles.getAppThemeGroup();
    mod.modResults = Styles.assignStylesValue(mod.modResults, { add: true, parent, name, value: `@color/${name}` });
    return mod;
  });
};

/** Declares each directory of assets/locales as a language of the app, with its translation of iOS's permission prompts. */
function addLanguages(config: ExpoConfig, localesDirectory: string): ExpoConfig {
  const locales = readdirSync(localesDirectory, { withFileTypes: true })
    .filter((entry) => entry.isDirectory())
    .map((directory) => directory.name);

  function translatePrompts(locale: string) {
    const translations = JSON.parse(readFileSync(join(localesDirectory, locale, 'compiled/permissions.json'), 'utf8'));
    const prompts = Object.entries(config.ios?.infoPlist ?? {}).filter(([, text]) => text in translations);
    return Object.fromEntries(prompts.map(([key, text]) => [key, translations[text]]));
  }

  return {
    ...config,
    locales: Object.fromEntries(locales.map((locale) => [locale, { ios: translatePrompts(locale) }])),
    plugins: [...(config.plugins ?? []), ['expo-localization', { supportedLocales: ['en', ...locales] }]],
  };
}

export default ({ config, projectRoot }: ConfigContext) =>
  withAndroidAccent(addLanguages(config as ExpoConfig, join(projectRoot, 'assets/locales')));
