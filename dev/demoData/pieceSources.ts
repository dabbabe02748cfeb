import { hash } from 'node:crypto';
import { existsSync } from 'node:fs';
import { access, readFile } from 'node:fs/promises';
import path from 'node:path';
import { LIFECYCLE_STATUSES, pieceFieldsSchema, type PieceFields } from '@hemlore/contract';
import { parse } from 'csv-parse/sync';
import { z } from 'zod';
import { GARMENT_KINDS, type GarmentPattern } from '../illustrations/index.ts';
import { PATTERN_TILES } from '../illustrations/materials.ts';
import { getIllustrationPhoto } from './illustrationCache.ts';
import { DEMO_HANDLES, type DemoHandle } from './members.ts';

export interface DemoPiece {
  owner: DemoHandle;
  fields: Partial<PieceFields> & Pick<PieceFields, 'category'>;
  wearCount: number;
  readPhoto(): Promise<Buffer>;
}

const MAIN_CLOSET_SIZE = 50;

const splitList = (cell: unknown) => (typeof cell === 'string' ? cell.split('|').filter(Boolean) : []);
const { shape } = pieceFieldsSchema;

const labelRowSchema = z.object({
  name: shape.name,
  category: shape.category,
  colours: z.preprocess(splitList, shape.colours),
  tags: z.preprocess(splitList, shape.tags),
  seasons: z.preprocess(splitList, shape.season),
});

export const illustrationRowSchema = labelRowSchema.extend({
  owner: z.enum(DEMO_HANDLES),
  kind: z.enum(GARMENT_KINDS),
  pattern: z.enum(Object.keys(PATTERN_TILES) as GarmentPattern[]),
  brand: z.string(),
  price: z.coerce.number(),
  wearCount: z.coerce.number(),
  flags: z.preprocess(splitList, z.array(z.enum(['rotation', 'private', ...LIFECYCLE_STATUSES]))),
});

export async function readCsvRows<Row>(filePath: string, rowSchema: z.ZodType<Row>): Promise<Row[]> {
  const records = parse(await readFile(filePath), { columns: true, bom: true, skip_empty_lines: true });
  return records.map((record, recordIndex) => {
    const result = rowSchema.safeParse(record);
    if (!result.success) throw new Error(`${filePath}, row ${recordIndex + 2}:\n${z.prettifyError(result.error)}`);
    return result.data;
  });
}

/** Reads the illustrated closets in pieces.csv. */
export async function readIllustratedPieces(): Promise<DemoPiece[]> {
  const rows = await readCsvRows(path.join(import.meta.dirname, 'pieces.csv'), illustrationRowSchema);
  return rows.map(({ owner, kind, pattern, seasons, price, wearCount, flags, ...fields }) => {
    const [colour = 'grey', secondaryColour] = fields.colours;
    return {
      owner,
      wearCount,
      fields: {
        ...fields,
        season: seasons,
        purchasePrice: price,
        inRotation: flags.includes('rotation'),
        visibility: flags.includes('private') ? 'private' : 'public',
        lifecycleStatus: LIFECYCLE_STATUSES.find((status) => flags.includes(status)),
      },
      readPhoto: () => getIllustrationPhoto({ kind, pattern, colour, secondaryColour }),
    };
  });
}

/**
 * Reads the photos that `photoDirectory`/labels.csv lists. The main member receives up to 50, and
 * the other members share the rest. Brands, prices and wear counts come from the illustrated closets.
 */
export async function readPhotographedPieces(photoDirectory: string): Promise<DemoPiece[]> {
  const labelsPath = path.join(photoDirectory, 'labels.csv');
  if (!existsSync(labelsPath))
    throw new Error(`${labelsPath} does not exist. docs/development.md describes its columns.`);
  const rows = await readCsvRows(labelsPath, labelRowSchema.extend({ file: z.string() }));
  await Promise.all(rows.map(({ file }) => access(path.join(photoDirectory, file))));
  // A repeatable shuffle mixes the categories, by which label files are usually sorted.
  rows.sort((first, second) => hash('sha256', first.file).localeCompare(hash('sha256', second.file)));
  const templates = await readIllustratedPieces();
  const otherHandles = DEMO_HANDLES.filter((handle) => handle !== 'maya');
  return rows.map(({ file, seasons, ...fields }, rowIndex) => {
    const otherOwner = rowIndex < MAIN_CLOSET_SIZE ? undefined : otherHandles[rowIndex % otherHandles.length];
    const template = templates[rowIndex % MAIN_CLOSET_SIZE];
    return {
      owner: otherOwner ?? 'maya',
      wearCount: template?.wearCount ?? 0,
      fields: { ...template?.fields, ...fields, season: seasons, ...(otherOwner && { visibility: 'public' }) },
      readPhoto: () => readFile(path.join(photoDirectory, file)),
    };
  });
}
