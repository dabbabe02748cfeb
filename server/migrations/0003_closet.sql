-- Up Migration
CREATE TABLE pieces (
  id uuid PRIMARY KEY,
  owner_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  name text NOT NULL,
  category text NOT NULL,
  brand text,
  designer text,
  year_or_season text,
  colours text[] NOT NULL DEFAULT '{}',
  tags text[] NOT NULL DEFAULT '{}',
  season text[] NOT NULL DEFAULT '{}',
  size text,
  notes text,
  purchase_price numeric(11, 2),
  lifecycle_status text NOT NULL DEFAULT 'active',
  photo_key uuid NOT NULL REFERENCES photos,
  -- A copy of photos.thumbhash, so that list reads need no join.
  thumbhash text NOT NULL,
  visibility visibility NOT NULL,
  -- The server time at which the piece first became public.
  published_at timestamptz,
  is_hidden boolean NOT NULL DEFAULT false,
  -- NULL when the piece is not in the rotation.
  rotation_order integer,
  -- Maps each field name to the updatedAt of the write that set it; a missing entry means created_at.
  field_timestamps jsonb NOT NULL DEFAULT '{}',
  change_sequence bigint NOT NULL,
  created_at timestamptz NOT NULL,
  updated_at timestamptz NOT NULL
);
CREATE INDEX pieces_change_index ON pieces (owner_id, change_sequence);
CREATE INDEX pieces_photo_index ON pieces (photo_key);
CREATE INDEX pieces_rotation_index ON pieces (owner_id, rotation_order) WHERE rotation_order IS NOT NULL;

CREATE TABLE wears (
  piece_id uuid NOT NULL REFERENCES pieces ON DELETE CASCADE,
  worn_on date NOT NULL,
  PRIMARY KEY (piece_id, worn_on)
);

CREATE TABLE outfits (
  id uuid PRIMARY KEY,
  owner_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  name text NOT NULL,
  piece_ids uuid[] NOT NULL,
  occasion text NOT NULL DEFAULT '',
  mood text,
  rationale text NOT NULL DEFAULT '',
  visibility visibility NOT NULL,
  published_at timestamptz,
  field_timestamps jsonb NOT NULL DEFAULT '{}',
  change_sequence bigint NOT NULL,
  created_at timestamptz NOT NULL,
  updated_at timestamptz NOT NULL
);
CREATE INDEX outfits_change_index ON outfits (owner_id, change_sequence);

CREATE TABLE tombstones (
  owner_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  record_type text NOT NULL CHECK (record_type IN ('piece', 'outfit')),
  record_id uuid NOT NULL,
  change_sequence bigint NOT NULL,
  PRIMARY KEY (owner_id, record_type, record_id)
);
CREATE INDEX tombstones_change_index ON tombstones (owner_id, record_type, change_sequence);

CREATE TABLE applied_mutations (
  owner_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  mutation_id uuid NOT NULL,
  applied_at timestamptz NOT NULL DEFAULT now(),
  PRIMARY KEY (owner_id, mutation_id)
);

-- Identifies the history in which change sequences were issued. Crash recovery, failover and point-in-time recovery,
-- any of which can lose commits, all empty an unlogged table.
CREATE UNLOGGED TABLE sync_epoch (
  is_singleton boolean PRIMARY KEY DEFAULT true CHECK (is_singleton),
  id uuid NOT NULL DEFAULT gen_random_uuid()
);
