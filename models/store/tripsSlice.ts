import { createSlice, original, type PayloadAction } from '@reduxjs/toolkit';

import type { Trip } from '@/models/trips/records';

import type { TripWithLegs } from './types';

export const tripsSlice = createSlice({
  name: 'trips',
  initialState: [] as Trip[],
  reducers: {
    tripsAdded(trips, { payload }: PayloadAction<TripWithLegs[]>) {
      trips.unshift(...payload.map(({ trip }) => trip));
    },
    tripRestored(trips, { payload }: PayloadAction<TripWithLegs & { index: number }>) {
      trips.splice(payload.index, 0, payload.trip);
    },
    tripEdited(trips, { payload }: PayloadAction<TripWithLegs>) {
      return original(trips)!.map((trip) => (trip.id === payload.trip.id ? payload.trip : trip));
    },
    tripDeleted(trips, { payload: tripId }: PayloadAction<string>) {
      return trips.filter((trip) => trip.id !== tripId);
    },
  },
});

export const { tripsAdded, tripRestored, tripEdited, tripDeleted } = tripsSlice.actions;
