import {
  clampTimestamp,
  mergeFieldChanges,
  type Delta,
  type DeltaQuery,
  type VersionedFields,
  type Visibility,
} from '@hemlore/contract';
import type pg from 'pg';
import type { Database } from '../../database/pool.ts';
import { prepareStatement, queryOptionalRow, queryRow, queryRows, visitRows } from '../../database/queries.ts';
import { insertRow, updateRow, type ColumnValues } from '../../database/rowWrites.ts';
import { ApiError, createFieldError } from '../../http/apiError.ts';
import { createListSerializer, type SerializedJson } from '../../http/listSerializer.ts';
import {
  allocateChangeSequences,
  claimMutation,
  listDeletedIds,
  replaceWithTombstone,
  TABLE_NAME_BY_RECORD_TYPE,
  type LockedOwner,
  type RecordType,
} from './changeLog.ts';
import { resolveDeltaCursor } from './deltaCursor.ts';

const ITERATION_BATCH_SIZE = 500;

export interface RecordMetadata {
  id: string;
  ownerId: string;
  createdAt: string;
  updatedAt: string;
}

interface RecordDefinition<Fields, Row> {
  recordType: RecordType;
  /** The select list, for the table alias `r`, that produces `Row` apart from its `RecordMetadata`. */
  columns: string;
  /** Checks `fields` against the type's rules and maps them to columns. `currentRow` is absent for a create. */
  buildColumnValues(client: Database, ownerId: string, fields: Fields, currentRow?: Row): Promise<ColumnValues>;
}

interface ChangeColumns {
  changeSequence: number;
  /** Set for a tombstone, whose record columns are NULL. */
  deletedId: string | null;
}

interface WriteState {
  fieldTimestamps: Record<string, string>;
  publishedAt: string | null;
}

/** A write made before the closet last went private cannot publish anything. */
function restrictVisibility<Changes extends { visibility?: Visibility }>(
  { visibilityResetAt }: LockedOwner,
  changes: Changes,
  writtenAt: string,
): Changes {
  const precedesReset = visibilityResetAt !== null && writtenAt <= visibilityResetAt;
  return precedesReset && changes.visibility === 'public' ? { ...changes, visibility: 'private' } : changes;
}

/**
 * Implements the sync protocol for one record type: deltas, idempotent creates, per-field merges and tombstones.
 * The write methods take the result of `lockOwner`, and the client of the transaction that holds the lock.
 */
export function createRecordStore<Fields extends { visibility: Visibility }, Row extends Fields & RecordMetadata>({
  recordType,
  columns,
  buildColumnValues,
}: RecordDefinition<Fields, Row>) {
  const tableName = TABLE_NAME_BY_RECORD_TYPE[recordType];
  const selectList = `r.id, r.owner_id AS "ownerId", ${columns},
    r.created_at AS "createdAt", r.updated_at AS "updatedAt"`;
  const findStatement = prepareStatement(`SELECT ${selectList} FROM ${tableName} r WHERE owner_id = $1 AND id = $2`);
  // One statement reads records and tombstones from the same snapshot. Their sequences never coincide.
  // Both come in index order, so the plan has no sort and rows are processed while later ones are being read.
  const listChangesStatement = prepareStatement(`
    SELECT change.change_sequence AS "changeSequence", change.deleted_id AS "deletedId", ${selectList}
    FROM (
      (SELECT change_sequence, ctid AS row_id, NULL::uuid AS deleted_id FROM ${tableName}
       WHERE owner_id = $1 AND change_sequence > $2 ORDER BY 1 LIMIT (SELECT $3::integer))
      UNION ALL
      (SELECT change_sequence, NULL, record_id FROM tombstones
       WHERE owner_id = $1 AND record_type = '${recordType}' AND change_sequence > $2 ORDER BY 1 LIMIT (SELECT $3))
      ORDER BY 1 LIMIT (SELECT $3)
    ) change LEFT JOIN ${tableName} r ON r.ctid = change.row_id
    ORDER BY 1`);

  const findRow = (database: Database, ownerId: string, id: string) =>
    queryOptionalRow<Row>(database, findStatement, [ownerId, id]);

  async function isDeleted(client: Database, ownerId: string, id: string): Promise<boolean> {
    return (await listDeletedIds(client, recordType, ownerId, [id])).length > 0;
  }

  const createDeletedError = () => new ApiError(`${recordType}_deleted`, `${recordType} was deleted`);
  const createNotFoundError = () => new ApiError('not_found', `${recordType} not found`);

  async function requireRow(client: Database, ownerId: string, id: string): Promise<Row> {
    const row = await findRow(client, ownerId, id);
    if (row) return row;
    throw (await isDeleted(client, ownerId, id)) ? createDeletedError() : createNotFoundError();
  }

  return {
    selectList,
    findRow,
    requireRow,

    /** Returns the ids of the owner's records, oldest first. */
    async listIds(database: Database, ownerId: string): Promise<string[]> {
      const statement = `SELECT id FROM ${tableName} WHERE owner_id = $1 ORDER BY created_at, id`;
      return (await queryRows<{ id: string }>(database, statement, [ownerId])).map((row) => row.id);
    },

    /** Yields the rows of `ids` from `listIds`, holding one batch in memory and no connection between batches. */
    async *iterateRows(database: Database, ownerId: string, ids: string[]): AsyncGenerator<Row> {
      for (let offset = 0; offset < ids.length; offset += ITERATION_BATCH_SIZE) {
        yield* await queryRows<Row>(
          database,
          `SELECT ${selectList} FROM ${tableName} r WHERE owner_id = $1 AND id = ANY ($2) ORDER BY created_at, id`,
          [ownerId, ids.slice(offset, offset + ITERATION_BATCH_SIZE)],
        );
      }
    },

    async listChanges<Item>(
      pool: pg.Pool,
      ownerId: string,
      { cursor, limit }: DeltaQuery,
      toItem: (row: Row) => Item,
    ): Promise<SerializedJson<Delta<Item>>> {
      const { startSequence, isReset, formatCursor } = await resolveDeltaCursor(pool, cursor);
      const serializer = createListSerializer<Item>();
      const deletedIds: string[] = [];
      let lastSequence = startSequence;
      let rowCount = 0;
      await visitRows<Row & ChangeColumns>(pool, listChangesStatement, [ownerId, startSequence, limit + 1], (row) => {
        rowCount += 1;
        if (rowCount > limit) return;
        lastSequence = row.changeSequence;
        if (row.deletedId === null) serializer.addItem(toItem(row));
        else deletedIds.push(row.deletedId);
      });
      return serializer.finishList({
        deletedIds,
        nextCursor: formatCursor(lastSequence),
        hasMore: rowCount > limit,
        isReset: isReset || undefined,
      });
    },

    async createRecord(client: Database, owner: LockedOwner, id: string, fields: Fields, updatedAt: string) {
      const existingRow = await findRow(client, owner.id, id);
      if (existingRow) return existingRow;
      if (await isDeleted(client, owner.id, id)) throw createDeletedError();

      const writtenAt = clampTimestamp(updatedAt, Date.now());
      const allowedFields = restrictVisibility(owner, fields, writtenAt);
      const isInserted = await insertRow(client, tableName, {
        ...(await buildColumnValues(client, owner.id, allowedFields)),
        id,
        owner_id: owner.id,
        published_at: allowedFields.visibility === 'public' ? new Date() : null,
        change_sequence: await allocateChangeSequences(client, owner.id),
        created_at: writtenAt,
        updated_at: writtenAt,
      });
      if (!isInserted) throw createFieldError('id', 'id must be a newly generated UUID');
      return requireRow(client, owner.id, id);
    },

    async updateRecord(
      client: Database,
      owner: LockedOwner,
      currentRow: Row,
      changes: Partial<Fields>,
      { updatedAt, mutationId }: { updatedAt: string; mutationId?: string },
    ): Promise<Row> {
      if (!(await claimMutation(client, owner.id, mutationId))) return currentRow;
      const { fieldTimestamps, publishedAt } = await queryRow<WriteState>(
        client,
        `SELECT field_timestamps AS "fieldTimestamps", published_at AS "publishedAt" FROM ${tableName} WHERE id = $1`,
        [currentRow.id],
      );
      const writtenAt = clampTimestamp(updatedAt, Date.now());
      const current: VersionedFields<Fields> = {
        fields: currentRow,
        fieldTimestamps,
        createdAt: currentRow.createdAt,
        updatedAt: currentRow.updatedAt,
      };
      const merged = mergeFieldChanges<Fields>(current, restrictVisibility(owner, changes, writtenAt), writtenAt);
      if (merged === current) return currentRow;

      await updateRow(client, tableName, currentRow.id, {
        ...(await buildColumnValues(client, owner.id, merged.fields, currentRow)),
        published_at: merged.fields.visibility === 'public' && publishedAt === null ? new Date() : undefined,
        field_timestamps: merged.fieldTimestamps,
        change_sequence: await allocateChangeSequences(client, owner.id),
        updated_at: merged.updatedAt,
      });
      return requireRow(client, owner.id, currentRow.id);
    },

    /** Returns the deleted row, or `undefined` when the record was already deleted. */
    async deleteRecord(client: Database, owner: LockedOwner, id: string): Promise<Row | undefined> {
      const row = await findRow(client, owner.id, id);
      if (row) await replaceWithTombstone(client, recordType, owner.id, id);
      else if (!(await isDeleted(client, owner.id, id))) throw createNotFoundError();
      return row;
    },
  };
}
