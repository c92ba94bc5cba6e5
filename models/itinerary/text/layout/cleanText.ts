/** Zero-width characters, direction marks, and the marks that turn a digit or a symbol into an emoji. */
const INVISIBLE_CHARACTER = /[\u00ad\u200b-\u200f\u202a-\u202e\u2060\ufeff]|\ufe0e|\ufe0f|\u20e3/g;
const LINE_BREAK = /\r\n?|[\v\f\u0085\u2028\u2029]/g;
const WIDE_SPACE = /[\u00a0\u2000-\u200a\u202f\u3000]/g;

const URL = /https?:\/\/[^\s),|]+/g;
const STRUCK_OUT_TEXT = /~~[^~\n]{1,200}~~/g;
const HTML_LINE_BREAK = /<br ?\/?>/gi;
/** No line ends in one of these words, unless a page's margin has wrapped it. */
const WRAPPED_LINE_END = /([a-z] (?:to|the|an?|of|and|or|from|than|with|for|via|your)) ?\n(?=[A-Za-z])/g;

export const hasLetterOrDigit = (text: string) => /[\p{L}\p{N}]/u.test(text);

/** Removes what the writer did not write, or struck out. */
export function cleanText(text: string): string {
  return text
    .normalize('NFC')
    .replace(INVISIBLE_CHARACTER, '')
    .replace(LINE_BREAK, '\n')
    .replace(WIDE_SPACE, ' ')
    .replace(WRAPPED_LINE_END, '$1 ')
    .replace(URL, '')
    .replace(STRUCK_OUT_TEXT, '')
    .replace(HTML_LINE_BREAK, ' • ');
}
