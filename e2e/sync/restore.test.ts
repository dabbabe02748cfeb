import { execFile, spawnSync } from 'node:child_process';
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';
import { expect, onTestFinished, test } from 'vitest';
import { createApiClient, type ApiClient } from '../../server/test/support/apiClient.ts';
import { contributeEntry } from '../../server/test/support/archive.ts';
import { listMediaFileNames } from '../../server/test/support/mediaFiles.ts';
import { generatePhoto } from '../../server/test/support/photos.ts';
import { createTemporaryDatabase } from '../../server/test/support/postgres.ts';
import { createTemporaryDirectory } from '../../server/test/support/temporaryDirectory.ts';
import { startTestServer } from '../../server/test/support/testServer.ts';
import { startDevice } from './support/device.ts';

const HAS_PG_DUMP = spawnSync('pg_dump', ['--version']).status === 0;
const SERVER_ENV = { PUBLIC_URL: 'https://api.hemlore.test', DATABASE_POOL_SIZE: '4' };

async function readDocumentedCommands(heading: string): Promise<string> {
  const page = await readFile(new URL('../../docs/operations.md', import.meta.url), 'utf8');
  return new RegExp(`# ${heading}\n.*?\`\`\`sh\n(.*?)\`\`\``, 's').exec(page)![1]!;
}

async function readSnapshot(client: ApiClient) {
  const listItems = async (target: string) => (await client.get(target).expect(200)).body.items;
  const [pieces, outfits, entries] = await Promise.all(['/pieces', '/outfits', '/archive?q=tern'].map(listItems));
  const photoUrls = [...pieces, ...entries].flatMap(({ photoUrl, thumbnailUrl }) => [photoUrl, thumbnailUrl]);
  const photos = await Promise.all(photoUrls.map(async (url) => (await client.get(url).expect(200)).body));
  return { pieces, outfits, entries, photos };
}

test.runIf(HAS_PG_DUMP)(
  'the documented backup restores every piece and photo, and a phone converges on it',
  async () => {
    const directory = await createTemporaryDirectory();
    const runCommands = (commands: string, env: object) =>
      promisify(execFile)('bash', ['-eo', 'pipefail', '-c', commands], {
        cwd: directory,
        env: { ...process.env, ...env },
      });
    const server = await startTestServer({ env: SERVER_ENV });
    onTestFinished(server.stop);
    const member = await server.createMember();
    const createPiece = async (colour: string) => {
      const { photoKey } = await member.uploadPhoto(await generatePhoto({ colour }));
      return member.createPiece({ name: colour, photoKey, visibility: 'public', inRotation: true });
    };
    const [redPiece, bluePiece] = [await createPiece('red'), await createPiece('blue')];
    await member.put(`/pieces/${redPiece.id}/wears/2025-01-07`).expect(200);
    await contributeEntry(member);
    const expectedSnapshot = await readSnapshot(member);
    const expectedFileNames = await listMediaFileNames(server.config.mediaDirectory);
    const device = await startDevice(server, member.id);
    onTestFinished(device.stop);

    // The phone changes the closet between the dump and the copy of the files.
    const [dumpCommands, copyCommands] = (await readDocumentedCommands('Backup')).split(/(?<=^pg_dump.*\n)/m);
    await runCommands(dumpCommands!, server.env);
    await device.actions.deletePieces([bluePiece.id]);
    await member.updatePiece(redPiece.id, { name: 'renamed after the backup' });
    await member.createOutfit([redPiece.id, (await createPiece('green')).id]);
    await device.synchronize();
    await server.waitUntilJobsFinish();
    await runCommands(copyCommands!, server.env);
    expect(device.closet.outfits.items).toHaveLength(1);
    device.goOffline();
    await device.addPiece({ name: 'queued during the outage' });

    const database = await createTemporaryDatabase();
    onTestFinished(database.drop);
    const restoredEnv = { ...SERVER_ENV, DATABASE_URL: database.url, MEDIA_DIRECTORY: path.join(directory, 'media') };
    await runCommands(await readDocumentedCommands('Restore'), restoredEnv);
    expect(await listMediaFileNames(restoredEnv.MEDIA_DIRECTORY)).toEqual(expectedFileNames);
    const restoredServer = await startTestServer({ env: restoredEnv });
    onTestFinished(restoredServer.stop);
    const restoredClient = createApiClient(restoredServer.url, member.accessToken);
    expect(await readSnapshot(restoredClient)).toEqual(expectedSnapshot);

    // These writes reuse the change sequences that the phone has already read, and then pass its cursor.
    await restoredClient.createPiece({ name: 'added after the restore' });
    for (let day = 10; day < 20; day++)
      await restoredClient.put(`/pieces/${redPiece.id}/wears/2025-01-${day}`).expect(200);
    device.network.serverUrl = restoredServer.url;
    await device.goOnline();
    await device.restart();
    expect(device.state.queue).toEqual([]);
    expect(device.closet.outfits.items).toEqual([]);
    expect(device.closet.pieces.items.map(({ name }) => name).sort()).toEqual([
      'added after the restore',
      'blue',
      'queued during the outage',
      'red',
    ]);
  },
);
