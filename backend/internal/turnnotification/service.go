// Package turnnotification tells the members of a picking group that their booking window has opened.
package turnnotification

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/jonboulle/clockwork"
	"gorm.io/gorm"

	"kinstay/internal/api"
	"kinstay/internal/bookingrule"
	"kinstay/internal/database"
	"kinstay/internal/notification"
	"kinstay/internal/realtime"
)

// turnPayload identifies one announcement. Moving the window later clears NotifiedAt, which voids it.
type turnPayload struct {
	PickingGroupID uuid.UUID `json:"pickingGroupId"`
	NotifiedAt     time.Time `json:"notifiedAt"`
}

// Service enqueues and resolves turnOpen notifications.
type Service struct {
	db    *gorm.DB
	clock clockwork.Clock
}

// NewService returns a Service.
func NewService(db *gorm.DB, clock clockwork.Clock) *Service {
	return &Service{db: db, clock: clock}
}

// AnnounceOpenWindows sets NotifiedAt, enqueues turnOpen and publishes turn.open for each open window
// that has not been announced.
func (s *Service) AnnounceOpenWindows(ctx context.Context) error {
	now := s.db.NowFunc()
	return s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		pickingGroups, err := gorm.G[bookingrule.PickingGroup](tx, database.SkipLocked).
			Where("notified_at IS NULL AND window_start <= ? AND window_end > ?", now, now).
			Find(ctx)
		if err != nil {
			return err
		}
		for _, pickingGroup := range pickingGroups {
			if err := announceWindow(ctx, tx, pickingGroup, now); err != nil {
				return err
			}
		}
		return nil
	})
}

func announceWindow(ctx context.Context, tx *gorm.DB, pickingGroup bookingrule.PickingGroup, now time.Time) error {
	rule, err := getRule(ctx, tx, pickingGroup.RuleID)
	if err != nil {
		return err
	}
	if _, err := gorm.G[bookingrule.PickingGroup](tx).Where("id = ?", pickingGroup.ID).Update(ctx, "notified_at", now); err != nil {
		return err
	}
	err = notification.Enqueue(ctx, tx, notification.Notification{
		Event:            notification.EventTurnOpen,
		DeduplicationKey: fmt.Sprintf("%s/%d", pickingGroup.ID, now.UnixMicro()),
		Payload:          turnPayload{PickingGroupID: pickingGroup.ID, NotifiedAt: now},
	})
	if err != nil {
		return err
	}
	return realtime.Publish(ctx, tx, api.RealtimeEvent{Type: api.RealtimeEventTypeTurnOpen, GroupID: rule.Property.GroupID, RuleID: &rule.ID})
}

func getRule(ctx context.Context, db *gorm.DB, ruleID uuid.UUID) (bookingrule.BookingRule, error) {
	return gorm.G[bookingrule.BookingRule](db).Preload("Property", nil).Where("id = ?", ruleID).Take(ctx)
}
