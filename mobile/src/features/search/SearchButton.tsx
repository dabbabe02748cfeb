import type { SearchScope } from '@hemlore/contract';
import { useRouter } from 'expo-router';
import { IconButton } from '../../../components/ui/IconButton';

export function SearchButton({ scope }: { scope: SearchScope }) {
  const router = useRouter();
  return <IconButton icon="search" label="Search" onPress={() => router.push(`/search?scope=${scope}`)} />;
}
