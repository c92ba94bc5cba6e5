export const PASS_DAY_OPTIONS = [7, 14, 21] as const;
export type PassDays = (typeof PASS_DAY_OPTIONS)[number];

export const PASS_CLASSES = ['ordinary', 'green'] as const;
export type PassClass = (typeof PASS_CLASSES)[number];

export const SEATS = ['unreserved', 'reserved', 'green'] as const;
export type Seat = (typeof SEATS)[number];

export const PREFERENCES = ['balanced', 'keep_routes', 'lowest_price'] as const;
export type Preference = (typeof PREFERENCES)[number];

/** What a Balanced plan counts for each added minute of one traveller. */
export const ADDED_MINUTE_EFFORT_YEN = 50;

export const OWN_FARE_MODES = ['flight', 'bus', 'ferry', 'car'] as const;
export type OwnFareMode = (typeof OWN_FARE_MODES)[number];

export type Traveller = 'adult' | 'child';

/** The seat that a new leg starts with, by the trip's pass class. */
export const DEFAULT_SEATS: Record<PassClass, Seat> = { ordinary: 'reserved', green: 'green' };
