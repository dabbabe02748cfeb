-- Up Migration
CREATE TABLE provider_identities (
  provider text NOT NULL,
  subject text NOT NULL,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  -- Kept only to revoke the authorization when the account is deleted, as Apple requires.
  refresh_token text,
  PRIMARY KEY (provider, subject)
);
CREATE INDEX provider_identities_user_index ON provider_identities (user_id);

CREATE TABLE authorization_requests (
  state_hash bytea PRIMARY KEY,
  provider text NOT NULL,
  nonce text NOT NULL,
  -- The PKCE verifier between this server and the provider.
  code_verifier text NOT NULL,
  -- The PKCE challenge between the app and this server.
  app_code_challenge text NOT NULL,
  app_redirect_uri text NOT NULL,
  expires_at timestamptz NOT NULL
);

CREATE TABLE exchange_codes (
  code_hash bytea PRIMARY KEY,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  app_code_challenge text NOT NULL,
  expires_at timestamptz NOT NULL
);
