import { Writable } from 'node:stream';
import { parse } from 'csv-parse/sync';
import { unzipSync } from 'fflate';
import { expect, test, vi } from 'vitest';
import { writeZip } from '../src/features/export/zipWriter.ts';
import { setUpTestServer, type TestMember } from './support/testServer.ts';

const server = setUpTestServer();

async function downloadExport(member: TestMember) {
  const { body } = await member
    .get('/account/export')
    .responseType('blob')
    .expect('Content-Type', 'application/zip')
    .expect('Content-Disposition', /^attachment; filename="?hemlore-closet-[\d-]+\.zip/);
  const files = unzipSync(body);
  const readText = (name: string) => Buffer.from(files[name]!).toString();
  return { files, closet: JSON.parse(readText('closet.json')), csv: readText('pieces.csv') };
}

test('the export holds the caller’s records and photos, and a CSV whose cells never run as formulas', async () => {
  const member = await server.createMember({ currency: 'EUR' });
  await (await server.createMember()).createPiece({ visibility: 'public' });
  await member.patch('/account', { avatarKey: (await member.uploadPhoto()).photoKey }).expect(200);
  const coatFields = {
    name: 'Manteau d’été, "ヤマモト"',
    notes: 'One\nTwo',
    tags: ['wool', '90s'],
    purchasePrice: 49.9,
  };
  const formulaFields = { name: '=1+1', brand: '+J', designer: '@SUM(A1)', size: '-2' };
  const coat = await member.createPiece(coatFields);
  const formulaPiece = await member.createPiece(formulaFields);
  const outfit = await member.createOutfit([coat.id, formulaPiece.id]);
  await member.put(`/pieces/${coat.id}/wears/2025-01-07`).expect(200);

  const { files, closet, csv } = await downloadExport(member);
  expect(closet).toMatchObject({
    account: { email: member.email, avatarFile: 'photos/avatar.jpg' },
    pieces: [{ ...coatFields, wearDates: ['2025-01-07'] }, formulaFields],
    outfits: [outfit],
  });
  const photoNames = ['avatar', coat.id, formulaPiece.id].map((name) => `photos/${name}.jpg`);
  expect(Object.keys(files)).toEqual(['closet.json', 'pieces.csv', ...photoNames]);
  expect(Buffer.from(files[closet.pieces[0].photoFile]!)).toEqual((await member.get(coat.photoUrl)).body);
  expect(csv[0]).toBe('\ufeff');
  expect(parse(csv, { bom: true, columns: true })).toMatchObject([
    { Name: coat.name, Notes: 'One\nTwo', Tags: 'wool, 90s', 'Purchase price': '49.9', Currency: 'EUR', Brand: '' },
    { Name: "'=1+1", Brand: "'+J", Designer: "'@SUM(A1)", Size: "'-2", 'Times worn': '0' },
  ]);
});

test('an empty closet exports valid files', async () => {
  const { closet, csv } = await downloadExport(await server.createMember());
  expect(closet).toMatchObject({ pieces: [], outfits: [] });
  expect(parse(csv, { bom: true })).toHaveLength(1);
});

test('the ZIP writer follows the pace of its destination and stops when it closes', async () => {
  const entrySize = 1_000_000;
  let generatedCount = 0;
  let receivedByteCount = 0;
  let isGeneratorClosed = false;
  async function* generateEntries() {
    try {
      while (generatedCount < 100) yield { name: `${generatedCount++}.jpg`, content: Buffer.alloc(entrySize) };
    } finally {
      isGeneratorClosed = true;
    }
  }
  const slowDestination = new Writable({
    write(chunk, _encoding, callback) {
      receivedByteCount += chunk.length;
      if (receivedByteCount > 10 * entrySize) this.destroy();
      else setTimeout(callback, 10);
    },
  });

  await expect(writeZip(generateEntries(), slowDestination)).rejects.toThrow('Premature close');
  await vi.waitUntil(() => isGeneratorClosed, { timeout: 30_000 });
  expect(generatedCount).toBeLessThan(25);
});

test('the ZIP writer fails when a source fails partway', async () => {
  async function* generateText() {
    yield 'first row';
    throw new Error('source failed');
  }
  async function* generateEntries() {
    yield { name: 'pieces.csv', content: generateText() };
  }
  const destination = new Writable({ write: (_chunk, _encoding, callback) => callback() });
  await expect(writeZip(generateEntries(), destination)).rejects.toThrow('source failed');
  expect(destination).toMatchObject({ destroyed: true, writableFinished: false });
});
