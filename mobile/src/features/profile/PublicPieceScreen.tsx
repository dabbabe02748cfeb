import { endpoints } from '@hemlore/contract';
import { View } from 'react-native';
import { AttributeRow, ColoursAttributeRow } from '../../../components/AttributeRow';
import { CommunityRecordStatusScreen } from '../../../components/CommunityRecordStatusScreen';
import { PhotoHeaderScreen } from '../../../components/PhotoHeaderScreen';
import { PieceTitle } from '../../../components/PieceTitle';
import { Deferred } from '../../../components/ui/Deferred';
import { Notice } from '../../../components/ui/Notice';
import { useApi } from '../../api/useApi';
import { SEASON_LABELS } from '../../format/labels';
import { MemberMenuButton } from '../social/MemberMenuButton';
import { OwnerCard } from './OwnerCard';
import { usePublicItem } from './usePublicItem';

export function PublicPieceScreen({ handle, pieceId }: { handle: string; pieceId: string }) {
  const api = useApi();
  const {
    item: piece,
    owner,
    error,
    retry,
  } = usePublicItem(handle, 'pieces', pieceId, (signal) =>
    api.request(endpoints.getPiece, { params: { id: pieceId } }, { signal }),
  );
  if (!piece) return <CommunityRecordStatusScreen recordType="piece" error={error} onRetry={retry} />;

  return (
    <PhotoHeaderScreen
      title={piece.name}
      photo={piece}
      actions={owner && <MemberMenuButton member={owner} content={{ targetType: 'piece', targetId: piece.id }} />}
    >
      {piece.isHidden && <Notice tone="hidden" message="Hidden. Only its owner and moderators can see this piece." />}
      <PieceTitle piece={piece} />
      <View>
        <ColoursAttributeRow colours={piece.colours} />
        {piece.season.length > 0 && (
          <AttributeRow label="Season" value={piece.season.map((season) => SEASON_LABELS[season]).join(', ')} />
        )}
        {piece.tags.length > 0 && <AttributeRow label="Tags" value={piece.tags.join(', ')} />}
      </View>
      <Deferred>{owner && <OwnerCard owner={owner} excludedPieceIds={[piece.id]} />}</Deferred>
    </PhotoHeaderScreen>
  );
}
