import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { DATA_VERSION } from '@/constants/dataVersion';

import type { Settings } from './types';

export type SettingsChanges = Partial<Omit<Settings, 'dataVersion'>>;

const initialState: Settings = {
  homeCurrency: null,
  rateToYen: null,
  showsHomeCurrency: true,
  language: null,
  passChoice: { kind: 'from_trips' },
  paysByIcCard: true,
  analyticsOn: false,
  dataVersion: DATA_VERSION,
};

export const settingsSlice = createSlice({
  name: 'settings',
  initialState,
  reducers: {
    settingsChanged: (settings, { payload }: PayloadAction<SettingsChanges>) => ({ ...settings, ...payload }),
  },
});

export const { settingsChanged } = settingsSlice.actions;
