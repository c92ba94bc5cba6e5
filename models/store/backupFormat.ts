import * as v from 'valibot';

import type { Trip } from '@/models/trips/records';

import { legDraftSchema, tripFieldsSchema } from './savedDataSchema';
import { selectLegs } from './selectors';
import type { Backup, BackupTrip, SavedData, Settings } from './types';

export const BACKUP_FORMAT_NAME = 'tabifare-backup';

/** A change to the file's shape increments this, and adds a migration and a fixture: see docs/storage.md. */
export const BACKUP_FORMAT_VERSION = 2;

/** Returns the trip and its legs without ids or timestamps, which an import assigns again. */
export function toBackupTrip(savedData: SavedData, trip: Trip): BackupTrip {
  const legs = selectLegs(savedData, trip.id).map((leg) => v.parse(legDraftSchema, leg));
  return { ...v.parse(tripFieldsSchema, trip), legs };
}

export function toBackupCurrency({ homeCurrency: code, rateToYen }: Settings): Backup['homeCurrency'] {
  return code && rateToYen ? { code, rateToYen } : null;
}

export function serializeBackup(savedData: SavedData): string {
  const backup: Backup = {
    trips: savedData.trips.map((trip) => toBackupTrip(savedData, trip)),
    starredPhraseIds: savedData.starredPhraseIds,
    homeCurrency: toBackupCurrency(savedData.settings),
  };
  return JSON.stringify({ format: BACKUP_FORMAT_NAME, formatVersion: BACKUP_FORMAT_VERSION, ...backup }, null, 2);
}
