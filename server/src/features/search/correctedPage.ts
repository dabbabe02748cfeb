import { isCorrectableToken, tokenizeQuery, type Page } from '@hemlore/contract';

interface CorrectableSearch<Item> {
  query: string;
  /** The correction that the previous page stored in its cursor; `undefined` on the first page. */
  cursorCorrection: string | undefined;
  /** Searches for `correction`, or for `query` when it is empty. */
  fetchPage(correction: string): Promise<Page<Item>>;
  listCorrections(): Promise<string[]>;
}

/** When the first page is empty, returns the results of the first correction for which the viewer has any. */
export async function fetchCorrectedPage<Item>({
  query,
  cursorCorrection,
  fetchPage,
  listCorrections,
}: CorrectableSearch<Item>): Promise<Page<Item> & { correctedQuery: string | null }> {
  const page = await fetchPage(cursorCorrection ?? '');
  if (page.items.length === 0 && cursorCorrection === undefined && tokenizeQuery(query)[0]?.some(isCorrectableToken)) {
    for (const correction of await listCorrections()) {
      const correctedPage = await fetchPage(correction);
      if (correctedPage.items.length > 0) return { ...correctedPage, correctedQuery: correction };
    }
  }
  return { ...page, correctedQuery: cursorCorrection || null };
}
