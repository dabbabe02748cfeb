import { router } from 'expo-router';
import { useCallback, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { ClosetLoadState } from '../../../components/ClosetLoadState';
import { RecyclingList } from '../../../components/RecyclingList';
import { SyncBanner } from '../../../components/sync/SyncBanner';
import { Button } from '../../../components/ui/Button';
import { IconButton } from '../../../components/ui/IconButton';
import { Screen } from '../../../components/ui/Screen';
import { ScreenHeader } from '../../../components/ui/ScreenHeader';
import { Skeleton } from '../../../components/ui/Skeleton';
import { StatusView } from '../../../components/ui/StatusView';
import { formatCount } from '../../format/numbers';
import { layout } from '../../styles/layout';
import { spacing } from '../../styles/tokens';
import type { ClosetOutfit } from '../../sync/closetTypes';
import { useOutfit, useOutfits } from '../../sync/useCloset';
import { OutfitCard } from './OutfitCard';
import { OutfitMenu } from './OutfitMenu';

const openBuilder = () => router.push('/outfits/new');

const skeleton = (
  <View style={layout.stack}>
    <Skeleton aspectRatio={1.5} />
    <Skeleton width="55%" height={24} />
  </View>
);

export function OutfitsScreen() {
  const { outfits, refresh } = useOutfits();
  const [menu, setMenu] = useState<{ outfitId?: string; isVisible: boolean }>({ isVisible: false });
  const menuOutfit = useOutfit(menu.outfitId);
  const renderItem = useCallback(
    (outfit: ClosetOutfit) => (
      <OutfitCard outfit={outfit} onOpenMenu={({ id }) => setMenu({ outfitId: id, isVisible: true })} />
    ),
    [],
  );

  const emptyState = (
    <ClosetLoadState recordType="outfit" skeleton={skeleton}>
      <StatusView
        icon="albums-outline"
        title="No outfits yet"
        message="Put pieces together once, then wear the whole look with one tap."
        action={{ label: 'Build an outfit', icon: 'add', onPress: openBuilder }}
      >
        <Button label="Ask the stylist" icon="sparkles" variant="text" onPress={() => router.dismissTo('/stylist')} />
      </StatusView>
    </ClosetLoadState>
  );

  return (
    <Screen>
      <ScreenHeader
        title="Outfits"
        subtitle={outfits.length > 0 ? formatCount(outfits.length, 'outfit') : undefined}
        actions={<IconButton icon="add" label="New outfit" variant="primary" onPress={openBuilder} />}
      />
      <View style={layout.column}>
        <SyncBanner style={styles.syncBanner} />
      </View>
      <RecyclingList items={outfits} renderItem={renderItem} gap={spacing.md} empty={emptyState} onRefresh={refresh} />
      {menuOutfit && (
        <OutfitMenu
          outfit={menuOutfit}
          isVisible={menu.isVisible}
          onClose={() => setMenu({ ...menu, isVisible: false })}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ syncBanner: { marginBottom: spacing.sm } });
