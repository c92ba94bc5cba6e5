import * as v from 'valibot';

import { type DamagedJson, listValidItems, parseDamagedJson, pickValidFields, toArray, toObject } from './damagedJson';
import { migrateSavedData, readFormatVersion } from './migrations';
import { recoverTrips } from './recoverTrips';
import { createEmptySavedData, reduceSavedData } from './savedDataReducer';
import { savedDataFields } from './savedDataSchema';
import { createTripRecord, type RecordServices } from './tripRecords';
import { tripsAdded } from './tripsSlice';
import type { BackupTrip, Loss, SavedData } from './types';

/** The valid parts of damaged saved data. */
interface Recovery {
  trips: BackupTrip[];
  otherData: Omit<SavedData, 'trips' | 'legsByTripId'>;
  losses: Loss[];
}

const LOSS_KINDS_BY_FIELD = [
  ['starredPhraseIds', 'starred_phrases'],
  ['guideProgress', 'guide_progress'],
  ['settings', 'settings'],
  ['recentPairs', 'recent_pairs'],
] as const;

/**
 * Returns the trips, each with its `legs`. A trip's id is stored in the trip, as the key of its list and in each leg,
 * so any one of them can be damaged. A list that matches no trip becomes a trip of its own.
 */
function attachLegLists(tripValues: unknown, legsByTripId: unknown): object[] {
  const trips = toArray(tripValues).map(toObject);
  const listsByKey = new Map(Object.entries(toObject(legsByTripId)));
  const tripIds = new Set(trips.map(({ id }) => id));
  const unmatchedLists = new Set([...listsByKey].filter(([key]) => !tripIds.has(key)).map(([, legs]) => legs));
  const unmatchedTripCount = trips.filter(({ id }) => !listsByKey.has(id as string)).length;
  const isOnlyPair = unmatchedTripCount === 1 && unmatchedLists.size === 1;

  function takeUnmatchedList(tripId: unknown): unknown {
    const namesTrip = (legs: unknown) => toArray(legs).some((leg) => toObject(leg).tripId === tripId);
    const list = [...unmatchedLists].find((legs) => isOnlyPair || namesTrip(legs));
    unmatchedLists.delete(list);
    return list;
  }

  const tripsWithLegs = trips.map((trip) => ({
    ...trip,
    legs: listsByKey.get(trip.id as string) ?? takeUnmatchedList(trip.id),
  }));
  const remainingLists = [...unmatchedLists].filter((legs) => toArray(legs).length > 0);
  return [...tripsWithLegs, ...remainingLists.map((legs) => ({ legs }))];
}

function recoverOtherData(data: Record<string, unknown>): Recovery['otherData'] {
  const { starredPhraseIds, guideProgress, settings, recentPairs } = savedDataFields;
  const progressEntries = Object.entries(toObject(data.guideProgress));
  return {
    starredPhraseIds: listValidItems(starredPhraseIds.item, data.starredPhraseIds),
    guideProgress: Object.fromEntries(
      progressEntries.map(([guideId, stepIndexes]) => [guideId, listValidItems(guideProgress.value.item, stepIndexes)]),
    ),
    settings: v.parse(settings, {
      ...createEmptySavedData().settings,
      ...pickValidFields(settings.entries, data.settings),
    }),
    recentPairs: listValidItems(recentPairs.item, data.recentPairs),
    wasLocationAsked: data.wasLocationAsked === true,
  };
}

export function recoverSavedData({ json, isTruncated }: DamagedJson): Recovery {
  const data = toObject(
    migrateSavedData({ ...json, formatVersion: readFormatVersion(json), trips: toArray(json.trips) }),
  );
  const { trips, losses } = recoverTrips(attachLegLists(data.trips, data.legsByTripId));
  if (isTruncated) losses.unshift({ kind: 'end_of_data' });
  for (const [field, kind] of LOSS_KINDS_BY_FIELD) {
    if (!v.is(savedDataFields[field], data[field])) losses.push({ kind });
  }
  return { trips, otherData: recoverOtherData(data), losses };
}

/** Returns null if `damagedText` holds no readable trip, starred phrase or currency. */
export function findRecovery(damagedText: string): Recovery | null {
  const damagedJson = parseDamagedJson(damagedText);
  if (!damagedJson) return null;
  const recovery = recoverSavedData(damagedJson);
  const { starredPhraseIds, settings } = recovery.otherData;
  return recovery.trips.length > 0 || starredPhraseIds.length > 0 || settings.homeCurrency ? recovery : null;
}

/** Returns the saved data that holds `recovery`. Its trips and legs get new ids. */
export function buildRecoveredData({ trips, otherData }: Recovery, services: RecordServices): SavedData {
  const records = trips.map(({ legs, ...fields }) => createTripRecord(fields, legs, services));
  return reduceSavedData({ ...createEmptySavedData(), ...otherData }, tripsAdded(records));
}
