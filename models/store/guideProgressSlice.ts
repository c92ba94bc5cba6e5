import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { toggleItem } from './toggleItem';
import type { SavedData } from './types';

export const guideProgressSlice = createSlice({
  name: 'guideProgress',
  initialState: {} as SavedData['guideProgress'],
  reducers: {
    stepToggled(progress, { payload: { guideId, stepIndex } }: PayloadAction<{ guideId: string; stepIndex: number }>) {
      progress[guideId] = toggleItem(progress[guideId] ?? [], stepIndex);
    },
    progressCleared(progress, { payload: guideId }: PayloadAction<string>) {
      delete progress[guideId];
    },
  },
});

export const { stepToggled, progressCleared } = guideProgressSlice.actions;
