import type { CreateOutfitBody, CreatePieceBody, Piece, Session } from '@hemlore/contract';
import type { Dependencies } from '../../server/src/dependencies.ts';
import { registerMember, type MemberOptions } from '../../server/test/support/members.ts';
import { createEndpointRequester } from './endpointRequester.ts';

export interface ApiServer {
  url: string;
  dependencies: Pick<Dependencies, 'pool'>;
}
export type { MemberOptions };
export type Member = Awaited<ReturnType<typeof createMember>>;
type PieceOptions = Partial<CreatePieceBody>;

/** Creates a signed-in member, and returns an API client that acts as them and is typed by the contract. */
export async function createMember(server: ApiServer, options?: MemberOptions) {
  const { client, tokens, user } = await registerMember(server.url, server.dependencies.pool, options);
  const { uploadPhoto, createPiece } = client;
  const request = createEndpointRequester(client);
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
