import { endpoints, type PublicOutfit } from '@hemlore/contract';
import { View } from 'react-native';
import { CommunityRecordStatusScreen } from '../../../components/CommunityRecordStatusScreen';
import { OutfitCollage } from '../../../components/OutfitCollage';
import { PieceThumbnail } from '../../../components/PieceThumbnail';
import { ListRow } from '../../../components/ui/ListRow';
import { ScrollScreen } from '../../../components/ui/ScrollScreen';
import { SectionHeading } from '../../../components/ui/SectionHeading';
import type { ApiClient } from '../../api/apiClient';
import { useApi } from '../../api/useApi';
import { CATEGORY_LABELS, joinDetails } from '../../format/labels';
import { formatCount } from '../../format/numbers';
import { openPublicPiece } from '../../navigation/openScreens';
import { MemberMenuButton } from '../social/MemberMenuButton';
import { OwnerCard } from './OwnerCard';
import { usePublicItem } from './usePublicItem';

/** The response to an outfit's owner has no `pieces`, so a preview of their own profile fetches them. */
async function fetchPublicOutfit(api: ApiClient, outfitId: string, signal: AbortSignal): Promise<PublicOutfit> {
  const outfit = await api.request(endpoints.getOutfit, { params: { id: outfitId } }, { signal });
  if ('pieces' in outfit) return outfit;
  const requests = outfit.pieceIds.map((id) => api.request(endpoints.getPiece, { params: { id } }, { signal }));
  return { ...outfit, pieces: await Promise.all(requests) };
}

export function PublicOutfitScreen({ handle, outfitId }: { handle: string; outfitId: string }) {
  const api = useApi();
  const {
    item: outfit,
    owner,
    error,
    retry,
  } = usePublicItem(handle, 'outfits', outfitId, (signal) => fetchPublicOutfit(api, outfitId, signal));
  if (!outfit) return <CommunityRecordStatusScreen recordType="outfit" error={error} onRetry={retry} />;

  return (
    <ScrollScreen
      title={outfit.name}
      subtitle={joinDetails(outfit.occasion, outfit.mood)}
      actions={owner && <MemberMenuButton member={owner} />}
      onRefresh={retry}
    >
      <OutfitCollage pieces={outfit.pieces} onPiecePress={(pieceId) => openPublicPiece(handle, pieceId)} />
      <View>
        <SectionHeading title={formatCount(outfit.pieces.length, 'piece')} />
        {outfit.pieces.map((piece) => (
          <ListRow
            key={piece.id}
            leading={<PieceThumbnail piece={piece} />}
            title={piece.name}
            subtitle={joinDetails(piece.brand, CATEGORY_LABELS[piece.category])}
            onPress={() => openPublicPiece(handle, piece.id)}
          />
        ))}
      </View>
      {owner && <OwnerCard owner={owner} excludedPieceIds={outfit.pieceIds} />}
    </ScrollScreen>
  );
}
