import { createHash, randomUUID } from 'node:crypto';
import { readdirSync, readFileSync } from 'node:fs';
import { mkdir, readFile, rename, writeFile } from 'node:fs/promises';
import { tmpdir, userInfo } from 'node:os';
import path from 'node:path';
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
  const temporaryPath = `${filePath}.${randomUUID()}`;
  await mkdir(CACHE_DIRECTORY, { recursive: true });
  await writeFile(temporaryPath, photo);
  await rename(temporaryPath, filePath);
  return photo;
}
