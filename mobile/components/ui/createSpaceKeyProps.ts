import type { KeyboardEvent } from 'react';
import { Platform, type PressableProps } from 'react-native';

const SPACE_KEY_ROLES: readonly PressableProps['role'][] = ['checkbox', 'radio', 'switch', 'tab'];

interface ControlProps extends Pick<PressableProps, 'role' | 'disabled'> {
  onPress: () => unknown;
}

/** Returns the props that make the space bar press a control. react-native-web does so only for buttons. */
export function createSpaceKeyProps({ role, disabled, onPress }: ControlProps): object | undefined {
  if (Platform.OS !== 'web' || disabled || !SPACE_KEY_ROLES.includes(role)) return undefined;
  return {
    onKeyDown(event: KeyboardEvent) {
      if (event.key !== ' ') return;
      event.preventDefault();
      if (!event.repeat) onPress();
    },
  };
}
