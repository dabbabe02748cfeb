import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export type SessionEndReason = 'expired' | 'accountDeleted';

interface SessionState {
  status: 'restoring' | 'signedOut' | 'signedIn';
  /** Why the last session ended, unless the user signed out. */
  endReason: SessionEndReason | null;
}

const initialState: SessionState = { status: 'restoring', endReason: null };

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    sessionStarted: (): SessionState => ({ status: 'signedIn', endReason: null }),
    sessionEnded: (_session, { payload: endReason }: PayloadAction<SessionEndReason | null>): SessionState => ({
      status: 'signedOut',
      endReason,
    }),
  },
});
export const { sessionStarted, sessionEnded } = sessionSlice.actions;
