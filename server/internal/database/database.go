// Package database connects to PostgreSQL and carries transactions in contexts,
// so that services can call one another inside one transaction.
package database

import (
	"context"
	"database/sql"
	"fmt"
	"hash/crc32"
	"time"

	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/jackc/pgx/v5/stdlib"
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
	pool *pgxpool.Pool
	sql  *sql.DB
	gorm *gorm.DB
}

// Open returns a pool for the database at url. The pool is pgx's, which serves
// waiting requests in order; that of database/sql picks one at random, which
// doubles the 95th percentile of latency under load.
func Open(url string, poolSize int32) (*DB, error) {
	settings, err := pgxpool.ParseConfig(url)
	if err != nil {
		return nil, fmt.Errorf("DATABASE_URL: %w", err)
	}
	settings.MaxConns, settings.MaxConnIdleTime = poolSize, maxConnectionIdleTime
	pool, err := pgxpool.NewWithConfig(context.Background(), settings)
	if err != nil {
		return nil, fmt.Errorf("create a pool of %d connections: %w", poolSize, err)
	}
	db := &DB{pool: pool, sql: stdlib.OpenDBFromPool(pool)}
	db.gorm, err = gorm.Open(postgres.New(postgres.Config{Conn: db.sql}), &gorm.Config{
		// GORM's log would contain users' data. Callers log the errors.
		Logger:                 logger.Discard,
		SkipDefaultTransaction: true,
		TranslateError:         true,
		DisableAutomaticPing:   true,
	})
	return db, err
}

// Migrate applies pending migrations. A lock per schema makes it safe for
// several processes to start together.
func (db *DB) Migrate(ctx context.Context) error {
	var schema []byte
	if err := db.sql.QueryRowContext(ctx, "SELECT current_schema()").Scan(&schema); err != nil {
		return fmt.Errorf("read the current schema: %w", err)
	}
	locker, err := lock.NewPostgresSessionLocker(
		lock.WithLockID(int64(crc32.ChecksumIEEE(schema))),
		lock.WithLockTimeout(migrationLockPollSec, migrationLockMaxPolls),
	)
	if err != nil {
		return err
	}
	provider, err := goose.NewProvider(goose.DialectPostgres, db.sql, migrations.Files, goose.WithSessionLocker(locker))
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
	return db.pool.Ping(ctx)
}

// Close closes the pool.
func (db *DB) Close() error {
	defer db.pool.Close()
	return db.sql.Close()
}
