import type { ArchiveEntry } from '@hemlore/contract';

export const UNDATED_LABEL = 'Undated';

export function formatCatalogueNumber({ sequenceNumber }: ArchiveEntry): string {
  return `No. ${String(sequenceNumber).padStart(4, '0')}`;
}

export function formatContributor({ contributor }: ArchiveEntry): string {
  return contributor ? `@${contributor.handle}` : 'former member';
}

export function formatTags({ tags }: ArchiveEntry): string {
  return tags.join(', ');
}
