import type { SearchScope } from '@hemlore/contract';
import { ScrollView, View } from 'react-native';
import { Chip } from '../../../components/ui/Chip';
import { IconButton } from '../../../components/ui/IconButton';
import { ListRow } from '../../../components/ui/ListRow';
import { SectionHeading } from '../../../components/ui/SectionHeading';
import { StatusView } from '../../../components/ui/StatusView';
import { useScrollContentStyle } from '../../../components/ui/useScrollContentStyle';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { searchesCleared, searchRemoved } from '../../store/recentSearchesSlice';
import { layout } from '../../styles/layout';
import { useArchiveFacets } from '../archive/archiveQueries';
import { SEARCH_SCOPE_DETAILS } from './searchScopes';

const MAX_POPULAR_TAG_COUNT = 12;

/** What the search screen shows before the user types. */
export function SearchSuggestions({ scope, onSelect }: { scope: SearchScope; onSelect: (query: string) => void }) {
  const dispatch = useAppDispatch();
  const contentStyle = useScrollContentStyle(false);
  const recentQueries = useAppSelector((state) => state.recentSearches);
  const { data: facets } = useArchiveFacets();
  const popularTags = scope === 'archive' && facets ? facets.tag.slice(0, MAX_POPULAR_TAG_COUNT) : [];

  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={contentStyle}>
      {recentQueries.length > 0 && (
        <View>
          <SectionHeading
            title="Recent searches"
            action={{ label: 'Clear all', onPress: () => dispatch(searchesCleared()) }}
          />
          {recentQueries.map((query) => (
            <ListRow
              key={query}
              icon="time-outline"
              title={query}
              onPress={() => onSelect(query)}
              trailing={
                <IconButton
                  icon="close"
                  label={`Remove ${query} from recent searches`}
                  variant="plain"
                  colour="textSubtle"
                  onPress={() => dispatch(searchRemoved(query))}
                />
              }
            />
          ))}
        </View>
      )}
      {popularTags.length > 0 && (
        <View style={layout.stack}>
          <SectionHeading title="Popular in the archive" />
          <View style={layout.wrap}>
            {popularTags.map(({ value }) => (
              <Chip key={value} label={value} onPress={() => onSelect(value)} />
            ))}
          </View>
        </View>
      )}
      {recentQueries.length + popularTags.length === 0 && <StatusView {...SEARCH_SCOPE_DETAILS[scope].prompt} />}
    </ScrollView>
  );
}
