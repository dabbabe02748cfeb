import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

interface SessionState {
  status: 'restoring' | 'signedOut' | 'signedIn';
  /** True when the server, not the user, ended the last session. */
  hasExpired: boolean;
}

const initialState: SessionState = { status: 'restoring', hasExpired: false };

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    sessionStarted: (): SessionState => ({ status: 'signedIn', hasExpired: false }),
    sessionEnded: (_session, action: PayloadAction<{ hasExpired: boolean }>): SessionState => ({
      status: 'signedOut',
      ...action.payload,
    }),
  },
});
export const { sessionStarted, sessionEnded } = sessionSlice.actions;
