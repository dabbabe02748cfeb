import { useQueryClient, type QueryKey } from '@tanstack/react-query';
import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';

/** Refetches the stale queries under `queryKey` when a screen that stayed mounted regains focus. */
export function useRefetchOnFocus(queryKey: QueryKey): void {
  const queryClient = useQueryClient();
  useFocusEffect(
    useCallback(() => {
      void queryClient.refetchQueries({ queryKey, type: 'active', stale: true }, { cancelRefetch: false });
    }, [queryClient, queryKey]),
  );
}
