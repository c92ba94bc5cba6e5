import { createSlice } from '@reduxjs/toolkit';

export const locationAskedSlice = createSlice({
  name: 'wasLocationAsked',
  initialState: false,
  reducers: { locationAsked: () => true },
});

export const { locationAsked } = locationAskedSlice.actions;
