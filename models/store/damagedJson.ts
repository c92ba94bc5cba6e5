import * as v from 'valibot';

/** A string, a punctuation mark, a number or a literal. It is sticky, so matching ends at the first other character. */
const JSON_TOKEN = /\s*("[^"\\\0-\x1F]*(?:\\.[^"\\\0-\x1F]*)*"|[{}[\],:]|[-+.\deE]+|true|false|null)/gy;

/** Cuts `text` after its last complete value, and returns it with the brackets that are still open there. */
function cutAfterLastValue(text: string): { completeText: string; closingBrackets: string } {
  const closingBrackets: string[] = [];
  let cut = { index: 0, depth: 0 };
  for (const { 0: match, 1: token, index } of text.matchAll(JSON_TOKEN)) {
    if (token === '{') closingBrackets.push('}');
    if (token === '[') closingBrackets.push(']');
    if (token === ',') cut = { index, depth: closingBrackets.length };
    if (token === '}' || token === ']') {
      closingBrackets.pop();
      cut = { index: index + match.length, depth: closingBrackets.length };
    }
  }
  return {
    completeText: text.slice(0, cut.index),
    closingBrackets: closingBrackets.slice(0, cut.depth).reverse().join(''),
  };
}

export interface DamagedJson {
  json: Record<string, unknown>;
  isTruncated: boolean;
}

/** Parses a JSON object up to where it is cut off or garbled. Returns null if that part has a syntax error. */
export function parseDamagedJson(text: string): DamagedJson | null {
  const { completeText, closingBrackets } = cutAfterLastValue(text);
  try {
    return { json: toObject(JSON.parse(completeText + closingBrackets)), isTruncated: closingBrackets !== '' };
  } catch {
    return null;
  }
}

export function toObject(value: unknown): Record<string, unknown> {
  return typeof value === 'object' && value !== null ? (value as Record<string, unknown>) : {};
}

export function toArray(value: unknown): unknown[] {
  return Array.isArray(value) ? value : [];
}

export function listValidItems<Item>(itemSchema: v.GenericSchema<Item>, value: unknown): Item[] {
  return toArray(value).filter((item) => v.is(itemSchema, item));
}

/** Returns the fields of `value` that are present and match their schema in `fieldSchemas`. */
export function pickValidFields(fieldSchemas: v.ObjectEntries, value: unknown): Record<string, unknown> {
  const fields = toObject(value);
  const validKeys = Object.entries(fieldSchemas).filter(([key, schema]) => key in fields && v.is(schema, fields[key]));
  return Object.fromEntries(validKeys.map(([key]) => [key, fields[key]]));
}
