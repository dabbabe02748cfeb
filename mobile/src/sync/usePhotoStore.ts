import type { PhotoStore } from './photoStore';
import { useUserClient } from './useDataClient';

export function usePhotoStore(): Pick<PhotoStore, 'storePhoto' | 'releasePhotos'> {
  return useUserClient().photoStore;
}
