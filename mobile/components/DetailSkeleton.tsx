import { View } from 'react-native';
import { layout } from '../src/styles/layout';
import { Skeleton } from './ui/Skeleton';

export function DetailSkeleton() {
  return (
    <View role="progressbar" aria-label="Loading" accessible style={layout.stack}>
      <Skeleton aspectRatio={1} />
      <Skeleton width="35%" height={14} />
      <Skeleton width="70%" height={28} />
      <Skeleton height={52} />
    </View>
  );
}
