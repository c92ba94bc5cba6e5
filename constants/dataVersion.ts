/** Identifies the bundled content. Change it with every edit under assets/content that is released. */
export const DATA_VERSION = '2027.01.2';

/** The date on which the bundled fares were in force. */
export const FARES_AS_OF = '2027-01-07';

/** The first date for which every bundled tariff has a revision. Earlier trip dates are rejected. */
export const FIRST_TRAVEL_DATE = '2026-12-01';

/** The last date with a published season calendar. Later fares assume the regular season and no fare revision. */
export const FARES_KNOWN_UNTIL = '2027-03-31';

/** The last accepted trip date. It catches a mistyped year. */
export const LAST_TRAVEL_DATE = '2035-12-31';
