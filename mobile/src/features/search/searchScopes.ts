import type { SearchScope } from '@hemlore/contract';
import type { StatusViewProps } from '../../../components/ui/StatusView';

export const SEARCH_SCOPE_DETAILS: Record<
  SearchScope,
  { label: string; placeholder: string; prompt: StatusViewProps }
> = {
  closet: {
    label: 'My Closet',
    placeholder: 'Names, brands, tags, notes',
    prompt: {
      icon: 'shirt-outline',
      title: 'Search your closet',
      message: 'Try a colour and a kind, such as “black boots”.',
    },
  },
  archive: {
    label: 'Archive',
    placeholder: 'Brands, designers, pieces',
    prompt: { icon: 'library-outline', title: 'Search the archive', message: 'Try a brand, a designer or a year.' },
  },
  people: {
    label: 'People',
    placeholder: 'Names and handles',
    prompt: { icon: 'people-outline', title: 'Find people', message: 'Search by name or handle.' },
  },
};

export function getNoResultsState(query: string): StatusViewProps {
  return {
    icon: 'search-outline',
    title: 'No results',
    message: `Nothing matches “${query}”. Check the spelling or try fewer words.`,
  };
}
