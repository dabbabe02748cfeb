import { useRouter } from 'expo-router';
import { useCallback } from 'react';

/** Returns a function that pops the current screen, or opens the initial route when the history is empty. */
export function useGoBack(): () => void {
  const router = useRouter();
  return useCallback(() => {
    if (router.canGoBack()) router.back();
    else router.replace('/');
  }, [router]);
}
