-- Up Migration
CREATE TYPE visibility AS ENUM ('public', 'private');

CREATE TABLE users (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  auth_id uuid NOT NULL UNIQUE DEFAULT gen_random_uuid(),
  email text NOT NULL UNIQUE,
  handle text COLLATE "C",
  display_name text NOT NULL DEFAULT '',
  bio text NOT NULL DEFAULT '',
  default_visibility visibility NOT NULL DEFAULT 'private',
  -- A write whose updatedAt precedes this time cannot make a piece or outfit public.
  visibility_reset_at timestamptz,
  theme text NOT NULL DEFAULT 'light',
  currency text NOT NULL DEFAULT 'GBP',
  time_zone text NOT NULL DEFAULT 'UTC',
  has_ai_consent boolean NOT NULL DEFAULT false,
  is_moderator boolean NOT NULL DEFAULT false,
  is_hidden boolean NOT NULL DEFAULT false,
  follower_count integer NOT NULL DEFAULT 0 CHECK (follower_count >= 0),
  following_count integer NOT NULL DEFAULT 0 CHECK (following_count >= 0),
  -- The sync cursor, incremented under this row's lock for each changed piece or outfit.
  change_sequence bigint NOT NULL DEFAULT 0,
  created_at timestamptz NOT NULL DEFAULT now()
);
CREATE UNIQUE INDEX users_handle_key ON users (lower(handle));
