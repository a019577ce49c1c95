package auth

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"kinstay/internal/realtime"
)

const deletedDisplayName = "Former member"

// DeleteUserData revokes every session of userID and anonymizes their row. Their email address is
// then free for a new account.
func DeleteUserData(ctx context.Context, tx *gorm.DB, userID uuid.UUID) error {
	err := gorm.G[User](tx).Exec(ctx, "UPDATE users SET email = NULL, display_name = ?, avatar_key = NULL WHERE id = ?", deletedDisplayName, userID)
	if err != nil {
		return err
	}
	if _, err := gorm.G[Session](tx).Where("user_id = ?", userID).Delete(ctx); err != nil {
		return err
	}
	return realtime.DisconnectUser(ctx, tx, userID)
}
