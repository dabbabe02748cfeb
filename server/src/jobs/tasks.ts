import type { TaskList } from 'graphile-worker';
import type { Dependencies } from '../dependencies.ts';
import { deleteExpiredSessions } from '../features/auth/sessionRepository.ts';
import { deleteExpiredSignInCodes } from '../features/auth/signInCodeRepository.ts';
import { deletePhotoFiles, deleteUnattachedPhotos } from '../features/media/jobs.ts';
import { deleteExpiredAuthorizations } from '../features/socialSignIn/repository.ts';
import { revokeProviderToken } from '../features/socialSignIn/jobs.ts';
import { deleteExpiredMutationIds } from '../features/sync/changeLog.ts';
import { analysePhoto, backfillPhotoAnalyses } from '../features/vision/jobs.ts';
import { deleteExpiredRateLimits } from '../http/rateLimiter.ts';

/** Scheduled tasks in graphile-worker's crontab format, in UTC. */
export const CRONTAB_LINES = [
  '17 * * * * deleteExpiredRows',
  '43 3 * * * deleteUnattachedPhotos ?fill=1d',
  '29 * * * * backfillPhotoAnalyses',
];

export function createTaskList(dependencies: Dependencies): TaskList {
  const { pool } = dependencies;
  return {
    analysePhoto: (payload) => analysePhoto(dependencies, payload),
    backfillPhotoAnalyses: (payload) => backfillPhotoAnalyses(dependencies, payload),
    deletePhotoFiles: (payload) => deletePhotoFiles(dependencies, payload),
    deleteUnattachedPhotos: () => deleteUnattachedPhotos(pool),
    revokeProviderToken: (payload) => revokeProviderToken(dependencies, payload),
    deleteExpiredRows: async () => {
      await deleteExpiredSignInCodes(pool);
      await deleteExpiredSessions(pool);
      await deleteExpiredAuthorizations(pool);
      await deleteExpiredMutationIds(pool);
      await deleteExpiredRateLimits(pool);
    },
  };
}
