import * as v from 'valibot';

import { DATA_VERSION } from '@/constants/dataVersion';

import { migrateSavedData, versionSchema } from './migrations';
import { savedDataSchema } from './savedDataSchema';
import type { SavedData } from './types';

/** A change to the stored shape increments this, and adds a migration and a fixture: see docs/storage.md. */
export const SAVED_DATA_FORMAT_VERSION = 2;

type ParseResult = { kind: 'parsed'; savedData: SavedData } | { kind: 'corrupt' } | { kind: 'newer' };

export function serializeSavedData(savedData: SavedData): string {
  const settings = { ...savedData.settings, dataVersion: DATA_VERSION };
  return JSON.stringify({ formatVersion: SAVED_DATA_FORMAT_VERSION, ...savedData, settings });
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
