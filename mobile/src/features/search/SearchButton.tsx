import type { SearchScope } from '@hemlore/contract';
import { router } from 'expo-router';
import { IconButton } from '../../../components/ui/IconButton';

export function SearchButton({ scope }: { scope: SearchScope }) {
  return <IconButton icon="search" label="Search" onPress={() => router.push(`/search?scope=${scope}`)} />;
}
