// Hermes has no Intl.PluralRules, which Lingui's plurals need.
import 'intl-pluralrules';
