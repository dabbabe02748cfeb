import { View } from 'react-native';
import { QueryStatus } from '../../../components/ui/QueryStatus';
import { Screen } from '../../../components/ui/Screen';
import { ScreenHeader } from '../../../components/ui/ScreenHeader';
import { Skeleton } from '../../../components/ui/Skeleton';
import { layout } from '../../styles/layout';

interface MissingItemScreenProps {
  itemName: 'piece' | 'outfit';
  error: unknown;
  onRetry: () => unknown;
}

/** The loading, offline, error and not-found states of a public piece or outfit. */
export function MissingItemScreen({ itemName, error, onRetry }: MissingItemScreenProps) {
  return (
    <Screen>
      <ScreenHeader />
      <QueryStatus
        error={error}
        onRetry={onRetry}
        notFound={{
          icon: 'eye-off-outline',
          title: `This ${itemName} isn’t available`,
          message: 'It may have been removed or made private.',
        }}
        skeleton={
          <View style={[layout.column, layout.stack]}>
            <Skeleton aspectRatio={1} />
            <Skeleton width="35%" height={14} />
            <Skeleton width="70%" height={28} />
          </View>
        }
      />
    </Screen>
  );
}
