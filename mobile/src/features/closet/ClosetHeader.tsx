import { router } from 'expo-router';
import { memo } from 'react';
import { IconButton } from '../../../components/ui/IconButton';
import { ScreenHeader } from '../../../components/ui/ScreenHeader';
import { formatCount } from '../../format/numbers';
import { SearchButton } from '../search/SearchButton';

export const ClosetHeader = memo(function ClosetHeader({ pieceCount }: { pieceCount: number }) {
  return (
    <ScreenHeader
      title="My Closet"
      subtitle={pieceCount > 0 ? formatCount(pieceCount, 'piece') : undefined}
      leading="none"
      isWide
      actions={
        <>
          <SearchButton scope="closet" />
          <IconButton icon="stats-chart" label="Insights" onPress={() => router.push('/insights')} />
          <IconButton icon="add" label="Add piece" variant="primary" onPress={() => router.push('/pieces/new')} />
        </>
      }
    />
  );
});
