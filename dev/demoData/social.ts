import { endpoints, type CreateReportBody } from '@hemlore/contract';
import type { DemoContext } from './context.ts';
import { DEMO_HANDLES, type DemoHandle } from './members.ts';

const FOLLOWEES: Record<DemoHandle, DemoHandle[]> = {
  maya: ['amara', 'elsie', 'kenji', 'jonas'],
  jonas: ['maya', 'kenji', 'theo', 'amara'],
  amara: ['maya', 'elsie', 'noor'],
  kenji: ['maya', 'jonas', 'amara'],
  elsie: ['maya', 'amara', 'noor'],
  theo: ['amara', 'kenji', 'elsie'],
  noor: ['maya', 'amara', 'elsie'],
};

/** The age of each member's newest feed card. */
const NEWEST_BATCH_AGE_HOURS: Record<DemoHandle, number> = {
  amara: 2,
  elsie: 7,
  kenji: 19,
  maya: 26,
  jonas: 31,
  theo: 40,
  noor: 52,
};
/** Each index starts an older batch of a member's pieces. */
const BATCH_START_INDEXES = [5, 6, 9, 20];
const BATCH_INTERVAL_HOURS = 21;
const OUTFIT_OFFSET_HOURS = 8;

/** The API stamps the current time on everything that it publishes, so only SQL can give the feed a history. */
async function backdatePublications({ pool, members, pieces }: DemoContext, handle: DemoHandle): Promise<void> {
  const newestAgeHours = NEWEST_BATCH_AGE_HOURS[handle];
  await pool.query(
    `UPDATE pieces
     SET published_at = now() - make_interval(hours => $2 + $3 * width_bucket(array_position($1, id) - 1, $4::integer[]))
     WHERE id = ANY ($1::uuid[]) AND published_at IS NOT NULL`,
    [pieces[handle].map(({ id }) => id), newestAgeHours, BATCH_INTERVAL_HOURS, BATCH_START_INDEXES],
  );
  await pool.query('UPDATE outfits SET published_at = published_at - make_interval(hours => $2) WHERE owner_id = $1', [
    members[handle].user.id,
    newestAgeHours + OUTFIT_OFFSET_HOURS,
  ]);
}

async function loadReports({ members, pieces }: DemoContext): Promise<void> {
  async function sendReport(
    reporter: DemoHandle,
    targetId: string | undefined,
    fields: Omit<CreateReportBody, 'targetId'>,
  ) {
    if (targetId) await members[reporter].request(endpoints.createReport, { body: { targetId, ...fields } });
  }
  const entries = await members.noor.request(endpoints.listProfileEntries, { params: { handle: 'kenji' }, query: {} });
  const entryId = entries.items[1]?.id;
  const pieceId = pieces.theo.find((piece) => piece.visibility === 'public' && piece.lifecycleStatus === 'active')?.id;

  await sendReport('jonas', entryId, {
    targetType: 'entry',
    reason: 'wrong_info',
    note: 'I think the year is off. This label was only used on the reissue.',
  });
  await sendReport('elsie', entryId, { targetType: 'entry', reason: 'wrong_info' });
  await sendReport('amara', pieceId, { targetType: 'piece', reason: 'spam', note: 'Looks like a shop listing.' });
}

export async function loadSocial(context: DemoContext): Promise<void> {
  const { members } = context;
  for (const handle of DEMO_HANDLES) {
    await backdatePublications(context, handle);
    for (const followee of FOLLOWEES[handle]) {
      await members[handle].request(endpoints.followMember, { body: { followeeId: members[followee].user.id } });
    }
  }
  await loadReports(context);
}
