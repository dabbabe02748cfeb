import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { withTransaction } from '../src/database/pool.ts';
import { insertExchangeCode, upsertIdentity } from '../src/features/socialSignIn/repository.ts';
import { getTimestamp } from './support/apiClient.ts';
import { contributeEntry } from './support/archive.ts';
import { sendFollow } from './support/follows.ts';
import { waitUntilBlocked } from './support/locks.ts';
import { listMediaFileNames } from './support/mediaFiles.ts';
import { sendReport } from './support/moderation.ts';
import { generatePhoto } from './support/photos.ts';
import { setUpTestServer, type TestMember } from './support/testServer.ts';

const server = setUpTestServer({ env: { LOG_LEVEL: 'silent' } });

/** Lists the tables, the job queue included, in which any column of any row contains one of `values`. */
async function findTablesContaining(values: string[]) {
  const { rows: tables } = await server.pool.query(
    `SELECT format('%I.%I', schemaname, tablename)::regclass::text AS name FROM pg_tables
     WHERE schemaname NOT IN ('pg_catalog', 'information_schema')`,
  );
  const patterns = values.map((value) => `%${value}%`);
  const tableNames = [];
  for (const { name } of tables) {
    const { rowCount } = await server.pool.query(`SELECT FROM ${name} t WHERE t::text ILIKE ANY ($1)`, [patterns]);
    if (rowCount) tableNames.push(name);
  }
  return tableNames;
}

async function listPhotoFiles(photoKeys: string[]) {
  const fileNames = await listMediaFileNames(server.config.mediaDirectory);
  return fileNames.filter((fileName) => photoKeys.some((photoKey) => fileName.includes(photoKey)));
}

/** Gives `member`, who must be a moderator, a row in every table that refers to users. */
async function populateEveryTable(member: TestMember) {
  const other = await server.createMember({ isModerator: true });
  const top = await member.createPiece({ category: 'top', visibility: 'public' });
  const bottom = await member.createPiece({ category: 'bottom', visibility: 'public' });
  const outfit = await member.createOutfit([top.id, bottom.id], { visibility: 'public' });
  await member.put(`/pieces/${top.id}/wears/2026-01-01`).expect(200);
  await member.patch(`/pieces/${top.id}`, { size: 'M', updatedAt: getTimestamp(), mutationId: randomUUID() });
  await member.delete(`/pieces/${(await member.createPiece()).id}`);
  await member.post('/ai/stylist', { occasion: 'work', source: 'closet' });
  const [avatar, unattachedPhoto] = [await member.uploadPhoto(), await member.uploadPhoto()];
  await member.patch('/account', { avatarKey: avatar.photoKey }).expect(200);

  await contributeEntry(member, { sourcePieceId: top.id, photoKey: top.photoKey });
  await member.delete(`/archive/${(await contributeEntry(member)).id}`);
  await member.put(`/wishlist/${(await contributeEntry(other)).id}`);
  await sendFollow(member, other);
  await sendFollow(other, member);
  await member.put(`/blocks/${(await server.createMember()).id}`);
  await other.post(`/moderation/reports/${(await sendReport(other, 'profile', member.id)).id}/dismiss`);
  await member.post(`/moderation/reports/${(await sendReport(member, 'profile', other.id)).id}/dismiss`);

  await server.anonymous.post('/auth/code', { email: member.email }).expect(204);
  await upsertIdentity(server.pool, member.id, 'google', { subject: randomUUID() });
  await insertExchangeCode(server.pool, randomUUID(), member.id, 'challenge');
  await server.waitUntilJobsFinish();
  return {
    recordIds: [top.id, bottom.id, outfit.id],
    photoKeys: [top, bottom, avatar, unattachedPhoto].map(({ photoKey }) => photoKey),
  };
}

test('no table or file keeps anything that identifies a deleted account', async () => {
  const member = await server.createMember({ isModerator: true });
  const { recordIds, photoKeys } = await populateEveryTable(member);
  const identifiers = [member.id, member.email, member.handle, ...recordIds];
  const { rows: foreignKeys } = await server.pool.query(
    `SELECT conrelid::regclass::text AS "tableName" FROM pg_constraint WHERE confrelid = 'users'::regclass`,
  );
  const populatedTables = await findTablesContaining(identifiers);
  const emptyTables = foreignKeys.filter(({ tableName }) => !populatedTables.includes(tableName));
  expect(emptyTables, 'tables that populateEveryTable must fill').toEqual([]);
  expect(await listPhotoFiles(photoKeys)).toHaveLength(2 * photoKeys.length);

  await member.delete('/account').expect(204);
  await server.waitUntilJobsFinish();

  expect(await findTablesContaining(identifiers)).toEqual([]);
  expect(await listPhotoFiles(photoKeys)).toEqual([]);
});

test('every token stops working at once, and the address and handle start a new empty account', async () => {
  const member = await server.createMember();
  const secondDevice = await server.signIn(member.email);
  await member.createPiece();
  await member.delete('/account').expect(204);

  for (const device of [member, secondDevice]) {
    await device.get('/pieces').expect(401);
    const { body } = await server.anonymous.post('/auth/refresh', { refreshToken: device.refreshToken }).expect(401);
    expect(body.error.code).toBe('account_not_found');
  }
  const newAccount = await server.signIn(member.email);
  expect(newAccount.id).not.toBe(member.id);
  await newAccount.patch('/account', { handle: member.handle, displayName: 'Back Again' }).expect(200);
  expect((await newAccount.get('/pieces')).body.items).toEqual([]);
});

test('entries stay as a former member’s with their photos, and other members’ counts are corrected', async () => {
  const [member, other] = await server.createMembers(2);
  const piece = await member.createPiece({ visibility: 'public' });
  const entry = await contributeEntry(member, { sourcePieceId: piece.id, photoKey: piece.photoKey });
  const otherEntry = await contributeEntry(other);
  await Promise.all([sendFollow(member, other), sendFollow(other, member)]);
  await Promise.all([member.put(`/wishlist/${otherEntry.id}`), other.put(`/wishlist/${otherEntry.id}`)]);
  expect((await other.get('/account')).body).toMatchObject({ followerCount: 1, followingCount: 1 });

  await member.delete('/account').expect(204);
  await server.waitUntilJobsFinish();

  expect((await other.get('/account')).body).toMatchObject({ followerCount: 0, followingCount: 0 });
  expect((await other.get(`/archive/${otherEntry.id}`)).body.saveCount).toBe(1);
  expect((await other.get(`/archive/${entry.id}`)).body).toMatchObject({ contributorId: null, contributor: null });
  await other.get(entry.photoUrl).expect(200);
  await other.get(piece.photoUrl).expect(404);
  await other.get(`/profiles/${member.handle}`).expect(404);
});

test('shouldDeleteEntries removes the entries from search, wishlists and the disk', async () => {
  const [member, other] = await server.createMembers(2);
  const entry = await contributeEntry(member, { brand: 'Vanishing Label' });
  const entryPhotoKeys = [entry.photoUrl.split('/').at(-1)];
  await other.put(`/wishlist/${entry.id}`);
  expect(await listPhotoFiles(entryPhotoKeys)).toHaveLength(2);

  await member.delete('/account?shouldDeleteEntries=perhaps').expect(400);
  await member.delete('/account?shouldDeleteEntries=true').expect(204);
  await server.waitUntilJobsFinish();

  await other.get(`/archive/${entry.id}`).expect(404);
  for (const path of ['/wishlist', '/archive?q=vanishing', '/brands?q=vanishing']) {
    expect((await other.get(path)).body.items).toEqual([]);
  }
  expect(await listPhotoFiles(entryPhotoKeys)).toEqual([]);
});

test('a deletion that fails at its last step changes nothing', async () => {
  const [member, other] = await server.createMembers(2);
  const piece = await member.createPiece();
  await sendFollow(other, member);
  await server.pool.query('CREATE TABLE blocking_references (photo_key uuid REFERENCES photos)');
  await server.pool.query('INSERT INTO blocking_references VALUES ($1)', [piece.photoKey]);

  await member.delete('/account').expect(500);
  await server.pool.query('DROP TABLE blocking_references');
  await server.waitUntilJobsFinish();

  await member.get(piece.photoUrl).expect(200);
  expect((await other.get('/account')).body.followingCount).toBe(1);
  await member.delete('/account').expect(204);
});

test('concurrent deletions, follows and saves neither deadlock nor miscount', async () => {
  const members = await server.createMembers(10);
  const [leavingMembers, stayingMembers] = [members.slice(0, 6), members.slice(6)];
  const entries = await Promise.all(members.map((member) => contributeEntry(member)));
  const connectToEveryone = (member: TestMember) =>
    members.flatMap((other, index) => [sendFollow(member, other), member.put(`/wishlist/${entries[index].id}`)]);
  await Promise.all(leavingMembers.flatMap(connectToEveryone));

  const [deletions, otherStatuses] = await Promise.all([
    Promise.all(
      leavingMembers.map((member, index) => member.delete(`/account?shouldDeleteEntries=${index % 2 === 0}`)),
    ),
    Promise.all(
      stayingMembers.map(async (member) => {
        const statuses = [];
        for (const request of connectToEveryone(member)) statuses.push((await request).status);
        return statuses;
      }),
    ),
  ]);

  expect(deletions.map(({ status }) => status)).toEqual(leavingMembers.map(() => 204));
  expect(otherStatuses.flat().filter((status) => status >= 500)).toEqual([]);
  for (const member of stayingMembers) {
    expect((await member.get('/account')).body).toMatchObject({ followerCount: 3, followingCount: 3 });
  }
  const { rows } = await server.pool.query('SELECT save_count FROM archive_entries WHERE id = ANY ($1)', [
    entries.map(({ id }) => id),
  ]);
  expect(rows).toEqual(Array(7).fill({ save_count: stayingMembers.length }));
});

test('requests from the member’s other devices during a deletion are refused, without a deadlock', async () => {
  const [member, other] = await server.createMembers(2);
  const entry = await contributeEntry(member);
  await server.anonymous.post('/auth/code', { email: member.email }).expect(204);
  await server.waitUntilJobsFinish();
  const getStatus = ({ status }) => status;

  // Holding the archive lock suspends the deletion after it has locked the member's row.
  const statuses = await withTransaction(server.pool, async (client) => {
    await client.query(`SELECT pg_advisory_xact_lock(hashtext('archive_counts'))`);
    const deletion = member.delete('/account').then(getStatus);
    await waitUntilBlocked(client, 1);
    const requests = [
      member.put(`/wishlist/${entry.id}`),
      server.anonymous.post('/auth/verify', { email: member.email, code: server.smtp.getLatestCode(member.email) }),
      member.sendPhoto(await generatePhoto()),
      sendFollow(member, other),
      member.put(`/blocks/${other.id}`),
      member.post('/reports', { targetType: 'profile', targetId: other.id, reason: 'spam' }),
    ].map((request) => request.then(getStatus));
    await waitUntilBlocked(client, 1 + requests.length);
    return [deletion, ...requests];
  });

  expect(await Promise.all(statuses)).toEqual([204, 404, 401, 401, 401, 401, 401]);
});
