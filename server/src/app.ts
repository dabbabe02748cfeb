import express, { type Express } from 'express';
import { createBatchLoader } from './database/batchLoader.ts';
import type { Dependencies } from './dependencies.ts';
import { registerAccountRoutes } from './features/account/routes.ts';
import { registerAccountDeletionRoutes } from './features/accountDeletion/routes.ts';
import { registerArchiveRoutes } from './features/archive/routes.ts';
import { registerAuthRoutes } from './features/auth/routes.ts';
import { findViewers } from './features/auth/sessionRepository.ts';
import { registerExportRoutes } from './features/export/routes.ts';
import { registerFeedRoutes } from './features/feed/routes.ts';
import { registerHealthRoutes } from './features/health/routes.ts';
import { registerMediaRoutes } from './features/media/routes.ts';
import { registerModerationRoutes } from './features/moderation/routes.ts';
import { registerOutfitRoutes } from './features/outfits/routes.ts';
import { registerPieceRoutes } from './features/pieces/routes.ts';
import { registerProfileRoutes } from './features/profiles/routes.ts';
import { registerSearchRoutes } from './features/search/routes.ts';
import { registerSocialRoutes } from './features/social/routes.ts';
import { registerSocialSignInRoutes } from './features/socialSignIn/routes.ts';
import { registerStylistRoutes } from './features/stylist/routes.ts';
import { registerVisionRoutes } from './features/vision/routes.ts';
import { registerWishlistRoutes } from './features/wishlist/routes.ts';
import { ApiError } from './http/apiError.ts';
import { createEndpointRouter } from './http/endpointRouter.ts';
import { handleError } from './http/errorHandler.ts';
import { createMiddleware } from './http/middleware.ts';

const FEATURE_ROUTES = [
  registerMediaRoutes,
  registerHealthRoutes,
  registerAuthRoutes,
  registerSocialSignInRoutes,
  registerAccountRoutes,
  registerAccountDeletionRoutes,
  registerPieceRoutes,
  registerOutfitRoutes,
  registerStylistRoutes,
  registerExportRoutes,
  registerProfileRoutes,
  registerFeedRoutes,
  registerSocialRoutes,
  registerModerationRoutes,
  registerArchiveRoutes,
  registerWishlistRoutes,
  registerSearchRoutes,
  registerVisionRoutes,
];

export function createApp(dependencies: Dependencies): Express {
  const app = express();
  app.set('trust proxy', dependencies.config.trustProxy);
  app.disable('etag');
  app.use(createMiddleware(dependencies.logger));

  const findViewer = createBatchLoader((accessTokens: string[]) => findViewers(dependencies.pool, accessTokens));
  const router = createEndpointRouter(app, findViewer);
  for (const registerRoutes of FEATURE_ROUTES) registerRoutes(router, dependencies);

  app.use((_request, _response, next) => next(new ApiError('not_found', 'route not found')));
  app.use(handleError);
  return app;
}
