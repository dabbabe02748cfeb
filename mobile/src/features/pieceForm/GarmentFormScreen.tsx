import { createContext, use, useCallback, useImperativeHandle, useRef, type ComponentProps, type Ref } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';
import { FormScreen } from '../../../components/ui/FormScreen';
import { spacing } from '../../styles/tokens';

export const ScrollToViewContext = createContext<((view: View) => void) | null>(null);

/** A `FormScreen` that can scroll to invalid fields that have no text input to focus. */
export function GarmentFormScreen({ children, ...screenProps }: Omit<ComponentProps<typeof FormScreen>, 'scrollRef'>) {
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const contentRef = useRef<View>(null);

  const scrollToView = useCallback((view: View) => {
    if (!contentRef.current) return;
    Keyboard.dismiss();
    view.measureLayout(contentRef.current, (_x, y) => scrollRef.current?.scrollTo({ y }));
  }, []);

  return (
    <FormScreen {...screenProps} scrollRef={scrollRef}>
      <View ref={contentRef} collapsable={false} style={styles.content}>
        <ScrollToViewContext value={scrollToView}>{children}</ScrollToViewContext>
      </View>
    </FormScreen>
  );
}

/** Returns a ref for the view to scroll to when react-hook-form calls `focus` on `fieldRef`. */
export function useScrollOnFocus(fieldRef: Ref<{ focus: () => void }>) {
  const scrollToView = use(ScrollToViewContext);
  const viewRef = useRef<View>(null);
  useImperativeHandle(fieldRef, () => ({ focus: () => viewRef.current && scrollToView?.(viewRef.current) }));
  return viewRef;
}

const styles = StyleSheet.create({ content: { gap: spacing.lg } });
