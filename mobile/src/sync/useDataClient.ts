import { createContext, use } from 'react';
import { useStoreSnapshot } from '../store/useStoreSnapshot';
import type { DataClient } from './dataClient';
import type { UserClient } from './userClient';

export const DataClientContext = createContext<DataClient | null>(null);

export function useDataClient(): DataClient {
  const client = use(DataClientContext);
  if (!client) throw new Error('useDataClient requires a DataProvider ancestor');
  return client;
}

export function useUserClient(): UserClient {
  const { store, session } = useDataClient();
  const userClient = useStoreSnapshot(store.subscribe, session.getUserClient);
  if (!userClient) throw new Error('useUserClient requires a signed-in user');
  return userClient;
}
