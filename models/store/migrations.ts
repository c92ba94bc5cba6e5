import * as v from 'valibot';

export const versionSchema = v.object({ formatVersion: v.pipe(v.number(), v.integer(), v.minValue(1)) });

/** A damaged version number counts as the first, so that every migration is tried. */
export function readFormatVersion(json: unknown): number {
  return v.is(versionSchema, json) ? json.formatVersion : 1;
}

// A migration holds its own copy of the old shape and of the values that it adds, so that later changes cannot alter
// it. It returns a value of any other shape unchanged, for the current schema to reject.

const tripV1Schema = v.looseObject({ allowsRerouting: v.boolean() });
const dataV1Schema = v.looseObject({ formatVersion: v.literal(1), trips: v.array(v.unknown()) });
const settingsV1Schema = v.looseObject({});

function migrateTripToV2(trip: unknown): unknown {
  if (!v.is(tripV1Schema, trip)) return trip;
  const { allowsRerouting, ...fields } = trip;
  return {
    ...fields,
    infants: 0,
    seatedInfants: 0,
    preference: allowsRerouting ? 'balanced' : 'keep_routes',
    livesInJapan: false,
    purchases: [],
    isPlanInUse: false,
    hasLargeSuitcase: null,
    checklistTicks: {},
  };
}

function migrateSettingsToV2(settings: unknown): unknown {
  if (!v.is(settingsV1Schema, settings)) return settings;
  return {
    ...settings,
    showsHomeCurrency: true,
    language: null,
    passChoice: { kind: 'from_trips' },
    paysByIcCard: true,
  };
}

export function migrateBackup(backup: unknown): unknown {
  return v.is(dataV1Schema, backup)
    ? { ...backup, formatVersion: 2, trips: backup.trips.map(migrateTripToV2) }
    : backup;
}

export function migrateSavedData(savedData: unknown): unknown {
  if (!v.is(dataV1Schema, savedData)) return savedData;
  const trips = savedData.trips.map(migrateTripToV2);
  return { ...savedData, formatVersion: 2, trips, settings: migrateSettingsToV2(savedData.settings) };
}
