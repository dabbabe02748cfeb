import { createMember, type ApiServer, type Member, type MemberOptions } from '../api/member.ts';

export const DEMO_MEMBERS = {
  maya: {
    displayName: 'Maya Lindqvist',
    bio: 'Fewer, better things. Mostly second-hand, always mended.',
    timeZone: 'Europe/London',
  },
  jonas: { displayName: 'Jonas Albrecht', bio: 'Soft tailoring in grey and navy. Will talk about lapels.' },
  amara: { displayName: 'Amara Okafor', bio: 'Print on print on print. Textile designer, Lagos and London.' },
  kenji: { displayName: 'Kenji Mori', bio: 'Indigo, workwear and anything that fades well.' },
  elsie: { displayName: 'Elsie Marchand', bio: 'Flea-market romantic. Tea dresses, silk and polka dots.' },
  theo: { displayName: 'Theo Varga', bio: 'All black since 2014, with one or two exceptions.' },
  noor: { displayName: 'Noor Haddad', bio: 'Costume historian. I help keep the archive tidy.', isModerator: true },
} satisfies Record<string, MemberOptions>;

export type DemoHandle = keyof typeof DEMO_MEMBERS;
export type DemoMembers = Record<DemoHandle, Member>;
export const DEMO_HANDLES = Object.keys(DEMO_MEMBERS) as DemoHandle[];

export function getDemoEmail(handle: DemoHandle): string {
  return `${handle}@example.com`;
}

/** Runs `operation` for every demo member concurrently, and returns the results by handle. */
export async function mapDemoHandles<Result>(operation: (handle: DemoHandle) => Promise<Result>) {
  const entries = await Promise.all(DEMO_HANDLES.map(async (handle) => [handle, await operation(handle)]));
  return Object.fromEntries(entries) as Record<DemoHandle, Result>;
}

export function createDemoMembers(server: ApiServer): Promise<DemoMembers> {
  return mapDemoHandles((handle) =>
    createMember(server, { ...DEMO_MEMBERS[handle], handle, email: getDemoEmail(handle), defaultVisibility: 'public' }),
  );
}
