export const SAVED_DATA_KEY = 'tabifare:saved-data';

/** Followed by the index of the copy. */
export const DAMAGED_COPY_KEY_PREFIX = 'tabifare:damaged-data:';
