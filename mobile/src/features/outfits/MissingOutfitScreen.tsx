import { router } from 'expo-router';
import { ScrollScreen } from '../../../components/ui/ScrollScreen';
import { StatusView } from '../../../components/ui/StatusView';
import { OutfitLoadState } from './OutfitLoadState';

/** Replaces a screen whose outfit is not, or not yet, in the cached closet. */
export function MissingOutfitScreen() {
  return (
    <ScrollScreen>
      <OutfitLoadState>
        <StatusView
          icon="albums-outline"
          title="This outfit isn’t in your closet"
          message="It may have been deleted on another device."
          action={{ label: 'Go to Outfits', onPress: () => router.dismissTo('/outfits') }}
        />
      </OutfitLoadState>
    </ScrollScreen>
  );
}
