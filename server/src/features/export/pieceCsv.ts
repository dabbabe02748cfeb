import type { Piece } from '@hemlore/contract';
import { stringify, type Options } from 'csv-stringify/sync';

export type ExportedPiece = Omit<Piece, 'photoUrl' | 'thumbnailUrl' | 'thumbhash' | 'photoKey'> & { photoFile: string };

const CSV_OPTIONS: Options = { record_delimiter: 'windows', quoted_string: true, escape_formulas: true };

const CELL_GETTERS: Record<string, (piece: ExportedPiece, currency: string) => string | number | null> = {
  Name: (piece) => piece.name,
  Category: (piece) => piece.category,
  Brand: (piece) => piece.brand,
  Designer: (piece) => piece.designer,
  'Year or season': (piece) => piece.yearOrSeason,
  Colours: (piece) => piece.colours.join(', '),
  Tags: (piece) => piece.tags.join(', '),
  Seasons: (piece) => piece.season.join(', '),
  Size: (piece) => piece.size,
  Status: (piece) => piece.lifecycleStatus,
  Visibility: (piece) => piece.visibility,
  'In rotation': (piece) => (piece.inRotation ? 'yes' : 'no'),
  'Purchase price': (piece) => piece.purchasePrice,
  Currency: (piece, currency) => (piece.purchasePrice === null ? null : currency),
  'Times worn': (piece) => piece.wearCount,
  'Last worn': (piece) => piece.lastWornAt,
  Notes: (piece) => piece.notes,
  'Added (UTC)': (piece) => piece.createdAt.slice(0, 19).replace('T', ' '),
  Photo: (piece) => piece.photoFile,
  ID: (piece) => piece.id,
};

/** Yields CSV rows. The byte order mark makes Excel read UTF-8, and text that starts like a formula gains a `'`. */
export async function* generatePieceCsv(pieces: AsyncIterable<ExportedPiece>, currency: string) {
  yield stringify([Object.keys(CELL_GETTERS)], { ...CSV_OPTIONS, bom: true });
  for await (const piece of pieces) {
    yield stringify([Object.values(CELL_GETTERS).map((getCell) => getCell(piece, currency))], CSV_OPTIONS);
  }
}
