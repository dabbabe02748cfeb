-- Up Migration
CREATE TABLE stylist_requests (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  occasion text NOT NULL,
  mood text,
  source_count integer NOT NULL,
  result_count integer NOT NULL DEFAULT 0,
  -- NULL while the request runs.
  status text CHECK (status IN ('ok', 'failed')),
  -- The local midnight that ends the quota period in which this request counts.
  quota_resets_at timestamptz NOT NULL,
  created_at timestamptz NOT NULL DEFAULT now()
);
CREATE INDEX stylist_requests_quota_index ON stylist_requests (user_id, quota_resets_at);
