-- +goose Up
-- PostgreSQL would parse a json value on every write, and its default compression
-- is several times slower than lz4.
ALTER TABLE sheets ALTER content TYPE text;
ALTER TABLE sheets ALTER content SET COMPRESSION lz4, ALTER opening SET COMPRESSION lz4;

-- What the content counts towards the storage limits.
ALTER TABLE sheets ADD storage_bytes bigint;
ALTER TABLE sheet_versions ADD storage_bytes bigint;
UPDATE sheets SET storage_bytes = (octet_length(content) + 16383) / 16384 * 16384;
UPDATE sheet_versions SET storage_bytes = (octet_length(content::text) + 16383) / 16384 * 16384;
ALTER TABLE sheets ALTER storage_bytes SET NOT NULL;
ALTER TABLE sheet_versions ALTER storage_bytes SET NOT NULL;

-- Orders a user's rows, of which only the latest are kept.
ALTER TABLE edit_sequences ADD received_at timestamptz NOT NULL DEFAULT now();

-- +goose Down
ALTER TABLE edit_sequences DROP received_at;
ALTER TABLE sheet_versions DROP storage_bytes;
ALTER TABLE sheets DROP storage_bytes, ALTER content TYPE json USING content::json, ALTER opening SET COMPRESSION DEFAULT;
