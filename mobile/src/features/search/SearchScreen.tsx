import { MAX_SEARCH_QUERY_LENGTH, SEARCH_SCOPES, type SearchScope } from '@hemlore/contract';
import { useNavigation } from 'expo-router';
import { useCallback, useEffect, useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { IconButton } from '../../../components/ui/IconButton';
import { OfflineNotice, OfflineStatus } from '../../../components/ui/OfflineStatus';
import { Screen } from '../../../components/ui/Screen';
import { SearchField } from '../../../components/ui/SearchField';
import { TabStrip } from '../../../components/ui/TabStrip';
import { goBack } from '../../navigation/goBack';
import { useAppDispatch } from '../../store/hooks';
import { searchRecorded } from '../../store/recentSearchesSlice';
import { layout } from '../../styles/layout';
import { spacing } from '../../styles/tokens';
import { usePieces } from '../../sync/useCloset';
import { useIsOnline } from '../../sync/useIsOnline';
import { ArchiveResults } from './ArchiveResults';
import { ClosetResults } from './ClosetResults';
import { PeopleResults } from './PeopleResults';
import { SEARCH_SCOPE_DETAILS } from './searchScopes';
import { SearchSuggestions } from './SearchSuggestions';
import { useDebouncedQuery } from './useDebouncedQuery';
import { useSearchTokenPrefetch } from './useSearchTokenPrefetch';

const SCOPE_TABS = SEARCH_SCOPES.map((value) => ({ value, label: SEARCH_SCOPE_DETAILS[value].label }));
const RESULTS_BY_SCOPE = { closet: ClosetResults, archive: ArchiveResults, people: PeopleResults };

export function SearchScreen({ initialScope, initialText }: { initialScope: SearchScope; initialText: string }) {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const [scope, setScope] = useState(initialScope);
  const [text, setText] = useState(initialText);
  const query = useDebouncedQuery(text);
  const Results = RESULTS_BY_SCOPE[scope];
  useSearchTokenPrefetch(usePieces().pieces);

  const commitSearch = useCallback(() => {
    Keyboard.dismiss();
    if (text.trim() !== '') dispatch(searchRecorded(text.trim()));
  }, [dispatch, text]);
  // The screen loses focus when the user opens a result.
  useEffect(() => navigation.addListener('blur', commitSearch), [navigation, commitSearch]);

  function renderContent() {
    if (query !== '') return <Results query={query} />;
    return isOnline || scope === 'closet' ? <SearchSuggestions scope={scope} onSelect={setText} /> : <OfflineStatus />;
  }

  return (
    <Screen>
      <View style={[layout.column, styles.header]}>
        <View style={layout.row}>
          <IconButton icon="chevron-back" label="Back" onPress={goBack} />
          <View style={layout.fill}>
            <SearchField
              value={text}
              onChangeText={setText}
              onSubmitEditing={commitSearch}
              placeholder={SEARCH_SCOPE_DETAILS[scope].placeholder}
              maxLength={MAX_SEARCH_QUERY_LENGTH}
              autoFocus={initialText === ''}
            />
          </View>
        </View>
        <TabStrip tabs={SCOPE_TABS} value={scope} onChange={setScope} />
        {!isOnline && scope === 'closet' && <OfflineNotice />}
      </View>
      {renderContent()}
    </Screen>
  );
}

const styles = StyleSheet.create({ header: { gap: spacing.sm, paddingTop: spacing.sm, paddingBottom: spacing.md } });
