import { createSlice, isAnyOf } from '@reduxjs/toolkit';

import { tripDeleted, tripEdited, tripRestored, tripsAdded } from './tripsSlice';
import type { SavedData, TripWithLegs } from './types';

type LegsByTripId = SavedData['legsByTripId'];

function setLegs(legsByTripId: LegsByTripId, { trip, legs }: TripWithLegs): void {
  legsByTripId[trip.id] = legs;
}

export const legsSlice = createSlice({
  name: 'legsByTripId',
  initialState: {} as LegsByTripId,
  reducers: {},
  extraReducers: (builder) =>
    builder
      .addCase(tripsAdded, (legsByTripId, { payload }) => {
        for (const record of payload) setLegs(legsByTripId, record);
      })
      .addCase(tripDeleted, (legsByTripId, { payload: tripId }) => {
        delete legsByTripId[tripId];
      })
      .addMatcher(isAnyOf(tripEdited, tripRestored), (legsByTripId, { payload }) => setLegs(legsByTripId, payload)),
});
