import { randomUUID } from 'node:crypto';
import { readdir, rename, rm, writeFile } from 'node:fs/promises';
import { beforeEach, expect, test } from 'vitest';
import { copyPhoto, storePhoto } from '../src/features/media/service.ts';
import { enqueueJob } from '../src/jobs/queue.ts';
import { buildPieceBody } from './support/apiClient.ts';
import { expectApiError } from './support/assertions.ts';
import { generatePhoto } from './support/photos.ts';
import { setUpTestServer, type TestMember } from './support/testServer.ts';

const server = setUpTestServer({ env: { LOG_LEVEL: 'silent', PUBLIC_URL: 'https://api.hemlore.test/' } });
let owner: TestMember;
let visitor: TestMember;
beforeEach(async () => {
  [owner, visitor] = await Promise.all([server.createMember(), server.createMember()]);
});

async function countFiles(photoKey = '') {
  await server.waitUntilJobsFinish();
  const entries = await readdir(server.config.mediaDirectory, { recursive: true, withFileTypes: true });
  return entries.filter((entry) => entry.isFile() && entry.name.startsWith(photoKey)).length;
}

test('an upload has absolute URLs that only its uploader can read', async () => {
  const { photoKey, photoUrl } = await owner.uploadPhoto();
  expect(photoUrl).toBe(`https://api.hemlore.test/media/${photoKey}`);
  await owner.get(photoUrl).expect(200);
  await expectApiError(visitor.get(photoUrl), 'not_found');
  await expectApiError(server.anonymous.get(photoUrl), 'unauthenticated');
});

test('a cached photo and thumbnail give 404 once their piece is private', async () => {
  const piece = await owner.createPiece();
  for (const url of [piece.photoUrl, piece.thumbnailUrl]) {
    await owner.updatePiece(piece.id, { visibility: 'public' });
    const { headers } = await visitor.get(url).expect(200).expect('Cache-Control', 'private, no-cache');
    await visitor.get(url).set('If-None-Match', headers.etag!).expect(304);

    await owner.updatePiece(piece.id, { visibility: 'private' });
    await expectApiError(visitor.get(url), 'not_found');
    await expectApiError(visitor.get(url).set('If-None-Match', headers.etag!), 'not_found');
    await owner.get(url).set('If-None-Match', headers.etag!).expect(304);
  }
});

test('replacing a photo keeps 12 wears and 2 outfits, and removes the old files', async () => {
  const [piece, otherPiece] = [await owner.createPiece(), await owner.createPiece()];
  const pieceIds = [piece.id, otherPiece.id];
  const outfits = [await owner.createOutfit(pieceIds), await owner.createOutfit(pieceIds)];
  for (let day = 10; day < 22; day++) await owner.put(`/pieces/${piece.id}/wears/2025-01-${day}`).expect(200);
  const { nextCursor } = (await owner.get('/pieces')).body;

  const photo = await owner.uploadPhoto(await generatePhoto({ colour: 'navy' }));
  await owner.updatePiece(piece.id, { photoKey: photo.photoKey });

  expect((await owner.get(`/pieces?cursor=${nextCursor}`)).body.items).toMatchObject([{ ...photo, wearCount: 12 }]);
  expect((await owner.get('/outfits')).body.items).toEqual(outfits);
  await expectApiError(owner.get(piece.photoUrl), 'not_found');
  expect([await countFiles(piece.photoKey), await countFiles(photo.photoKey)]).toEqual([0, 2]);
});

test('a photo leaves the disk with the last piece that uses it, and a copy outlives it', async () => {
  const { id, photoKey } = await owner.createPiece();
  const secondPiece = await owner.createPiece({ photoKey });
  const copy = await copyPhoto(server.dependencies, owner.id, photoKey);
  await expect(copyPhoto(server.dependencies, visitor.id, photoKey)).rejects.toMatchObject({ code: 'photo_not_found' });

  await owner.delete(`/pieces/${id}`).expect(204);
  expect(await countFiles(photoKey)).toBe(2);
  await owner.delete(`/pieces/${secondPiece.id}`).expect(204);
  expect([await countFiles(photoKey), await countFiles(copy.photoKey)]).toEqual([0, 2]);
});

test('an avatar is readable by other members until it is removed', async () => {
  const { photoKey } = await owner.uploadPhoto();
  await expectApiError(visitor.patch('/account', { avatarKey: photoKey }), 'photo_not_found');
  await owner.patch('/account', { avatarKey: photoKey }).expect(200);
  const { avatarUrl } = (await owner.patch('/account', { avatarKey: photoKey })).body;
  await visitor.get(avatarUrl).expect(200);

  expect((await owner.patch('/account', { avatarKey: null })).body.avatarUrl).toBeNull();
  await expectApiError(visitor.get(avatarUrl), 'not_found');
  expect(await countFiles(photoKey)).toBe(0);
});

test('the cleanup job removes only photos that stayed unattached for seven days', async () => {
  const [expiredPhoto, recentPhoto] = [await owner.uploadPhoto(), await visitor.uploadPhoto()];
  const [piece, avatar] = [await owner.createPiece(), await owner.uploadPhoto()];
  await owner.patch('/account', { avatarKey: avatar.photoKey }).expect(200);
  const ageStatement = 'UPDATE photos SET created_at = now() - $2::interval WHERE uploader_id = $1';
  await server.pool.query(ageStatement, [owner.id, '8 days']);
  await server.pool.query(ageStatement, [visitor.id, '6 days']);

  await enqueueJob(server.pool, 'deleteUnattachedPhotos', {});
  const photos = [expiredPhoto, recentPhoto, piece, avatar];
  expect(await Promise.all(photos.map(({ photoKey }) => countFiles(photoKey)))).toEqual([0, 2, 2, 2]);
  await expectApiError(owner.post('/pieces', buildPieceBody(expiredPhoto)), 'photo_not_found');
});

test('files whose row never committed are removed later', async () => {
  await owner.uploadPhoto();
  const initialFileCount = await countFiles();
  const encodedPhoto = await server.dependencies.photoProcessor.process(await generatePhoto());
  await expect(storePhoto(server.dependencies, randomUUID(), encodedPhoto)).rejects.toMatchObject({ code: '23503' });
  expect(await countFiles()).toBe(initialFileCount + 2);

  await server.pool.query(
    'SELECT FROM graphile_worker.reschedule_jobs(ARRAY(SELECT id FROM graphile_worker.jobs), run_at => now())',
  );
  expect(await countFiles()).toBe(initialFileCount);
});

test('an unwritable media directory refuses the upload, stores no row and recovers', async () => {
  const { mediaDirectory } = server.config;
  await rename(mediaDirectory, `${mediaDirectory}.moved`);
  await writeFile(mediaDirectory, '');
  try {
    await expectApiError(owner.sendPhoto(await generatePhoto()), 'storage_unavailable');
  } finally {
    await rm(mediaDirectory);
    await rename(`${mediaDirectory}.moved`, mediaDirectory);
  }
  expect((await server.pool.query('SELECT FROM photos WHERE uploader_id = $1', [owner.id])).rowCount).toBe(0);
  await owner.uploadPhoto();
});

test('a request without exactly one file in `photo` names the field', async () => {
  const content = await generatePhoto();
  for (const createRequest of [
    () => owner.post('/media', {}),
    () => owner.post('/media').attach('file', content, 'photo.jpg'),
    () => owner.sendPhoto(content).attach('photo', content, 'second.jpg'),
    () => owner.post('/media').type('multipart/form-data; boundary=x').send('--x\r\nincomplete'),
  ]) {
    await expectApiError(createRequest(), 'validation_failed', ['photo']);
  }
});
