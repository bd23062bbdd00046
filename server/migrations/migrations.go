// Package migrations embeds the goose migrations. Released files never change.
package migrations

import "embed"

// Files holds the SQL migrations.
//
//go:embed *.sql
var Files embed.FS
