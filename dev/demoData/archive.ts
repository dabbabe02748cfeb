import { randomUUID } from 'node:crypto';
import path from 'node:path';
import { archiveEntryFieldsSchema, endpoints } from '@hemlore/contract';
import type { DemoContext } from './context.ts';
import { DEMO_HANDLES } from './members.ts';
import { illustrationRowSchema, readCsvRows } from './pieceSources.ts';

const entryRowSchema = illustrationRowSchema
  .omit({ seasons: true, price: true, wearCount: true, flags: true })
  .extend(archiveEntryFieldsSchema.pick({ designer: true, yearOrSeason: true }).shape);

/** Publishes the entries in archiveEntries.csv, and saves about a quarter of them to each member's wishlist. */
export async function loadArchive({ members, uploadIllustration }: DemoContext): Promise<void> {
  const rows = await readCsvRows(path.join(import.meta.dirname, 'archiveEntries.csv'), entryRowSchema);
  const contributions = await Promise.all(
    rows.map(async ({ owner, kind, pattern, ...fields }) => {
      const [colour = 'grey', secondaryColour] = fields.colours;
      const { photoKey } = await uploadIllustration(members[owner], { kind, pattern, colour, secondaryColour });
      return { owner, body: { ...fields, id: randomUUID(), photoKey } };
    }),
  );
  for (const [entryIndex, { owner, body }] of contributions.entries()) {
    await members[owner].request(endpoints.createArchiveEntry, { body });
    const savingHandles = DEMO_HANDLES.filter(
      (handle, memberIndex) => handle !== owner && entryIndex % (3 + (memberIndex % 4)) === 0,
    );
    await Promise.all(
      savingHandles.map((handle) =>
        members[handle].request(endpoints.addWishlistItem, { params: { archiveEntryId: body.id } }),
      ),
    );
  }
}
