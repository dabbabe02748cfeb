import { useMemo } from 'react';
import { useStoreSnapshot } from '../store/useStoreSnapshot';
import { createPhotoLoader, type PhotoState } from './photoLoader';
import { useDataClient } from './useDataClient';

/** Resolves a server URL, a queued photo's URL or a picker URI to the props of expo-image. */
export function usePhotoSource(url: string | null | undefined): PhotoState {
  const client = useDataClient();
  const loader = useMemo(() => createPhotoLoader(client, url), [client, url]);
  return useStoreSnapshot(loader.subscribe, loader.getState);
}
