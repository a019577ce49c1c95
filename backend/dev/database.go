package main

import (
	"context"
	"fmt"

	"github.com/jackc/pgerrcode"
	"github.com/jackc/pgx/v5"

	"kinstay/internal/database"
)

// ensureDatabase creates the database of databaseURL when it does not exist.
func ensureDatabase(ctx context.Context, databaseURL string) error {
	target, err := pgx.ParseConfig(databaseURL)
	if err != nil {
		return fmt.Errorf("parse DATABASE_URL: %w", err)
	}
	connection, err := pgx.ConnectConfig(ctx, target)
	switch {
	case err == nil:
		return connection.Close(ctx)
	case database.HasErrorCode(err, pgerrcode.InvalidCatalogName):
		return createDatabase(ctx, target)
	default:
		return fmt.Errorf("cannot connect to PostgreSQL at %s:%d as %q: start it, or set DATABASE_URL=postgres://user:password@host:5432/kinstay_dev",
			target.Host, target.Port, target.User)
	}
}

func createDatabase(ctx context.Context, target *pgx.ConnConfig) error {
	maintenance := target.Copy()
	maintenance.Database = "postgres"
	connection, err := pgx.ConnectConfig(ctx, maintenance)
	if err != nil {
		return err
	}
	defer connection.Close(ctx)
	if _, err := connection.Exec(ctx, "CREATE DATABASE "+pgx.Identifier{target.Database}.Sanitize()); err != nil {
		return fmt.Errorf("create database %q: %w", target.Database, err)
	}
	return nil
}
