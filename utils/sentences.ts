import { getActiveLanguage } from './i18n';

/** Joins the sentences that are present. Chinese has no space between sentences. */
export function joinSentences(...sentences: (string | false | null | undefined)[]): string {
  return sentences.filter(Boolean).join(getActiveLanguage().script === 'han' ? '' : ' ');
}
