import { useDataClient } from '../sync/useDataClient';
import type { ApiClient } from './apiClient';

export function useApi(): ApiClient {
  return useDataClient().api;
}
