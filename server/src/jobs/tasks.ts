import type { TaskList } from 'graphile-worker';
import type { Dependencies } from '../dependencies.ts';
import { deleteExpiredCredentials } from '../features/auth/cleanup.ts';
import { deletePhotoFiles, deleteUnattachedPhotos } from '../features/media/cleanup.ts';
import { deleteExpiredMutationIds } from '../features/sync/changeLog.ts';
import { deleteExpiredRateLimits } from '../http/rateLimiter.ts';

/** Scheduled tasks in graphile-worker's crontab format, in UTC. */
export const CRONTAB_LINES = ['17 * * * * deleteExpiredRows', '43 3 * * * deleteUnattachedPhotos ?fill=1d'];

export function createTaskList(dependencies: Dependencies): TaskList {
  const { pool } = dependencies;
  return {
    deletePhotoFiles: (payload) => deletePhotoFiles(dependencies, payload),
    deleteUnattachedPhotos: () => deleteUnattachedPhotos(pool),
    deleteExpiredRows: async () => {
      await deleteExpiredCredentials(pool);
      await deleteExpiredMutationIds(pool);
      await deleteExpiredRateLimits(pool);
    },
  };
}
