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
  ownerId: string;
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
    ownerId: 'target.contributor_id',
    accessCondition: buildEntryAccessCondition('target', '$1'),
    previewColumns: GARMENT_PREVIEW_COLUMNS,
  },
  piece: {
    table: 'pieces',
    ownerId: 'target.owner_id',
    accessCondition: buildPieceAccessCondition('target', '$1'),
    previewColumns: GARMENT_PREVIEW_COLUMNS,
  },
  profile: {
    table: 'users',
    ownerId: 'target.id',
    accessCondition: buildProfileAccessCondition('target', '$1'),
    previewColumns: `target.display_name, target.bio, target.avatar_key,
      (SELECT thumbhash FROM photos WHERE key = target.avatar_key)`,
  },
};

export function findTarget(database: Database, viewerId: string, { targetType, targetId }: ReportTarget) {
  const { table, ownerId, accessCondition } = TARGET_DEFINITIONS[targetType];
  return queryOptionalRow<{ ownerId: string | null; isVisible: boolean }>(
    database,
    `SELECT ${ownerId} AS "ownerId", ${accessCondition} AS "isVisible" FROM ${table} target WHERE target.id = $2`,
    [viewerId, targetId],
  );
}

export async function setTargetHidden(client: Database, target: ReportTarget, isHidden: boolean): Promise<void> {
  const { table } = TARGET_DEFINITIONS[target.targetType];
  await client.query(`UPDATE ${table} SET is_hidden = $2 WHERE id = $1`, [target.targetId, isHidden]);
}
