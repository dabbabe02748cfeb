import type { PiecePreview } from '@hemlore/contract';
import { buildPhotoReference } from '../media/photoUrls.ts';

export type PiecePreviewRow = Omit<PiecePreview, 'thumbnailUrl'> & { photoKey: string };

export function buildPiecePreviewColumns(pieceAlias: string): string {
  return `${pieceAlias}.id, ${pieceAlias}.name, ${pieceAlias}.category, ${pieceAlias}.brand,
    ${pieceAlias}.photo_key AS "photoKey", ${pieceAlias}.thumbhash`;
}

export function toPiecePreview(publicUrl: string, row: PiecePreviewRow): PiecePreview {
  const { id, name, category, brand, photoKey, thumbhash } = row;
  const { thumbnailUrl } = buildPhotoReference(publicUrl, photoKey, thumbhash);
  return { id, name, category, brand, thumbnailUrl, thumbhash };
}
