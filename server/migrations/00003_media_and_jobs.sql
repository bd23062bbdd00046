-- +goose Up
-- Uploads and recordings. A periodic task deletes the objects and then the row
-- once expires_at has passed or the user is gone.
CREATE TABLE media_files (
    id uuid PRIMARY KEY,
    user_id uuid REFERENCES users ON DELETE SET NULL,
    -- The client's mediaKey, while the file is an upload that no job has claimed.
    upload_key uuid,
    size_bytes bigint NOT NULL,
    received_chunk_count integer NOT NULL,
    expires_at timestamptz,
    UNIQUE (user_id, upload_key)
);
CREATE INDEX ON media_files (expires_at) WHERE expires_at IS NOT NULL;

CREATE TABLE jobs (
    id uuid PRIMARY KEY,
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    sheet_id uuid NOT NULL,
    media_id uuid,
    request json NOT NULL,
    state text NOT NULL CHECK (state IN ('queued', 'uploading', 'analysing', 'done', 'failed')),
    progress double precision NOT NULL,
    failure text NOT NULL,
    charged_from text NOT NULL,
    refunded boolean NOT NULL,
    hymn_offer json,
    open boolean NOT NULL,
    attempt integer NOT NULL,
    revision integer NOT NULL,
    heartbeat_at timestamptz NOT NULL,
    created_at timestamptz NOT NULL
);
CREATE INDEX ON jobs (user_id, created_at);
CREATE INDEX ON jobs (created_at) WHERE state NOT IN ('done', 'failed');

-- +goose Down
DROP TABLE jobs, media_files;
