export const MAX_NAME_LENGTH = 60;
export const MAX_TRIP_COUNT = 100;
export const MAX_LEGS_PER_TRIP = 200;
export const MAX_ADULT_COUNT = 20;
export const MAX_CHILD_COUNT = 20;
export const MAX_INFANT_COUNT = 20;
export const MAX_OWN_FARE_YEN = 1_000_000;
export const MAX_RECENT_PAIR_COUNT = 5;

/**
 * The UTF-8 size of all trips and legs. It holds the 1.5 MB of format version 1 after migration, and Android cannot
 * read back an AsyncStorage value above 2 MB.
 */
export const MAX_TRIP_DATA_BYTES = 1_600_000;

/** Well above the backup of a store that holds `MAX_TRIP_DATA_BYTES`. */
export const MAX_BACKUP_FILE_BYTES = 5_000_000;

/** Yen per unit of the home currency. */
export const MIN_RATE_TO_YEN = 0.0001;
export const MAX_RATE_TO_YEN = 10_000;

/** The objects, arrays and values in a backup file. The backup of a full store has about a third as many. */
export const MAX_BACKUP_VALUE_COUNT = 300_000;

// An import leaves out a field that exceeds one of these, so no editor may store more.
export const MAX_NOTE_LENGTH = 1000;
/** A leg's car number or seat numbers. */
export const MAX_BOOKING_FIELD_LENGTH = 100;
/** A plan can buy several tickets for each leg. */
export const MAX_PURCHASES_PER_TRIP = 5 * MAX_LEGS_PER_TRIP;
export const MAX_TICKS_PER_TRIP = 1000;
/** The key or the fingerprint of a checklist tick. */
export const MAX_TICK_TEXT_LENGTH = 4000;
export const MAX_STARRED_PHRASE_COUNT = 1000;
export const MAX_ID_LENGTH = 100;
export const MAX_SEGMENT_ID_LENGTH = 2000;
