import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { endpoints } from '@hemlore/contract';
import { expect, onTestFinished, test } from 'vitest';
import { generatePhoto } from '../../server/test/support/photos.ts';
import { createTemporaryDirectory } from '../../server/test/support/temporaryDirectory.ts';
import { startTestServer } from '../../server/test/support/testServer.ts';
import { loadDemoData } from '../demoData/index.ts';
import { readIllustratedPieces, readPhotographedPieces, type DemoPiece } from '../demoData/pieceSources.ts';

/** Replaces the illustrations, which are slow to render, with small generated photos. */
async function startDemoServer(demoPieces: DemoPiece[]) {
  const server = await startTestServer();
  onTestFinished(server.stop);
  return { server, members: await loadDemoData(server, demoPieces, () => generatePhoto()) };
}

async function createPhotoDirectory(labelRow: string) {
  const directory = await createTemporaryDirectory();
  await writeFile(path.join(directory, 'tee.jpg'), await generatePhoto());
  await writeFile(path.join(directory, 'labels.csv'), `file,name,category,colours,tags,seasons\n${labelRow}\n`);
  return directory;
}

test('the main test login signs in by code to a closet with wears, a rotation and outfits', async () => {
  const demoPieces = (await readIllustratedPieces()).map((piece, index) => ({
    ...piece,
    wearCount: index === 0 ? piece.wearCount : 0,
    readPhoto: () => generatePhoto(),
  }));
  const { server, members } = await startDemoServer(demoPieces);

  const maya = await server.signIn('maya@example.com');
  const { items: pieces } = (await maya.get('/pieces')).body;
  expect(pieces).toHaveLength(50);
  expect(pieces).toContainEqual(
    expect.objectContaining({ name: 'Camel trench coat', wearCount: 31, inRotation: true }),
  );
  expect((await maya.get('/outfits')).body.items).toHaveLength(4);
  expect(members.noor.user.isModerator).toBe(true);
});

test('--photos loads a directory that has a single photo', async () => {
  const directory = await createPhotoDirectory('tee.jpg,Striped tee,top,black|white,#Casual,');
  const { members } = await startDemoServer(await readPhotographedPieces(directory));
  const { items } = await members.maya.request(endpoints.listPieceChanges);
  expect(items).toMatchObject([{ name: 'Striped tee', colours: ['black', 'white'], tags: ['casual'], season: [] }]);
});

test.each([
  ['tee.jpg,Striped tee,shirt,,,', /labels\.csv, row 2:.*category/s],
  ['missing.jpg,Striped tee,top,,,', /missing\.jpg/],
])('--photos names the fault in the row "%s"', async (labelRow, expectedMessage) => {
  await expect(readPhotographedPieces(await createPhotoDirectory(labelRow))).rejects.toThrow(expectedMessage);
});
