import { endpoints } from '@hemlore/contract';
import { View } from 'react-native';
import { Chip } from '../../../components/ui/Chip';
import { Notice } from '../../../components/ui/Notice';
import { useApi } from '../../api/useApi';
import { COLOUR_LABELS, SEASON_LABELS } from '../../format/labels';
import { layout } from '../../styles/layout';
import { PhotoHeaderScreen } from '../pieceDetail/PhotoHeaderScreen';
import { PieceTitle } from '../pieceDetail/PieceTitle';
import { MemberMenuButton } from '../social/MemberMenuButton';
import { MissingItemScreen } from './MissingItemScreen';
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
  if (!piece) return <MissingItemScreen itemName="piece" error={error} onRetry={retry} />;

  const attributeLabels = [
    ...piece.colours.map((colour) => COLOUR_LABELS[colour]),
    ...piece.season.map((season) => SEASON_LABELS[season]),
    ...piece.tags,
  ];

  return (
    <PhotoHeaderScreen
      title={piece.name}
      photo={piece}
      actions={owner && <MemberMenuButton member={owner} content={{ targetType: 'piece', targetId: piece.id }} />}
    >
      {piece.isHidden && (
        <Notice
          tone="warning"
          icon="eye-off-outline"
          message="Hidden. Only its owner and moderators can see this piece."
        />
      )}
      <PieceTitle piece={piece} />
      {attributeLabels.length > 0 && (
        <View style={layout.wrap}>
          {attributeLabels.map((label) => (
            <Chip key={label} label={label} />
          ))}
        </View>
      )}
      {owner && <OwnerCard owner={owner} excludedPieceIds={[piece.id]} />}
    </PhotoHeaderScreen>
  );
}
