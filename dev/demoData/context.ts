import type { Piece, UploadedPhoto } from '@hemlore/contract';
import type pg from 'pg';
import type { Member } from '../api/member.ts';
import type { GarmentIllustration } from '../illustrations/index.ts';
import type { DemoHandle, DemoMembers } from './members.ts';

/** The argument of each feature's demo data loader. */
export interface DemoContext {
  /** Only for values that the API does not accept, such as past publication times. */
  pool: pg.Pool;
  members: DemoMembers;
  /** Newest first. Names and counts differ under `--photos`. */
  pieces: Record<DemoHandle, Piece[]>;
  uploadIllustration(member: Member, illustration: GarmentIllustration): Promise<UploadedPhoto>;
}
