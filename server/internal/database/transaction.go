package database

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"
)

// RowLock locks the selected rows until the transaction ends, without blocking
// foreign-key checks. To avoid deadlocks, transactions lock in this order:
// purchase, user, job, choir, sheets by id, libraries.
var RowLock = clause.Locking{Strength: "NO KEY UPDATE"}

type transactionKey struct{}

type transaction struct {
	gorm        *gorm.DB
	commitHooks []func(context.Context)
}

// Query starts a statement, inside the transaction of ctx if it has one.
func (db *DB) Query(ctx context.Context) *gorm.DB {
	if current, ok := ctx.Value(transactionKey{}).(*transaction); ok {
		return current.gorm
	}
	return db.gorm.WithContext(ctx)
}

// Transact calls run in a transaction, or in the transaction that ctx already has.
func (db *DB) Transact(ctx context.Context, run func(ctx context.Context) error) error {
	if ctx.Value(transactionKey{}) != nil {
		return run(ctx)
	}
	current := &transaction{}
	err := db.gorm.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		current.gorm = tx
		return run(context.WithValue(ctx, transactionKey{}, current))
	})
	if err != nil {
		return err
	}
	for _, hook := range current.commitHooks {
		hook(context.WithoutCancel(ctx))
	}
	return nil
}

// LockUser serialises the checks of a user's limits until the transaction ends.
func (db *DB) LockUser(ctx context.Context, userID uuid.UUID) error {
	return db.Query(ctx).Exec("SELECT FROM users WHERE id = ? FOR NO KEY UPDATE", userID).Error
}

// RunAfterCommit calls hook when the transaction of ctx commits, or at once if
// there is none. A client that disconnects does not cancel the hook.
func RunAfterCommit(ctx context.Context, hook func(context.Context)) {
	if current, ok := ctx.Value(transactionKey{}).(*transaction); ok {
		current.commitHooks = append(current.commitHooks, hook)
		return
	}
	hook(context.WithoutCancel(ctx))
}

// WrapID returns id as the value of a nullable column.
func WrapID(id uuid.UUID) uuid.NullUUID {
	return uuid.NullUUID{UUID: id, Valid: true}
}
