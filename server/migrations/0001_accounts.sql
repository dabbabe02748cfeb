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
  -- The updatedAt of the last write that ordered the rotation.
  rotation_ordered_at timestamptz,
  created_at timestamptz NOT NULL DEFAULT now()
);
CREATE UNIQUE INDEX users_handle_key ON users (lower(handle));

CREATE TABLE sign_in_codes (
  email text PRIMARY KEY,
  code_hash bytea NOT NULL,
  attempt_count integer NOT NULL DEFAULT 0,
  expires_at timestamptz NOT NULL
);

CREATE TABLE sessions (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  expires_at timestamptz NOT NULL
);
CREATE INDEX sessions_user_index ON sessions (user_id);

-- One row per issued token pair. A refresh issues the next generation and deletes earlier ones.
CREATE TABLE session_tokens (
  access_token_hash bytea PRIMARY KEY,
  refresh_token_hash bytea NOT NULL UNIQUE,
  session_id uuid NOT NULL REFERENCES sessions ON DELETE CASCADE,
  generation integer NOT NULL,
  access_expires_at timestamptz NOT NULL
);
CREATE INDEX session_tokens_session_index ON session_tokens (session_id);

-- The layout that rate-limiter-flexible requires.
CREATE TABLE rate_limits (
  key varchar(255) PRIMARY KEY,
  points integer NOT NULL DEFAULT 0,
  expire bigint
);
