import {
  endpoints,
  OUTFIT_FIELD_DEFAULTS,
  PIECE_FIELD_DEFAULTS,
  type Account,
  type Endpoint,
  type Outfit,
  type Piece,
} from '@hemlore/contract';
import axios from 'axios';

export const API_URL = 'https://api.hemlore.test';
/** The id of both the fake piece and the fake outfit. */
export const RECORD_ID = '00000000-0000-4000-8000-000000000002';
const CREATED_AT = '2026-01-01T00:00:00.000Z';

export const ACCOUNT: Account = {
  id: '00000000-0000-4000-8000-000000000001',
  authId: 'auth-id',
  email: 'ana@example.com',
  handle: 'ana',
  displayName: 'Ana',
  bio: '',
  avatarUrl: null,
  defaultVisibility: 'private',
  theme: 'light',
  currency: 'GBP',
  timeZone: 'Europe/London',
  hasAiConsent: false,
  isModerator: true,
  isHidden: false,
  followerCount: 0,
  followingCount: 0,
  createdAt: CREATED_AT,
};

const RECORD_FIELDS = { id: RECORD_ID, ownerId: ACCOUNT.id, createdAt: CREATED_AT, updatedAt: CREATED_AT };

export const PIECE: Piece = {
  ...PIECE_FIELD_DEFAULTS,
  ...RECORD_FIELDS,
  name: 'Black blazer',
  category: 'outerwear',
  visibility: 'private',
  inRotation: true,
  rotationOrder: 0,
  photoKey: RECORD_ID,
  photoUrl: `${API_URL}/media/${RECORD_ID}`,
  thumbnailUrl: `${API_URL}/media/${RECORD_ID}/thumbnail`,
  thumbhash: '',
  wearCount: 0,
  wearDates: [],
  lastWornAt: null,
  archiveEntryId: null,
  isHidden: false,
};

const OUTFIT: Outfit = { ...OUTFIT_FIELD_DEFAULTS, ...RECORD_FIELDS, name: 'Monday', pieceIds: [RECORD_ID] };

const createDelta = (items: unknown[]) => ({ items, deletedIds: [], nextCursor: '1', hasMore: false });

/** Answers every request in memory: `account`, the closet above, an empty page for lists, and 404 otherwise. */
export function installFakeApi(account: Account | null): void {
  const bodyByPath = { '/account': account, '/pieces': createDelta([PIECE]), '/outfits': createDelta([OUTFIT]) };
  axios.defaults.adapter = async (config) => {
    const endpoint = Object.values<Endpoint>(endpoints).find(
      ({ method, path }) => method === 'GET' && path === config.url,
    );
    const body = bodyByPath[config.url] ?? endpoint?.response?.safeParse({ items: [], nextCursor: null }).data;
    const data = body ?? { error: { code: 'not_found', message: `no fake response for ${config.url}` } };
    return { status: body ? 200 : 404, statusText: '', data, headers: {}, config };
  };
}
