import { endpoints, type Category, type Piece } from '@hemlore/contract';
import type { Member } from '../api/member.ts';
import type { DemoPiece } from './pieceSources.ts';

const DAY_MS = 24 * 60 * 60 * 1000;
const NEWEST_PIECE_AGE_DAYS = 120;
const SIZE_BY_CATEGORY: Partial<Record<Category, string>> = {
  top: 'M',
  bottom: '12',
  dress: '12',
  outerwear: 'M',
  shoes: '39',
};

function getPastTimestamp(dayCount: number): string {
  return new Date(Date.now() - dayCount * DAY_MS).toISOString();
}

/** Spreads the wears evenly over the piece's age. Pieces outside the rotation were last worn weeks ago. */
function listWearDates({ wearCount, fields }: DemoPiece, pieceIndex: number, ageDays: number): string[] {
  const lastWearAgeDays = fields.inRotation ? 1 + (pieceIndex % 9) : 14 + pieceIndex * 3;
  const intervalDays = (ageDays - lastWearAgeDays) / wearCount;
  return Array.from({ length: wearCount }, (_, wearIndex) =>
    getPastTimestamp(lastWearAgeDays + Math.floor(wearIndex * intervalDays)).slice(0, 10),
  );
}

/** Creates a member's pieces with their photos, rotation and wears. The first of `demoPieces` is the newest. */
export async function loadCloset(member: Member, demoPieces: DemoPiece[]): Promise<Piece[]> {
  const photos = await Promise.all(demoPieces.map(async ({ readPhoto }) => member.uploadPhoto(await readPhoto())));
  const pieces: Piece[] = [];
  for (const [pieceIndex, demoPiece] of demoPieces.entries()) {
    const ageDays = NEWEST_PIECE_AGE_DAYS + pieceIndex * 7;
    const piece = await member.createPiece({
      ...demoPiece.fields,
      size: SIZE_BY_CATEGORY[demoPiece.fields.category],
      photoKey: photos[pieceIndex]?.photoKey,
      updatedAt: getPastTimestamp(ageDays),
    });
    for (const date of listWearDates(demoPiece, pieceIndex, ageDays)) {
      await member.request(endpoints.addWear, { params: { id: piece.id, date } });
    }
    pieces.push(piece);
  }
  return pieces;
}
