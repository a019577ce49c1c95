package notification

import (
	"context"
	"time"

	"gorm.io/gorm"

	"kinstay/internal/database"
)

const (
	// insertBatchSize keeps an INSERT under PostgreSQL's limit of 65,535 parameters.
	insertBatchSize = 1000
	// resolveRetryDelay postpones a notification whose Resolver failed, so that later ones proceed.
	resolveRetryDelay = time.Minute
)

// DispatchNotifications creates the deliveries of every due notification.
func (s *Service) DispatchNotifications(ctx context.Context) error {
	return s.drainQueue(ctx, s.dispatchNext)
}

func (s *Service) dispatchNext(ctx context.Context, tx *gorm.DB) (isEmpty bool, err error) {
	now := s.clock.Now()
	row, err := database.FindRow(ctx, gorm.G[outboxRow](tx, database.SkipLocked).Where("due_at <= ?", now).Order("due_at, id"))
	if err != nil || row == nil {
		return true, err
	}
	recipients, err := s.resolveRecipients(ctx, tx, *row)
	if err != nil {
		s.options.Logger.Error("notification dispatch failed", "notificationId", row.ID, "error", err)
		return false, setDueAt(ctx, tx, row.ID, new(now.Add(resolveRetryDelay)))
	}

	var deliveries []delivery
	for userID, recipient := range recipients {
		for _, channel := range recipient.Channels {
			deliveries = append(deliveries, delivery{NotificationID: row.ID, UserID: userID, Channel: channel})
		}
	}
	if err := gorm.G[delivery](tx).CreateInBatches(ctx, &deliveries, insertBatchSize); err != nil {
		return false, err
	}
	return false, setDueAt(ctx, tx, row.ID, nil)
}

func setDueAt(ctx context.Context, tx *gorm.DB, notificationID int64, dueAt *time.Time) error {
	_, err := gorm.G[outboxRow](tx).Where("id = ?", notificationID).Update(ctx, "due_at", dueAt)
	return err
}
