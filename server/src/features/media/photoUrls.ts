import type { PhotoReference } from '@hemlore/contract';

export function buildThumbnailUrl(publicUrl: string, photoKey: string): string {
  return `${publicUrl}/media/${photoKey}/thumbnail`;
}

export function buildPhotoReference(publicUrl: string, photoKey: string, thumbhash: string): PhotoReference {
  return {
    photoUrl: `${publicUrl}/media/${photoKey}`,
    thumbnailUrl: buildThumbnailUrl(publicUrl, photoKey),
    thumbhash,
  };
}

export function buildAvatarUrl(publicUrl: string, avatarKey: string | null): string | null {
  return avatarKey === null ? null : buildThumbnailUrl(publicUrl, avatarKey);
}
