import * as v from 'valibot';

import { searchKit } from '@/models/content/survival';

const questionSchema = v.object({ query: v.string(), language: v.optional(v.picklist(['en']), 'en') });

/** Lists the matches in the order of the kit's screen. A sign's id is its Japanese text. */
export function answerHelp(question: unknown) {
  const { entries = [], signs = [] } = searchKit(v.parse(questionSchema, question).query) ?? {};
  return { results: [...entries.map(({ id }) => ({ id })), ...signs.map(({ ja }) => ({ id: ja }))] };
}
