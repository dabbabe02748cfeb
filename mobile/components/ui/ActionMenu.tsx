import { useRef } from 'react';
import { View } from 'react-native';
import type { IconName } from './Icon';
import { ListRow } from './ListRow';
import { Sheet, type SheetProps } from './Sheet';
import { useErrorToast } from './ToastProvider';

export interface MenuAction {
  label: string;
  icon: IconName;
  /** Runs after the menu has closed, so it may open another modal. A rejection is shown as a toast. */
  onPress: () => unknown;
  description?: string;
  isDestructive?: boolean;
}

interface ActionMenuProps extends Pick<SheetProps, 'isVisible' | 'onClose' | 'title'> {
  actions: readonly MenuAction[];
}

export function ActionMenu({ actions, ...sheetProps }: ActionMenuProps) {
  const showErrorToast = useErrorToast();
  const selectedActionRef = useRef<MenuAction>(null);

  function runSelectedAction() {
    const action = selectedActionRef.current;
    selectedActionRef.current = null;
    Promise.resolve(action?.onPress()).catch(showErrorToast);
  }

  return (
    <Sheet {...sheetProps} onClosed={runSelectedAction}>
      <View>
        {actions.map((action) => (
          <ListRow
            key={action.label}
            title={action.label}
            subtitle={action.description}
            icon={action.icon}
            isDestructive={action.isDestructive}
            hasChevron={false}
            onPress={() => {
              if (!selectedActionRef.current) selectedActionRef.current = action;
              sheetProps.onClose();
            }}
          />
        ))}
      </View>
    </Sheet>
  );
}
