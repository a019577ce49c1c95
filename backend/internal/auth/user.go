package auth

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"kinstay/internal/database"
)

// GetUser returns the user with userID.
func GetUser(ctx context.Context, db *gorm.DB, userID uuid.UUID) (User, error) {
	return database.RequireRow(ctx, gorm.G[User](db).Where("id = ?", userID))
}
