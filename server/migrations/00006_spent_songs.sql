-- +goose Up
-- The song that a charge from the source 'credit' spent.
ALTER TABLE charges ADD purchase_id uuid UNIQUE REFERENCES purchases;

UPDATE charges SET purchase_id = songs.id
FROM (
    SELECT job_id, user_id, row_number() OVER (PARTITION BY user_id ORDER BY week_end) AS number
    FROM charges WHERE source = 'credit'
) AS credits
JOIN (
    SELECT id, user_id, row_number() OVER (PARTITION BY user_id ORDER BY revoked, purchased_at) AS number
    FROM purchases WHERE kind = 'song'
) AS songs USING (user_id, number)
WHERE charges.job_id = credits.job_id;

-- +goose Down
ALTER TABLE charges DROP purchase_id;
