import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { ApiErrorCode } from '../api/apiError';
import { sessionEnded } from './sessionSlice';

interface ConnectionState {
  isOnline: boolean;
  /** The reason that the last sync stopped early, or `null` if it finished. */
  syncErrorCode: ApiErrorCode | null;
}

const initialState: ConnectionState = { isOnline: true, syncErrorCode: null };

export const connectionSlice = createSlice({
  name: 'connection',
  initialState,
  reducers: {
    connectivityChanged(connection, action: PayloadAction<boolean>) {
      connection.isOnline = action.payload;
      if (action.payload) connection.syncErrorCode = null;
    },
    syncErrorChanged(connection, action: PayloadAction<ApiErrorCode | null>) {
      connection.syncErrorCode = action.payload;
    },
  },
  extraReducers: (builder) =>
    builder.addCase(sessionEnded, (connection) => {
      connection.syncErrorCode = null;
    }),
});
export const { connectivityChanged, syncErrorChanged } = connectionSlice.actions;
