import * as v from 'valibot';

import { DATA_VERSION } from '@/constants/dataVersion';

import { migrateSavedData, versionSchema } from './migrations';
import { getRecordJson } from './recordJson';
import { savedDataSchema } from './savedDataSchema';
import type { SavedData } from './types';

/** A change to the stored shape increments this, and adds a migration and a fixture: see docs/storage.md. */
export const SAVED_DATA_FORMAT_VERSION = 2;

type ParseResult = { kind: 'parsed'; savedData: SavedData } | { kind: 'corrupt' } | { kind: 'newer' };

/** Returns the JSON of an object, given a function that returns the JSON of each value. */
function serializeObject<Value>(object: Record<string, Value>, serializeValue: (value: Value) => string): string {
  const members = Object.entries(object).map(([key, value]) => `${JSON.stringify(key)}:${serializeValue(value)}`);
  return `{${members.join(',')}}`;
}

/** Legs are nearly all of the text, so the JSON of each trip's legs is cached. */
export function serializeSavedData(savedData: SavedData): string {
  const settings = { ...savedData.settings, dataVersion: DATA_VERSION };
  const { legsByTripId } = savedData;
  return serializeObject({ formatVersion: SAVED_DATA_FORMAT_VERSION, ...savedData, settings }, (value) =>
    value === legsByTripId ? serializeObject(legsByTripId, getRecordJson) : JSON.stringify(value),
  );
}

export function parseSavedData(text: string): ParseResult {
  try {
    const json: unknown = JSON.parse(text);
    if (v.parse(versionSchema, json).formatVersion > SAVED_DATA_FORMAT_VERSION) return { kind: 'newer' };
    return { kind: 'parsed', savedData: v.parse(savedDataSchema, migrateSavedData(json)) };
  } catch {
    return { kind: 'corrupt' };
  }
}
