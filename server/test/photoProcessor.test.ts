import { EventEmitter, once } from 'node:events';
import { readFileSync } from 'node:fs';
import { Piscina } from 'piscina';
import { expect, onTestFinished, test, vi } from 'vitest';
import * as photoEncoding from '../src/features/media/photoEncoding.ts';
import { createPhotoProcessor } from '../src/features/media/photoProcessor.ts';
import { generatePhoto } from './support/photos.ts';

/** 4400 by 3000 pixels of one colour, encoded by pillow-heif. */
const LARGE_HEIC_FIXTURE = readFileSync(new URL('fixtures/13-megapixels.heic', import.meta.url));
const START_TIMEOUT_MS = 30_000;

/** Creates a processor whose real decoders count their calls and wait for `resume`, except on `smallPhoto`. */
async function createPausedProcessor() {
  const smallPhoto = await generatePhoto();
  const events = new EventEmitter();
  const resumeEvent = once(events, 'resume');
  const decodeCounts = { active: 0, peak: 0 };
  async function trackDecode<Result>(decode: () => Promise<Result>): Promise<Result> {
    decodeCounts.active += 1;
    decodeCounts.peak = Math.max(decodeCounts.peak, decodeCounts.active);
    await resumeEvent;
    return decode().finally(() => (decodeCounts.active -= 1));
  }

  const { encodePhoto } = photoEncoding;
  vi.spyOn(photoEncoding, 'encodePhoto').mockImplementation((content) =>
    content === smallPhoto ? encodePhoto(content) : trackDecode(() => encodePhoto(content)),
  );
  const runTask = Piscina.prototype.run;
  vi.spyOn(Piscina.prototype, 'run').mockImplementation(function (this: Piscina, task) {
    return trackDecode(() => runTask.call(this, task));
  });

  const processor = createPhotoProcessor();
  onTestFinished(() => processor.close().finally(() => vi.restoreAllMocks()));
  return { processor, smallPhoto, decodeCounts, resume: () => events.emit('resume') };
}

test('photos above 13 megapixels decode one at a time in any format, without delaying a small photo', async () => {
  const { processor, smallPhoto, decodeCounts, resume } = await createPausedProcessor();
  const largeJpeg = await generatePhoto({ width: 4400, height: 3000 });
  const photos = [LARGE_HEIC_FIXTURE, largeJpeg, LARGE_HEIC_FIXTURE];
  const encodedPhotos = Promise.all(photos.map((photo) => processor.process(photo)));

  await vi.waitUntil(() => decodeCounts.active > 0, START_TIMEOUT_MS);
  await processor.process(smallPhoto);
  resume();
  await encodedPhotos;
  expect(decodeCounts.peak).toBe(1);
});

test('12-megapixel photos decode two at a time', async () => {
  const { processor, decodeCounts, resume } = await createPausedProcessor();
  const photo = await generatePhoto({ width: 4032, height: 3024 });
  const encodedPhotos = Promise.all(Array.from({ length: 3 }, () => processor.process(photo)));

  await vi.waitUntil(() => decodeCounts.active > 1, START_TIMEOUT_MS);
  resume();
  await encodedPhotos;
  expect(decodeCounts.peak).toBe(2);
});

test('the decoded pixels of a HEIC photo are released before its result is returned', async () => {
  const { processor, resume } = await createPausedProcessor();
  resume();
  await processor.process(LARGE_HEIC_FIXTURE);
  const { width, data } = await vi.mocked(Piscina.prototype.run).mock.results[0]?.value;
  expect({ width, byteLength: data.byteLength }).toEqual({ width: 4400, byteLength: 0 });
});
