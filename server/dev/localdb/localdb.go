// Package localdb finds the PostgreSQL and Redis servers of development and tests.
package localdb

import (
	"context"
	"fmt"
	"strings"

	"github.com/jackc/pgx/v5"
)

// The defaults of DATABASE_URL and REDIS_URL.
const (
	DefaultDatabaseURL = "postgres://127.0.0.1:5432/dohray_dev"
	DefaultRedisURL    = "redis://127.0.0.1:6379"
)

// CreateIfMissing creates the database that databaseURL names.
func CreateIfMissing(ctx context.Context, databaseURL string) error {
	settings, err := pgx.ParseConfig(databaseURL)
	if err != nil {
		return fmt.Errorf("DATABASE_URL: %w", err)
	}
	name := settings.Database
	settings.Database = "postgres"
	connection, err := pgx.ConnectConfig(ctx, settings)
	if err != nil {
		reason := strings.Join(strings.Fields(err.Error()), " ")
		return fmt.Errorf("start PostgreSQL or set DATABASE_URL (%s)", reason)
	}
	defer connection.Close(ctx)

	var exists bool
	err = connection.QueryRow(ctx, "SELECT EXISTS (SELECT FROM pg_database WHERE datname = $1)", name).Scan(&exists)
	if err == nil && !exists {
		_, err = connection.Exec(ctx, "CREATE DATABASE "+pgx.Identifier{name}.Sanitize()+" TEMPLATE template0 ENCODING 'UTF8'")
	}
	if err != nil {
		return fmt.Errorf("create database %q: %w", name, err)
	}
	return nil
}
