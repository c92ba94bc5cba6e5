/* global __dirname */
const { readdirSync } = require('node:fs');

const { formatter } = require('@lingui/format-po');

/** @type {import('@lingui/conf').LinguiConfig} */
module.exports = {
  // English stays in the code and the content, so it has no catalogue.
  sourceLocale: 'en',
  locales: readdirSync(`${__dirname}/assets/locales`, { withFileTypes: true })
    .filter((entry) => entry.isDirectory())
    .map((directory) => directory.name),
  // dev/locales/catalogs.ts adds the catalogues of the bundled content.
  catalogs: [
    {
      name: 'screens',
      path: '<rootDir>/assets/locales/{locale}/screens',
      include: ['app', 'components', 'hooks', 'utils'],
    },
  ],
  format: formatter({ lineNumbers: false }),
  orderBy: 'origin',
  // Macros import the instance from this module, so a language is always active before a message is translated.
  runtimeConfigModule: ['@/utils/i18n', 'i18n'],
};
