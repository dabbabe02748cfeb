import { View } from 'react-native';
import { ListRow } from '../../../components/ui/ListRow';
import { SectionHeading } from '../../../components/ui/SectionHeading';
import { Surface } from '../../../components/ui/Surface';
import { useAccount } from '../../auth/useAccount';
import { formatCount } from '../../format/numbers';
import { layout } from '../../styles/layout';
import { useOutfits, usePieces } from '../../sync/useCloset';

export function DeletionSummary() {
  const { handle, email } = useAccount();
  const { pieces } = usePieces();
  const { outfits } = useOutfits();

  return (
    <View style={layout.stack}>
      <SectionHeading title="What will be deleted" />
      <Surface>
        <ListRow icon="person-outline" title={`@${handle}`} subtitle={email} />
        <ListRow
          icon="shirt-outline"
          title={pieces.length > 0 ? formatCount(pieces.length, 'piece') : 'Your closet'}
          subtitle="With every photo, note and wear"
        />
        <ListRow
          icon="albums-outline"
          title={outfits.length > 0 ? formatCount(outfits.length, 'outfit') : 'Your outfits'}
          subtitle="And your rotation"
        />
        <ListRow icon="heart-outline" title="Wishlist and follows" subtitle="Your followers too" />
      </Surface>
    </View>
  );
}
