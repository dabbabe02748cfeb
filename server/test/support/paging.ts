import type { ApiClient } from './apiClient.ts';

/** Follows `nextCursor` from the first page of `path` to the last. */
export async function listAllItems(client: ApiClient, path: string) {
  const items = [];
  let cursor = '';
  do {
    const { body } = await client.get(path).query({ cursor }).expect(200);
    items.push(...body.items);
    cursor = body.nextCursor;
  } while (cursor);
  return items;
}

export async function listItemIds(client: ApiClient, path: string): Promise<string[]> {
  return (await listAllItems(client, path)).map((item) => item.id);
}
