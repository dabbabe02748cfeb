import type { ApiServer } from '../api/member.ts';
import { loadArchive } from './archive.ts';
import type { DemoContext } from './context.ts';
import { getIllustrationPhoto } from './illustrationCache.ts';
import { createDemoMembers, mapDemoHandles, type DemoMembers } from './members.ts';
import { loadOutfits } from './outfits.ts';
import { loadCloset } from './pieces.ts';
import type { DemoPiece } from './pieceSources.ts';
import { loadSocial } from './social.ts';

/** These run in order, after the members and their closets exist. */
const FEATURE_LOADERS: ((context: DemoContext) => Promise<void>)[] = [loadOutfits, loadArchive, loadSocial];

/** Fills an empty server with demo data through its HTTP API. */
export async function loadDemoData(
  server: ApiServer,
  demoPieces: DemoPiece[],
  renderIllustration = getIllustrationPhoto,
): Promise<DemoMembers> {
  const members = await createDemoMembers(server);
  const context: DemoContext = {
    pool: server.dependencies.pool,
    members,
    pieces: await mapDemoHandles((handle) => {
      const ownPieces = demoPieces.filter(({ owner }) => owner === handle);
      return loadCloset(members[handle], ownPieces);
    }),
    uploadIllustration: async (member, illustration) => member.uploadPhoto(await renderIllustration(illustration)),
  };
  for (const loadFeature of FEATURE_LOADERS) await loadFeature(context);
  return members;
}
