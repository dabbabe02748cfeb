import type { EndpointName } from '@hemlore/contract';
import type { Fixture } from './fixture.ts';

/** The owner has blocked `blocked`, and `blocker` has blocked the owner. */
export const CALLERS = ['owner', 'other', 'blocked', 'blocker', 'moderator', 'signedOut'] as const;
export type Caller = (typeof CALLERS)[number];

export const STATES = ['public', 'private', 'privateOutfit', 'retired', 'hidden', 'hiddenProfile', 'deleted'] as const;
export type State = (typeof STATES)[number];

/** `account` stands for the owner-only fields: e-mail address, `authId`, size, notes and outfit rationale. */
export type Resource = 'piece' | 'outfit' | 'entry' | 'profile' | 'account';

const MEMBERS: Caller[] = ['owner', 'other', 'moderator'];
const REVIEWERS: Caller[] = ['owner', 'moderator'];
type Audiences = { default: Caller[] } & Partial<Record<State, Caller[]>>;
const PROFILE_AUDIENCES: Audiences = { default: MEMBERS, hiddenProfile: REVIEWERS };
const ENTRY_AUDIENCES: Audiences = { ...PROFILE_AUDIENCES, hidden: REVIEWERS, deleted: [] };
const PIECE_AUDIENCES: Audiences = { ...ENTRY_AUDIENCES, private: ['owner'], retired: ['owner'] };

/** The callers who may read each resource in each state. */
export const AUDIENCES: Record<Resource, Audiences> = {
  account: { default: ['owner'] },
  profile: PROFILE_AUDIENCES,
  entry: ENTRY_AUDIENCES,
  piece: PIECE_AUDIENCES,
  outfit: { ...PIECE_AUDIENCES, privateOutfit: ['owner'] },
};

export interface ReadRow {
  getPath: (fixture: Fixture) => string;
  /** Makes the request a POST. `photoKey` is a photo of the caller's that resembles every fixture's photos. */
  getBody?: (photoKey: string) => object;
  /** The resource that the route must return to its audience. Every row is also checked for leaks of all resources. */
  resource?: Resource;
  /** Narrows the audience, for a route that lists less than the caller may read. */
  isListed?: (caller: Caller, state: State) => boolean;
  /** Set when the body has no marker of `resource`, so that status 200 counts as returning it. */
  isRevealedByStatus?: boolean;
  /** A caller outside the audience who receives the owner's profile by design. */
  exemptCaller?: Caller;
}

/** A member who follows and is followed by every fixture's owner. */
export const MUTUAL_FOLLOWER_HANDLE = 'mutual_follower';

const isOwner = (caller: Caller) => caller === 'owner';
const isNotHidden = (_caller: Caller, state: State) => !['hidden', 'hiddenProfile'].includes(state);
const isPiecePublic = (_caller: Caller, state: State) => ['public', 'privateOutfit', 'hiddenProfile'].includes(state);
const isOutfitPublic = (_caller: Caller, state: State) => ['public', 'hiddenProfile'].includes(state);
/** Aggregates and the typo lexicon omit hidden entries for every caller. */
const AGGREGATE_OPTIONS: Partial<ReadRow> = { isListed: isNotHidden };

function createRow(path: string | ReadRow['getPath'], resource?: Resource, options?: Partial<ReadRow>): ReadRow {
  return { getPath: typeof path === 'string' ? () => path : path, resource, ...options };
}

function createProfileRow(suffix: string, resource: Resource, options?: Partial<ReadRow>): ReadRow {
  return createRow(({ owner }) => `/profiles/${owner.handle}${suffix}`, resource, options);
}

function createProfileListRows(suffix: string, resource: Resource, options?: Partial<ReadRow>): ReadRow[] {
  return [
    createProfileRow(suffix, resource, options),
    createProfileRow(suffix, 'profile', { isRevealedByStatus: true }),
  ];
}

function createFollowListRows(suffix: string): ReadRow[] {
  return [
    createRow(`/profiles/${MUTUAL_FOLLOWER_HANDLE}${suffix}`, 'profile'),
    createProfileRow(suffix, 'profile', { isRevealedByStatus: true }),
  ];
}

function createPhotoRows(urlField: 'photoUrl' | 'thumbnailUrl'): ReadRow[] {
  const options = { isRevealedByStatus: true };
  return [
    createRow(({ piece }) => piece[urlField], 'piece', options),
    createRow(({ entry }) => entry[urlField], 'entry', options),
    createRow(({ avatar }) => avatar[urlField], 'profile', options),
  ];
}

/** One entry per endpoint that reads. A route that returns no member content needs only `createRow(path)`. */
export const READ_ROWS: Partial<Record<EndpointName, ReadRow[]>> = {
  getHealth: [createRow('/health')],
  listSignInProviders: [createRow('/auth/providers')],
  startSocialSignIn: [createRow('/auth/google/start')],
  receiveProviderRedirect: [createRow('/auth/google/callback')],
  getAiStatus: [createRow('/ai/status')],
  getStylistStatus: [createRow('/ai/stylist')],

  getAccount: [createRow('/account', 'account')],
  getHandleAvailability: [createRow(({ owner }) => `/account/handle-availability?handle=${owner.handle}`)],
  exportAccount: [createRow('/account/export', 'piece', { isListed: isOwner })],

  getPhoto: createPhotoRows('photoUrl'),
  getThumbnail: createPhotoRows('thumbnailUrl'),
  getPiece: [createRow(({ piece }) => `/pieces/${piece.id}`, 'piece')],
  getOutfit: [createRow(({ outfit }) => `/outfits/${outfit.id}`, 'outfit')],
  listPieceChanges: [createRow('/pieces', 'piece', { isListed: isOwner })],
  listOutfitChanges: [createRow('/outfits', 'outfit', { isListed: isOwner })],

  listArchiveEntries: [
    createRow('/archive', 'entry'),
    createRow(({ entry }) => `/archive?q=${entry.name}`, 'entry'),
    createRow(({ entry }) => `/archive?brand=${entry.brand}&sort=year`, 'entry'),
  ],
  getArchiveEntry: [createRow(({ entry }) => `/archive/${entry.id}`, 'entry')],
  getArchiveFacets: [createRow('/archive/facets', 'entry', AGGREGATE_OPTIONS)],
  listBrands: [createRow('/brands', 'entry', AGGREGATE_OPTIONS)],
  listDesigners: [createRow('/designers', 'entry', AGGREGATE_OPTIONS)],
  getBrand: [createRow(({ entry }) => `/brands/${entry.brand}`, 'entry')],
  getDesigner: [createRow(({ entry }) => `/designers/${entry.designer}`, 'entry')],
  listWishlistItems: [createRow('/wishlist', 'entry')],
  findImageMatches: [
    createRow('/ai/match', 'entry', {
      getBody: (photoKey) => ({ photoKey }),
      isListed: (caller, state) => !isOwner(caller) && isNotHidden(caller, state),
    }),
  ],
  search: [
    createRow(({ piece }) => `/search?scope=closet&q=${piece.name}`, 'piece', { isListed: isOwner }),
    createRow(({ entry }) => `/search?scope=archive&q=${entry.brand}`, 'entry'),
    // A misspelt query must not be corrected to a word of an entry that the caller may not read.
    createRow(
      ({ entry }) => `/search?scope=archive&q=${entry.name.slice(0, 6)}${entry.name.slice(7)}`,
      'entry',
      AGGREGATE_OPTIONS,
    ),
    createRow(({ owner }) => `/search?scope=people&q=${owner.handle}`, 'profile'),
  ],

  getProfile: [createProfileRow('', 'profile')],
  listProfilePieces: createProfileListRows('/pieces', 'piece', { isListed: isPiecePublic }),
  listProfileFacets: createProfileListRows('/facets', 'piece', { isListed: isPiecePublic }),
  listProfileOutfits: createProfileListRows('/outfits', 'outfit', { isListed: isOutfitPublic }),
  listProfileEntries: createProfileListRows('/entries', 'entry'),
  listFollowers: createFollowListRows('/followers'),
  listFollowing: createFollowListRows('/following'),
  listFeedItems: [
    createRow('/feed', 'piece', { isListed: (caller, state) => !isOwner(caller) && isPiecePublic(caller, state) }),
    createRow('/feed', 'outfit', { isListed: (caller, state) => !isOwner(caller) && isOutfitPublic(caller, state) }),
  ],
  listDiscoverItems: [
    createRow('/discover', 'piece', { isListed: (caller, state) => !isOwner(caller) && isPiecePublic(caller, state) }),
  ],
  listBlockedMembers: [createRow('/blocks', undefined, { exemptCaller: 'blocker' })],
  listReportGroups: [
    createRow('/moderation/reports', 'piece', {
      isListed: (caller, state) => caller === 'moderator' && state !== 'hidden',
    }),
    createRow('/moderation/reports?status=actioned', 'entry', {
      isListed: (caller, state) => caller === 'moderator' && state === 'hidden',
    }),
  ],
};
