/** Zero-width characters, direction marks, and the marks that turn a digit or a symbol into an emoji. */
const INVISIBLE_CHARACTER = /[\u00ad\u200b-\u200f\u202a-\u202e\u2060\ufeff]|\ufe0e|\ufe0f|\u20e3/g;
const LINE_BREAK = /\r\n?|[\v\f\u0085\u2028\u2029]/g;
const WIDE_SPACE = /[\u00a0\u2000-\u200a\u202f\u3000]/g;

const URL = /https?:\/\/[^\s),|]+/g;
const STRUCK_OUT_TEXT = /~~[^~\n]{1,200}~~/g;
const HTML_LINE_BREAK = /<br ?\/?>/gi;

const CLOCK = String.raw`(?:(?:오전|오후|上午|下午) ?)?\d\d?:\d\d(?::\d\d)?(?: ?[ap]m)?`;
const NUMERIC_DATE = String.raw`\d{1,4}[/.-]\d\d?(?:[/.-]\d{1,4})?`;
const SENDER = String.raw`[^:：\n]{1,24}[:：](?!\d)`;

/** The time and sender that WhatsApp and KakaoTalk put before a copied message. Its date is not a travel date. */
const MESSAGE_HEADER = new RegExp(
  [
    String.raw`^\[(?:${NUMERIC_DATE},? )?${CLOCK}(?:, ${NUMERIC_DATE})?\] ?(?:${SENDER})?`,
    String.raw`^${NUMERIC_DATE}, ${CLOCK} - ${SENDER}`,
    String.raw`^\[[^\]\n]{1,24}\] \[${CLOCK}\]`,
    String.raw`^\d{4}[년.] \d\d?[월.] \d\d?[일.] ${CLOCK}, ${SENDER}`,
  ].join('|'),
  'gim',
);

/** Removes what the writer did not write, or struck out. */
export function cleanText(text: string): string {
  return text
    .normalize('NFC')
    .replace(INVISIBLE_CHARACTER, '')
    .replace(LINE_BREAK, '\n')
    .replace(WIDE_SPACE, ' ')
    .replace(URL, '')
    .replace(STRUCK_OUT_TEXT, '')
    .replace(HTML_LINE_BREAK, ' • ')
    .replace(MESSAGE_HEADER, '');
}
