package notification

import (
	"context"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"
)

// RegisterDevice makes device the only one of its session. A token that another session registered
// moves to this one, so a phone receives only the pushes of the account that is signed in on it.
func (s *Service) RegisterDevice(ctx context.Context, device Device) error {
	return s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if _, err := gorm.G[Device](tx).Where("session_id = ? AND token <> ?", device.SessionID, device.Token).Delete(ctx); err != nil {
			return err
		}
		return gorm.G[Device](tx, clause.OnConflict{UpdateAll: true}).Create(ctx, &device)
	})
}

func listDevices(ctx context.Context, db *gorm.DB, userID uuid.UUID, now time.Time) ([]Device, error) {
	return gorm.G[Device](db).
		Where("session_id IN (SELECT id FROM sessions WHERE user_id = ? AND expires_at > ?)", userID, now).
		Order("token").
		Find(ctx)
}
