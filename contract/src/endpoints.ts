import { accountEndpoints } from './account.ts';
import { authEndpoints } from './auth.ts';
import { healthEndpoints } from './health.ts';
import { mediaEndpoints } from './media.ts';
import { outfitEndpoints } from './outfit.ts';
import { pieceEndpoints } from './piece.ts';
import { visionEndpoints } from './vision.ts';

/** Every route of the HTTP API, by operation name. */
export const endpoints = {
  ...accountEndpoints,
  ...authEndpoints,
  ...healthEndpoints,
  ...mediaEndpoints,
  ...outfitEndpoints,
  ...pieceEndpoints,
  ...visionEndpoints,
};
export type EndpointName = keyof typeof endpoints;
