const closet = ['closet'] as const;
const community = ['community'] as const;
const profiles = [...community, 'profiles'] as const;

export const queryKeys = {
  signInProviders: ['signInProviders'],
  account: ['account'] as const,
  handleAvailability: (handle: string | undefined) => ['handleAvailability', handle] as const,

  /** The prefix of the queries that are stored on the device. */
  closet,
  closetPieces: [...closet, 'pieces'] as const,
  closetOutfits: [...closet, 'outfits'] as const,

  /** The prefix of the queries that can show the user's public content, invalidated when the user's changes sync. */
  community,
  feed: [...community, 'feed'] as const,
  discover: [...community, 'discover'] as const,
  profiles,
  /** Also the prefix of the profile's lists. */
  profile: (handle: string) => [...profiles, handle.toLowerCase()] as const,
  blockedMembers: [...community, 'blockedMembers'] as const,
  reportGroups: (status: string) => [...community, 'reportGroups', status] as const,
};
