type TypedNumber = { kind: 'number'; value: number } | { kind: 'ambiguous'; values: number[] } | { kind: 'invalid' };

const YEN_UNIT = /^(jpy|jp¥|¥)|(jpy|yen|円|¥|엔|日[圓元])$/gi;

/** An integer part in groups of three, then an optional fraction after a different separator: "1.200,50". */
const GROUPED_NUMBER = /^(-?[1-9]\d{0,2}([,. '’])\d{3}(?:\2\d{3})*)(?:(?!\2)[.,](\d*))?$/;
const UNGROUPED_NUMBER = /^-?(\d+[.,]?\d*|[.,]\d+)$/;

function parseGroupedNumber(text: string): number | null {
  const match = GROUPED_NUMBER.exec(text);
  if (!match) return null;
  const [, integerPart = '', groupSeparator = '', fraction = ''] = match;
  return Number(`${integerPart.replaceAll(groupSeparator, '')}.${fraction}`);
}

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
  const groupedValue = parseGroupedNumber(numberText);
  const ungroupedValue = UNGROUPED_NUMBER.test(numberText) ? Number(numberText.replace(',', '.')) : null;

  if (expectedType === 'decimal' && groupedValue !== null && ungroupedValue !== null && numberText.includes(',')) {
    return { kind: 'ambiguous', values: [ungroupedValue, groupedValue] };
  }
  const value = expectedType === 'integer' ? (groupedValue ?? ungroupedValue) : (ungroupedValue ?? groupedValue);
  return value === null ? { kind: 'invalid' } : { kind: 'number', value };
}
