import { router } from 'expo-router';
import { ClosetLoadState } from './ClosetLoadState';
import { DetailSkeleton } from './DetailSkeleton';
import { ScrollScreen } from './ui/ScrollScreen';
import { StatusView } from './ui/StatusView';

const NOT_FOUND_STATES = {
  piece: { icon: 'shirt-outline', action: { label: 'Go to My Closet', onPress: () => router.dismissTo('/') } },
  outfit: { icon: 'albums-outline', action: { label: 'Go to Outfits', onPress: () => router.dismissTo('/outfits') } },
} as const;

/** Replaces a screen whose piece or outfit is not, or not yet, in the cached closet. */
export function ClosetRecordStatusScreen({ recordType }: { recordType: keyof typeof NOT_FOUND_STATES }) {
  return (
    <ScrollScreen>
      <ClosetLoadState recordType={recordType} skeleton={<DetailSkeleton />}>
        <StatusView
          {...NOT_FOUND_STATES[recordType]}
          title={`This ${recordType} isn’t in your closet`}
          message="It may have been deleted on another phone."
        />
      </ClosetLoadState>
    </ScrollScreen>
  );
}
