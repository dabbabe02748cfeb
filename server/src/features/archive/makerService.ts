import {
  createMakerKey,
  type Maker,
  type MakerDetail,
  type MakerKind,
  type MakerListQuery,
  type Page,
} from '@hemlore/contract';
import { z } from 'zod';
import type { Dependencies } from '../../dependencies.ts';
import { requireFound } from '../../http/apiError.ts';
import { createPage, decodeCursor } from '../../http/cursor.ts';
import { buildPhotoReference } from '../media/photoUrls.ts';
import { findMaker, listMakers, listRelatedMakers, type MakerRow } from './makerRepository.ts';

const MAX_RELATED_MAKER_COUNT = 50;

const makerCursorSchema = z.tuple([z.int32(), z.string().overwrite(createMakerKey)]);

function toMaker(row: MakerRow, publicUrl: string): Maker {
  const { kind, key, name, entryCount, firstYear, lastYear } = row;
  const cover = buildPhotoReference(publicUrl, row.photoKey, row.thumbhash);
  return { kind, key, name, entryCount, firstYear, lastYear, cover };
}

export async function getMakerPage(
  { config, pool }: Dependencies,
  viewerId: string,
  kind: MakerKind,
  query: MakerListQuery,
): Promise<Page<Maker>> {
  const rows = await listMakers(pool, viewerId, kind, query, decodeCursor(query.cursor, makerCursorSchema));
  const getCursor = (row: MakerRow) => [row.rank, row.key];
  return createPage(rows, query.limit, getCursor, (row) => toMaker(row, config.publicUrl));
}

export async function getMakerDetail(
  { config, pool }: Dependencies,
  viewerId: string,
  kind: MakerKind,
  name: string,
): Promise<MakerDetail> {
  const key = createMakerKey(name);
  const [row, relatedMakers] = await Promise.all([
    findMaker(pool, viewerId, kind, key),
    listRelatedMakers(pool, viewerId, kind, key, MAX_RELATED_MAKER_COUNT),
  ]);
  return { ...toMaker(requireFound(row, kind), config.publicUrl), relatedMakers };
}
