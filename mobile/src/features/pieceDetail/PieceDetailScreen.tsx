import { router } from 'expo-router';
import { ClosetRecordStatusScreen } from '../../../components/ClosetRecordStatusScreen';
import { PhotoHeaderScreen } from '../../../components/PhotoHeaderScreen';
import { IconButton } from '../../../components/ui/IconButton';
import { goBack } from '../../navigation/goBack';
import { usePiece } from '../../sync/useCloset';
import { usePieceEdits } from '../closet/usePieceEdits';
import { PieceDetails } from './PieceDetails';

export function PieceDetailScreen({ pieceId }: { pieceId: string }) {
  const piece = usePiece(pieceId);
  const { confirmDeletion, deletePieces } = usePieceEdits();
  if (!piece) return <ClosetRecordStatusScreen recordType="piece" />;

  const deletePiece = async () => {
    if (!(await confirmDeletion([piece]))) return;
    // Navigating first keeps `ClosetRecordStatusScreen` out of the closing transition.
    goBack();
    await deletePieces([piece]);
  };

  const actions = (
    <>
      <IconButton icon="create-outline" label="Edit piece" onPress={() => router.push(`/pieces/${pieceId}/edit`)} />
      <IconButton icon="trash-outline" label="Delete piece" onPress={deletePiece} />
    </>
  );
  return (
    <PhotoHeaderScreen title={piece.name} photo={piece} actions={actions}>
      <PieceDetails piece={piece} />
    </PhotoHeaderScreen>
  );
}
