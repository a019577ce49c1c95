package media

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"
)

// DeleteUserData releases the unattached uploads of userID, so that they are not kept for a day.
func DeleteUserData(ctx context.Context, tx *gorm.DB, userID uuid.UUID) error {
	_, err := gorm.G[Upload](tx).Where("uploader_id = ? AND reference_count = 0", userID).Update(ctx, "was_attached", true)
	return err
}
