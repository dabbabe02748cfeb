import type { StylistSource } from '@hemlore/contract';

export const SOURCE_LABELS: Record<StylistSource, string> = { closet: 'Whole closet', rotation: 'Rotation' };
