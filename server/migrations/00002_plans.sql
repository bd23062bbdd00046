-- +goose Up
CREATE TABLE purchases (
    id uuid PRIMARY KEY,
    -- A purchase outlives its account, so that a song cannot be granted again.
    user_id uuid REFERENCES users ON DELETE SET NULL,
    store text NOT NULL,
    store_tx_id text NOT NULL,
    product_id text NOT NULL,
    kind text NOT NULL CHECK (kind IN ('sub', 'song')),
    purchased_at timestamptz NOT NULL,
    expires_at timestamptz,
    revoked boolean NOT NULL,
    -- When to ask the store about a subscription again.
    next_check_at timestamptz,
    UNIQUE (store, store_tx_id)
);
CREATE INDEX ON purchases (user_id);
CREATE INDEX ON purchases (next_check_at) WHERE next_check_at IS NOT NULL;

-- One row per paid job. A refund deletes the row, so it cannot happen twice.
CREATE TABLE charges (
    job_id uuid PRIMARY KEY,
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    source text NOT NULL CHECK (source IN ('weekly', 'credit', 'pro', 'choir')),
    week_end timestamptz NOT NULL
);
CREATE INDEX ON charges (user_id);

CREATE TABLE choirs (
    id uuid PRIMARY KEY,
    name text NOT NULL,
    director_id uuid NOT NULL UNIQUE REFERENCES users,
    invite_code text NOT NULL UNIQUE,
    -- False while the director's plan has ended.
    active boolean NOT NULL,
    created_at timestamptz NOT NULL
);

-- Includes the director. The primary key limits a user to one choir.
CREATE TABLE choir_members (
    user_id uuid PRIMARY KEY REFERENCES users,
    choir_id uuid NOT NULL REFERENCES choirs ON DELETE CASCADE,
    joined_at timestamptz NOT NULL
);
CREATE INDEX ON choir_members (choir_id);

-- +goose Down
DROP TABLE choir_members, choirs, charges, purchases;
