import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { toggleItem } from './toggleItem';

export const starredPhrasesSlice = createSlice({
  name: 'starredPhraseIds',
  initialState: [] as string[],
  reducers: {
    starToggled: (phraseIds, { payload: phraseId }: PayloadAction<string>) => toggleItem(phraseIds, phraseId),
    phrasesStarred: (phraseIds, { payload }: PayloadAction<string[]>) => [...new Set([...phraseIds, ...payload])],
  },
});

export const { starToggled, phrasesStarred } = starredPhrasesSlice.actions;
