// Package account holds the changes to a user that span features: the profile, and leaving or being
// removed from a group.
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

// Service manages profiles and member removal.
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

// SetDisplayName renames a user and tells each of their groups.
func (s *Service) SetDisplayName(ctx context.Context, userID uuid.UUID, displayName string) (auth.User, error) {
	groupIDs, err := s.groups.ListGroupIDs(ctx, userID)
	if err != nil {
		return auth.User{}, err
	}
	return database.RunTransaction(ctx, s.db, func(tx *gorm.DB) (auth.User, error) {
		if _, err := gorm.G[auth.User](tx).Where("id = ?", userID).Update(ctx, "display_name", text.NormalizeLine(displayName)); err != nil {
			return auth.User{}, err
		}
		for _, groupID := range groupIDs {
			if err := group.PublishMemberUpdate(ctx, tx, groupID); err != nil {
				return auth.User{}, err
			}
		}
		return auth.GetUser(ctx, tx, userID)
	})
}
