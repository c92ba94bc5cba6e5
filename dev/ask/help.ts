import * as v from 'valibot';

import { searchKit } from '@/models/content/survival';
import { i18n } from '@/utils/i18n';
import { LOCALES, SOURCE_LOCALE } from '@/utils/languages';
import { loadCatalogs } from '@/utils/translations';

const questionSchema = v.object({ query: v.string(), language: v.optional(v.picklist(LOCALES), SOURCE_LOCALE) });

/** Must resolve before a question in a language other than English. */
export async function loadHelpLanguages(): Promise<void> {
  await Promise.all(LOCALES.map((locale) => loadCatalogs(locale, ['kit'])));
}

/** Lists the matches in the order of the kit's screen. A sign's id is its Japanese text. */
export function answerHelp(question: unknown) {
  const { query, language } = v.parse(questionSchema, question);
  i18n.activate(language);
  try {
    const { entries = [], signs = [] } = searchKit(query) ?? {};
    return { results: [...entries.map(({ id }) => ({ id })), ...signs.map(({ ja }) => ({ id: ja }))] };
  } finally {
    i18n.activate(SOURCE_LOCALE);
  }
}
