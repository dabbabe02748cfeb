import { router } from 'expo-router';

export type FollowDirection = 'followers' | 'following';

export function openPiece(pieceId: string): void {
  router.push(`/pieces/${pieceId}`);
}

export function openOutfit(outfitId: string): void {
  router.push(`/outfits/${outfitId}`);
}

export function openProfile(handle: string): void {
  router.push(`/members/${handle}`);
}

export function openFollowList(handle: string, direction: FollowDirection): void {
  router.push(`/members/${handle}/${direction}`);
}

export function openPublicPiece(handle: string, pieceId: string): void {
  router.push(`/members/${handle}/pieces/${pieceId}`);
}

export function openPublicOutfit(handle: string, outfitId: string): void {
  router.push(`/members/${handle}/outfits/${outfitId}`);
}
