import { garmentFieldsSchema } from '@hemlore/contract';
import { useState } from 'react';
import { View } from 'react-native';
import { Button } from '../../../../components/ui/Button';
import { ChoiceChips } from '../../../../components/ui/ChoiceChips';
import { Field } from '../../../../components/ui/Field';
import { Sheet, type SheetVisibilityProps } from '../../../../components/ui/Sheet';
import { toggleItem } from '../../../collections/toggleItem';
import { layout } from '../../../styles/layout';
import type { ClosetPiece } from '../../../sync/closetTypes';
import { TagInput } from '../../pieceForm/TagInput';
import { getClosetVocabulary } from '../closetVocabulary';
import { useClosetVocabulary } from '../useClosetVocabulary';
import { describePieces, usePieceEdits } from '../usePieceEdits';

export interface SelectionSheetProps extends SheetVisibilityProps {
  pieces: ClosetPiece[];
}

interface TagDraft {
  addedTags: string[];
  removedTags: string[];
  error?: string;
}

const EMPTY_DRAFT: TagDraft = { addedTags: [], removedTags: [] };
const tagsSchema = garmentFieldsSchema.shape.tags;

function TagDraftFields(props: { pieces: ClosetPiece[]; draft: TagDraft; onChange: (draft: TagDraft) => void }) {
  const { addedTags, removedTags, error } = props.draft;
  const vocabulary = useClosetVocabulary();
  const currentTags = getClosetVocabulary(props.pieces).tags;
  return (
    <View style={layout.stack}>
      <TagInput
        label="Add tags"
        tags={addedTags}
        knownTags={vocabulary.tags}
        error={error}
        onChange={(tags) => props.onChange({ addedTags: tags, removedTags })}
      />
      {currentTags.length > 0 && (
        <Field label="Remove tags">
          <ChoiceChips
            options={currentTags}
            selected={removedTags}
            onToggle={(tag) => props.onChange({ addedTags, removedTags: toggleItem(removedTags, tag) })}
          />
        </Field>
      )}
    </View>
  );
}

export function TagSheet({ pieces, ...sheetProps }: SelectionSheetProps) {
  const { editPieces } = usePieceEdits();
  const [draft, setDraft] = useState(EMPTY_DRAFT);

  function mergeTags(piece: ClosetPiece): string[] {
    return [...piece.tags.filter((tag) => !draft.removedTags.includes(tag)), ...draft.addedTags];
  }

  async function applyDraft() {
    for (const piece of pieces) {
      const [issue] = tagsSchema.safeParse(mergeTags(piece)).error?.issues ?? [];
      if (!issue) continue;
      const isCountIssue = issue.path.length === 0;
      return setDraft({ ...draft, error: isCountIssue ? `${piece.name}: ${issue.message}` : issue.message });
    }
    const message = `Tags updated on ${describePieces(pieces)}.`;
    const isSaved = await editPieces(pieces, (piece) => ({ tags: tagsSchema.parse(mergeTags(piece)) }), message);
    if (isSaved) sheetProps.onClose();
  }

  const isEmpty = draft.addedTags.length + draft.removedTags.length === 0;
  return (
    <Sheet
      {...sheetProps}
      title="Tags"
      onClosed={() => setDraft(EMPTY_DRAFT)}
      footer={<Button label="Apply" size="large" disabled={isEmpty} onPress={applyDraft} />}
    >
      <TagDraftFields pieces={pieces} draft={draft} onChange={setDraft} />
    </Sheet>
  );
}
