package database

import (
	"context"

	"github.com/jackc/pgerrcode"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"kinstay/internal/apperror"
)

// InsertIfAbsent stores row unless one of its unique keys is taken. It fails with apperror.NotFound
// when a concurrent transaction has deleted something that row references.
func InsertIfAbsent[T any](ctx context.Context, tx *gorm.DB, row *T) (isInserted bool, err error) {
	result := tx.WithContext(ctx).Clauses(clause.OnConflict{DoNothing: true}).Create(row)
	if HasErrorCode(result.Error, pgerrcode.ForeignKeyViolation) {
		return false, apperror.NotFound()
	}
	return result.RowsAffected > 0, result.Error
}
