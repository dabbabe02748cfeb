import { access, constants, mkdir, open, readFile, rm, stat, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { ConfigError } from '../../config.ts';
import { ApiError } from '../../http/apiError.ts';

const PHOTO_VARIANTS = ['master', 'thumbnail'] as const;
export type PhotoVariant = (typeof PHOTO_VARIANTS)[number];
export type PhotoFiles = Record<PhotoVariant, Buffer>;

/** Stores the files of each photo. A `photoKey` is written once and never changed. */
export interface MediaStore {
  /** Resolves when the files would survive a power failure. */
  write(photoKey: string, files: PhotoFiles): Promise<void>;
  read(photoKey: string, variant: PhotoVariant): Promise<Buffer | undefined>;
  /** Succeeds when the files do not exist. */
  delete(photoKey: string): Promise<void>;
  /** True while a backup may still need the files of photos that were deleted after its database dump began. */
  isBackupRunning(): Promise<boolean>;
}

const EXTENSION_BY_VARIANT: Record<PhotoVariant, string> = { master: '.jpg', thumbnail: '.webp' };

/** Created and removed by the backup commands in docs/operations.md. */
const BACKUP_LOCK_FILE_NAME = 'backup.lock';
const BACKUP_LOCK_TIMEOUT_MS = 24 * 60 * 60 * 1000;

function throwStorageError(cause: unknown): never {
  throw new ApiError('storage_unavailable', 'media storage is unavailable', { cause });
}

/** Makes the entries of `directory` durable. Windows cannot open a directory and does not need to. */
async function flushDirectory(directory: string): Promise<void> {
  if (process.platform === 'win32') return;
  const handle = await open(directory);
  await handle.sync().finally(() => handle.close());
}

export async function createDirectoryMediaStore(mediaDirectory: string): Promise<MediaStore> {
  try {
    await mkdir(mediaDirectory, { recursive: true });
    await access(mediaDirectory, constants.W_OK);
  } catch (error) {
    throw new ConfigError(`MEDIA_DIRECTORY is not a writable directory: ${String(error)}`);
  }

  const getShardDirectory = (photoKey: string) => path.join(mediaDirectory, photoKey.slice(0, 2));
  const getFilePath = (photoKey: string, variant: PhotoVariant) =>
    path.join(getShardDirectory(photoKey), photoKey + EXTENSION_BY_VARIANT[variant]);

  /** A file counts as absent only if `mediaDirectory` exists, which it may not while its volume is unmounted. */
  async function ignoreMissingFile(error: NodeJS.ErrnoException): Promise<undefined> {
    if (error.code !== 'ENOENT') throwStorageError(error);
    await access(mediaDirectory).catch(throwStorageError);
  }

  // A partial file is never read, because its photos row is inserted only after this resolves.
  async function writeFiles(photoKey: string, files: PhotoFiles): Promise<void> {
    // Otherwise `mkdir` would recreate `mediaDirectory` outside its volume.
    await access(mediaDirectory);
    const createdDirectory = await mkdir(getShardDirectory(photoKey), { recursive: true });
    await Promise.all(
      PHOTO_VARIANTS.map((variant) => writeFile(getFilePath(photoKey, variant), files[variant], { flush: true })),
    );
    await flushDirectory(getShardDirectory(photoKey));
    if (createdDirectory) await flushDirectory(mediaDirectory);
  }

  return {
    write: (photoKey, files) => writeFiles(photoKey, files).catch(throwStorageError),
    read: (photoKey, variant) => readFile(getFilePath(photoKey, variant)).catch(ignoreMissingFile),
    async delete(photoKey) {
      await Promise.all(PHOTO_VARIANTS.map((variant) => rm(getFilePath(photoKey, variant)).catch(ignoreMissingFile)));
    },
    async isBackupRunning() {
      const lockStats = await stat(path.join(mediaDirectory, BACKUP_LOCK_FILE_NAME)).catch(ignoreMissingFile);
      return lockStats !== undefined && lockStats.mtimeMs > Date.now() - BACKUP_LOCK_TIMEOUT_MS;
    },
  };
}
