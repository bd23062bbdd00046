package database

import (
	"context"
	"database/sql"
	"slices"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgconn"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"
)

// RowLock locks the selected rows until the transaction ends, without blocking
// foreign-key checks. To avoid deadlocks, transactions lock in this order:
// purchase, user, job, choir, sheets by id, owner's storage, choir's storage, libraries.
var RowLock = clause.Locking{Strength: "NO KEY UPDATE"}

type transactionKey struct{}

type transaction struct {
	connection *sql.Conn
	// queue holds the statements that have not been sent yet.
	queue       pgx.Batch
	queueErr    error
	commitHooks []commitHook
}

type commitHook struct {
	key any
	run func(context.Context)
}

// getTransaction returns nil if ctx has none.
func getTransaction(ctx context.Context) *transaction {
	current, _ := ctx.Value(transactionKey{}).(*transaction)
	return current
}

// Query starts a GORM statement, inside the transaction of ctx if it has one.
func (db *DB) Query(ctx context.Context) *gorm.DB {
	session := db.gorm.WithContext(ctx)
	if current := getTransaction(ctx); current != nil {
		session.Statement.ConnPool = current.connection
		session.Error = current.flushQueue(ctx)
	}
	return session
}

// Transact calls run in a transaction, or in the transaction that ctx already has.
func (db *DB) Transact(ctx context.Context, run func(ctx context.Context) error) error {
	if getTransaction(ctx) != nil {
		return run(ctx)
	}
	connection, err := db.sql.Conn(ctx)
	if err != nil {
		return err
	}
	current := &transaction{connection: connection}
	if err := current.runAndRelease(context.WithValue(ctx, transactionKey{}, current), run); err != nil {
		return err
	}
	for _, hook := range current.commitHooks {
		hook.run(context.WithoutCancel(ctx))
	}
	return nil
}

func (t *transaction) runAndRelease(ctx context.Context, run func(ctx context.Context) error) error {
	// The pool closes a connection that is released inside a transaction, so a
	// panic, a failed commit and a failed ROLLBACK all roll back.
	defer t.connection.Close()
	t.queue.Queue("BEGIN")
	if err := run(ctx); err != nil {
		_, _ = t.connection.ExecContext(ctx, "ROLLBACK")
		return err
	}
	t.queue.Queue("COMMIT").Exec(checkCommitted)
	return t.flushQueue(ctx)
}

// checkCommitted detects the ROLLBACK with which PostgreSQL answers the COMMIT of
// a transaction in which a statement failed.
func checkCommitted(result pgconn.CommandTag) error {
	if result.String() != "COMMIT" {
		return pgx.ErrTxCommitRollback
	}
	return nil
}

// LockUser serialises the checks of a user's limits until the transaction ends.
func (db *DB) LockUser(ctx context.Context, userID uuid.UUID) error {
	return db.Query(ctx).Exec("SELECT FROM users WHERE id = ? FOR NO KEY UPDATE", userID).Error
}

// RunAfterCommit calls hook when the transaction of ctx commits, or at once if
// there is none. A client that disconnects does not cancel the hook. Of a
// transaction's hooks with equal keys, only the first runs.
func RunAfterCommit[Key comparable](ctx context.Context, key Key, hook func(context.Context)) {
	current := getTransaction(ctx)
	if current == nil {
		hook(context.WithoutCancel(ctx))
	} else if !slices.ContainsFunc(current.commitHooks, func(other commitHook) bool { return other.key == key }) {
		current.commitHooks = append(current.commitHooks, commitHook{key, hook})
	}
}

// WrapID returns id as the value of a nullable column, in which uuid.Nil is NULL.
func WrapID(id uuid.UUID) uuid.NullUUID {
	return uuid.NullUUID{UUID: id, Valid: id != uuid.Nil}
}
