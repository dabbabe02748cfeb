import { endpoints, handleSchema } from '@hemlore/contract';
import { skipToken, useQuery } from '@tanstack/react-query';
import { useDebounce } from 'use-debounce';
import { useApi } from '../../api/useApi';
import { useAccount } from '../../auth/useAccount';
import { queryKeys } from '../../query/queryKeys';

const CHECK_DELAY_MS = 250;

/**
 * Validates `typedHandle` as it changes and asks the server whether it is free. `isAvailable` is `undefined` while
 * that is unknown and for the user's current handle. A handle that is merely too short is not reported as an error.
 */
export function useHandleAvailability(typedHandle: string) {
  const api = useApi();
  const currentHandle = useAccount().handle;
  const { data: handle, error } = handleSchema.safeParse(typedHandle);
  const [debouncedHandle] = useDebounce(handle, CHECK_DELAY_MS);
  const candidate = handle === debouncedHandle && handle !== currentHandle ? handle : undefined;
  const { data } = useQuery({
    queryKey: queryKeys.handleAvailability(candidate),
    queryFn: candidate
      ? ({ signal }) => api.request(endpoints.getHandleAvailability, { query: { handle: candidate } }, { signal })
      : skipToken,
    gcTime: 0,
  });
  return {
    handle,
    isAvailable: data?.isAvailable,
    formatErrorMessage: error?.issues.find(({ code }) => code !== 'too_small')?.message,
  };
}
