import { useCallback, useState } from 'react';

/** State for pull to refresh. Unlike `isRefetching`, `isRefreshing` stays false during background fetches. */
export function useRefresh(refetch: () => Promise<unknown>) {
  const [isRefreshing, setIsRefreshing] = useState(false);
  const refresh = useCallback(async () => {
    setIsRefreshing(true);
    await refetch().finally(() => setIsRefreshing(false));
  }, [refetch]);
  return { isRefreshing, refresh };
}
