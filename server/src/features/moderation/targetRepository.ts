import type { ReportTarget, ReportTargetType } from '@hemlore/contract';
import {
  buildEntryAccessCondition,
  buildPieceAccessCondition,
  buildProfileAccessCondition,
} from '../../access/conditions.ts';
import type { Database } from '../../database/pool.ts';
import { queryOptionalRow } from '../../database/queries.ts';

/** SQL fragments in which `target` is the alias of `table` and `$1` is the viewer's id. */
interface TargetDefinition {
  table: string;
  /** Joins the owner's row of `users` as `ownerAlias`, unless `target` is that row. */
  ownerJoin: string;
  ownerAlias: string;
  accessCondition: string;
  /** Title, description, photo key and thumbhash, in that order. */
  previewColumns: string;
}

const GARMENT_PREVIEW_COLUMNS = `target.name,
  array_to_string(ARRAY[target.brand, target.designer, target.year_or_season] || target.tags, ' · '),
  target.photo_key, target.thumbhash`;

export const TARGET_DEFINITIONS: Record<ReportTargetType, TargetDefinition> = {
  entry: {
    table: 'archive_entries',
    ownerJoin: 'LEFT JOIN users owner ON owner.id = target.contributor_id',
    ownerAlias: 'owner',
    accessCondition: buildEntryAccessCondition('target', '$1', 'owner'),
    previewColumns: GARMENT_PREVIEW_COLUMNS,
  },
  piece: {
    table: 'pieces',
    ownerJoin: 'JOIN users owner ON owner.id = target.owner_id',
    ownerAlias: 'owner',
    accessCondition: buildPieceAccessCondition('target', '$1', 'owner'),
    previewColumns: GARMENT_PREVIEW_COLUMNS,
  },
  profile: {
    table: 'users',
    ownerJoin: '',
    ownerAlias: 'target',
    accessCondition: buildProfileAccessCondition('target', '$1'),
    previewColumns: `target.display_name, target.bio, target.avatar_key,
      (SELECT thumbhash FROM photos WHERE key = target.avatar_key)`,
  },
};

export function findTarget(database: Database, viewerId: string, { targetType, targetId }: ReportTarget) {
  const { table, ownerJoin, ownerAlias, accessCondition } = TARGET_DEFINITIONS[targetType];
  return queryOptionalRow<{ ownerId: string | null; isVisible: boolean }>(
    database,
    `SELECT ${ownerAlias}.id AS "ownerId", ${accessCondition} AS "isVisible"
     FROM ${table} target ${ownerJoin} WHERE target.id = $2`,
    [viewerId, targetId],
  );
}

export async function setTargetHidden(client: Database, target: ReportTarget, isHidden: boolean): Promise<void> {
  const { table } = TARGET_DEFINITIONS[target.targetType];
  await client.query(`UPDATE ${table} SET is_hidden = $2 WHERE id = $1`, [target.targetId, isHidden]);
}
