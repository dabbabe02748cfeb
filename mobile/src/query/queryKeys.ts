const closet = ['closet'] as const;
const community = ['community'] as const;
const archive = [...community, 'archive'] as const;
const profiles = [...community, 'profiles'] as const;

export const queryKeys = {
  signInProviders: ['signInProviders'],
  account: ['account'] as const,
  aiStatus: ['aiStatus'] as const,
  handleAvailability: (handle: string | undefined) => ['handleAvailability', handle] as const,
  stylistStatus: ['stylistStatus'] as const,

  /** The prefix of the queries that are stored on the device. */
  closet,
  closetPieces: [...closet, 'pieces'] as const,
  closetOutfits: [...closet, 'outfits'] as const,

  /** The prefix of the queries that can show the user's public content, invalidated when the user's changes sync. */
  community,
  archive,
  archiveFacets: [...archive, 'facets'] as const,
  archiveEntries: (query: object) => [...archive, 'entries', query] as const,
  archiveEntry: (id: string) => [...archive, 'entry', id] as const,
  makers: (kind: string, query: object) => [...archive, 'makers', kind, query] as const,
  maker: (kind: string, name: string) => [...archive, 'maker', kind, name] as const,
  wishlist: [...community, 'wishlist'] as const,
  search: (query: object) => [...community, 'search', query] as const,
  imageMatches: (photoId: string | null) => [...community, 'imageMatches', photoId] as const,
  feed: [...community, 'feed'] as const,
  discover: [...community, 'discover'] as const,
  profiles,
  /** Also the prefix of the profile's lists. */
  profile: (handle: string) => [...profiles, handle.toLowerCase()] as const,
  blockedMembers: [...community, 'blockedMembers'] as const,
  reportGroups: (status: string) => [...community, 'reportGroups', status] as const,
};
