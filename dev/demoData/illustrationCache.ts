import { createHash } from 'node:crypto';
import { readdirSync, readFileSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import { tmpdir, userInfo } from 'node:os';
import path from 'node:path';
import { writeCacheFile } from '../../server/src/ai/vision/downloadCache.ts';
import { renderGarmentPhoto, type GarmentIllustration } from '../illustrations/index.ts';

function hashDrawingSources(): string {
  const sourceDirectory = path.join(import.meta.dirname, '../illustrations');
  const hash = createHash('sha256');
  for (const fileName of readdirSync(sourceDirectory)) hash.update(readFileSync(path.join(sourceDirectory, fileName)));
  return hash.digest('hex').slice(0, 16);
}

const CACHE_DIRECTORY = path.join(tmpdir(), `hemlore-illustrations-${userInfo().uid}`, hashDrawingSources());

/** Caches `renderGarmentPhoto` on disk, because its SVG filters take most of the time that the demo data needs. */
export async function getIllustrationPhoto(illustration: GarmentIllustration): Promise<Buffer> {
  const { kind, colour, secondaryColour, pattern } = illustration;
  const filePath = path.join(CACHE_DIRECTORY, `${[kind, colour, secondaryColour, pattern].join('-')}.jpg`);
  const cachedPhoto = await readFile(filePath).catch(() => undefined);
  if (cachedPhoto) return cachedPhoto;

  const photo = await renderGarmentPhoto(illustration);
  await writeCacheFile(filePath, photo);
  return photo;
}
