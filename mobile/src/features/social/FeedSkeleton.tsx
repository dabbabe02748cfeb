import { View } from 'react-native';
import { ListSkeleton } from '../../../components/ui/ListSkeleton';
import { Skeleton } from '../../../components/ui/Skeleton';
import { layout } from '../../styles/layout';
import { PHOTO_ASPECT_RATIO } from '../../styles/tokens';

const CARD_COUNT = 3;

export function FeedSkeleton({ columnCount }: { columnCount: number }) {
  return (
    <View style={layout.stack}>
      {Array.from({ length: CARD_COUNT }, (_, cardIndex) => (
        <View key={cardIndex}>
          <ListSkeleton rowCount={1} />
          <View style={layout.row}>
            {Array.from({ length: columnCount }, (_, columnIndex) => (
              <View key={columnIndex} style={layout.fill}>
                <Skeleton aspectRatio={PHOTO_ASPECT_RATIO} />
              </View>
            ))}
          </View>
        </View>
      ))}
    </View>
  );
}
