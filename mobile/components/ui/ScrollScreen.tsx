import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { Screen } from './Screen';
import { ScreenFooter } from './ScreenFooter';
import { ScreenHeader, type ScreenHeaderProps } from './ScreenHeader';
import { useRefreshControl } from './useRefreshControl';
import { useScrollContentStyle } from './useScrollContentStyle';

interface ScrollScreenProps extends ScreenHeaderProps {
  children: ReactNode;
  footer?: ReactNode;
  onRefresh?: () => unknown;
}

export function ScrollScreen({ children, footer, onRefresh, ...headerProps }: ScrollScreenProps) {
  const contentStyle = useScrollContentStyle(Boolean(footer));
  const refreshControl = useRefreshControl(onRefresh);
  return (
    <Screen>
      <ScreenHeader {...headerProps} />
      <ScrollView
        tabIndex={0}
        keyboardShouldPersistTaps="handled"
        refreshControl={refreshControl}
        contentContainerStyle={contentStyle}
      >
        {children}
      </ScrollView>
      {footer ? <ScreenFooter>{footer}</ScreenFooter> : null}
    </Screen>
  );
}
