import type { Visibility } from '@hemlore/contract';
import type { Database } from '../../database/pool.ts';
import { queryRows } from '../../database/queries.ts';
import { markRecordsChanged, TABLE_NAME_BY_RECORD_TYPE, type RecordType } from './changeLog.ts';

/** Going public leaves outfits as they are, because an outfit is only ever published by choice. */
const RECORD_TYPES_BY_VISIBILITY: Record<Visibility, RecordType[]> = {
  private: ['piece', 'outfit'],
  public: ['piece'],
};

/** Writes `visibility` to the whole closet at the current time. The caller holds `lockOwner`. */
export async function applyVisibilityToCloset(
  client: Database,
  ownerId: string,
  visibility: Visibility,
): Promise<void> {
  const writtenAt = new Date().toISOString();
  for (const recordType of RECORD_TYPES_BY_VISIBILITY[visibility]) {
    const rows = await queryRows<{ id: string }>(
      client,
      `UPDATE ${TABLE_NAME_BY_RECORD_TYPE[recordType]}
       SET visibility = $2::visibility,
         published_at = coalesce(published_at, CASE WHEN $2::visibility = 'public' THEN now() END),
         field_timestamps = field_timestamps || jsonb_build_object('visibility', $3::text),
         updated_at = greatest(updated_at, $3::text::timestamptz)
       WHERE owner_id = $1
       RETURNING id`,
      [ownerId, visibility, writtenAt],
    );
    const recordIds = rows.map((row) => row.id);
    await markRecordsChanged(client, recordType, ownerId, recordIds);
  }
  if (visibility === 'private') {
    await client.query('UPDATE users SET visibility_reset_at = $2 WHERE id = $1', [ownerId, writtenAt]);
  }
}
