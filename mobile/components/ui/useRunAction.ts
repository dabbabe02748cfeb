import { useErrorToast, useToast } from './ToastProvider';

interface SuccessFeedback {
  message: string;
  undo?: () => Promise<unknown>;
}

/** Returns a function that runs a closet action, reports its result in a toast and resolves to whether it succeeded. */
export function useRunAction() {
  const showToast = useToast();
  const showErrorToast = useErrorToast();
  return async (action: () => Promise<unknown>, feedback?: SuccessFeedback): Promise<boolean> => {
    try {
      await action();
    } catch (error) {
      showErrorToast(error);
      return false;
    }
    if (feedback) {
      const { message, undo } = feedback;
      showToast({ message, action: undo && { label: 'Undo', onPress: undo } });
    }
    return true;
  };
}
