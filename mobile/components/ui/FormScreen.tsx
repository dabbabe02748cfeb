import { useState, type ReactNode, type Ref } from 'react';
import {
  KeyboardAwareScrollView,
  KeyboardStickyView,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { spacing } from '../../src/styles/tokens';
import { Notice } from './Notice';
import { Screen } from './Screen';
import { ScreenFooter } from './ScreenFooter';
import { ScreenHeader, type ScreenHeaderProps } from './ScreenHeader';
import { useScrollContentStyle } from './useScrollContentStyle';

/** The space kept below the caret for a field's error message or suggestion chips. */
const CARET_CLEARANCE = spacing.giant + spacing.xxl;

interface FormScreenProps extends ScreenHeaderProps {
  children: ReactNode;
  /** Stays above the keyboard. */
  footer: ReactNode;
  /** The reason that saving failed, shown above `footer`. */
  error?: string;
  scrollRef?: Ref<KeyboardAwareScrollViewRef>;
}

export function FormScreen({ children, footer, error, scrollRef, leading = 'close', ...headerProps }: FormScreenProps) {
  const contentStyle = useScrollContentStyle(true);
  const { bottom } = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(bottom);
  return (
    <Screen>
      <ScreenHeader leading={leading} {...headerProps} />
      <KeyboardAwareScrollView
        ref={scrollRef}
        bottomOffset={footerHeight - bottom + CARET_CLEARANCE}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={contentStyle}
      >
        {children}
      </KeyboardAwareScrollView>
      <KeyboardStickyView offset={{ opened: bottom }}>
        <ScreenFooter onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}>
          {error !== undefined && <Notice tone="error" message={error} />}
          {footer}
        </ScreenFooter>
      </KeyboardStickyView>
    </Screen>
  );
}
