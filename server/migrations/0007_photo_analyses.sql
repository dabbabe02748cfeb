-- Up Migration
CREATE TABLE photo_analyses (
  photo_key uuid PRIMARY KEY REFERENCES photos ON DELETE CASCADE,
  -- The model name and revision.
  model_id text NOT NULL,
  embedding bytea NOT NULL,
  -- A PhotoDescription (server/src/ai/aiProvider.ts).
  description jsonb NOT NULL
);
