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

export default ({ config }: ConfigContext) => withAndroidAccent(config as ExpoConfig);
