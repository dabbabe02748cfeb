import { BottomTabBarHeightContext } from 'expo-router/js-tabs';
import { useState, type ReactNode } from 'react';
import { Keyboard, Platform, StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { ReactNativeModal } from 'react-native-modal';
import { layout } from '../../src/styles/layout';
import { HAS_NATIVE_ANIMATION_DRIVER, useDurationMs } from '../../src/styles/motion';
import { OVERLAY_COLOURS } from '../../src/styles/palettes';
import { ToastOutlet } from './ToastProvider';
import { useDialogSize } from './useDialogSize';

/**
 * Omits the base class's `BackHandler` and dimension subscriptions. The former logs an error in browsers and never
 * fires on Android, where an open modal receives the back button as `onRequestClose`; dimensions arrive as props.
 */
class ModalWithoutSubscriptions extends ReactNativeModal {
  override componentDidMount() {
    if (this.props.isVisible) this.open();
  }
}

export interface DialogControlProps {
  isVisible: boolean;
  /** Called after the opening animation. Until then, the modal can take the focus from its content. */
  onOpened?: () => void;
  /** Called when the user asks to dismiss the dialog. */
  onClose: () => void;
  /** Called after the dismissal completes. Until then, iOS cannot present another modal or a system picker. */
  onClosed?: () => void;
}

interface DialogProps extends DialogControlProps {
  /** The accessible name. */
  label: string;
  animation: 'slide' | 'fade';
  backdropOpacity: number;
  children: ReactNode;
}

/** The full-window modal under sheets and the photo viewer. It mounts `children` only while open or animating. */
export function Dialog(props: DialogProps) {
  const { isVisible, onOpened, onClose, onClosed, label, animation, backdropOpacity, children } = props;
  const { width, height } = useDialogSize();
  // react-native-modal replaces a duration of 0 with 1000 ms.
  const durationMs = Math.max(useDurationMs('sheet'), 1);
  const [isMounted, setIsMounted] = useState(isVisible);
  if (isVisible && !isMounted) setIsMounted(true);
  if (!isMounted) return null;

  function handleClosed() {
    setIsMounted(false);
    onClosed?.();
  }

  return (
    <ModalWithoutSubscriptions
      role="document"
      aria-label={label}
      isVisible={isVisible}
      animationIn={animation === 'slide' ? 'slideInUp' : 'fadeIn'}
      animationOut={animation === 'slide' ? 'slideOutDown' : 'fadeOut'}
      animationInTiming={durationMs}
      animationOutTiming={durationMs}
      backdropTransitionInTiming={durationMs}
      backdropTransitionOutTiming={durationMs}
      backdropOpacity={backdropOpacity}
      // The default backdrop reads `element.ref` in a browser, which React 19 logs as an error.
      customBackdrop={<View style={styles.backdrop} />}
      deviceWidth={width}
      deviceHeight={height}
      statusBarTranslucent
      useNativeDriverForBackdrop={HAS_NATIVE_ANIMATION_DRIVER}
      onBackButtonPress={onClose}
      onAccessibilityEscape={onClose}
      onModalShow={() => onOpened?.()}
      onModalWillHide={Keyboard.dismiss}
      {...(Platform.OS === 'ios' ? { onDismiss: handleClosed } : { onModalHide: handleClosed })}
      style={styles.modal}
    >
      <GestureHandlerRootView style={layout.fill}>
        {/* The modal covers the tab bar, so lists inside it reserve no space for one. */}
        <BottomTabBarHeightContext value={undefined}>{children}</BottomTabBarHeightContext>
        {/* During the closing animation, an empty view intercepts presses that would repeat an action. */}
        {isVisible ? <ToastOutlet /> : <View collapsable={false} style={StyleSheet.absoluteFill} />}
      </GestureHandlerRootView>
    </ModalWithoutSubscriptions>
  );
}

const styles = StyleSheet.create({
  modal: { margin: 0 },
  backdrop: { flex: 1, backgroundColor: OVERLAY_COLOURS.black },
});
