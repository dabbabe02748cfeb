import { useRouter } from 'expo-router';
import { ClosetLoadState } from '../../../components/ClosetLoadState';
import { ScrollScreen } from '../../../components/ui/ScrollScreen';
import { Skeleton } from '../../../components/ui/Skeleton';
import { StatusView } from '../../../components/ui/StatusView';

/** Replaces a screen whose piece is not, or not yet, in the cached closet. */
export function MissingPieceScreen() {
  const router = useRouter();
  const skeleton = (
    <>
      <Skeleton aspectRatio={1} />
      <Skeleton width="60%" height={28} />
      <Skeleton height={56} />
    </>
  );
  return (
    <ScrollScreen>
      <ClosetLoadState skeleton={skeleton}>
        <StatusView
          icon="shirt-outline"
          title="This piece isn’t in your closet"
          message="It may have been deleted on another device."
          action={{ label: 'Go to My Closet', onPress: () => router.dismissTo('/') }}
        />
      </ClosetLoadState>
    </ScrollScreen>
  );
}
