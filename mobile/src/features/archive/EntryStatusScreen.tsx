import { View } from 'react-native';
import { QueryStatus } from '../../../components/ui/QueryStatus';
import { ScrollScreen } from '../../../components/ui/ScrollScreen';
import { Skeleton } from '../../../components/ui/Skeleton';
import { layout } from '../../styles/layout';

/** Stands in for an entry that is loading, missing or unreachable. */
export function EntryStatusScreen({ error, onRetry }: { error: unknown; onRetry: () => unknown }) {
  return (
    <ScrollScreen>
      <QueryStatus
        error={error}
        onRetry={onRetry}
        notFound={{
          icon: 'library-outline',
          title: 'This entry isn’t available',
          message: 'It may have been removed from the archive.',
        }}
        skeleton={
          <View role="progressbar" aria-label="Loading" accessible style={layout.stack}>
            <Skeleton aspectRatio={1} />
            <Skeleton width="35%" height={14} />
            <Skeleton width="70%" height={28} />
            <Skeleton height={52} />
          </View>
        }
      />
    </ScrollScreen>
  );
}
