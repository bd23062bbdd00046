-- +goose Up
CREATE TABLE users (
    id uuid PRIMARY KEY,
    email text NOT NULL,
    display_name text NOT NULL,
    time_zone text NOT NULL,
    -- The quota week of the latest charge.
    week_start date NOT NULL DEFAULT 'epoch',
    week_end timestamptz NOT NULL DEFAULT 'epoch',
    -- Digest of the music that consumed the free Harmonise trial.
    harmony_trial_digest bytea,
    created_at timestamptz NOT NULL,
    deletion_requested_at timestamptz
);
CREATE UNIQUE INDEX ON users (email) WHERE deletion_requested_at IS NULL;
CREATE INDEX ON users (deletion_requested_at) WHERE deletion_requested_at IS NOT NULL;

CREATE TABLE sign_in_codes (
    email text PRIMARY KEY,
    code_hash bytea NOT NULL,
    attempt_count integer NOT NULL,
    expires_at timestamptz NOT NULL
);

CREATE TABLE sessions (
    id uuid PRIMARY KEY,
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    expires_at timestamptz NOT NULL
);
CREATE INDEX ON sessions (user_id);

CREATE TABLE push_tokens (
    session_id uuid PRIMARY KEY REFERENCES sessions ON DELETE CASCADE,
    platform text NOT NULL,
    token text NOT NULL UNIQUE
);

CREATE TABLE social_identities (
    provider text NOT NULL,
    subject text NOT NULL,
    -- After an account is deleted, the row stays until its token has been revoked.
    user_id uuid REFERENCES users ON DELETE SET NULL,
    refresh_token text NOT NULL,
    PRIMARY KEY (provider, subject)
);
CREATE INDEX ON social_identities (user_id);

-- +goose Down
DROP TABLE social_identities, push_tokens, sessions, sign_in_codes, users;
