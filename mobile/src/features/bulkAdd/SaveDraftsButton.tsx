import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/ui/Button';
import { Icon } from '../../../components/ui/Icon';
import { useToast } from '../../../components/ui/ToastProvider';
import { Typography } from '../../../components/ui/Typography';
import { formatCount } from '../../format/numbers';
import { layout } from '../../styles/layout';
import { spacing } from '../../styles/tokens';
import { useClosetActions } from '../../sync/useCloset';
import { openCloset } from '../closet/openCloset';
import { hasSuggestedValues, listNewPieces, type PieceDraft } from './draftRules';

interface SaveDraftsButtonProps {
  drafts: readonly PieceDraft[];
  disabled: boolean;
  onShowDraft: (id: string) => void;
}

/** Saves the drafts that have a category, and says how many still need one. */
export function SaveDraftsButton({ drafts, disabled, onShowDraft }: SaveDraftsButtonProps) {
  const { createPieces } = useClosetActions();
  const showToast = useToast();
  const incompleteDrafts = drafts.filter(({ fields }) => !fields.category);
  const [firstIncompleteDraft] = incompleteDrafts;
  const readyCount = drafts.length - incompleteDrafts.length;
  const readyLabel = formatCount(readyCount, 'piece');

  async function saveDrafts() {
    await createPieces(listNewPieces(drafts));
    showToast({ message: `${readyLabel} added to your closet.` });
    if (!firstIncompleteDraft) openCloset({});
  }

  return (
    <>
      {firstIncompleteDraft && (
        <View style={styles.incompleteNote}>
          <Typography variant="secondary" colour="textSubtle" style={layout.fill}>
            {formatCount(incompleteDrafts.length, 'draft needs', 'drafts need')} a category
          </Typography>
          <Button label="Show next" variant="text" size="small" onPress={() => onShowDraft(firstIncompleteDraft.id)} />
        </View>
      )}
      {!firstIncompleteDraft && drafts.some(hasSuggestedValues) && (
        <View style={layout.row}>
          <Icon name="sparkles" size={14} colour="accent" />
          <Typography role="status" variant="secondary" colour="textSubtle" style={layout.fill}>
            Check the suggestions before you save.
          </Typography>
        </View>
      )}
      <Button
        label={readyCount > 0 ? `Save ${readyLabel}` : 'Save'}
        size="large"
        disabled={disabled || readyCount === 0}
        onPress={saveDrafts}
      />
    </>
  );
}

const styles = StyleSheet.create({ incompleteNote: { ...layout.row, marginVertical: -spacing.sm } });
