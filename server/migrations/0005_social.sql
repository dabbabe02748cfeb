-- Up Migration
CREATE TABLE follows (
  follower_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  followee_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  created_at timestamptz NOT NULL DEFAULT now(),
  PRIMARY KEY (follower_id, followee_id),
  CHECK (follower_id <> followee_id)
);
CREATE INDEX follows_followers_index ON follows (followee_id, created_at, follower_id);
CREATE INDEX follows_following_index ON follows (follower_id, created_at, followee_id);

CREATE TABLE blocks (
  blocker_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  blocked_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  created_at timestamptz NOT NULL DEFAULT now(),
  PRIMARY KEY (blocker_id, blocked_id),
  CHECK (blocker_id <> blocked_id)
);
CREATE INDEX blocks_blocked_index ON blocks (blocked_id, blocker_id);

-- True while the owner shares the piece, whether or not a moderator has hidden it.
CREATE FUNCTION is_piece_shared(piece_visibility visibility, lifecycle_status text) RETURNS boolean
  IMMUTABLE PARALLEL SAFE RETURN piece_visibility = 'public' AND lifecycle_status <> 'retired';

-- True while the piece is in its owner's public closet. Access to the owner's profile is a separate condition.
ALTER TABLE pieces ADD COLUMN is_public boolean NOT NULL
  GENERATED ALWAYS AS (is_piece_shared(visibility, lifecycle_status) AND NOT is_hidden) STORED;
CREATE INDEX pieces_public_index ON pieces (owner_id, published_at, created_at, id) WHERE is_public;

-- users.public_piece_count and feed_items derive from pieces and outfits. Only refresh_feed_items writes them.
ALTER TABLE users ADD COLUMN public_piece_count integer NOT NULL DEFAULT 0;
CREATE INDEX users_discover_index ON users (follower_count, public_piece_count, id) WHERE public_piece_count > 0;

-- One row per feed card: a public outfit, or a batch of public pieces published less than an hour apart.
CREATE TABLE feed_items (
  owner_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  -- A batch takes published_at and id from its oldest piece, so its keyset position is stable while it grows.
  published_at timestamptz NOT NULL,
  id uuid NOT NULL,
  type text NOT NULL CHECK (type IN ('pieces', 'outfit')),
  piece_count integer NOT NULL,
  preview_piece_ids uuid[] NOT NULL,
  PRIMARY KEY (owner_id, published_at, id, type)
);

CREATE FUNCTION compute_feed_items(user_id uuid) RETURNS SETOF feed_items LANGUAGE sql STABLE AS $$
  WITH gaps AS (
    SELECT id, published_at, created_at,
      published_at - lag(published_at) OVER (ORDER BY published_at, created_at, id) AS gap
    FROM pieces
    WHERE owner_id = user_id AND is_public AND published_at IS NOT NULL
  ), batched_pieces AS (
    SELECT *, count(*) FILTER (WHERE gap >= interval '1 hour') OVER (ORDER BY published_at) AS batch_index FROM gaps
  ), batches AS (
    SELECT min(published_at) AS published_at, count(*)::integer AS piece_count,
      array_agg(id ORDER BY published_at DESC, created_at DESC, id DESC) AS piece_ids
    FROM batched_pieces
    GROUP BY batch_index
  )
  SELECT user_id, published_at, piece_ids[piece_count], 'pieces', piece_count, piece_ids[1:3] FROM batches
  UNION ALL
  SELECT user_id, o.published_at, o.id, 'outfit', cardinality(o.piece_ids), o.piece_ids
  FROM outfits o
  WHERE o.owner_id = user_id AND o.visibility = 'public' AND o.published_at IS NOT NULL
    AND cardinality(o.piece_ids) >= 2
    AND cardinality(o.piece_ids) = (SELECT count(*) FROM pieces p WHERE p.id = ANY (o.piece_ids) AND p.is_public)
$$;

-- Recomputes one user's derived rows and writes only the differences.
CREATE FUNCTION refresh_feed_items(user_id uuid) RETURNS void LANGUAGE plpgsql AS $$
BEGIN
  -- The row is absent while the user's deletion cascades.
  PERFORM FROM users WHERE id = user_id FOR NO KEY UPDATE;
  IF NOT FOUND THEN RETURN; END IF;

  WITH expected AS (
    SELECT * FROM compute_feed_items(user_id)
  ), deleted AS (
    DELETE FROM feed_items
    WHERE owner_id = user_id AND (published_at, id, type) NOT IN (SELECT published_at, id, type FROM expected)
  ), upserted AS (
    INSERT INTO feed_items
    SELECT * FROM expected EXCEPT SELECT * FROM feed_items WHERE owner_id = user_id
    ON CONFLICT (owner_id, published_at, id, type)
    DO UPDATE SET piece_count = excluded.piece_count, preview_piece_ids = excluded.preview_piece_ids
  )
  UPDATE users SET public_piece_count = total.piece_count
  FROM (SELECT coalesce(sum(piece_count), 0) AS piece_count FROM expected WHERE type = 'pieces') total
  WHERE id = user_id AND public_piece_count <> total.piece_count;
END
$$;

CREATE FUNCTION refresh_feed_after_write() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  PERFORM refresh_feed_items(owner_id) FROM changed_rows WHERE published_at IS NOT NULL GROUP BY owner_id;
  RETURN NULL;
END
$$;

-- Most piece updates (wears, renames, rotation order) do not affect feed_items.
CREATE FUNCTION refresh_feed_after_piece_update() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  PERFORM refresh_feed_items(owner_id)
  FROM (
    SELECT owner_id, id, is_public, published_at, created_at FROM new_rows
    EXCEPT SELECT owner_id, id, is_public, published_at, created_at FROM old_rows
  ) changed_rows
  GROUP BY owner_id;
  RETURN NULL;
END
$$;

CREATE TRIGGER refresh_feed_after_insert AFTER INSERT ON pieces REFERENCING NEW TABLE AS changed_rows
  EXECUTE FUNCTION refresh_feed_after_write();
CREATE TRIGGER refresh_feed_after_update AFTER UPDATE ON pieces REFERENCING OLD TABLE AS old_rows NEW TABLE AS new_rows
  EXECUTE FUNCTION refresh_feed_after_piece_update();
CREATE TRIGGER refresh_feed_after_delete AFTER DELETE ON pieces REFERENCING OLD TABLE AS changed_rows
  EXECUTE FUNCTION refresh_feed_after_write();
CREATE TRIGGER refresh_feed_after_insert AFTER INSERT ON outfits REFERENCING NEW TABLE AS changed_rows
  EXECUTE FUNCTION refresh_feed_after_write();
CREATE TRIGGER refresh_feed_after_update AFTER UPDATE ON outfits REFERENCING NEW TABLE AS changed_rows
  EXECUTE FUNCTION refresh_feed_after_write();
CREATE TRIGGER refresh_feed_after_delete AFTER DELETE ON outfits REFERENCING OLD TABLE AS changed_rows
  EXECUTE FUNCTION refresh_feed_after_write();
