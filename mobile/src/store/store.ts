import { combineReducers, configureStore, createAction, type Action } from '@reduxjs/toolkit';
import { bulkAddSlice } from '../features/bulkAdd/bulkAddSlice';
import { photoRequestSlice } from '../features/photoPicker/photoRequestSlice';
import { accountSlice } from './accountSlice';
import { clockSlice } from './clockSlice';
import { connectionSlice } from './connectionSlice';
import { queueSlice } from './queueSlice';
import { recentSearchesSlice } from './recentSearchesSlice';
import { sessionEnded, sessionSlice } from './sessionSlice';
import { themeSlice } from './themeSlice';

/** These slices are stored per user, restored at sign-in and reset at sign-out. */
const persistedReducers = {
  account: accountSlice.reducer,
  bulkAdd: bulkAddSlice.reducer,
  clock: clockSlice.reducer,
  photoRequest: photoRequestSlice.reducer,
  queue: queueSlice.reducer,
  recentSearches: recentSearchesSlice.reducer,
  theme: themeSlice.reducer,
};
type PersistedSliceName = keyof typeof persistedReducers;
export const PERSISTED_SLICE_NAMES = Object.keys(persistedReducers) as PersistedSliceName[];

const reduceSlices = combineReducers({
  ...persistedReducers,
  connection: connectionSlice.reducer,
  session: sessionSlice.reducer,
});
export type RootState = ReturnType<typeof reduceSlices>;
export type PersistedState = Partial<Pick<RootState, PersistedSliceName>>;

export const stateRestored = createAction<PersistedState>('stateRestored');

export function reduceState(state: RootState | undefined, action: Action): RootState {
  const connection = state?.connection;
  // A closing screen can dispatch after its session has ended, so a restore also resets the slices that it omits.
  if (stateRestored.match(action))
    return reduceSlices({ connection, session: state?.session, ...action.payload }, action);
  if (sessionEnded.match(action)) return reduceSlices({ connection }, action);
  return reduceSlices(state, action);
}

export function createAppStore() {
  return configureStore({
    reducer: reduceState,
    // These development checks traverse the whole queue on every action.
    middleware: (getDefaultMiddleware) => getDefaultMiddleware({ immutableCheck: false, serializableCheck: false }),
  });
}
export type AppStore = ReturnType<typeof createAppStore>;
