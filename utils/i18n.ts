import './pluralRules';

import { I18n, type MessageDescriptor, type MessageOptions } from '@lingui/core';
import { compileMessage } from '@lingui/message-utils/compileMessage';

import { resolveParticles } from './koreanParticles';
import { getLanguage, type Language, LOCALES, SOURCE_LOCALE } from './languages';
import { memoizeByValue } from './lazy';
import { getNameId } from './nameId';

/** English text from assets/content, such as a note or a product's name. Display it with `translateContent`. */
export type ContentText = string;

/** A station, line, operator, train or place. Display it with `getLocalName`. */
export interface BilingualName {
  nameEn: string;
  nameJa: string;
}

type PlaceNameTranslator = (name: BilingualName, locale: string) => string | undefined;

/** ICU messages cannot select a Korean particle by the value of a placeholder. */
class ParticleAwareI18n extends I18n {
  override _(id: string | MessageDescriptor, values?: Record<string, unknown>, options?: MessageOptions): string {
    const text = typeof id === 'string' ? super._(id, values, options) : super._(id);
    return getActiveLanguage().script === 'hangul' ? resolveParticles(text) : text;
  }
}

export const i18n: I18n = new ParticleAwareI18n({
  locale: SOURCE_LOCALE,
  messages: Object.fromEntries(LOCALES.map((locale) => [locale, {}])),
});

const ICU_SYNTAX_PATTERN = /[{}']/;

// English has no catalogue, so messages are compiled on first use instead of at build time. Most are plain text.
i18n.setMessagesCompiler(
  memoizeByValue((message: string) => (ICU_SYNTAX_PATTERN.test(message) ? compileMessage(message) : [message])),
);

export function getActiveLanguage(): Language {
  return getLanguage(i18n.locale);
}

/** A content text is its own message id. `values` fill its `{slots}`. */
export function translateContent(text: ContentText, values?: Record<string, string>): string {
  return i18n._(/* lingui-extract-ignore */ text, values);
}

let translatePlaceName: PlaceNameTranslator | undefined;

/** The rules for place names read bundled content, so they are injected when the engine loads. */
export function setPlaceNameTranslator(translator: PlaceNameTranslator): void {
  translatePlaceName = translator;
}

/** Returns the name in the reader's language, or the English name if there is no translation. */
export function getLocalName(name: BilingualName): string {
  if (i18n.locale === SOURCE_LOCALE) return name.nameEn;
  const catalogName = i18n.messages[getNameId(name)];
  return typeof catalogName === 'string' ? catalogName : (translatePlaceName?.(name, i18n.locale) ?? name.nameEn);
}
