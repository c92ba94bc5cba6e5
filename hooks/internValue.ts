import { lruMemoize } from '@reduxjs/toolkit';

import { MAX_TRIP_COUNT } from '@/constants/limits';

// Each trip has its terms for the plan and for the checklist.
const parseJson = lruMemoize((json: string): unknown => JSON.parse(json), { maxSize: 2 * MAX_TRIP_COUNT });

/** Returns one object for all values with the same JSON, so that it can be the key of a cache that compares identity. */
export function internValue<Value extends object>(value: Value): Value {
  return parseJson(JSON.stringify(value)) as Value;
}
