import { combineReducers, createAction, type UnknownAction } from '@reduxjs/toolkit';

import { guideProgressSlice } from './guideProgressSlice';
import { legsSlice } from './legsSlice';
import { locationAskedSlice } from './locationAskedSlice';
import { recentPairsSlice } from './recentPairsSlice';
import { settingsSlice } from './settingsSlice';
import { starredPhrasesSlice } from './starredPhrasesSlice';
import { tripsSlice } from './tripsSlice';
import type { SavedData } from './types';

/** Replaces the state with what another browser tab stored. */
export const savedDataReloaded = createAction<SavedData>('savedDataReloaded');

const reduceSlices = combineReducers({
  trips: tripsSlice.reducer,
  legsByTripId: legsSlice.reducer,
  starredPhraseIds: starredPhrasesSlice.reducer,
  guideProgress: guideProgressSlice.reducer,
  settings: settingsSlice.reducer,
  recentPairs: recentPairsSlice.reducer,
  wasLocationAsked: locationAskedSlice.reducer,
});

export function reduceSavedData(savedData: SavedData | undefined, action: UnknownAction): SavedData {
  return savedDataReloaded.match(action) ? action.payload : reduceSlices(savedData, action);
}

export function createEmptySavedData(): SavedData {
  return reduceSlices(undefined, { type: 'initialized' });
}
