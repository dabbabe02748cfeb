import type { FeedItem } from '@hemlore/contract';
import { View } from 'react-native';
import { IconButton } from '../../../components/ui/IconButton';
import { formatRelativeTime } from '../../format/dates';
import { joinDetails } from '../../format/labels';
import { formatCount } from '../../format/numbers';
import { useCurrentTime } from '../../time/useClock';
import { MemberLink } from './MemberLink';
import { PiecePreviewRow } from './PiecePreviewRow';
import { PublicOutfitCard } from './PublicOutfitCard';
import { SinglePieceCard } from './SinglePieceCard';

function FeedCardContent({ item }: { item: FeedItem }) {
  const { owner, pieces } = item;
  if (item.type === 'outfit') return <PublicOutfitCard ownerHandle={owner.handle} outfit={item} />;
  if (item.pieceCount === 1 && pieces[0]) return <SinglePieceCard ownerHandle={owner.handle} piece={pieces[0]} />;
  return (
    <PiecePreviewRow
      ownerHandle={owner.handle}
      pieces={pieces}
      totalCount={item.pieceCount}
      columnCount={pieces.length}
    />
  );
}

export function FeedCard({ item, onOpenMenu }: { item: FeedItem; onOpenMenu: () => void }) {
  const currentTime = useCurrentTime();
  const activity = item.type === 'outfit' ? 'shared an outfit' : `added ${formatCount(item.pieceCount, 'piece')}`;
  return (
    <View role="article">
      <MemberLink
        member={item.owner}
        subtitle={joinDetails(activity, formatRelativeTime(item.publishedAt, currentTime))}
        trailing={
          <IconButton
            icon="ellipsis-horizontal"
            variant="plain"
            label={`Options for ${item.owner.displayName}`}
            onPress={onOpenMenu}
          />
        }
      />
      <FeedCardContent item={item} />
    </View>
  );
}
