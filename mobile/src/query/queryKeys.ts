const closet = ['closet'] as const;
const community = ['community'] as const;

export const queryKeys = {
  account: ['account'] as const,
  handleAvailability: (handle: string | undefined) => ['handleAvailability', handle] as const,

  /** The prefix of the queries that are stored on the device. */
  closet,
  closetPieces: [...closet, 'pieces'] as const,
  closetOutfits: [...closet, 'outfits'] as const,

  /** The prefix of the queries that can show the user's public content, invalidated when the user's changes sync. */
  community,
};
