import type { SourcePiece } from '../../ai/stylist/outfitRequest.ts';
import type { Database } from '../../database/pool.ts';
import { queryRows } from '../../database/queries.ts';

export function listActivePieces(database: Database, userId: string): Promise<SourcePiece[]> {
  return queryRows<SourcePiece>(
    database,
    `SELECT p.id, p.name, p.category, p.colours, p.tags, p.season, a.description,
       p.lifecycle_status AS "lifecycleStatus", p.rotation_order IS NOT NULL AS "inRotation",
       CURRENT_DATE - (SELECT max(worn_on) FROM wears WHERE piece_id = p.id) AS "daysSinceWorn"
     FROM pieces p LEFT JOIN photo_analyses a USING (photo_key)
     WHERE p.owner_id = $1 AND p.lifecycle_status = 'active'
     ORDER BY p.created_at DESC, p.id`,
    [userId],
  );
}
