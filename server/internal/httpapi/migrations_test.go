package httpapi_test

import (
	"encoding/json"
	"testing"

	"github.com/pressly/goose/v3"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"dohray/server/internal/sheet"
	"dohray/server/internal/testing/apitest"
	"dohray/server/migrations"
)

// writeBeforeMigration runs the statement on the schema that precedes the migration,
// and then migrates again.
func (s *testServer) writeBeforeMigration(version int64, statement string, arguments ...any) {
	ctx := s.t.Context()
	pool, err := s.DB.Query(ctx).DB()
	require.NoError(s.t, err)
	provider, err := goose.NewProvider(goose.DialectPostgres, pool, migrations.Files)
	require.NoError(s.t, err)
	_, err = provider.DownTo(ctx, version-1)
	require.NoError(s.t, err)
	require.NoError(s.t, s.DB.Query(ctx).Exec(statement, arguments...).Error)
	require.NoError(s.t, s.DB.Migrate(ctx))
}

func TestSheetStoredBeforeTheStorageLimitOpensAndIsCounted(t *testing.T) {
	server := startServer(t)
	client, expected := server.signUp(), apitest.NewDocument("Ẹ́ ọ̀ \x00").Sheet
	content, err := json.Marshal(expected.Content)
	require.NoError(t, err)

	server.writeBeforeMigration(5, `
		WITH sheet AS (
			INSERT INTO sheets (id, owner_id, frozen, content, heading, opening, stamps, downloaded, edited_at)
			VALUES (?, ?, false, ?, '{}', '{}', '{}', true, now()) RETURNING id, owner_id
		)
		INSERT INTO library_entries (user_id, sheet_id, source_id, revision) SELECT owner_id, id, id, 1 FROM sheet`,
		expected.ID, client.UserID, string(content))

	assert.Equal(t, expected.Content, client.GetSheet(expected.ID).Sheet.Content)
	assert.EqualValues(t, sheet.StorageBlockBytes, client.GetAccount().StorageUsedBytes)
}

func TestSongSpentBeforeChargesNamedTheirSongStaysSpent(t *testing.T) {
	server := startServer(t)
	client := server.signUp()

	server.writeBeforeMigration(6, `
		WITH charge AS (INSERT INTO charges (job_id, user_id, source, week_end) VALUES (gen_random_uuid(), ?, 'credit', now()) RETURNING user_id)
		INSERT INTO purchases (id, user_id, store, store_tx_id, product_id, kind, purchased_at, revoked)
		SELECT gen_random_uuid(), user_id, 'apple', number, 'dohray.song', 'song', now(), false FROM charge, generate_series(1, 3) AS number`,
		client.UserID)

	assert.Equal(t, 2, client.GetAccount().SongCredits)
}
