import { View } from 'react-native';
import { Button, type ButtonAction } from '../../../components/ui/Button';
import type { IconName } from '../../../components/ui/Icon';
import { Notice } from '../../../components/ui/Notice';
import { hasErrorCode } from '../../api/apiError';
import { getErrorMessage } from '../../api/errorMessages';
import { useBottomInset } from '../../navigation/useBottomInset';
import { layout } from '../../styles/layout';
import { spacing } from '../../styles/tokens';
import { useIsOnline } from '../../sync/useIsOnline';
import { createThemedStyles } from '../../theme/createThemedStyles';
import type { Stylist } from './useStylist';

interface StylistActionProps {
  stylist: Stylist;
  label: string;
  icon: IconName;
  variant: 'primary' | 'tonal';
  /** Shown when the latest request yielded no outfit. */
  emptyMessage: string;
  /** Offered beside the message when the source has too few pieces. */
  addPiecesAction?: ButtonAction;
  onPress: () => void;
}

function getFailureMessage(error: Error | null, isOnline: boolean): string | undefined {
  if (!isOnline) return "You're offline.";
  if (hasErrorCode(error, 'ai_unavailable', 'offline')) {
    return 'The stylist couldn’t put an outfit together. Please try again.';
  }
  return error ? getErrorMessage(error) : undefined;
}

/** The button that floats above the tab bar and starts a request, with the reason that the latest one gave no outfit. */
export function StylistAction({ stylist, emptyMessage, addPiecesAction, variant, ...buttonProps }: StylistActionProps) {
  const styles = useStyles();
  const bottom = useBottomInset() - spacing.sm;
  const failureMessage = getFailureMessage(stylist.error, useIsOnline());
  const message = failureMessage ?? (stylist.isLatestResultEmpty ? emptyMessage : undefined);
  const needsPieces = stylist.isLatestResultEmpty || hasErrorCode(stylist.error, 'not_enough_pieces');
  return (
    <View style={[layout.column, styles.container, { bottom }]}>
      {message ? (
        <Notice
          tone={failureMessage ? 'error' : 'info'}
          message={message}
          action={needsPieces ? addPiecesAction : undefined}
        />
      ) : null}
      <Button
        {...buttonProps}
        variant={variant}
        size={variant === 'primary' ? 'large' : 'medium'}
        isBusy={stylist.isGenerating}
        style={[styles.button, variant === 'tonal' && styles.compactButton]}
      />
    </View>
  );
}

/** Lets the end of a scroll view clear the floating button. */
export function StylistActionSpacer() {
  return <View style={{ height: spacing.huge }} />;
}

const useStyles = createThemedStyles(({ surfaces }) => ({
  container: { position: 'absolute', gap: spacing.sm, pointerEvents: 'box-none' },
  button: surfaces.floating,
  compactButton: { alignSelf: 'flex-end' },
}));
