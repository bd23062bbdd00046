// Package database connects to PostgreSQL and carries transactions in contexts,
// so that services can call one another inside one transaction.
package database

import (
	"context"
	"database/sql"
	"fmt"
	"hash/crc32"
	"time"

	"github.com/pressly/goose/v3"
	"github.com/pressly/goose/v3/lock"
	"gorm.io/driver/postgres"
	"gorm.io/gorm"
	"gorm.io/gorm/logger"

	"dohray/server/migrations"
)

const (
	maxConnectionIdleTime = time.Minute
	migrationLockPollSec  = 1
	migrationLockMaxPolls = 300
)

// DB is a connection pool.
type DB struct {
	gorm *gorm.DB
	pool *sql.DB
}

// Open connects to the database at url.
func Open(url string, poolSize int) (*DB, error) {
	connection, err := gorm.Open(postgres.Open(url), &gorm.Config{
		// GORM's log would contain users' data. Callers log the errors.
		Logger:                 logger.Discard,
		SkipDefaultTransaction: true,
		TranslateError:         true,
	})
	if err != nil {
		return nil, fmt.Errorf("connect to PostgreSQL: %w", err)
	}
	pool, err := connection.DB()
	if err != nil {
		return nil, err
	}
	pool.SetMaxOpenConns(poolSize)
	pool.SetMaxIdleConns(poolSize)
	pool.SetConnMaxIdleTime(maxConnectionIdleTime)
	return &DB{gorm: connection, pool: pool}, nil
}

// Migrate applies pending migrations. A lock per schema makes it safe for
// several processes to start together.
func (db *DB) Migrate(ctx context.Context) error {
	var schema []byte
	if err := db.pool.QueryRowContext(ctx, "SELECT current_schema()").Scan(&schema); err != nil {
		return fmt.Errorf("read the current schema: %w", err)
	}
	locker, err := lock.NewPostgresSessionLocker(
		lock.WithLockID(int64(crc32.ChecksumIEEE(schema))),
		lock.WithLockTimeout(migrationLockPollSec, migrationLockMaxPolls),
	)
	if err != nil {
		return err
	}
	provider, err := goose.NewProvider(goose.DialectPostgres, db.pool, migrations.Files, goose.WithSessionLocker(locker))
	if err != nil {
		return err
	}
	if _, err := provider.Up(ctx); err != nil {
		return fmt.Errorf("apply migrations: %w", err)
	}
	return nil
}

// Ping checks the connection.
func (db *DB) Ping(ctx context.Context) error {
	return db.pool.PingContext(ctx)
}

// Close closes the pool.
func (db *DB) Close() error {
	return db.pool.Close()
}
