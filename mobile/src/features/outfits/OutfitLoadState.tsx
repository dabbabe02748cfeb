import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import { QueryStatus } from '../../../components/ui/QueryStatus';
import { Skeleton } from '../../../components/ui/Skeleton';
import { layout } from '../../styles/layout';
import { useOutfits } from '../../sync/useCloset';

/** Renders `children` once the outfits are cached, and their loading, offline or error state before that. */
export function OutfitLoadState({ children }: PropsWithChildren) {
  const { isLoading, error, refresh } = useOutfits();
  if (!isLoading && !error) return children;
  const skeleton = (
    <View style={layout.stack}>
      <Skeleton aspectRatio={1.5} />
      <Skeleton width="55%" height={24} />
    </View>
  );
  return <QueryStatus error={error} onRetry={refresh} skeleton={skeleton} />;
}
