export const MIN_HANDLE_LENGTH = 3;
export const MAX_HANDLE_LENGTH = 20;
export const MAX_DISPLAY_NAME_LENGTH = 40;
export const MAX_BIO_LENGTH = 160;
export const MAX_EMAIL_LENGTH = 254;
export const SIGN_IN_CODE_LENGTH = 6;
export const SIGN_IN_CODE_LIFETIME_MINUTES = 10;

export const MAX_PIECE_NAME_LENGTH = 60;
export const MAX_BRAND_LENGTH = 60;
export const MAX_DESIGNER_LENGTH = 60;
export const MAX_YEAR_OR_SEASON_LENGTH = 30;
export const MAX_SIZE_LENGTH = 20;
export const MAX_NOTES_LENGTH = 500;
export const MAX_COLOUR_COUNT = 4;
export const MAX_TAG_COUNT = 15;
export const MAX_TAG_LENGTH = 30;
export const MAX_PURCHASE_PRICE = 999_999_999;
export const MAX_ROTATION_SIZE = 60;
export const MAX_BULK_PHOTO_COUNT = 200;

export const MAX_OUTFIT_NAME_LENGTH = 40;
export const MIN_OUTFIT_PIECE_COUNT = 2;
export const MAX_OUTFIT_PIECE_COUNT = 6;
export const MAX_OCCASION_LENGTH = 80;
export const MAX_MOOD_LENGTH = 40;
export const MAX_RATIONALE_LENGTH = 200;
export const MAX_SUGGESTED_OUTFIT_COUNT = 3;
export const MAX_DAILY_STYLIST_REQUEST_COUNT = 20;
export const STYLIST_TIMEOUT_MS = 60_000;

export const DISCOVER_PREVIEW_COUNT = 4;
export const MAX_REPORT_NOTE_LENGTH = 500;
export const MAX_REPORT_GROUP_NOTE_COUNT = 5;
export const MAX_FILTER_VALUE_COUNT = 50;

export const MAX_PHOTO_BYTES = 10_000_000;
export const MAX_PHOTO_PIXEL_COUNT = 64_000_000;
export const MAX_PHOTO_DIMENSION = 1600;

export const AUTOFILL_TIMEOUT_MS = 15_000;
export const MIN_SIMILARITY_SCORE = 0.6;
export const MAX_MATCH_COUNT = 30;

export const DEFAULT_PAGE_SIZE = 30;
export const MAX_PAGE_SIZE = 100;
export const DEFAULT_DELTA_PAGE_SIZE = 200;
export const MAX_DELTA_PAGE_SIZE = 1000;

export const MAX_SEARCH_QUERY_LENGTH = 100;
export const MAX_SEARCH_TOKEN_COUNT = 8;
export const MAX_SEARCH_PREFIX_LENGTH = 12;
