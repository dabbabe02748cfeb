import { randomUUID } from 'node:crypto';
import { MAX_REPORT_NOTE_LENGTH, reportGroupSchema } from '@hemlore/contract';
import { beforeEach, expect, test } from 'vitest';
import { getTimestamp } from './support/apiClient.ts';
import { contributeEntry } from './support/archive.ts';
import { expectApiError } from './support/assertions.ts';
import { hideTarget, sendReport } from './support/moderation.ts';
import { listAllItems, listItemIds } from './support/paging.ts';
import { setUpTestServer, type TestMember } from './support/testServer.ts';

const server = setUpTestServer();
let moderator: TestMember, owner: TestMember, reporter: TestMember;

beforeEach(async () => {
  await server.pool.query('TRUNCATE reports, moderation_actions');
  [moderator, owner, reporter] = await Promise.all([
    server.createMember({ isModerator: true }),
    server.createMember({ defaultVisibility: 'public', displayName: 'Owner', bio: 'Buy followers' }),
    server.createMember(),
  ]);
});

const listGroups = (status = 'open') => listAllItems(moderator, `/moderation/reports?status=${status}&limit=1`);
const sendAction = (reportId: string, action: string) => moderator.post(`/moderation/reports/${reportId}/${action}`);

test('groups reports by target, oldest first, and counts each reporter once', async () => {
  const piece = await owner.createPiece({ name: 'Coat', brand: 'Tern', tags: ['wool'] });
  const firstReport = await sendReport(reporter, 'piece', piece.id, { reason: 'other', note: ' Not a coat ' });
  await sendReport(reporter, 'profile', owner.id);
  await sendReport(moderator, 'piece', piece.id);
  const repeatedReport = await sendReport(reporter, 'piece', piece.id, { reason: 'offensive' });

  const groups = await listGroups();

  expect(repeatedReport.id).toBe(firstReport.id);
  expect(groups).toEqual(groups.map((group) => reportGroupSchema.parse(group)));
  expect(groups).toMatchObject([
    {
      id: firstReport.id,
      reportCount: 2,
      reasonCounts: { offensive: 1, spam: 1 },
      notes: [{ text: 'Not a coat', reporterHandle: reporter.handle }],
      owner: { handle: owner.handle },
      preview: { title: 'Coat', description: 'Tern · wool', photo: { thumbnailUrl: piece.thumbnailUrl } },
      lastAction: null,
    },
    {
      targetType: 'profile',
      reportCount: 1,
      reasonCounts: { spam: 1 },
      notes: [],
      preview: { title: 'Owner', description: 'Buy followers', photo: null },
    },
  ]);
});

test('a hidden entry leaves Archive and Search until it is restored, and each action records its moderator', async () => {
  const entry = await contributeEntry(owner, { brand: 'Quillon' });
  const report = await sendReport(reporter, 'entry', entry.id);
  const laterReport = await sendReport(moderator, 'entry', entry.id);
  const listVisibleIds = async (viewer: TestMember) => [
    ...(await listItemIds(viewer, '/archive?brand=Quillon')),
    ...(await listItemIds(viewer, '/search?scope=archive&q=quillon')),
  ];

  await Promise.all([report, laterReport].map(({ id }) => sendAction(id, 'hide').expect(204)));
  expect(await listVisibleIds(reporter)).toEqual([]);
  expect((await owner.get(`/archive/${entry.id}`).expect(200)).body.status).toBe('hidden');
  expect(await listGroups()).toEqual([]);
  expect(await listGroups('actioned')).toMatchObject([
    { targetId: entry.id, reportCount: 2, lastAction: { action: 'hide', moderatorHandle: moderator.handle } },
  ]);

  await sendAction(report.id, 'restore').expect(204);
  expect(await listVisibleIds(reporter)).toEqual([entry.id, entry.id]);
  expect(await listGroups('actioned')).toEqual([]);
  const { rows } = await server.pool.query('SELECT action, moderator_id FROM moderation_actions ORDER BY id');
  expect(rows).toEqual(['hide', 'restore'].map((action) => ({ action, moderator_id: moderator.id })));
});

test('the owner’s next sync carries a hidden piece, and an edit does not unhide it', async () => {
  const piece = await owner.createPiece();
  const { nextCursor } = (await owner.get('/pieces')).body;

  await hideTarget(moderator, 'piece', piece.id);

  expect((await owner.get(`/pieces?cursor=${nextCursor}`)).body.items).toMatchObject([
    { id: piece.id, isHidden: true },
  ]);
  await owner
    .patch(`/pieces/${piece.id}`, { isHidden: false, visibility: 'public', updatedAt: getTimestamp() })
    .expect(200);
  await reporter.get(`/pieces/${piece.id}`).expect(404);
});

test('Dismiss leaves the target visible, and a conflicting later action is refused', async () => {
  const report = await sendReport(reporter, 'profile', owner.id);

  await sendAction(report.id, 'dismiss').expect(204);
  await expectApiError(sendAction(report.id, 'hide'), 'report_resolved');

  await reporter.get(`/profiles/${owner.handle}`).expect(200);
  expect(await listGroups()).toEqual([]);
  await sendReport(reporter, 'profile', owner.id);
  expect(await listGroups()).toMatchObject([{ reportCount: 1, lastAction: { action: 'dismiss' } }]);
});

test('a reported piece loses its preview when private and its reports when deleted', async () => {
  const piece = await owner.createPiece();
  const report = await sendReport(reporter, 'piece', piece.id);

  await owner.updatePiece(piece.id, { visibility: 'private' });
  expect(await listGroups()).toMatchObject([{ id: report.id, preview: null, owner: { id: owner.id } }]);

  await owner.delete(`/pieces/${piece.id}`).expect(204);
  expect(await listGroups()).toEqual([]);
  await sendAction(report.id, 'hide').expect(404);
});

test('hidden content stays restorable after its reporter’s account is deleted', async () => {
  const report = await sendReport(reporter, 'profile', owner.id, { note: 'Advert' });
  await sendAction(report.id, 'hide').expect(204);
  expect((await owner.get('/account')).body.isHidden).toBe(true);

  await server.pool.query('DELETE FROM users WHERE id = $1', [reporter.id]);

  expect(await listGroups('actioned')).toMatchObject([{ reporterId: null, notes: [{ reporterHandle: null }] }]);
  await sendAction(report.id, 'restore').expect(204);
  expect((await owner.get('/account')).body.isHidden).toBe(false);
});

test('a moderator neither learns who reported them nor undoes another moderator’s hiding of them', async () => {
  const otherModerator = await server.createMember({ isModerator: true });
  const report = await sendReport(reporter, 'profile', moderator.id, { note: 'Rude' });
  expect(await listGroups()).toMatchObject([{ reporterId: null, notes: [{ text: 'Rude', reporterHandle: null }] }]);

  await otherModerator.post(`/moderation/reports/${report.id}/hide`).expect(204);
  await sendAction(report.id, 'restore').expect(403);
  await otherModerator.post(`/moderation/reports/${report.id}/restore`).expect(204);
});

test('a hidden member’s entry stays hidden and restorable after their account is deleted', async () => {
  const entry = await contributeEntry(owner);
  await hideTarget(moderator, 'profile', owner.id);
  await owner.delete('/account').expect(204);
  await reporter.get(`/archive/${entry.id}`).expect(404);

  const groups = await listGroups('actioned');
  expect(groups).toMatchObject([{ targetId: entry.id, owner: null }]);
  await sendAction(groups[0].id, 'restore').expect(204);
  await reporter.get(`/archive/${entry.id}`).expect(200);
});

test('refuses invalid reports and names the field', async () => {
  const validBody = { targetType: 'profile', targetId: owner.id, reason: 'spam' };
  const invalidFields = { reason: 'boring', note: 'x'.repeat(MAX_REPORT_NOTE_LENGTH + 1), targetId: reporter.id };
  for (const [fieldName, value] of Object.entries(invalidFields)) {
    const { body } = await reporter.post('/reports', { ...validBody, [fieldName]: value }).expect(400);
    expect(Object.keys(body.error.fields)).toEqual([fieldName]);
  }
  await reporter.post('/reports', { ...validBody, targetId: randomUUID() }).expect(404);
  await reporter.post('/reports', { ...validBody, targetType: 'piece' }).expect(404);
  expect(await listGroups()).toEqual([]);
});

test('limits a member to 60 reports an hour', async () => {
  await Promise.all(Array.from({ length: 60 }, () => sendReport(reporter, 'profile', owner.id)));
  await reporter.post('/reports', { targetType: 'profile', targetId: owner.id, reason: 'spam' }).expect(429);
  expect(await listGroups()).toMatchObject([{ reportCount: 1 }]);
});
