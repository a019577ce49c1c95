package notification

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"
)

// DeleteUserData deletes the settings and deliveries of userID. Their devices go with their sessions.
func DeleteUserData(ctx context.Context, tx *gorm.DB, userID uuid.UUID) error {
	for _, model := range []any{&Preference{}, &unfollowedProperty{}, &delivery{}} {
		if err := tx.WithContext(ctx).Where("user_id = ?", userID).Delete(model).Error; err != nil {
			return err
		}
	}
	return nil
}
