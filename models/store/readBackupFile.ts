import * as v from 'valibot';

import {
  MAX_BACKUP_FILE_BYTES,
  MAX_BACKUP_VALUE_COUNT,
  MAX_LEGS_PER_TRIP,
  MAX_STARRED_PHRASE_COUNT,
  MAX_TRIP_COUNT,
} from '@/constants/limits';
import type { PickedFile } from '@/utils/ports';

import { BACKUP_FORMAT_NAME, BACKUP_FORMAT_VERSION, toBackupCurrency } from './backupFormat';
import { backupCurrencySchema, idSchema } from './backupSchema';
import { splitDamagedCopies } from './damagedData';
import { type DamagedJson, listValidItems, parseDamagedJson, toArray, toObject } from './damagedJson';
import { migrateBackup, readFormatVersion } from './migrations';
import { recoverSavedData } from './recoverSavedData';
import { recoverTrips } from './recoverTrips';
import { SAVED_DATA_FORMAT_VERSION } from './savedDataFormat';
import type { Backup, Loss } from './types';

export interface FileRefusal {
  kind: 'file_refused';
  reason: 'unreadable' | 'too_large' | 'empty' | 'other_format' | 'damaged' | 'newer' | 'over_limits';
}

/** `losses` are the parts of the file that are invalid, and so are not in `backup`. */
interface BackupContents {
  kind: 'read';
  backup: Backup;
  losses: Loss[];
}

type ReadResult = BackupContents | FileRefusal;

/** Text that only a backup file or exported saved data holds. */
const FORMAT_MARKER = new RegExp(`"${BACKUP_FORMAT_NAME}"|"legsByTripId"|^\\{"formatVersion":\\d+,"trips"`);

function refuseFile(reason: FileRefusal['reason']): FileRefusal {
  return { kind: 'file_refused', reason };
}

/** Returns an upper bound on the values that parsing `text` allocates. */
function countJsonValues(text: string): number {
  const valueStart = /[{[,]/g;
  let count = 0;
  while (valueStart.test(text)) count++;
  return count;
}

function exceedsLimits(tripCount: number, legLists: readonly unknown[]): boolean {
  const hasTooManyLegs = legLists.some((legs) => toArray(legs).length > MAX_LEGS_PER_TRIP);
  return hasTooManyLegs || Math.max(tripCount, legLists.length) > MAX_TRIP_COUNT;
}

/** Completes `trips` to a backup with the valid parts of `phraseIds` and `currency`. */
function buildContents(
  { trips, losses }: ReturnType<typeof recoverTrips>,
  phraseIds: unknown,
  currency: unknown,
): BackupContents {
  const starredPhraseIds = listValidItems(idSchema, phraseIds).slice(0, MAX_STARRED_PHRASE_COUNT);
  const currencyResult = v.safeParse(backupCurrencySchema, currency);
  const allLosses = [...losses];
  if (!Array.isArray(phraseIds) || starredPhraseIds.length < phraseIds.length)
    allLosses.push({ kind: 'starred_phrases' });
  if (!currencyResult.success) allLosses.push({ kind: 'currency' });
  const homeCurrency = currencyResult.success ? currencyResult.output : null;
  return { kind: 'read', backup: { trips, starredPhraseIds, homeCurrency }, losses: allLosses };
}

function readBackup({ json, isTruncated }: DamagedJson): ReadResult {
  const formatVersion = readFormatVersion(json);
  if (formatVersion > BACKUP_FORMAT_VERSION) return refuseFile('newer');
  if (!Array.isArray(json.trips)) return refuseFile('damaged');
  const legLists = json.trips.map((trip) => toObject(trip).legs);
  if (exceedsLimits(json.trips.length, legLists)) return refuseFile('over_limits');

  const recovery = recoverTrips(toArray(toObject(migrateBackup({ ...json, formatVersion })).trips));
  if (isTruncated) recovery.losses.unshift({ kind: 'end_of_data' });
  return buildContents(recovery, json.starredPhraseIds, json.homeCurrency);
}

function readDamagedCopy(damagedJson: DamagedJson): ReadResult {
  const { json } = damagedJson;
  if (readFormatVersion(json) > SAVED_DATA_FORMAT_VERSION) return refuseFile('newer');
  const legLists = Object.values(toObject(json.legsByTripId));
  if (exceedsLimits(toArray(json.trips).length, legLists)) return refuseFile('over_limits');

  const { otherData, ...recovery } = recoverSavedData(damagedJson);
  return buildContents(recovery, otherData.starredPhraseIds, toBackupCurrency(otherData.settings));
}

function readDocument(text: string): ReadResult {
  const damagedJson = parseDamagedJson(text);
  if (!damagedJson) return refuseFile('damaged');
  const result =
    damagedJson.json.format === BACKUP_FORMAT_NAME ? readBackup(damagedJson) : readDamagedCopy(damagedJson);
  if (result.kind !== 'read' || result.losses.length === 0) return result;
  const { trips, starredPhraseIds, homeCurrency } = result.backup;
  return trips.length > 0 || starredPhraseIds.length > 0 || homeCurrency ? result : refuseFile('damaged');
}

/** An export of damaged data holds one document for each kept copy. */
function mergeDocuments(results: readonly ReadResult[]): ReadResult {
  const backups = results.flatMap((result) => (result.kind === 'read' ? result.backup : []));
  if (backups.length === 0) return results[0] ?? refuseFile('damaged');
  return {
    kind: 'read',
    backup: {
      trips: backups.flatMap(({ trips }) => trips),
      starredPhraseIds: [...new Set(backups.flatMap(({ starredPhraseIds }) => starredPhraseIds))],
      homeCurrency: backups.flatMap(({ homeCurrency }) => homeCurrency ?? []).at(-1) ?? null,
    },
    losses: results.flatMap((result) => (result.kind === 'read' ? result.losses : [{ kind: 'copy' }])),
  };
}

function readBackupText(text: string): ReadResult {
  if (text === '') return refuseFile('empty');
  if (!FORMAT_MARKER.test(text)) return refuseFile('other_format');
  if (countJsonValues(text) > MAX_BACKUP_VALUE_COUNT) return refuseFile('over_limits');

  const documents = splitDamagedCopies(text);
  if (documents.length > MAX_TRIP_COUNT) return refuseFile('over_limits');
  const result = mergeDocuments(documents.map(readDocument));
  if (result.kind !== 'read') return result;
  const { trips, starredPhraseIds } = result.backup;
  const isOverLimits = trips.length > MAX_TRIP_COUNT || starredPhraseIds.length > MAX_STARRED_PHRASE_COUNT;
  return isOverLimits ? refuseFile('over_limits') : result;
}

/**
 * Reads a backup file, or an export of damaged data. The file's size is checked before it is read, its number of values
 * before it is parsed, and its numbers of trips and legs before they are validated.
 */
export async function readBackupFile(file: PickedFile): Promise<ReadResult> {
  if (file.byteCount > MAX_BACKUP_FILE_BYTES) return refuseFile('too_large');
  return readBackupText((await file.readText()).trim());
}
