import { DISCOVER_PREVIEW_COUNT, type Profile } from '@hemlore/contract';
import { StyleSheet, View } from 'react-native';
import { Surface } from '../../../components/ui/Surface';
import { spacing } from '../../styles/tokens';
import { MemberRow } from '../social/MemberRow';
import { PiecePreviewRow } from '../social/PiecePreviewRow';
import { useProfileContent } from './useProfileContent';

/** Links to the owner of a piece or outfit, with their newest pieces other than `excludedPieceIds`. */
export function OwnerCard({ owner, excludedPieceIds }: { owner: Profile; excludedPieceIds: string[] }) {
  const otherPieces = useProfileContent(owner.handle, 'pieces', {})
    .items.filter((item) => 'season' in item)
    .filter(({ id }) => !excludedPieceIds.includes(id));

  return (
    <Surface style={styles.card}>
      <MemberRow member={owner} />
      {otherPieces.length > 0 && (
        <View style={styles.previews}>
          <PiecePreviewRow
            ownerHandle={owner.handle}
            pieces={otherPieces.slice(0, DISCOVER_PREVIEW_COUNT)}
            totalCount={owner.publicPieceCount - excludedPieceIds.length}
            columnCount={DISCOVER_PREVIEW_COUNT}
          />
        </View>
      )}
    </Surface>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.xs },
  previews: { paddingBottom: spacing.sm },
});
