import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { ClockCalibration } from '../api/serverClock';

/** The server clock's calibration at the last sync, which timestamps edits after an offline start. */
export const clockSlice = createSlice({
  name: 'clock',
  initialState: null as ClockCalibration | null,
  reducers: { clockCalibrated: (_calibration, action: PayloadAction<ClockCalibration>) => action.payload },
});
export const { clockCalibrated } = clockSlice.actions;
