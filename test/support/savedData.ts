import { TRIP_DEFAULTS } from '@/constants/tripDefaults';
import { orderLegs } from '@/models/store/legOrder';
import { serializeSavedData } from '@/models/store/savedDataFormat';
import { createEmptySavedData } from '@/models/store/savedDataReducer';
import type { SavedData, Settings } from '@/models/store/types';
import type { Leg, Trip } from '@/models/trips/records';

/** Any part of the saved data, with the legs of all trips as one list. */
export type SavedDataParts = Partial<Omit<SavedData, 'settings' | 'legsByTripId'>> & {
  legs?: Leg[];
  settings?: Partial<Settings>;
};

const DEFAULT_TRIP_ID = 'trip-1';
const DEFAULT_DATE = '2027-02-05';

let legCount = 0;

export function buildTrip(overrides: Partial<Trip> = {}): Trip {
  return {
    id: DEFAULT_TRIP_ID,
    name: 'Spring',
    startDate: DEFAULT_DATE,
    ...TRIP_DEFAULTS,
    createdAt: '2027-01-10T09:00:00.000Z',
    updatedAt: '2027-01-10T09:00:00.000Z',
    ...overrides,
  };
}

/** Completes a leg draft, or just its journey, to a stored leg of the default trip. */
export function buildLeg(draft): Leg {
  return { id: `leg-${++legCount}`, tripId: DEFAULT_TRIP_ID, order: 0, date: DEFAULT_DATE, isReturn: false, ...draft };
}

export function buildOwnFareLeg(overrides = {}): Leg {
  return buildLeg({
    kind: 'own_fare',
    from: { stationId: null, name: 'Takayama bus terminal' },
    to: { stationId: null, name: 'Shirakawa-go' },
    fareYen: 2800,
    childFareYen: null,
    isCoveredByPass: false,
    ...overrides,
  });
}

export function buildSavedData({ trips = [], legs = [], settings, ...otherParts }: SavedDataParts = {}): SavedData {
  const emptyData = createEmptySavedData();
  const legsByTripId = Object.fromEntries(
    trips.map((trip) => [trip.id, orderLegs(legs.filter((leg) => leg.tripId === trip.id))]),
  );
  return { ...emptyData, trips, legsByTripId, settings: { ...emptyData.settings, ...settings }, ...otherParts };
}

/** Returns the text to store. A string is returned unchanged, so that tests can store damaged data. */
export function buildStoredText(savedData: SavedDataParts | string): string {
  return typeof savedData === 'string' ? savedData : serializeSavedData(buildSavedData(savedData));
}
