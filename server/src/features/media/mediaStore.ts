import { access, constants, mkdir, open, readFile, rm, writeFile } from 'node:fs/promises';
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
}

const EXTENSION_BY_VARIANT: Record<PhotoVariant, string> = { master: '.jpg', thumbnail: '.webp' };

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

  // A partial file is never read, because its photos row is inserted only after this resolves.
  async function writeFiles(photoKey: string, files: PhotoFiles): Promise<void> {
    const createdDirectory = await mkdir(getShardDirectory(photoKey), { recursive: true });
    await Promise.all(
      PHOTO_VARIANTS.map((variant) => writeFile(getFilePath(photoKey, variant), files[variant], { flush: true })),
    );
    await flushDirectory(getShardDirectory(photoKey));
    if (createdDirectory) await flushDirectory(mediaDirectory);
  }

  return {
    write: (photoKey, files) => writeFiles(photoKey, files).catch(throwStorageError),
    read: (photoKey, variant) =>
      readFile(getFilePath(photoKey, variant)).catch((error: NodeJS.ErrnoException) =>
        error.code === 'ENOENT' ? undefined : throwStorageError(error),
      ),
    async delete(photoKey) {
      await Promise.all(PHOTO_VARIANTS.map((variant) => rm(getFilePath(photoKey, variant), { force: true })));
    },
  };
}
