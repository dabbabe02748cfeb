import type { TestServer } from './testServer.ts';
import { TEST_TIME_ZONE } from './timeZone.ts';

/** Creates a member whose closet holds one top and one bottom. */
export async function createStylistMember(server: TestServer, accountChanges = {}) {
  const member = await server.createMember({ timeZone: TEST_TIME_ZONE, ...accountChanges });
  return {
    member,
    top: await member.createPiece({ name: 'Jumper', category: 'top', notes: 'private note' }),
    bottom: await member.createPiece({ name: 'Jeans', category: 'bottom' }),
    requestOutfits: (fields = {}) => member.post('/ai/stylist', { occasion: 'Everyday', source: 'closet', ...fields }),
  };
}
