import type { Dependencies } from '../../dependencies.ts';
import { getAccountRow } from '../account/repository.ts';
import { outfitStore } from '../outfits/repository.ts';
import { pieceStore, toPiece } from '../pieces/repository.ts';
import { generatePieceCsv, type ExportedPiece } from './pieceCsv.ts';
import type { ZipEntry } from './zipWriter.ts';

const getPhotoFileName = (baseName: string) => `photos/${baseName}.jpg`;
const AVATAR_FILE_NAME = getPhotoFileName('avatar');

async function* generateJsonArray(items: AsyncIterable<unknown>): AsyncGenerator<string> {
  let separator = '';
  yield '[';
  for await (const item of items) {
    yield `${separator}\n    ${JSON.stringify(item)}`;
    separator = ',';
  }
  yield '\n  ]';
}

/** Reads the account and record ids, then returns a generator that loads the rest as it is consumed. */
export async function createExportEntries(
  { pool, config, mediaStore }: Dependencies,
  userId: string,
): Promise<AsyncIterable<ZipEntry>> {
  const { avatarKey, ...account } = await getAccountRow(pool, userId);
  const pieceIds = await pieceStore.listIds(pool, userId);
  const outfitIds = await outfitStore.listIds(pool, userId);

  async function* generatePieces(): AsyncGenerator<ExportedPiece> {
    for await (const row of pieceStore.iterateRows(pool, userId, pieceIds)) {
      const { photoUrl, thumbnailUrl, thumbhash, photoKey, ...piece } = toPiece(config.publicUrl, row);
      yield { ...piece, photoFile: getPhotoFileName(piece.id) };
    }
  }

  async function* generateClosetJson(): AsyncGenerator<string> {
    const accountJson = JSON.stringify({ ...account, avatarFile: avatarKey && AVATAR_FILE_NAME });
    yield `{\n  "exportedAt": ${JSON.stringify(new Date())},\n  "account": ${accountJson},\n  "pieces": `;
    yield* generateJsonArray(generatePieces());
    yield ',\n  "outfits": ';
    yield* generateJsonArray(outfitStore.iterateRows(pool, userId, outfitIds));
    yield '\n}\n';
  }

  async function* generatePhotoEntry(name: string, photoKey: string): AsyncGenerator<ZipEntry> {
    // The file is absent when the photo was deleted during the export.
    const content = await mediaStore.read(photoKey, 'master');
    if (content) yield { name, content };
  }

  async function* generateEntries(): AsyncGenerator<ZipEntry> {
    yield { name: 'closet.json', content: generateClosetJson() };
    yield { name: 'pieces.csv', content: generatePieceCsv(generatePieces(), account.currency) };
    if (avatarKey) yield* generatePhotoEntry(AVATAR_FILE_NAME, avatarKey);
    for await (const { id, photoKey } of pieceStore.iterateRows(pool, userId, pieceIds)) {
      yield* generatePhotoEntry(getPhotoFileName(id), photoKey);
    }
  }

  return generateEntries();
}
