import { createHash, randomBytes } from 'node:crypto';
import { existsSync, mkdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import type pg from 'pg';
import { dropDatabase, ensureDatabase, resolveDatabaseUrl } from '../../server/test/support/postgres.ts';
import { ROOT_DIRECTORY } from '../rootDirectory.ts';
import { type DevSettings } from './settings.ts';

const DATA_DIRECTORY = path.join(ROOT_DIRECTORY, '.data');

/** Each clone has its own database, because the photos that its rows refer to are in the clone's `.data/`. */
function getCloneDatabaseName(): string {
  const filePath = path.join(DATA_DIRECTORY, 'database-name');
  if (!existsSync(filePath)) {
    mkdirSync(DATA_DIRECTORY, { recursive: true });
    writeFileSync(filePath, `hemlore_dev_${randomBytes(3).toString('hex')}`);
  }
  return readFileSync(filePath, 'utf8').trim();
}

function getDatabaseName({ databaseName = getCloneDatabaseName(), photoDirectory }: DevSettings): string {
  if (!photoDirectory) return databaseName;
  return `${databaseName}_photos_${createHash('sha256').update(photoDirectory).digest('hex').slice(0, 6)}`;
}

/** Creates the dev database and media directory. It empties both on `--reset` and after an interrupted first load. */
export async function openDevStorage(settings: DevSettings) {
  const serverUrl = await resolveDatabaseUrl();
  const databaseName = getDatabaseName(settings);
  const storageDirectory = path.join(DATA_DIRECTORY, databaseName);
  const mediaDirectory = path.join(storageDirectory, 'media');
  const incompleteMarkerPath = path.join(storageDirectory, 'load-incomplete');

  if (settings.shouldReset || existsSync(incompleteMarkerPath)) {
    await dropDatabase(serverUrl, databaseName);
    rmSync(storageDirectory, { recursive: true, force: true });
  }
  mkdirSync(mediaDirectory, { recursive: true });

  return {
    databaseName,
    databaseUrl: await ensureDatabase(serverUrl, databaseName),
    mediaDirectory,
    /** Calls `loadData` only if the database has no users. */
    async populateIfEmpty(pool: pg.Pool, loadData: () => Promise<unknown>) {
      const { rowCount } = await pool.query('SELECT FROM users LIMIT 1');
      if (rowCount !== 0) return;
      writeFileSync(incompleteMarkerPath, '');
      await loadData();
      rmSync(incompleteMarkerPath);
    },
  };
}
