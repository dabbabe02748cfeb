import { randomUUID } from 'node:crypto';
import type { ArchiveEntry, CreateArchiveEntryBody, UploadedPhoto } from '@hemlore/contract';
import type { ApiClient } from './apiClient.ts';

const uploadsByMember = new WeakMap<ApiClient, Promise<UploadedPhoto>>();

/** Publishes an entry. The server copies the photo, so each member uploads only one. */
export async function contributeEntry(
  member: ApiClient,
  fields: Partial<CreateArchiveEntryBody> = {},
): Promise<ArchiveEntry> {
  const upload = uploadsByMember.get(member) ?? member.uploadPhoto();
  uploadsByMember.set(member, upload);
  const { photoKey } = await upload;
  const entry = { id: randomUUID(), name: 'Wool coat', category: 'outerwear', brand: 'Tern', photoKey, ...fields };
  return (await member.post('/archive', entry).expect(201)).body;
}
