import { randomUUID } from 'node:crypto';
import { EventEmitter, once } from 'node:events';
import { rename, rm, utimes, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { MAX_PHOTO_BYTES } from '@hemlore/contract';
import { beforeEach, expect, onTestFinished, test, vi } from 'vitest';
import { copyPhoto, storePhoto } from '../src/features/media/service.ts';
import { MAX_PENDING_BYTES } from '../src/features/media/uploadParser.ts';
import { enqueueJob } from '../src/jobs/queue.ts';
import { buildPieceBody } from './support/apiClient.ts';
import { contributeEntry } from './support/archive.ts';
import { expectApiError } from './support/assertions.ts';
import { runDelayedJobs } from './support/jobs.ts';
import { listMediaFileNames, startPartialUpload } from './support/mediaFiles.ts';
import { generatePhoto } from './support/photos.ts';
import { setUpTestServer, type TestMember } from './support/testServer.ts';

const server = setUpTestServer({ env: { LOG_LEVEL: 'silent', PUBLIC_URL: 'https://api.hemlore.test/' } });
let owner: TestMember;
let visitor: TestMember;
beforeEach(async () => {
  [owner, visitor] = await server.createMembers(2);
});

async function countFiles(photoKey = '') {
  await server.waitUntilJobsFinish();
  return (await listMediaFileNames(server.config.mediaDirectory)).filter((name) => name.startsWith(photoKey)).length;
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

test('editing an archive entry copies no photo for an unknown entry or above the contribution limit', async () => {
  const [{ id }, { photoKey }] = [await contributeEntry(owner), await owner.uploadPhoto()];
  const initialFileCount = await countFiles();
  await expectApiError(owner.patch(`/archive/${randomUUID()}`, { photoKey }), 'not_found');
  await server.pool.query(`UPDATE rate_limits SET points = 2000 WHERE key LIKE 'contribution:%'`);
  await expectApiError(owner.patch(`/archive/${id}`, { photoKey }), 'rate_limited');
  expect(await countFiles()).toBe(initialFileCount);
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

  await runDelayedJobs(server.pool);
  expect(await countFiles()).toBe(initialFileCount);
});

test('a backup lock postpones the deletion of files, for one day at most', async () => {
  const { id, photoKey } = await owner.createPiece();
  const lockPath = path.join(server.config.mediaDirectory, 'backup.lock');
  await writeFile(lockPath, '');
  await owner.delete(`/pieces/${id}`).expect(204);
  expect(await countFiles(photoKey)).toBe(2);

  await utimes(lockPath, 0, new Date(Date.now() - 24 * 3_600_000));
  await runDelayedJobs(server.pool);
  expect(await countFiles(photoKey)).toBe(0);
});

test('a missing or unwritable media directory gives storage_unavailable, stores no row and recovers', async () => {
  const { mediaDirectory } = server.config;
  const { photoUrl } = await visitor.uploadPhoto();
  await rename(mediaDirectory, `${mediaDirectory}.moved`);
  try {
    await expectApiError(owner.sendPhoto(await generatePhoto()), 'storage_unavailable');
    await expectApiError(visitor.get(photoUrl), 'storage_unavailable');
    // Unlike a permission change, a file in the directory's place also stops root from writing.
    await writeFile(mediaDirectory, '');
    await expectApiError(owner.sendPhoto(await generatePhoto()), 'storage_unavailable');
  } finally {
    await rm(mediaDirectory, { recursive: true, force: true });
    await rename(`${mediaDirectory}.moved`, mediaDirectory);
  }
  expect((await server.pool.query('SELECT FROM photos WHERE uploader_id = $1', [owner.id])).rowCount).toBe(0);
  await owner.uploadPhoto();
  await visitor.get(photoUrl).expect(200);
});

test('uploads are refused while others hold MAX_PENDING_BYTES, which aborted and stored ones release', async () => {
  const photo = await generatePhoto();
  const paddedPhoto = Buffer.concat([photo], MAX_PHOTO_BYTES);
  (await startPartialUpload(server.url, owner.accessToken, paddedPhoto)).destroy();

  const { photoProcessor } = server.dependencies;
  const encodedPhoto = await photoProcessor.process(photo);
  const events = new EventEmitter();
  const processSpy = vi
    .spyOn(photoProcessor, 'process')
    .mockReturnValue(once(events, 'resume').then(() => encodedPhoto));
  onTestFinished(() => processSpy.mockRestore());
  const queuedUploads = Array.from({ length: MAX_PENDING_BYTES / MAX_PHOTO_BYTES }, () =>
    owner.uploadPhoto(paddedPhoto),
  );
  try {
    await vi.waitUntil(() => processSpy.mock.calls.length === queuedUploads.length, { timeout: 50_000 });
    const { headers } = await expectApiError(visitor.sendPhoto(paddedPhoto), 'service_unavailable');
    expect(headers['retry-after']).toBe('10');
  } finally {
    events.emit('resume');
  }
  await Promise.all(queuedUploads);
  await visitor.uploadPhoto(paddedPhoto);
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
