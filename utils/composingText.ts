/** Removes Zhuyin letters and tone marks, which a Taiwanese keyboard shows in the field until a character is picked. */
export function removeZhuyin(text: string): string {
  return text.replace(/[\u3105-\u312f\u02c7\u02c9-\u02cb\u02d9]/g, '');
}

/** Removes the lower-case letters after the last Han character, which a pinyin keyboard has not converted yet. */
export function removeTrailingPinyin(text: string): string {
  return text.replace(/([\u4e00-\u9fff])[a-z][a-z'\s]*$/, '$1');
}
