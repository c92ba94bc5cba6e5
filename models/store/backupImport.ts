import type { Store } from '@reduxjs/toolkit';

import { groupBy } from '@/utils/collections';
import { createCopyName, removeCopySuffix } from '@/utils/copyNames';

import { type Backup, type BackupTrip, toBackupTrip } from './backupFormat';
import { checkLimits } from './checkLimits';
import { settingsChanged } from './settingsSlice';
import { phrasesStarred } from './starredPhrasesSlice';
import { createTripRecord, type RecordServices } from './tripRecords';
import { tripsAdded } from './tripsSlice';
import type { EditResult, RootState, SavedData } from './types';

/** What a backup holds that the store does not. An import only ever adds. */
export interface ImportPreview {
  /** A trip whose name is taken by a different trip is renamed as a copy. */
  newTrips: BackupTrip[];
  existingTripCount: number;
  newPhraseIds: string[];
  /** Null if the backup has none, or if the store already has one. */
  newHomeCurrency: Backup['homeCurrency'];
}

interface TripLists {
  storedTrips: BackupTrip[];
  importedTrips: BackupTrip[];
}

/** Removes each pair of a stored and an imported trip that have the same legs, settings and normalized name. */
function removeMatchingPairs(
  { storedTrips, importedTrips }: TripLists,
  normalizeName: (name: string) => string,
): TripLists {
  const getKey = (trip: BackupTrip) => JSON.stringify({ ...trip, name: normalizeName(trip.name) });
  const storedTripsByKey = groupBy(storedTrips, getKey);
  const unmatchedTrips: BackupTrip[] = [];
  for (const trip of importedTrips) {
    const matchingTrip = storedTripsByKey.get(getKey(trip))?.pop();
    if (!matchingTrip) unmatchedTrips.push(trip);
  }
  return { storedTrips: [...storedTripsByKey.values()].flat(), importedTrips: unmatchedTrips };
}

function listNewTrips(savedData: SavedData, importedTrips: BackupTrip[]): BackupTrip[] {
  const storedTrips = savedData.trips.map((trip) => toBackupTrip(savedData, trip));
  const differingTrips = removeMatchingPairs({ storedTrips, importedTrips }, (name) => name);
  // An earlier import of the same file may have stored a trip under a copy name.
  const newTrips = removeMatchingPairs(differingTrips, removeCopySuffix).importedTrips;

  const storedNames = new Set(storedTrips.map(({ name }) => name));
  const usedNames = new Set([...storedNames, ...newTrips.map(({ name }) => name)]);
  return newTrips.map((trip) => {
    const name = storedNames.has(trip.name) ? createCopyName(trip.name, usedNames) : trip.name;
    usedNames.add(name);
    return { ...trip, name };
  });
}

export function previewImport(savedData: SavedData, backup: Backup): ImportPreview {
  const newTrips = listNewTrips(savedData, backup.trips);
  return {
    newTrips,
    existingTripCount: backup.trips.length - newTrips.length,
    newPhraseIds: backup.starredPhraseIds.filter((phraseId) => !savedData.starredPhraseIds.includes(phraseId)),
    newHomeCurrency: savedData.settings.homeCurrency === null ? backup.homeCurrency : null,
  };
}

/** Adds everything in `preview`, or nothing if its trips would exceed a limit. */
export function applyImport(store: Store<RootState>, preview: ImportPreview, services: RecordServices): EditResult {
  const records = preview.newTrips.map(({ legs, ...fields }) => createTripRecord(fields, legs, services));
  const refusal = checkLimits(store.getState().savedData, records);
  if (refusal) return refusal;

  store.dispatch(tripsAdded(records));
  store.dispatch(phrasesStarred(preview.newPhraseIds));
  if (preview.newHomeCurrency) {
    const { code: homeCurrency, rateToYen } = preview.newHomeCurrency;
    store.dispatch(settingsChanged({ homeCurrency, rateToYen }));
  }
  return { kind: 'done' };
}
