import type { ArchiveEntry, MakerKind, PhotoReference } from '@hemlore/contract';
import { buildAvatarUrl, buildPhotoReference } from '../media/photoUrls.ts';

export interface EntryRow extends Omit<ArchiveEntry, keyof PhotoReference | 'contributor' | 'embeddingId'> {
  photoKey: string;
  thumbhash: string;
  contributor: [id: string, handle: string, displayName: string, avatarKey: string | null] | null;
}

/** An unlisted entry keeps its typed spelling unless listed entries share its maker. */
function buildMakerNameColumn(kind: MakerKind): string {
  return `coalesce((
    SELECT name FROM makers WHERE kind = '${kind}' AND key = entry.${kind}_key AND entry_count > 0
  ), entry.${kind}) AS ${kind}`;
}

/** The select list of an EntryRow. It needs only `archive_entries entry` in the FROM clause. */
export function buildEntryColumns(viewerId: string): string {
  return `
    entry.id, entry.sequence_number AS "sequenceNumber", entry.name, entry.category,
    ${buildMakerNameColumn('brand')}, ${buildMakerNameColumn('designer')},
    entry.year_or_season AS "yearOrSeason", entry.year,
    to_json(entry.colours) AS colours, to_json(entry.tags) AS tags,
    entry.photo_key AS "photoKey", entry.thumbhash, entry.contributor_id AS "contributorId",
    (SELECT json_build_array(id, handle, display_name, avatar_key) FROM users WHERE id = entry.contributor_id) AS contributor,
    CASE WHEN entry.contributor_id = ${viewerId} THEN entry.source_piece_id END AS "sourcePieceId",
    CASE WHEN entry.is_listed THEN 'live' ELSE 'hidden' END AS status,
    entry.save_count AS "saveCount",
    entry.save_count > 0 AND (
      SELECT true FROM wishlist_items WHERE archive_entry_id = entry.id AND user_id = ${viewerId}
    ) IS TRUE AS "isSaved",
    entry.created_at AS "createdAt"`;
}

export function toArchiveEntry(row: EntryRow, publicUrl: string): ArchiveEntry {
  const { contributor } = row;
  return {
    id: row.id,
    sequenceNumber: row.sequenceNumber,
    name: row.name,
    category: row.category,
    brand: row.brand,
    designer: row.designer,
    yearOrSeason: row.yearOrSeason,
    year: row.year,
    colours: row.colours,
    tags: row.tags,
    contributorId: row.contributorId,
    contributor: contributor && {
      id: contributor[0],
      handle: contributor[1],
      displayName: contributor[2],
      avatarUrl: buildAvatarUrl(publicUrl, contributor[3]),
    },
    sourcePieceId: row.sourcePieceId,
    embeddingId: row.photoKey,
    status: row.status,
    saveCount: row.saveCount,
    isSaved: row.isSaved,
    createdAt: row.createdAt,
    ...buildPhotoReference(publicUrl, row.photoKey, row.thumbhash),
  };
}
