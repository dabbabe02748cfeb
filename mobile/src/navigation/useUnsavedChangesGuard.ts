import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useCallback, useEffect, useRef } from 'react';
import { useConfirm } from '../../components/ui/ConfirmProvider';
import { goBack } from './goBack';

/**
 * While `isDirty` is true, asks for confirmation before any navigation action removes the screen. Returns a function
 * that runs `navigate` (by default, going back) without the confirmation; call it after saving.
 */
export function useUnsavedChangesGuard(isDirty: boolean): (navigate?: () => void) => void {
  const navigation = useNavigation();
  const confirm = useConfirm();
  const isBypassedRef = useRef(false);

  usePreventRemove(isDirty, async ({ data }) => {
    const canLeave =
      isBypassedRef.current ||
      (await confirm({
        title: 'Discard changes?',
        message: 'What you’ve entered here hasn’t been saved.',
        confirmLabel: 'Discard',
        cancelLabel: 'Keep editing',
        isDestructive: true,
      }));
    if (canLeave) navigation.dispatch(data.action);
  });

  // A browser's back button resets the navigation state without consulting `usePreventRemove`.
  useEffect(() => {
    if (!isDirty || !('navigation' in globalThis)) return;
    function interceptTraversal(event: NavigateEvent) {
      if (event.navigationType !== 'traverse' || !event.userInitiated || !event.cancelable) return;
      if (!navigation.isFocused()) return;
      event.preventDefault();
      goBack();
    }
    globalThis.navigation.addEventListener('navigate', interceptTraversal);
    return () => globalThis.navigation.removeEventListener('navigate', interceptTraversal);
  }, [isDirty, navigation]);

  return useCallback(
    (navigate = goBack) => {
      isBypassedRef.current = true;
      // A save can finish after the user has left; navigating then would pop an unrelated screen.
      if (navigation.isFocused()) navigate();
    },
    [navigation],
  );
}
