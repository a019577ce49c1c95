// Package account holds the changes to a user that span features: the profile, leaving or being
// removed from a group, and deleting the account.
package account

import (
	"context"

	"github.com/google/uuid"
	"github.com/jonboulle/clockwork"
	"gorm.io/gorm"

	"kinstay/internal/auth"
	"kinstay/internal/booking"
	"kinstay/internal/database"
	"kinstay/internal/group"
	"kinstay/internal/text"
)

// Service manages profiles, member removal and account deletion.
type Service struct {
	db       *gorm.DB
	clock    clockwork.Clock
	groups   *group.Service
	bookings *booking.Service
}

// NewService returns a Service.
func NewService(db *gorm.DB, clock clockwork.Clock, groups *group.Service, bookings *booking.Service) *Service {
	return &Service{db: db, clock: clock, groups: groups, bookings: bookings}
}

// GetProfile returns the user with userID.
func (s *Service) GetProfile(ctx context.Context, userID uuid.UUID) (auth.User, error) {
	return auth.GetUser(ctx, s.db, userID)
}

// SetDisplayName renames a user.
func (s *Service) SetDisplayName(ctx context.Context, userID uuid.UUID, displayName string) (auth.User, error) {
	return s.updateProfile(ctx, userID, func(_ *gorm.DB, user *auth.User) error {
		user.DisplayName = text.NormalizeLine(displayName)
		return nil
	})
}

// updateProfile stores what applyChange does to a user's name and avatar, and tells each of their groups.
func (s *Service) updateProfile(ctx context.Context, userID uuid.UUID, applyChange func(tx *gorm.DB, user *auth.User) error) (auth.User, error) {
	groupIDs, err := s.groups.ListGroupIDs(ctx, userID)
	if err != nil {
		return auth.User{}, err
	}
	return database.RunTransaction(ctx, s.db, func(tx *gorm.DB) (auth.User, error) {
		user, err := database.RequireRow(ctx, gorm.G[auth.User](tx, database.RowLock).Where("id = ? AND email IS NOT NULL", userID))
		if err != nil {
			return auth.User{}, err
		}
		if err := applyChange(tx, &user); err != nil {
			return auth.User{}, err
		}
		if _, err := gorm.G[auth.User](tx).Select("display_name", "avatar_key").Where("id = ?", userID).Updates(ctx, user); err != nil {
			return auth.User{}, err
		}
		for _, groupID := range groupIDs {
			if err := group.PublishMemberUpdate(ctx, tx, groupID); err != nil {
				return auth.User{}, err
			}
		}
		return user, nil
	})
}
