export const SAVED_DATA_KEY = 'tabifare:saved-data';

/** Followed by the index of the copy. */
export const DAMAGED_COPY_KEY_PREFIX = 'tabifare:damaged-data:';

/** Holds a copy of `settings.language`, for the screens that show while the saved data cannot be opened. */
export const LANGUAGE_COPY_KEY = 'tabifare:language';
