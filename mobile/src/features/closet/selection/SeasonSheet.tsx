import { SEASONS, type Season } from '@hemlore/contract';
import { useState } from 'react';
import { Button } from '../../../../components/ui/Button';
import { Field } from '../../../../components/ui/Field';
import { Sheet } from '../../../../components/ui/Sheet';
import { SEASON_LABELS } from '../../../format/labels';
import { ChoiceChips } from '../../pieceForm/ChoiceChips';
import { toggleItem } from '../toggleItem';
import { describePieces, usePieceEdits } from '../usePieceEdits';
import type { SelectionSheetProps } from './TagSheet';

export function SeasonSheet({ pieces, ...sheetProps }: SelectionSheetProps) {
  const { editPieces } = usePieceEdits();
  const [draft, setDraft] = useState<Season[] | null>(null);
  const seasons = draft ?? SEASONS.filter((season) => pieces.every((piece) => piece.season.includes(season)));

  async function applyDraft() {
    const message = `Seasons updated on ${describePieces(pieces)}.`;
    if (await editPieces(pieces, () => ({ season: seasons }), message)) sheetProps.onClose();
  }

  return (
    <Sheet
      {...sheetProps}
      title="Season"
      onClosed={() => setDraft(null)}
      footer={<Button label="Apply" size="large" disabled={draft === null} onPress={applyDraft} />}
    >
      <Field label="Wear in" hint={`This replaces the seasons of ${describePieces(pieces)}.`}>
        <ChoiceChips
          options={SEASONS}
          labels={SEASON_LABELS}
          selected={seasons}
          onToggle={(season) => setDraft(toggleItem(seasons, season))}
        />
      </Field>
    </Sheet>
  );
}
