import { z } from 'zod';
import type { Database } from '../../database/pool.ts';
import type { Dependencies } from '../../dependencies.ts';
import { enqueueJob } from '../../jobs/queue.ts';
import { ANALYSED_TABLES, listUnanalysedPhotoKeys } from './analysisRepository.ts';
import { findOrCreatePhotoAnalysis } from './photoAnalysis.ts';

const NEW_PHOTO_PRIORITY = 1;
const BACKFILL_PRIORITY = 2;
const BACKFILL_BATCH_SIZE = 100;
const NIL_UUID = '00000000-0000-0000-0000-000000000000';

const analysisPayloadSchema = z.object({ photoKey: z.uuid() });
const backfillCursorSchema = z.object({
  table: z.enum(ANALYSED_TABLES).default(ANALYSED_TABLES[0]),
  afterKey: z.string().default(NIL_UUID),
});

export function enqueuePhotoAnalysis(database: Database, photoKey: string, priority = NEW_PHOTO_PRIORITY) {
  return enqueueJob(database, 'analysePhoto', { photoKey }, { jobKey: `analysePhoto:${photoKey}`, priority });
}

function enqueueBackfill(database: Database, cursor: z.input<typeof backfillCursorSchema>): Promise<void> {
  const jobKey = 'backfillPhotoAnalyses';
  return enqueueJob(database, 'backfillPhotoAnalyses', cursor, { jobKey, priority: BACKFILL_PRIORITY });
}

/** A failed inference is retried. While no model is ready, the photo is left to the next backfill. */
export async function analysePhoto(dependencies: Dependencies, payload: unknown): Promise<void> {
  if (dependencies.aiProvider.getModelStatus().state !== 'ready') return;
  await findOrCreatePhotoAnalysis(dependencies, analysisPayloadSchema.parse(payload).photoKey, {
    priority: 'background',
  });
}

/** Queues one batch of photos that the current model has not analysed, followed by the job for the next batch. */
export async function backfillPhotoAnalyses({ pool, aiProvider }: Dependencies, payload: unknown): Promise<void> {
  const status = aiProvider.getModelStatus();
  if (status.state !== 'ready') return;
  const { table, afterKey } = backfillCursorSchema.parse(payload);
  const photoKeys = await listUnanalysedPhotoKeys(pool, status.modelId, {
    table,
    afterKey,
    limit: BACKFILL_BATCH_SIZE,
  });
  for (const photoKey of photoKeys) await enqueuePhotoAnalysis(pool, photoKey, BACKFILL_PRIORITY);
  const nextTable = ANALYSED_TABLES[ANALYSED_TABLES.indexOf(table) + 1];
  if (photoKeys.length === BACKFILL_BATCH_SIZE) await enqueueBackfill(pool, { table, afterKey: photoKeys.at(-1) });
  else if (nextTable) await enqueueBackfill(pool, { table: nextTable });
}

/** Starts a backfill whenever a model becomes ready. Returns a function that unsubscribes. */
export function scheduleBackfills({ pool, aiProvider, logger }: Dependencies): () => void {
  return aiProvider.subscribeToModelReady(() => {
    enqueueBackfill(pool, {}).catch((err: unknown) => logger.error({ err }, 'cannot queue backfillPhotoAnalyses'));
  });
}
