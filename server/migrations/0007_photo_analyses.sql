-- Up Migration
CREATE TABLE photo_analyses (
  photo_key uuid PRIMARY KEY REFERENCES photos ON DELETE CASCADE,
  -- The model name and revision.
  model_id text NOT NULL,
  embedding bytea NOT NULL,
  -- A PhotoDescription (server/src/ai/visionProvider.ts).
  description jsonb NOT NULL
);
-- Embeddings do not compress, and reading them from the main table avoids a TOAST lookup per match candidate.
ALTER TABLE photo_analyses ALTER COLUMN embedding SET STORAGE MAIN, ALTER COLUMN description SET STORAGE MAIN;

-- One bit per dimension of each archive entry photo's embedding. Image match scans this table, so it stays narrow.
CREATE TABLE entry_sign_bits (
  photo_key uuid PRIMARY KEY REFERENCES photo_analyses ON DELETE CASCADE,
  model_id text COLLATE "C" NOT NULL,
  sign_bits bit varying NOT NULL
);
