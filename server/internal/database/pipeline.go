package database

import (
	"context"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgtype"
	"github.com/jackc/pgx/v5/stdlib"
)

// The statements that every sync runs go to pgx directly, because a round trip
// costs more than any of them and GORM cannot send several in one. Their
// placeholders are $1, $2 and so on.

// RowScanner is called for each row of a result.
type RowScanner func(row pgx.Row) error

// ScanInto returns a RowScanner for a result of at most one row.
func ScanInto(targets ...any) RowScanner {
	return func(row pgx.Row) error { return row.Scan(targets...) }
}

// QueueExec adds a statement to the transaction of ctx. It runs before the
// transaction's next statement or its commit, which fails with any error from it.
func (db *DB) QueueExec(ctx context.Context, statement string, arguments ...any) {
	getTransaction(ctx).queue.Queue(statement, convertIDs(arguments)...)
}

// QueueQuery is like QueueExec, and calls scanRow when the statement runs.
func (db *DB) QueueQuery(ctx context.Context, scanRow RowScanner, statement string, arguments ...any) {
	getTransaction(ctx).queue.Queue(statement, convertIDs(arguments)...).Query(scanRow.scanRows)
}

// RunQuery runs a statement now, in one round trip with any that are queued.
func (db *DB) RunQuery(ctx context.Context, scanRow RowScanner, statement string, arguments ...any) error {
	if current := getTransaction(ctx); current != nil {
		db.QueueQuery(ctx, scanRow, statement, arguments...)
		return current.flushQueue(ctx)
	}
	rows, err := db.pool.Query(ctx, statement, convertIDs(arguments)...)
	if err != nil {
		return err
	}
	defer rows.Close()
	return scanRow.scanRows(rows)
}

// convertIDs spares pgx the printing and parsing with which it would encode a uuid.UUID.
func convertIDs(arguments []any) []any {
	for index, argument := range arguments {
		if id, isID := argument.(uuid.UUID); isID {
			arguments[index] = pgtype.UUID{Bytes: id, Valid: true}
		}
	}
	return arguments
}

func (scanRow RowScanner) scanRows(rows pgx.Rows) error {
	for rows.Next() {
		if err := scanRow(rows); err != nil {
			return err
		}
	}
	return rows.Err()
}

// flushQueue keeps failing after its first failure, which may have been that of BEGIN.
func (t *transaction) flushQueue(ctx context.Context) error {
	if t.queueErr != nil || t.queue.Len() == 0 {
		return t.queueErr
	}
	t.queueErr = t.connection.Raw(func(driverConnection any) error {
		return driverConnection.(*stdlib.Conn).Conn().SendBatch(ctx, &t.queue).Close()
	})
	t.queue = pgx.Batch{}
	return t.queueErr
}
