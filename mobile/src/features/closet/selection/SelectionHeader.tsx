import { Button } from '../../../../components/ui/Button';
import { ScreenHeader } from '../../../../components/ui/ScreenHeader';
import { formatNumber } from '../../../format/numbers';
import type { PieceSelection } from './usePieceSelection';

export function SelectionHeader({ selection }: { selection: PieceSelection }) {
  const { selectedPieces, isEverythingSelected } = selection;
  return (
    <ScreenHeader
      title={`${formatNumber(selectedPieces.length)} selected`}
      subtitle="Tap pieces to select"
      leading="close"
      onLeadingPress={selection.endSelection}
      isWide
      actions={
        isEverythingSelected ? (
          <Button label="None" aria-label="Select none" variant="tonal" onPress={selection.selectNone} />
        ) : (
          <Button label="All" aria-label="Select all" variant="tonal" onPress={selection.selectAll} />
        )
      }
    />
  );
}
