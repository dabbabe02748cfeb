-- Up Migration
CREATE TABLE photos (
  key uuid PRIMARY KEY,
  -- NULL for the copy that belongs to an archive entry, which outlives its contributor.
  uploader_id uuid REFERENCES users,
  thumbhash text NOT NULL,
  created_at timestamptz NOT NULL DEFAULT now()
);
CREATE INDEX photos_uploader_index ON photos (uploader_id);

ALTER TABLE users ADD COLUMN avatar_key uuid REFERENCES photos;
CREATE INDEX users_avatar_index ON users (avatar_key) WHERE avatar_key IS NOT NULL;
