// Leaves only the parts of Intl that Hermes has.

const HERMES_INTL_PARTS = ['Collator', 'DateTimeFormat', 'NumberFormat', 'getCanonicalLocales'];

for (const name of Object.getOwnPropertyNames(Intl)) {
  if (!HERMES_INTL_PARTS.includes(name)) delete Intl[name];
}
