import { useDataClient } from '../sync/useDataClient';
import type { PlatformServices } from './platformServices';

export function usePlatformServices(): PlatformServices {
  return useDataClient().platformServices;
}
