import { useState } from 'react';
import { View } from 'react-native';
import { Screen } from '../../../components/ui/Screen';
import { ScreenHeader } from '../../../components/ui/ScreenHeader';
import { TabStrip } from '../../../components/ui/TabStrip';
import { queryKeys } from '../../query/queryKeys';
import { useRefetchOnFocus } from '../../query/useRefetchOnFocus';
import { layout } from '../../styles/layout';
import { SearchButton } from '../search/SearchButton';
import { DiscoverList } from './DiscoverList';
import { FeedList } from './FeedList';

type SocialTab = 'feed' | 'discover';

const TABS: { value: SocialTab; label: string }[] = [
  { value: 'feed', label: 'Following' },
  { value: 'discover', label: 'Discover' },
];

export function SocialScreen() {
  const [tab, setTab] = useState<SocialTab>('feed');
  useRefetchOnFocus(queryKeys[tab]);

  return (
    <Screen>
      <ScreenHeader title="Social" leading="none" actions={<SearchButton scope="people" />} />
      <View style={layout.column}>
        <TabStrip tabs={TABS} value={tab} onChange={setTab} />
      </View>
      {tab === 'feed' ? <FeedList /> : <DiscoverList />}
    </Screen>
  );
}
