import { router } from 'expo-router';

/** Pops the current screen, or opens the initial route when the history is empty. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}
