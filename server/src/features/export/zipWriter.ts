import { once } from 'node:events';
import { Readable, type Writable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import { ZipArchive } from 'archiver';

export interface ZipEntry {
  name: string;
  /** A buffer is stored as it is; text is deflated. */
  content: Buffer | AsyncIterable<string>;
}

/** Requests each entry only after the previous one is written, so a slow `destination` bounds memory use. */
export async function writeZip(entries: AsyncIterable<ZipEntry>, destination: Writable): Promise<void> {
  const zipArchive = new ZipArchive();
  const abortController = new AbortController();
  const { signal } = abortController;

  async function appendEntries(): Promise<void> {
    for await (const { name, content } of entries) {
      signal.throwIfAborted();
      const source = Buffer.isBuffer(content)
        ? content
        : Readable.from(content, { objectMode: false }).on('error', (error) => zipArchive.destroy(error));
      const entryEvent = once(zipArchive, 'entry', { signal });
      zipArchive.append(source, { name, store: Buffer.isBuffer(content) });
      await entryEvent;
      // archiver accepts a buffer at once, whatever the backpressure.
      while (destination.writableNeedDrain) await once(destination, 'drain', { signal });
    }
    await zipArchive.finalize();
  }

  await Promise.all([pipeline(zipArchive, destination, { signal }), appendEntries()]).catch((error: unknown) => {
    abortController.abort();
    throw error;
  });
}
