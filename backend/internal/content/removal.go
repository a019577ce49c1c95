package content

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"
)

var userDeletionStatements = []string{
	"DELETE FROM posts WHERE author_id = ?",
	"DELETE FROM comments WHERE author_id = ?",
	"DELETE FROM reactions WHERE user_id = ?",
	"DELETE FROM reports WHERE reporter_id = ?",
	"DELETE FROM blocks WHERE ? IN (blocker_id, blocked_id)",
}

// Hide withholds target from everyone.
func Hide(ctx context.Context, tx *gorm.DB, target Target) error {
	return removeItem(ctx, tx, "UPDATE ? SET hidden = true WHERE id = ?", target)
}

// DeleteAsAuthor deletes target, with everything that refers to it, if userID wrote it.
func DeleteAsAuthor(ctx context.Context, db *gorm.DB, userID uuid.UUID, target Target) error {
	return db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if err := RequireAuthor(ctx, tx, userID, target); err != nil {
			return err
		}
		return removeItem(ctx, tx, "DELETE FROM ? WHERE id = ?", target)
	})
}

// DeleteUserData deletes the posts, comments, reactions and reports of userID, and the blocks by
// and of them. It publishes no event.
func DeleteUserData(ctx context.Context, tx *gorm.DB, userID uuid.UUID) error {
	for _, statement := range userDeletionStatements {
		if err := gorm.G[any](tx).Exec(ctx, statement, userID); err != nil {
			return err
		}
	}
	return nil
}

// removeItem runs statement with the table and ID of target. It publishes first, while target still
// has viewers.
func removeItem(ctx context.Context, tx *gorm.DB, statement string, target Target) error {
	if err := PublishUpdate(ctx, tx, target); err != nil {
		return err
	}
	return gorm.G[any](tx).Exec(ctx, statement, clause.Table{Name: tables[target.TargetType].name}, target.TargetID)
}
