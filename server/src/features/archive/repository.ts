import {
  createMakerKey,
  listTokenPrefixes,
  parseYear,
  tokenizeGarment,
  type ArchiveEntryFields,
} from '@hemlore/contract';
import { buildEntryAccessCondition } from '../../access/conditions.ts';
import type { Database } from '../../database/pool.ts';
import { prepareStatement, queryOptionalRow, queryRow, queryRows } from '../../database/queries.ts';
import { insertRow, updateRow, type ColumnValues } from '../../database/rowWrites.ts';
import { buildEntryColumns, type EntryRow } from './entryRows.ts';

/** The editable columns of an entry, with the brand and designer as typed. */
export interface EntryContent extends ArchiveEntryFields {
  photoKey: string;
  thumbhash: string;
}

function buildColumnValues(content: EntryContent): ColumnValues {
  const searchWords = tokenizeGarment(content);
  return {
    name: content.name,
    category: content.category,
    brand: content.brand,
    brand_key: createMakerKey(content.brand),
    designer: content.designer,
    designer_key: content.designer && createMakerKey(content.designer),
    year_or_season: content.yearOrSeason,
    year: parseYear(content.yearOrSeason),
    colours: content.colours,
    tags: content.tags,
    photo_key: content.photoKey,
    thumbhash: content.thumbhash,
    search_words: searchWords,
    search_prefixes: listTokenPrefixes(searchWords),
  };
}

const LIST_ENTRIES_BY_IDS_STATEMENT = prepareStatement(`
  SELECT ${buildEntryColumns('$1')} FROM archive_entries entry
  WHERE entry.id = ANY($2) AND ${buildEntryAccessCondition('entry', '$1')}`);

/** Returns the entries that the viewer may see, in any order. */
export function listEntriesByIds(database: Database, viewerId: string, ids: string[]): Promise<EntryRow[]> {
  return queryRows(database, LIST_ENTRIES_BY_IDS_STATEMENT, [viewerId, ids]);
}

const FIND_ENTRY_STATEMENT = prepareStatement(`
  SELECT ${buildEntryColumns('$1')} FROM archive_entries entry
  WHERE entry.id = $2 AND ${buildEntryAccessCondition('entry', '$1')}`);

export function findEntry(database: Database, viewerId: string, id: string): Promise<EntryRow | undefined> {
  return queryOptionalRow(database, FIND_ENTRY_STATEMENT, [viewerId, id]);
}

/** Finds the contributor's entry with this `id`, or else their entry for `sourcePieceId`. */
export function findContributedEntry(
  database: Database,
  contributorId: string,
  { id, sourcePieceId }: { id: string; sourcePieceId?: string },
): Promise<EntryRow | undefined> {
  return queryOptionalRow(
    database,
    `SELECT ${buildEntryColumns('$1')} FROM archive_entries entry
     WHERE entry.contributor_id = $1 AND (entry.id = $2 OR entry.source_piece_id = $3)
     ORDER BY entry.id = $2 DESC LIMIT 1`,
    [contributorId, id, sourcePieceId],
  );
}

export function findEntryContent(
  database: Database,
  contributorId: string,
  id: string,
): Promise<EntryContent | undefined> {
  return queryOptionalRow(
    database,
    `SELECT name, category, brand, designer, year_or_season AS "yearOrSeason", colours, tags,
       photo_key AS "photoKey", thumbhash
     FROM archive_entries WHERE id = $2 AND contributor_id = $1`,
    [contributorId, id],
  );
}

/** Returns false when another entry has this `id`. */
export async function insertEntry(
  database: Database,
  contributorId: string,
  entry: EntryContent & { id: string; sourcePieceId?: string },
): Promise<boolean> {
  const contributor = await queryRow(
    database,
    'SELECT id AS contributor_id, is_hidden AS is_contributor_hidden FROM users WHERE id = $1',
    [contributorId],
  );
  return insertRow(database, 'archive_entries', {
    ...buildColumnValues(entry),
    ...contributor,
    id: entry.id,
    source_piece_id: entry.sourcePieceId,
  });
}

export function updateEntryContent(database: Database, id: string, content: EntryContent): Promise<void> {
  return updateRow(database, 'archive_entries', id, buildColumnValues(content));
}

/** Deletes one of the contributor's entries, or all of them when `id` is null, and leaves tombstones. */
export function deleteContributedEntries(
  database: Database,
  contributorId: string,
  id: string | null,
): Promise<{ photoKey: string; sourcePieceId: string | null }[]> {
  return queryRows(
    database,
    `WITH deleted AS (
       DELETE FROM archive_entries WHERE contributor_id = $1 AND ($2::uuid IS NULL OR id = $2)
       RETURNING id, photo_key, source_piece_id
     ), tombstoned AS (
       INSERT INTO archive_entry_tombstones SELECT id FROM deleted ON CONFLICT DO NOTHING
     )
     SELECT photo_key AS "photoKey", source_piece_id AS "sourcePieceId" FROM deleted`,
    [contributorId, id],
  );
}

/** Leaves the entries without a contributor. Those of a hidden member stay hidden. */
export async function detachContributedEntries(client: Database, contributorId: string): Promise<void> {
  await client.query(
    `UPDATE archive_entries
     SET contributor_id = NULL, source_piece_id = NULL, is_hidden = NOT is_listed, is_contributor_hidden = false
     WHERE contributor_id = $1`,
    [contributorId],
  );
}

export async function insertEntryTombstone(database: Database, id: string): Promise<void> {
  await database.query('INSERT INTO archive_entry_tombstones VALUES ($1) ON CONFLICT DO NOTHING', [id]);
}

export async function hasEntryTombstone(database: Database, id: string): Promise<boolean> {
  const { rowCount } = await database.query('SELECT FROM archive_entry_tombstones WHERE id = $1', [id]);
  return rowCount === 1;
}
