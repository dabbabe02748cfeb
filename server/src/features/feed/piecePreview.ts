import type { PiecePreview } from '@hemlore/contract';
import { buildThumbnailUrl } from '../media/photoUrls.ts';

export type PiecePreviewRow = Omit<PiecePreview, 'thumbnailUrl'> & { photoKey: string };

export function buildPiecePreviewColumns(pieceAlias: string): string {
  return `${pieceAlias}.id, ${pieceAlias}.name, ${pieceAlias}.category, ${pieceAlias}.brand,
    ${pieceAlias}.photo_key AS "photoKey", ${pieceAlias}.thumbhash`;
}

export function toPiecePreview(publicUrl: string, row: PiecePreviewRow): PiecePreview {
  const { id, name, category, brand, photoKey, thumbhash } = row;
  return { id, name, category, brand, thumbnailUrl: buildThumbnailUrl(publicUrl, photoKey), thumbhash };
}
