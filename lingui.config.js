/** @type {import('@lingui/conf').LinguiConfig} */
module.exports = {
  sourceLocale: 'en',
  locales: ['en'],
  catalogs: [{ path: '<rootDir>/assets/locales/{locale}/messages', include: ['app', 'components', 'hooks', 'utils'] }],
  // Macros import the instance from this module, so a language is always active before a message is translated.
  runtimeConfigModule: ['@/utils/i18n', 'i18n'],
};
