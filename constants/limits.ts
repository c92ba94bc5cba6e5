export const MAX_NAME_LENGTH = 60;
export const MAX_TRIP_COUNT = 100;
export const MAX_LEGS_PER_TRIP = 200;
export const MAX_ADULT_COUNT = 20;
export const MAX_CHILD_COUNT = 20;
export const MAX_OWN_FARE_YEN = 1_000_000;
