import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export interface PhotoRequest {
  source: 'camera' | 'library';
  purpose: 'newPiece' | 'other';
  /** Device time in epoch milliseconds. */
  startedAt: number;
}

/** The request of the open camera or picker. A restored one was interrupted when Android ended the app. */
export const photoRequestSlice = createSlice({
  name: 'photoRequest',
  initialState: null as PhotoRequest | null,
  reducers: {
    photoRequestStarted: (_request, action: PayloadAction<PhotoRequest>) => action.payload,
    photoRequestEnded: () => null,
  },
});
export const { photoRequestStarted, photoRequestEnded } = photoRequestSlice.actions;
