import { randomUUID } from 'node:crypto';
import { endpoints, type CreateArchiveEntryBody } from '@hemlore/contract';
import type { Page } from '@playwright/test';
import type { Member } from '../../dev/api/member.ts';

export async function contributeEntry(
  member: Member,
  fields: Partial<CreateArchiveEntryBody> & { name: string; brand: string },
) {
  const photoKey = fields.photoKey ?? (await member.uploadPhoto()).photoKey;
  return member.request(endpoints.createArchiveEntry, {
    body: { id: randomUUID(), category: 'outerwear', ...fields, photoKey },
  });
}

export function getEntryCard(page: Page, name: string) {
  return page.getByRole('button', { name: new RegExp(`^${name}, `) });
}
