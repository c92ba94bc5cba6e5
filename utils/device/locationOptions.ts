export const POSITION_TIMEOUT_MS = 15_000;

/** An older cached position could be several stations away on a moving train. */
export const MAX_POSITION_AGE_MS = 60_000;
