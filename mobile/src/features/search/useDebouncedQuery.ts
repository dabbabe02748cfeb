import { useDebounce } from 'use-debounce';

const DEBOUNCE_DELAY_MS = 250;

/** Returns the trimmed `text` after a pause in typing. Clearing the text takes effect at once. */
export function useDebouncedQuery(text: string): string {
  const query = text.trim();
  const [debouncedQuery] = useDebounce(query, DEBOUNCE_DELAY_MS);
  return query === '' ? '' : debouncedQuery;
}
