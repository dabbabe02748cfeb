import { SEARCH_SCOPES } from '@hemlore/contract';
import { useLocalSearchParams } from 'expo-router';
import { SearchScreen } from '../src/features/search/SearchScreen';

export default function SearchRoute() {
  const { scope, q = '' } = useLocalSearchParams<{ scope?: string; q?: string }>();
  return (
    <SearchScreen initialScope={SEARCH_SCOPES.find((value) => value === scope) ?? 'archive'} initialText={String(q)} />
  );
}
