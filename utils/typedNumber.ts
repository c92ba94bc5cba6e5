type TypedNumber = { kind: 'number'; value: number } | { kind: 'ambiguous' } | { kind: 'invalid' };

const YEN_UNIT = /^(jpy|jp¥|¥)|(jpy|yen|円|¥)$/gi;

/** An integer part in groups of three, then an optional fraction after a different separator: "1.200,50". */
const GROUPED_NUMBER = /^(-?[1-9]\d{0,2}([,. '’])\d{3}(?:\2\d{3})*)(?:(?!\2)[.,](\d*))?$/;
const UNGROUPED_NUMBER = /^-?(\d+[.,]?\d*|[.,]\d+)$/;

/**
 * Parses a number as people type it: with full-width digits, a yen sign, digit grouping or a decimal comma.
 *
 * "1,200" and "1.200" can each mean 1200 or 1.2. When `expectedType` is `integer`, both are 1200. When it is `decimal`,
 * a point is the decimal separator, as everywhere in the app, and a comma is ambiguous.
 */
export function parseTypedNumber(text: string, expectedType: 'integer' | 'decimal'): TypedNumber {
  const numberText = text
    .normalize('NFKC')
    .replaceAll('。', '.')
    .replaceAll('、', ',')
    .replace('−', '-')
    .trim()
    .replace(YEN_UNIT, '')
    .trim();
  const groupedMatch = GROUPED_NUMBER.exec(numberText);
  const isUngrouped = UNGROUPED_NUMBER.test(numberText);

  if (groupedMatch && (!isUngrouped || expectedType === 'integer')) {
    const [, integerPart = '', groupSeparator = '', fraction = ''] = groupedMatch;
    return { kind: 'number', value: Number(`${integerPart.replaceAll(groupSeparator, '')}.${fraction}`) };
  }
  if (groupedMatch && numberText.includes(',')) return { kind: 'ambiguous' };
  return isUngrouped ? { kind: 'number', value: Number(numberText.replace(',', '.')) } : { kind: 'invalid' };
}
