import type { QueryClient } from '@tanstack/react-query';
import type { ApiClient } from '../api/apiClient';
import type { ServerClock } from '../api/serverClock';
import type { PlatformServices } from '../platform/platformServices';
import type { QueryPersistence } from '../query/queryPersistence';
import type { StatePersistence } from '../store/statePersistence';
import type { AppStore } from '../store/store';
import type { ClosetView } from './closetView';

/** The objects that exist for as long as the app runs. */
export interface AppContext {
  platformServices: PlatformServices;
  store: AppStore;
  queryClient: QueryClient;
  api: ApiClient;
  clock: ServerClock;
  closetView: ClosetView;
}

/** The objects that exist for as long as one user is signed in. */
export interface UserContext extends AppContext {
  userId: string;
  /** Aborts when the session ends. Every request made for the user carries it. */
  signal: AbortSignal;
  statePersistence: StatePersistence;
  queryPersistence: QueryPersistence;
}
