import type { Maker, MakerKind } from '@hemlore/contract';
import { useMemo } from 'react';
import { useMakers } from './archiveQueries';
import { markGroupStarts } from './markGroupStarts';

function getInitial({ key }: Maker): string {
  const [initial = ''] = key;
  return /\d/.test(initial) ? '#' : initial.toUpperCase();
}

/** Reads the A–Z list of brands or designers. An index longer than one page offers a jump to each letter. */
export function useMakerIndex(kind: MakerKind, fromLetter: string | undefined) {
  const makers = useMakers(kind, { fromLetter });
  const items = useMemo(() => {
    // While an index loads, the query still holds the items of the previous `kind`.
    const currentMakers = makers.items.filter((maker) => maker.kind === kind);
    return markGroupStarts(currentMakers, getInitial);
  }, [makers.items, kind]);
  const isLong = makers.isPlaceholder ? items.length > 0 : Boolean(makers.firstPage?.nextCursor);
  return { query: { ...makers, items }, hasLetterChips: isLong || fromLetter !== undefined };
}
