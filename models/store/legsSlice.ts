import { createSlice } from '@reduxjs/toolkit';

import { tripDeleted, tripEdited, tripsAdded } from './tripsSlice';
import type { SavedData } from './types';

export const legsSlice = createSlice({
  name: 'legsByTripId',
  initialState: {} as SavedData['legsByTripId'],
  reducers: {},
  extraReducers: (builder) =>
    builder
      .addCase(tripsAdded, (legsByTripId, { payload }) => {
        for (const { trip, legs } of payload) legsByTripId[trip.id] = legs;
      })
      .addCase(tripEdited, (legsByTripId, { payload: { trip, legs } }) => {
        if (legs) legsByTripId[trip.id] = legs;
      })
      .addCase(tripDeleted, (legsByTripId, { payload: tripId }) => {
        delete legsByTripId[tripId];
      }),
});
