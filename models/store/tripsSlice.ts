import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Leg, Trip } from '@/models/trips/types';

import type { TripWithLegs } from './types';

export const tripsSlice = createSlice({
  name: 'trips',
  initialState: [] as Trip[],
  reducers: {
    tripsAdded(trips, { payload }: PayloadAction<TripWithLegs[]>) {
      trips.unshift(...payload.map(({ trip }) => trip));
    },
    /** `legs` is absent when the edit leaves the legs unchanged. */
    tripEdited(trips, { payload }: PayloadAction<{ trip: Trip; legs?: Leg[] }>) {
      return trips.map((trip) => (trip.id === payload.trip.id ? payload.trip : trip));
    },
    tripDeleted(trips, { payload: tripId }: PayloadAction<string>) {
      return trips.filter((trip) => trip.id !== tripId);
    },
  },
});

export const { tripsAdded, tripEdited, tripDeleted } = tripsSlice.actions;
