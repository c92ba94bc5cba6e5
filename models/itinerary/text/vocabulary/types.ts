/** What a phrase says about the names near it. A tag that ends in `Suffix` follows the name that it describes. */
export type KeywordTag =
  /** A word that says nothing about the route, such as "the" or "morning". */
  | 'filler'
  /** Follows the subject of a remark. */
  | 'copula'
  | 'number'
  | 'and'
  | 'or'
  /** Starts a new clause. */
  | 'then'
  | 'but'
  /** Attaches the date after it to the name before it. */
  | 'on'
  /** Ends a stay on the date after it. */
  | 'until'
  | 'to'
  | 'toSuffix'
  /** Gives the direction of a train, whose terminus the traveller need not reach. */
  | 'towards'
  | 'towardsSuffix'
  | 'from'
  | 'fromSuffix'
  | 'at'
  | 'atSuffix'
  | 'arrival'
  | 'departure'
  /** An arrival or departure that can only be by air. */
  | 'byAir'
  | 'dayTrip'
  /** Unlike `dayTrip`, never describes the name before it. */
  | 'dayTripPrefix'
  | 'enRoute'
  | 'transfer'
  | 'transferSuffix'
  /** A kind or brand of hotel. */
  | 'lodging'
  /** Says that the traveller sleeps at the place, even from another clause. */
  | 'overnight'
  /** Precede the dates of a booking. */
  | 'checkIn'
  | 'checkOut'
  /** The night is spent on board. */
  | 'nightRide'
  | 'rail'
  | 'bus'
  | 'ferry'
  | 'car'
  | 'flight'
  | 'station'
  | 'airport'
  /** What one sees or does at a place: "Nara deer" is in Nara. */
  | 'activity'
  /** Eating or buying. A name with a noun after it is then a dish or a shop. */
  | 'consumption'
  /** What is named after a place and found elsewhere: "Kobe beef" is not in Kobe. */
  | 'productSuffix'
  | 'ticket'
  | 'pass'
  /** Can stand between a name and "pass". */
  | 'passQualifier'
  /** Excludes the names after it. */
  | 'negation'
  | 'negationSuffix'
  /** A negation that also undoes what earlier lines say. */
  | 'cancellation'
  /** Makes any negation in its line a cancellation. */
  | 'correction'
  /** One place is visited instead of another. */
  | 'replacement'
  /** Its whole clause is about something other than that day's travel, dates included. */
  | 'aside'
  | 'optional'
  | 'optionalSuffix'
  /** Makes a place optional, but leaves open only the day of a day trip. */
  | 'dependency'
  /** Makes the rest of its sentence optional. */
  | 'condition'
  | 'question'
  | 'luggage'
  | 'send'
  /** Starts a line or section of advice. */
  | 'advice'
  /** A place outside Japan. */
  | 'abroad'
  /** A place in Europe or the Americas, from which a flight reaches Japan on the next day. */
  | 'longHaul'
  /** A relative or an acquaintance. */
  | 'person'
  /** A brand or a common word that contains or resembles the name of a place. */
  | 'nonPlace'
  /** The name of one covered place that describes many others too. */
  | 'commonName'
  /** The name of a region that is also that of a covered place. If it is a `filler` too, only a stay can be there. */
  | 'regionName';

/** What the cells of a table's column hold. `ignored` columns are never read. */
export type Column =
  | 'day'
  | 'date'
  /** Read only in a table that has no other column for the day. */
  | 'time'
  | 'origin'
  | 'destination'
  | 'location'
  | 'lodging'
  | 'nights'
  | 'plan'
  | 'transport'
  | 'notes'
  | 'ignored';

/**
 * Each value is a comma-separated list of phrases. Case, accents, hyphens and the form of Han characters are
 * ignored.
 */
export interface Vocabulary {
  keywords: Partial<Record<KeywordTag, string>>;
  columnHeaders: Record<Column, string>;
}
