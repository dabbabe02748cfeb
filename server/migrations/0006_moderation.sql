-- Up Migration
CREATE TABLE reports (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  reporter_id uuid REFERENCES users ON DELETE SET NULL,
  target_type text NOT NULL CHECK (target_type IN ('entry', 'profile', 'piece')),
  target_id uuid NOT NULL,
  reason text NOT NULL,
  note text,
  status text NOT NULL DEFAULT 'open' CHECK (status IN ('open', 'actioned', 'dismissed')),
  status_changed_at timestamptz NOT NULL DEFAULT now(),
  created_at timestamptz NOT NULL DEFAULT now(),
  -- One foreign key per target_type, so that deleting a target deletes its reports.
  entry_id uuid GENERATED ALWAYS AS (CASE target_type WHEN 'entry' THEN target_id END) STORED
    REFERENCES archive_entries ON DELETE CASCADE,
  profile_id uuid GENERATED ALWAYS AS (CASE target_type WHEN 'profile' THEN target_id END) STORED
    REFERENCES users ON DELETE CASCADE,
  piece_id uuid GENERATED ALWAYS AS (CASE target_type WHEN 'piece' THEN target_id END) STORED
    REFERENCES pieces ON DELETE CASCADE
);
CREATE UNIQUE INDEX reports_open_key ON reports (reporter_id, target_type, target_id) WHERE status = 'open';
CREATE INDEX reports_queue_index ON reports (status, status_changed_at, id);
CREATE INDEX reports_target_index ON reports (target_id, target_type, status, created_at, id);
CREATE INDEX reports_reporter_index ON reports (reporter_id);
CREATE INDEX reports_entry_index ON reports (entry_id) WHERE entry_id IS NOT NULL;
CREATE INDEX reports_profile_index ON reports (profile_id) WHERE profile_id IS NOT NULL;
CREATE INDEX reports_piece_index ON reports (piece_id) WHERE piece_id IS NOT NULL;

-- An append-only audit log. target_id has no foreign key, so a row outlives its target.
CREATE TABLE moderation_actions (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  moderator_id uuid REFERENCES users ON DELETE SET NULL,
  action text NOT NULL CHECK (action IN ('hide', 'dismiss', 'restore')),
  target_type text NOT NULL,
  target_id uuid NOT NULL,
  created_at timestamptz NOT NULL DEFAULT now()
);
CREATE INDEX moderation_actions_target_index ON moderation_actions (target_id, target_type, id);
CREATE INDEX moderation_actions_moderator_index ON moderation_actions (moderator_id);
