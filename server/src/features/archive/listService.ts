import type { ArchivePage, PageQuery } from '@hemlore/contract';
import { z } from 'zod';
import type { Dependencies } from '../../dependencies.ts';
import { createPage, decodeCursor } from '../../http/cursor.ts';
import { requireProfileRow } from '../profiles/repository.ts';
import { fetchCorrectedPage } from '../search/correctedPage.ts';
import { listQueryCorrections } from '../search/lexiconRepository.ts';
import { toArchiveEntry, type EntryRow } from './entryRows.ts';
import {
  listNewestEntries,
  listProfileEntries,
  listTimelineEntries,
  UNDATED_TIMELINE_YEAR,
  type EntryCriteria,
} from './listRepository.ts';

const sequenceNumberSchema = z.int().nonnegative();
/** The cursor carries the corrected query (empty without one), so that later pages continue the same results. */
const newestCursorSchema = z.tuple([sequenceNumberSchema, z.string()]);
const timelineCursorSchema = z.tuple([z.int().min(0).max(UNDATED_TIMELINE_YEAR), sequenceNumberSchema]);
const profileCursorSchema = z.tuple([sequenceNumberSchema]);

export function getNewestPage(
  { config, pool }: Dependencies,
  viewerId: string,
  query: EntryCriteria & PageQuery,
): Promise<ArchivePage> {
  const [beforeSequenceNumber, cursorCorrection] = decodeCursor(query.cursor, newestCursorSchema) ?? [];
  return fetchCorrectedPage({
    query: query.q,
    cursorCorrection,
    listCorrections: () => listQueryCorrections(pool, query.q),
    fetchPage: async (correction) =>
      createPage(
        await listNewestEntries(pool, viewerId, { ...query, q: correction || query.q }, beforeSequenceNumber),
        query.limit,
        (row) => [row.sequenceNumber, correction],
        (row) => toArchiveEntry(row, config.publicUrl),
      ),
  });
}

export async function getTimelinePage(
  { config, pool }: Dependencies,
  viewerId: string,
  query: EntryCriteria & PageQuery,
): Promise<ArchivePage> {
  const rows = await listTimelineEntries(pool, viewerId, query, decodeCursor(query.cursor, timelineCursorSchema));
  const getCursor = (row: EntryRow) => [row.year ?? UNDATED_TIMELINE_YEAR, row.sequenceNumber];
  const page = createPage(rows, query.limit, getCursor, (row) => toArchiveEntry(row, config.publicUrl));
  return { ...page, correctedQuery: null };
}

export async function getProfileEntryPage(
  { config, pool }: Dependencies,
  viewerId: string,
  handle: string,
  query: PageQuery,
) {
  const [beforeSequenceNumber] = decodeCursor(query.cursor, profileCursorSchema) ?? [];
  const rows = await listProfileEntries(pool, viewerId, handle, query.limit, beforeSequenceNumber);
  if (rows.length === 0) await requireProfileRow(pool, { viewerId, handle });
  const getCursor = (row: EntryRow) => [row.sequenceNumber];
  return createPage(rows, query.limit, getCursor, (row) => toArchiveEntry(row, config.publicUrl));
}
