import type { Outfit, Piece } from '@hemlore/contract';
import { onTestFinished } from 'vitest';
import { hashSecret } from '../../../server/src/features/auth/secrets.ts';
import { setUpTestServer, type TestMember } from '../../../server/test/support/testServer.ts';
import { startDevice } from './device.ts';

export const HOUR_MS = 3_600_000;

export async function listServerPieces(member: TestMember): Promise<Piece[]> {
  return (await member.get('/pieces?limit=1000').expect(200)).body.items;
}

export async function listServerOutfits(member: TestMember): Promise<Outfit[]> {
  return (await member.get('/outfits?limit=1000').expect(200)).body.items;
}

export function setUpSyncServer() {
  const server = setUpTestServer();

  return {
    server,

    /** Starts a signed-in device that stops when the current test ends. */
    async createDevice(member: TestMember) {
      const device = await startDevice(server, member.id);
      onTestFinished(device.stop);
      return device;
    },

    /** Inserts one piece per photo key, all with the same `createdAt`. The first `rotationSize` are in rotation. */
    async insertPieces(member: TestMember, photoKeys: string[], rotationSize = 0) {
      await server.pool.query(
        `WITH owner AS (
           UPDATE users SET change_sequence = change_sequence + cardinality($2::uuid[]) WHERE id = $1
           RETURNING id, change_sequence - cardinality($2::uuid[]) AS first_sequence)
         INSERT INTO pieces (id, owner_id, name, category, photo_key, thumbhash, visibility, rotation_order,
           change_sequence, created_at, updated_at)
         SELECT gen_random_uuid(), owner.id, 'Piece ' || ordinal, 'top', photo_key, '', 'private',
           CASE WHEN ordinal <= $3 THEN ordinal - 1 END, first_sequence + ordinal, '2020-01-01', '2020-01-01'
         FROM owner, unnest($2::uuid[]) WITH ORDINALITY photo (photo_key, ordinal)`,
        [member.id, photoKeys, rotationSize],
      );
    },

    /** Expires the access tokens of the member's devices. The test's own token stays valid. */
    async expireAccessTokens(member: TestMember) {
      await server.pool.query(
        `UPDATE session_tokens SET access_expires_at = '2020-01-01'
         WHERE access_token_hash <> $2 AND session_id IN (SELECT id FROM sessions WHERE user_id = $1)`,
        [member.id, hashSecret(member.accessToken)],
      );
    },
  };
}
