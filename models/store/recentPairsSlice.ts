import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { MAX_RECENT_PAIR_COUNT } from '@/constants/limits';

import type { StationPair } from './types';

/** Both directions of a pair have the same key, so that swapping the stations does not add an entry. */
function getPairKey({ fromStationId, toStationId }: StationPair): string {
  return [fromStationId, toStationId].sort().join(' ');
}

export const recentPairsSlice = createSlice({
  name: 'recentPairs',
  initialState: [] as StationPair[],
  reducers: {
    pairChecked(pairs, { payload: { fromStationId, toStationId } }: PayloadAction<StationPair>) {
      const checkedPair = { fromStationId, toStationId };
      const otherPairs = pairs.filter((pair) => getPairKey(pair) !== getPairKey(checkedPair));
      return [checkedPair, ...otherPairs].slice(0, MAX_RECENT_PAIR_COUNT);
    },
  },
});

export const { pairChecked } = recentPairsSlice.actions;
