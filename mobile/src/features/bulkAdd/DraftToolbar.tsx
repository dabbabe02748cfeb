import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/ui/Button';
import { Notice } from '../../../components/ui/Notice';
import { ProgressBar } from '../../../components/ui/ProgressBar';
import { Typography } from '../../../components/ui/Typography';
import { ERROR_MESSAGES } from '../../api/errorMessages';
import { layout } from '../../styles/layout';
import { MIN_TOUCH_TARGET, spacing } from '../../styles/tokens';
import { useIsOnline } from '../../sync/useIsOnline';
import { AUTOFILL_FAILURE_NOTE } from '../autofill/AutofillFields';
import type { BatchProgress } from './bulkAddSlice';
import type { PieceDraft } from './draftRules';
import { openDraftEditor } from './openDraftEditor';
import type { DraftAutofill } from './useDraftAutofill';

function ProgressRow({ label, progress, onCancel }: { label: string; progress: BatchProgress; onCancel?: () => void }) {
  const { completedCount, totalCount } = progress;
  return (
    <View style={styles.progressRow}>
      <View style={styles.progress}>
        <Typography variant="label">
          {label}: {completedCount} of {totalCount}
        </Typography>
        <ProgressBar label={label} value={completedCount} max={totalCount} />
      </View>
      {onCancel && <Button label="Stop" variant="recessed" onPress={onCancel} />}
    </View>
  );
}

interface DraftToolbarProps {
  drafts: readonly PieceDraft[];
  importProgress: BatchProgress | null;
  autofill: DraftAutofill;
}

/** The actions on all drafts, or the progress of the one that is running. */
export function DraftToolbar({ drafts, importProgress, autofill }: DraftToolbarProps) {
  const isOnline = useIsOnline();
  if (importProgress) return <ProgressRow label="Preparing photos" progress={importProgress} />;
  if (autofill.progress)
    return <ProgressRow label="Autofilling" progress={autofill.progress} onCancel={autofill.cancelAutofill} />;

  const isAutofilled = drafts.every(({ suggestedValues }) => suggestedValues);
  return (
    <>
      <View style={layout.wrap}>
        <Button
          label={isAutofilled ? 'Autofilled' : 'Autofill all'}
          icon="sparkles"
          variant="tonal"
          disabled={isAutofilled}
          style={styles.button}
          onPress={autofill.startAutofill}
        />
        <Button
          label="Set for all"
          icon="options-outline"
          variant="recessed"
          style={styles.button}
          onPress={() => openDraftEditor([])}
        />
      </View>
      {autofill.hasFailed && !isAutofilled && (
        <Notice tone="error" message={isOnline ? AUTOFILL_FAILURE_NOTE : ERROR_MESSAGES.offline} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  progressRow: { ...layout.row, gap: spacing.md, minHeight: MIN_TOUCH_TARGET },
  progress: { flex: 1, gap: spacing.xs },
  button: { flexGrow: 1 },
});
