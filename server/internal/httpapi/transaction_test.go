package httpapi_test

import (
	"context"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"dohray/server/internal/database"
)

const insertCode = "INSERT INTO sign_in_codes VALUES ('ada@example.com', '', 0, now())"

func TestQueuedStatementRunsBeforeTheNextOne(t *testing.T) {
	db := startServer(t).DB
	var rowCount int64

	require.NoError(t, db.Transact(t.Context(), func(ctx context.Context) error {
		db.QueueExec(ctx, insertCode)
		return db.Query(ctx).Table("sign_in_codes").Count(&rowCount).Error
	}))

	assert.EqualValues(t, 1, rowCount)
}

func TestTransactionThatCannotCommitChangesNothing(t *testing.T) {
	server := startServer(t)
	for name, causeFailure := range map[string]func(context.Context, context.CancelFunc){
		"queued statement": func(ctx context.Context, _ context.CancelFunc) { server.DB.QueueExec(ctx, insertCode) },
		"ignored error":    func(ctx context.Context, _ context.CancelFunc) { server.DB.Query(ctx).Exec(insertCode) },
		"cancellation":     func(_ context.Context, cancel context.CancelFunc) { cancel() },
	} {
		ctx, cancel := context.WithCancel(t.Context())

		err := server.DB.Transact(ctx, func(ctx context.Context) error {
			require.NoError(t, server.DB.Query(ctx).Exec(insertCode).Error)
			database.RunAfterCommit(ctx, name, func(context.Context) { t.Error("the commit hook ran after:", name) })
			causeFailure(ctx, cancel)
			return nil
		})
		cancel()

		assert.Error(t, err, name)
		assert.Zero(t, server.countRows("sign_in_codes"), name)
	}
}

func TestPanicRollsTheTransactionBack(t *testing.T) {
	server := startServer(t)

	require.Panics(t, func() {
		_ = server.DB.Transact(t.Context(), func(ctx context.Context) error {
			require.NoError(t, server.DB.Query(ctx).Exec(insertCode).Error)
			panic("bug")
		})
	})

	assert.NoError(t, server.DB.Query(t.Context()).Exec(insertCode).Error)
}
