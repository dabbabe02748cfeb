import { createHash } from 'node:crypto';
import { contributeEntry } from '../support/archive.ts';
import type { TestServer } from '../support/testServer.ts';

export const WEAR_DATE = '2026-05-01';

let markerCount = 0;

/** Returns a single search token that occurs nowhere else, so that a response can be scanned for it. */
function generateMarker(): string {
  const bytes = createHash('sha256').update(String(markerCount++)).digest().subarray(0, 12);
  return Array.from(bytes, (byte) => String.fromCharCode(97 + (byte % 26))).join('');
}

/** Creates a member with one public resource of each type. Every text field holds a unique marker. */
export async function createFixture(server: TestServer) {
  const owner = await server.createMember({ handle: generateMarker(), defaultVisibility: 'public' });
  const avatar = await owner.uploadPhoto();
  const { authId } = (await owner.patch('/account', { avatarKey: avatar.photoKey }).expect(200)).body;
  const createTextFields = () => ({
    name: generateMarker(),
    brand: generateMarker(),
    designer: generateMarker(),
    tags: [generateMarker()],
  });

  const privateFields = { notes: generateMarker(), size: generateMarker() };
  const piece = await owner.createPiece({ ...createTextFields(), ...privateFields, category: 'top', inRotation: true });
  await owner.put(`/pieces/${piece.id}/wears/${WEAR_DATE}`).expect(200);
  const secondPiece = await owner.createPiece({ category: 'bottom', inRotation: true });
  const privatePiece = await owner.createPiece({ visibility: 'private', photoKey: secondPiece.photoKey });
  const outfit = await owner.createOutfit([piece.id, secondPiece.id], {
    name: generateMarker(),
    rationale: generateMarker(),
    visibility: 'public',
  });
  const entry = await contributeEntry(owner, {
    ...createTextFields(),
    photoKey: piece.photoKey,
    sourcePieceId: piece.id,
  });
  return { owner, authId, avatar, piece, secondPiece, privatePiece, outfit, entry };
}
export type Fixture = Awaited<ReturnType<typeof createFixture>>;
