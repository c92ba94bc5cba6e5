import './pluralRules';

import { setupI18n } from '@lingui/core';
import { compileMessage } from '@lingui/message-utils/compileMessage';

import { memoizeByValue } from './lazy';

/** English text from assets/content, such as a note or a product's name. Display it with `translateContent`. */
export type ContentText = string;

/** A station, line, operator, train or place. Display it with `getLocalName`. */
export interface BilingualName {
  nameEn: string;
  nameJa: string;
}

export const i18n = setupI18n({ locale: 'en', messages: { en: {} } });

// English has no catalogue: its messages are compiled from their source text on first use.
i18n.setMessagesCompiler(memoizeByValue((message: string) => compileMessage(message)));

/** A content text is its own message id. `values` fill its `{slots}`. */
export function translateContent(text: ContentText, values?: Record<string, string>): string {
  return i18n._(/* lingui-extract-ignore */ text, values);
}

/** Returns the name in the reader's language. */
export function getLocalName({ nameEn }: BilingualName): string {
  return nameEn;
}

/** Neither name alone is unique: Sakura is a train and a station, and 大山 is Daisen and Oyama. */
export function getNameId({ nameEn, nameJa }: BilingualName): string {
  return `${nameEn} / ${nameJa}`;
}
