import { randomBytes } from 'node:crypto';
import {
  endpoints,
  type AccountChanges,
  type CreateOutfitBody,
  type CreatePieceBody,
  type Piece,
  type Session,
} from '@hemlore/contract';
import type { Dependencies } from '../../server/src/dependencies.ts';
import { findOrCreateUserId } from '../../server/src/features/account/repository.ts';
import { createSession } from '../../server/src/features/auth/sessions.ts';
import { createApiClient } from '../../server/test/support/apiClient.ts';
import { createEndpointRequester } from './endpointRequester.ts';

export interface ApiServer {
  url: string;
  dependencies: Pick<Dependencies, 'pool'>;
}
export type MemberOptions = AccountChanges & { email?: string; isModerator?: boolean };
export type Member = Awaited<ReturnType<typeof createMember>>;
type PieceOptions = Partial<CreatePieceBody>;

/** Creates a signed-in member with a complete profile, and returns an API client that acts as them. */
export async function createMember(server: ApiServer, { email, isModerator, ...changes }: MemberOptions = {}) {
  const { pool } = server.dependencies;
  const handle = changes.handle ?? `member_${randomBytes(4).toString('hex')}`;
  const userId = await findOrCreateUserId(pool, email ?? `${handle.toLowerCase()}@example.com`);
  if (isModerator) await pool.query('UPDATE users SET is_moderator = true WHERE id = $1', [userId]);
  const tokens = await createSession(pool, userId);
  const client = createApiClient(server.url, tokens.accessToken);
  const { uploadPhoto, createPiece } = client;
  const request = createEndpointRequester(client);
  const user = await request(endpoints.updateAccount, { body: { displayName: 'Test Member', ...changes, handle } });
  const session: Session = { ...tokens, user };

  /** Creates pieces in order, named "Piece 1" onwards. They share one photo unless `fields` has a `photoKey`. */
  async function createPieces(count: number, fields: PieceOptions | ((index: number) => PieceOptions) = {}) {
    const { photoKey } = await uploadPhoto();
    const pieces: Piece[] = [];
    for (let index = 0; index < count; index++) {
      const overrides = typeof fields === 'function' ? fields(index) : fields;
      pieces.push(await createPiece({ name: `Piece ${index + 1}`, photoKey, ...overrides }));
    }
    return pieces;
  }

  function createOutfit(fields: Partial<CreateOutfitBody> & Pick<CreateOutfitBody, 'pieceIds'>) {
    return client.createOutfit(fields.pieceIds, fields);
  }

  return { user, session, request, uploadPhoto, createPiece, createPieces, createOutfit };
}
