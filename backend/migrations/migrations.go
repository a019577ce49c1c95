// Package migrations embeds the numbered SQL migrations. A released migration is never edited.
package migrations

import "embed"

// Files holds every up and down migration.
//
//go:embed *.sql
var Files embed.FS
