/** The fields of a new trip, other than its name and start date. */
export const TRIP_DEFAULTS = {
  passDays: 7 as const,
  passClass: 'ordinary' as const,
  passStartDate: null,
  adults: 1,
  children: 0,
  infants: 0,
  seatedInfants: 0,
  preference: 'balanced' as const,
  livesInJapan: false,
  purchases: [],
  isPlanInUse: false,
  hasLargeSuitcase: null,
  checklistTicks: {},
};
