package invite

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"
)

// DeleteUserData deletes the invites that hold the email address of userID.
func DeleteUserData(ctx context.Context, tx *gorm.DB, userID uuid.UUID) error {
	_, err := gorm.G[Invite](tx).Where("email = (SELECT email FROM users WHERE id = ?)", userID).Delete(ctx)
	return err
}
