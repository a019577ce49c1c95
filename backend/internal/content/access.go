package content

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"kinstay/internal/apperror"
	"kinstay/internal/database"
)

// RequireAccess fails with apperror.NotFound unless userID can see target.
func RequireAccess(ctx context.Context, db *gorm.DB, userID uuid.UUID, target Target) (Access, error) {
	return database.RequireRow(ctx, queryViewers(db, target).Where("viewer.user_id = ?", userID))
}

// RequireAuthor fails unless userID can see target and wrote it.
func RequireAuthor(ctx context.Context, db *gorm.DB, userID uuid.UUID, target Target) error {
	access, err := RequireAccess(ctx, db, userID, target)
	if err != nil {
		return err
	}
	if access.AuthorID != userID {
		return apperror.Forbidden(fmt.Sprintf("Only the person who wrote this %s can change it.", target.TargetType))
	}
	return nil
}

// CanSee reports whether userID can see target.
func CanSee(ctx context.Context, db *gorm.DB, userID uuid.UUID, target Target) (bool, error) {
	access, err := database.FindRow(ctx, queryViewers(db, target).Where("viewer.user_id = ?", userID))
	return access != nil, err
}

// CanSeeAuthor reports whether userID can see any item by authorID.
func CanSeeAuthor(ctx context.Context, db *gorm.DB, userID, authorID uuid.UUID) (bool, error) {
	access, err := database.FindRow(ctx, queryAccess(db).Where("viewer.user_id = ? AND item.author_id = ?", userID, authorID))
	return access != nil, err
}

// ListViewers returns who can see target. A user appears once for each of their groups in its audience.
func ListViewers(ctx context.Context, db *gorm.DB, target Target) ([]Viewer, error) {
	var viewers []Viewer
	err := queryViewers(db, target).Scan(ctx, &viewers)
	return viewers, err
}

// queryViewers puts the author's group first, so that a user in several groups acts through it.
func queryViewers(db *gorm.DB, target Target) gorm.ChainInterface[Access] {
	return queryAccess(db).
		Where("item.target_type = ? AND item.target_id = ?", target.TargetType, target.TargetID).
		Order("viewer.group_id <> item.group_id, viewer.group_id")
}
