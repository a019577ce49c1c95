package database

import (
	"context"
	"errors"

	"github.com/jackc/pgx/v5/pgconn"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"kinstay/internal/apperror"
)

// RowLock holds the selected rows until the transaction ends. Unlike FOR UPDATE, it does not block
// the foreign key checks of other transactions.
var RowLock = clause.Locking{Strength: "NO KEY UPDATE"}

// SkipLocked is RowLock for a job: it omits the rows that another instance is working on.
var SkipLocked = clause.Locking{Strength: RowLock.Strength, Options: clause.LockingOptionsSkipLocked}

// LockKey serializes the transactions that pass the same key, for work that has no row to lock.
func LockKey(ctx context.Context, tx *gorm.DB, key string) error {
	return gorm.G[any](tx).Exec(ctx, "SELECT pg_advisory_xact_lock(hashtextextended(?, 0))", key)
}

// RunTransaction commits and returns the result of work, or rolls back when work fails.
func RunTransaction[T any](ctx context.Context, db *gorm.DB, work func(tx *gorm.DB) (T, error)) (T, error) {
	var result T
	err := db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		var err error
		result, err = work(tx)
		return err
	})
	return result, err
}

// RequireRow returns one row of query, or apperror.NotFound when it has none.
func RequireRow[T any](ctx context.Context, query gorm.ExecInterface[T]) (T, error) {
	row, err := query.Take(ctx)
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return row, apperror.NotFound()
	}
	return row, err
}

// FindRow returns one row of query, or nil when it has none.
func FindRow[T any](ctx context.Context, query gorm.ExecInterface[T]) (*T, error) {
	row, err := query.Take(ctx)
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return nil, nil
	}
	if err != nil {
		return nil, err
	}
	return &row, nil
}

// HasErrorCode reports whether err is a PostgreSQL error with the SQLSTATE code.
func HasErrorCode(err error, code string) bool {
	pgErr, ok := errors.AsType[*pgconn.PgError](err)
	return ok && pgErr.Code == code
}
