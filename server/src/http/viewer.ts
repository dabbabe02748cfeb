import type { Request } from 'express';
import { ApiError } from './apiError.ts';

/** The authenticated caller. `handle` is `null` until Profile Setup is complete. */
export interface Viewer {
  id: string;
  handle: string | null;
  isModerator: boolean;
}

export function getBearerToken(request: Request): string | undefined {
  return /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
}

export function requireCompleteProfile(viewer: Viewer): void {
  if (viewer.handle === null) throw new ApiError('profile_incomplete', 'account has no handle');
}
