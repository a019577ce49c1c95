package album

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"
)

// DeleteUserData deletes the photos of userID, and those of their albums that are then empty.
func DeleteUserData(ctx context.Context, tx *gorm.DB, userID uuid.UUID) error {
	if _, err := gorm.G[Photo](tx).Where("uploader_id = ?", userID).Delete(ctx); err != nil {
		return err
	}
	_, err := gorm.G[Album](tx).Where("creator_id = ? AND NOT EXISTS (SELECT FROM photos WHERE album_id = albums.id)", userID).Delete(ctx)
	return err
}
