/** Compares stored values. They pass through one schema, so equal objects list their keys in the same order. */
export function isSameValue(first: unknown, second: unknown): boolean {
  return first === second || JSON.stringify(first) === JSON.stringify(second);
}

/** Returns the fields whose values differ, with their values in `newRecord`. A removed field is undefined. */
export function getChanges<Fields extends object>(oldRecord: Fields, newRecord: Fields): Partial<Fields> {
  const changes: Partial<Fields> = {};
  for (const key in { ...oldRecord, ...newRecord }) {
    if (!isSameValue(oldRecord[key], newRecord[key])) changes[key] = newRecord[key];
  }
  return changes;
}
