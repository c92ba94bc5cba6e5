import * as v from 'valibot';

import { MAX_BACKUP_FILE_BYTES, MAX_OWN_FARE_YEN, MAX_TRIP_COUNT } from '@/constants/limits';
import type { Trip } from '@/models/trips/types';
import type { PickedFile } from '@/utils/ports';

import { currencyCodeSchema, rateToYenSchema, tripInputSchema } from './inputSchemas';
import { migrateBackup } from './migrations';
import { isoDateSchema, legDraftSchema, tripFieldsSchema } from './savedDataSchema';
import { selectLegs } from './selectors';
import type { SavedData } from './types';

type Refusal = { kind: 'refused'; message: string };

const FORMAT_NAME = 'tabifare-backup';

/** A change to the file's shape increments this, and adds a migration and a fixture: see docs/storage.md. */
const FORMAT_VERSION = 2;

const REFUSAL_MESSAGES = {
  tooLarge: `This file is too large to be a Tabifare backup, which is under ${MAX_BACKUP_FILE_BYTES / 1_000_000} MB.`,
  empty: 'This file is empty. Export the backup again.',
  otherFormat: 'This file is not a Tabifare backup. Look for a file whose name begins with “tabifare-backup”.',
  truncated: 'This backup is cut off or damaged. Copy the file over again, or export a new one.',
  newer: 'This backup was made by a newer version of Tabifare. Update the app, then import it again.',
};

/** Wider than the travel dates of any release, so that past trips import, but it rejects a mistyped century. */
const dateSchema = v.pipe(isoDateSchema, v.minValue('2010-01-01'), v.maxValue('2059-12-31'));

const backupLegSchema = v.pipe(
  legDraftSchema,
  v.check((leg) => v.is(dateSchema, leg.date)),
  v.check((leg) => leg.kind === 'route' || Math.max(leg.fareYen ?? 0, leg.childFareYen ?? 0) <= MAX_OWN_FARE_YEN),
);

const backupTripSchema = v.object({
  ...tripInputSchema.entries,
  startDate: dateSchema,
  passStartDate: v.nullable(dateSchema),
  legs: v.array(backupLegSchema),
});

const backupSchema = v.object({
  formatVersion: v.literal(FORMAT_VERSION),
  trips: v.pipe(v.array(backupTripSchema), v.maxLength(MAX_TRIP_COUNT)),
  starredPhraseIds: v.pipe(v.array(v.pipe(v.string(), v.maxLength(100))), v.maxLength(1000)),
  homeCurrency: v.nullable(v.object({ code: currencyCodeSchema, rateToYen: rateToYenSchema })),
});

export type Backup = v.InferOutput<typeof backupSchema>;
export type BackupTrip = Backup['trips'][number];

type ReadResult = { kind: 'read'; backup: Backup } | Refusal;

/** Returns the trip and its legs without ids or timestamps, which an import assigns again. */
export function toBackupTrip(savedData: SavedData, trip: Trip): BackupTrip {
  const legs = selectLegs(savedData, trip.id).map((leg) => v.parse(legDraftSchema, leg));
  return { ...v.parse(tripFieldsSchema, trip), legs };
}

export function serializeBackup(savedData: SavedData): string {
  const { homeCurrency: code, rateToYen } = savedData.settings;
  const backup: Backup = {
    formatVersion: FORMAT_VERSION,
    trips: savedData.trips.map((trip) => toBackupTrip(savedData, trip)),
    starredPhraseIds: savedData.starredPhraseIds,
    homeCurrency: code && rateToYen ? { code, rateToYen } : null,
  };
  return JSON.stringify({ format: FORMAT_NAME, ...backup }, null, 2);
}

function refuseFile(cause: keyof typeof REFUSAL_MESSAGES): Refusal {
  return { kind: 'refused', message: REFUSAL_MESSAGES[cause] };
}

/** Describes a validation issue's path, such as `['trips', 0, 'legs', 2, 'date']`, for the user. */
function describeIssuePath([field, tripIndex, , legIndex]: readonly unknown[]): string {
  if (field === 'starredPhraseIds') return 'its starred phrases';
  if (field === 'homeCurrency') return 'its currency';
  if (field === 'formatVersion') return 'its version number';
  if (typeof tripIndex !== 'number') return 'its list of trips';
  return typeof legIndex === 'number' ? `leg ${legIndex + 1} of trip ${tripIndex + 1}` : `trip ${tripIndex + 1}`;
}

function parseBackup(text: string): ReadResult {
  if (text === '') return refuseFile('empty');
  let json;
  try {
    json = JSON.parse(text);
  } catch {
    return refuseFile(text.includes(`"${FORMAT_NAME}"`) ? 'truncated' : 'otherFormat');
  }
  if (json?.format !== FORMAT_NAME) return refuseFile('otherFormat');
  if (json.formatVersion > FORMAT_VERSION) return refuseFile('newer');

  const result = v.safeParse(backupSchema, migrateBackup(json), { abortEarly: true });
  if (result.success) return { kind: 'read', backup: result.output };
  const invalidPart = describeIssuePath(result.issues[0].path?.map(({ key }) => key) ?? []);
  return { kind: 'refused', message: `This backup is damaged: ${invalidPart} could not be read. Export a new one.` };
}

/** Checks the size before reading, so that a large file is never loaded. */
export async function readBackupFile(file: PickedFile): Promise<ReadResult> {
  if (file.byteCount > MAX_BACKUP_FILE_BYTES) return refuseFile('tooLarge');
  return parseBackup((await file.readText()).trim());
}
