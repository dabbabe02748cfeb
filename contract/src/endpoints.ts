import { accountEndpoints } from './account.ts';
import { accountDeletionEndpoints } from './accountDeletion.ts';
import { archiveEndpoints } from './archive.ts';
import { authEndpoints } from './auth.ts';
import { feedEndpoints } from './feed.ts';
import { healthEndpoints } from './health.ts';
import { makerEndpoints } from './maker.ts';
import { mediaEndpoints } from './media.ts';
import { outfitEndpoints } from './outfit.ts';
import { pieceEndpoints } from './piece.ts';
import { profileEndpoints } from './profile.ts';
import { relationshipEndpoints } from './relationship.ts';
import { reportEndpoints } from './report.ts';
import { searchEndpoints } from './search.ts';
import { socialSignInEndpoints } from './socialSignIn.ts';
import { stylistEndpoints } from './stylist.ts';
import { visionEndpoints } from './vision.ts';
import { wishlistEndpoints } from './wishlist.ts';

/** Every route of the HTTP API, by operation name. */
export const endpoints = {
  ...accountEndpoints,
  ...accountDeletionEndpoints,
  ...archiveEndpoints,
  ...authEndpoints,
  ...feedEndpoints,
  ...healthEndpoints,
  ...makerEndpoints,
  ...mediaEndpoints,
  ...outfitEndpoints,
  ...pieceEndpoints,
  ...profileEndpoints,
  ...relationshipEndpoints,
  ...reportEndpoints,
  ...searchEndpoints,
  ...socialSignInEndpoints,
  ...stylistEndpoints,
  ...visionEndpoints,
  ...wishlistEndpoints,
};
export type EndpointName = keyof typeof endpoints;
