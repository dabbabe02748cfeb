import type { CreateArchiveEntryBody, CreateOutfitBody, Session } from '@hemlore/contract';
import type { Dependencies } from '../../server/src/dependencies.ts';
import { contributeEntry } from '../../server/test/support/archive.ts';
import { registerMember, type MemberOptions } from '../../server/test/support/members.ts';
import { createEndpointRequester } from './endpointRequester.ts';

export interface ApiServer {
  url: string;
  dependencies: Pick<Dependencies, 'pool'>;
}
export type { MemberOptions };
export type Member = Awaited<ReturnType<typeof createMember>>;

/** Creates a signed-in member, and returns an API client that acts as them and is typed by the contract. */
export async function createMember(server: ApiServer, options?: MemberOptions) {
  const { client, tokens, user } = await registerMember(server.url, server.dependencies.pool, options);
  const { uploadPhoto, createPiece, createPieces } = client;
  const request = createEndpointRequester(client);
  const session: Session = { ...tokens, user };

  function createOutfit(fields: Partial<CreateOutfitBody> & Pick<CreateOutfitBody, 'pieceIds'>) {
    return client.createOutfit(fields.pieceIds, fields);
  }

  return {
    user,
    session,
    request,
    uploadPhoto,
    createPiece,
    createPieces,
    createOutfit,
    contributeEntry: (fields: Partial<CreateArchiveEntryBody>) => contributeEntry(client, fields),
  };
}
