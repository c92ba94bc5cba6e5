import type { Store } from '@reduxjs/toolkit';

import { groupBy } from '@/utils/collections';
import { countDaysBetween } from '@/utils/dates';
import { createCopyName, isCopyName } from '@/utils/tripNames';

import { toBackupTrip } from './backupFormat';
import { checkLimits } from './checkLimits';
import { settingsChanged } from './settingsSlice';
import { phrasesStarred } from './starredPhrasesSlice';
import { createTripRecord, type RecordServices } from './tripRecords';
import { tripsAdded } from './tripsSlice';
import type { Backup, BackupTrip, EditResult, RootState, SavedData } from './types';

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

/** Equal for two trips that would be stored with the same legs and settings, whatever their names. */
function getContentKey({ name, legs, ...fields }: BackupTrip): string {
  const sortedLegs = [...legs].sort((first, second) => countDaysBetween(second.date, first.date));
  return JSON.stringify([fields, sortedLegs]);
}

/** Removes each pair of a stored and an imported trip that have the same content and matching names. */
function removeMatchingPairs(
  { storedTrips, importedTrips }: TripLists,
  isMatchingName: (storedName: string, importedName: string) => boolean,
): TripLists {
  const storedTripsByKey = groupBy(storedTrips, getContentKey);
  const unmatchedTrips: BackupTrip[] = [];
  for (const trip of importedTrips) {
    const candidates = storedTripsByKey.get(getContentKey(trip)) ?? [];
    const matchIndex = candidates.findIndex(({ name }) => isMatchingName(name, trip.name));
    if (matchIndex === -1) unmatchedTrips.push(trip);
    else candidates.splice(matchIndex, 1);
  }
  return { storedTrips: [...storedTripsByKey.values()].flat(), importedTrips: unmatchedTrips };
}

function listNewTrips(savedData: SavedData, importedTrips: BackupTrip[]): BackupTrip[] {
  const storedTrips = savedData.trips.map((trip) => toBackupTrip(savedData, trip));
  const differingTrips = removeMatchingPairs({ storedTrips, importedTrips }, (first, second) => first === second);
  // An earlier import of the same file may have stored a trip under a copy name.
  const newTrips = removeMatchingPairs(differingTrips, isCopyName).importedTrips;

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
    store.dispatch(settingsChanged({ homeCurrency, rateToYen, showsHomeCurrency: true }));
  }
  return { kind: 'done' };
}
