package notification

import (
	"context"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"
)

// ListPreferences returns the stored or default preference of userID for every event.
func (s *Service) ListPreferences(ctx context.Context, userID uuid.UUID) ([]Preference, error) {
	stored, err := gorm.G[Preference](s.db).Where("user_id = ?", userID).Find(ctx)
	if err != nil {
		return nil, err
	}
	storedByEvent := lo.KeyBy(stored, func(preference Preference) Event { return preference.Event })
	return lo.Map(events, func(event Event, _ int) Preference {
		return lo.ValueOr(storedByEvent, event, getDefaultPreference(event))
	}), nil
}

// SetPreference stores preference, replacing the user's earlier one for its event.
func (s *Service) SetPreference(ctx context.Context, preference Preference) error {
	return gorm.G[Preference](s.db, clause.OnConflict{UpdateAll: true}).Create(ctx, &preference)
}

func getDefaultPreference(event Event) Preference {
	return Preference{Event: event, Email: event != EventBoardPost, Push: true}
}
