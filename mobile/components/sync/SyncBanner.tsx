import { useState } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { useDebounce } from 'use-debounce';
import { formatCount } from '../../src/format/numbers';
import { useAppSelector } from '../../src/store/hooks';
import { layout } from '../../src/styles/layout';
import { MIN_TOUCH_TARGET, spacing } from '../../src/styles/tokens';
import { selectSyncFailures, selectSyncProgress } from '../../src/sync/syncStatus';
import { createThemedStyles } from '../../src/theme/createThemedStyles';
import { Icon, type IconName } from '../ui/Icon';
import { PressableScale } from '../ui/PressableScale';
import { ProgressBar } from '../ui/ProgressBar';
import { Typography } from '../ui/Typography';
import { useAnnouncement } from '../ui/useAnnouncement';
import { SyncFailureSheet } from './SyncFailureSheet';

/** A sync that ends sooner shows no banner, so that an ordinary edit does not move the screen. */
const PROGRESS_DELAY_MS = 1200;

interface SyncSummary {
  icon: IconName;
  message: string;
  progress?: { value: number; max: number };
}

function useSyncSummary(): SyncSummary | undefined {
  const { isOnline, syncErrorCode } = useAppSelector((state) => state.connection);
  const { remainingCount, totalCount } = useAppSelector(selectSyncProgress);
  const [isSlow] = useDebounce(remainingCount > 0, PROGRESS_DELAY_MS);
  const waitingText = `${formatCount(remainingCount, 'change')} waiting`;

  if (!isOnline) {
    const detail = remainingCount > 0 ? waitingText : 'changes will sync later';
    return { icon: 'cloud-offline-outline', message: `Offline · ${detail}` };
  }
  if (remainingCount === 0 || !isSlow) return undefined;
  if (syncErrorCode) return { icon: 'time-outline', message: `${waitingText} · retrying shortly` };
  const sentCount = totalCount - remainingCount;
  return {
    icon: 'cloud-upload-outline',
    message: `Uploading ${sentCount + 1} of ${totalCount}`,
    progress: { value: sentCount, max: totalCount },
  };
}

/** Shows the offline state, upload progress and refused changes. Takes no space otherwise. */
export function SyncBanner({ style }: { style?: StyleProp<ViewStyle> }) {
  const styles = useStyles();
  const summary = useSyncSummary();
  const failures = useAppSelector(selectSyncFailures);
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const failureText = failures.length > 0 ? `${formatCount(failures.length, 'change')} didn’t sync` : undefined;
  useAnnouncement(failureText);
  if (isSheetVisible && !failureText) setIsSheetVisible(false);

  return (
    <>
      {summary || failureText ? (
        <View style={[styles.banner, style]}>
          {summary && (
            <View role="status" style={[layout.row, styles.row]}>
              <Icon name={summary.icon} size={18} colour="textSubtle" />
              <Typography variant="label" colour="textSubtle" style={styles.message}>
                {summary.message}
              </Typography>
              {summary.progress && (
                <View style={styles.progress}>
                  <ProgressBar {...summary.progress} label="Upload progress" />
                </View>
              )}
            </View>
          )}
          {failureText ? (
            <PressableScale
              aria-label={`${failureText}. Review`}
              onPress={() => setIsSheetVisible(true)}
              style={[layout.row, styles.row, styles.failureRow]}
            >
              <Icon name="alert-circle" size={18} colour="error" />
              <Typography variant="label" style={styles.message}>
                {failureText}
              </Typography>
              <Typography variant="label" colour="accent">
                Review
              </Typography>
            </PressableScale>
          ) : null}
        </View>
      ) : null}
      <SyncFailureSheet failures={failures} isVisible={isSheetVisible} onClose={() => setIsSheetVisible(false)} />
    </>
  );
}

const useStyles = createThemedStyles(({ colours, radii }) => ({
  banner: { gap: spacing.sm },
  row: {
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.md,
    backgroundColor: colours.surfaceRecessed,
  },
  failureRow: { minHeight: MIN_TOUCH_TARGET },
  message: { flex: 1, fontVariant: ['tabular-nums'] },
  progress: { width: '30%' },
}));
