import { SEASONS, type Season } from '@hemlore/contract';
import { useState } from 'react';
import { Button } from '../../../../components/ui/Button';
import { Field } from '../../../../components/ui/Field';
import { Sheet } from '../../../../components/ui/Sheet';
import { SeasonChoices } from '../../pieceForm/SeasonChoices';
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
        <SeasonChoices seasons={seasons} onChange={setDraft} />
      </Field>
    </Sheet>
  );
}
