-- +goose Up
CREATE SEQUENCE revisions;

-- Documents are json rather than jsonb, which refuses the NUL characters that
-- imported titles can contain.
CREATE TABLE sheets (
    id uuid PRIMARY KEY,
    -- Null for a sheet that only the choir owns, and for a frozen copy.
    owner_id uuid REFERENCES users ON DELETE CASCADE,
    -- No foreign key: a frozen copy outlives its choir.
    choir_id uuid,
    -- The read-only copy that members keep when the choir's plan ends.
    frozen boolean NOT NULL,
    recording_id uuid,
    content json NOT NULL,
    -- Derived from content, so that listing never reads the notes.
    heading json NOT NULL,
    opening json NOT NULL,
    -- The last write of each field, for merging.
    stamps json NOT NULL,
    downloaded boolean NOT NULL,
    edited_at timestamptz NOT NULL,
    deleted_at timestamptz
);
CREATE INDEX ON sheets (owner_id);
CREATE INDEX ON sheets (choir_id) WHERE choir_id IS NOT NULL;
CREATE INDEX ON sheets (edited_at) WHERE frozen OR deleted_at IS NOT NULL;

-- Who may read what, and each user's feed of changes.
CREATE TABLE library_entries (
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    sheet_id uuid NOT NULL,
    -- The row that the user reads: the sheet itself, its frozen copy, or null
    -- for a tombstone.
    source_id uuid REFERENCES sheets ON DELETE SET NULL,
    revision bigint NOT NULL,
    personal_transposition integer,
    lost_version_id uuid,
    PRIMARY KEY (user_id, sheet_id)
);
CREATE INDEX ON library_entries (user_id, revision);
CREATE INDEX ON library_entries (source_id);

CREATE TABLE sheet_versions (
    id uuid PRIMARY KEY,
    sheet_id uuid NOT NULL REFERENCES sheets ON DELETE CASCADE,
    author_id uuid NOT NULL,
    fields json NOT NULL,
    content json NOT NULL,
    edited_at timestamptz NOT NULL,
    expires_at timestamptz NOT NULL
);
CREATE INDEX ON sheet_versions (sheet_id);

-- The last request that each device sent about each sheet.
CREATE TABLE edit_sequences (
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    sheet_id uuid NOT NULL,
    device_id uuid NOT NULL,
    sequence bigint NOT NULL,
    PRIMARY KEY (user_id, sheet_id, device_id)
);

-- +goose Down
DROP TABLE edit_sequences, sheet_versions, library_entries, sheets;
DROP SEQUENCE revisions;
