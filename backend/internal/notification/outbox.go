package notification

import (
	"context"
	"encoding/json"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"kinstay/internal/database"
)

const (
	// insertBatchSize keeps an INSERT under PostgreSQL's limit of 65,535 parameters.
	insertBatchSize = 1000
	// retentionPeriod is how long a deduplication key stays taken.
	retentionPeriod = 30 * 24 * time.Hour
)

// Notification records that something happened. The Resolver of its Event decides who is told.
type Notification struct {
	Event Event
	// DeduplicationKey identifies the occurrence within Event. Enqueue ignores a repeated key.
	DeduplicationKey string
	// ActorID is the user who caused it and is therefore never told, or uuid.Nil.
	ActorID uuid.UUID
	// Payload is stored as JSON and passed to the Resolver.
	Payload any
}

// Enqueue adds notifications to the outbox in one statement. They are due when tx commits.
func Enqueue(ctx context.Context, tx *gorm.DB, notifications ...Notification) error {
	rows := make([]outboxRow, len(notifications))
	for index, notification := range notifications {
		payload, err := json.Marshal(notification.Payload)
		if err != nil {
			return fmt.Errorf("encode %s payload: %w", notification.Event, err)
		}
		rows[index] = outboxRow{
			Event:            notification.Event,
			DeduplicationKey: notification.DeduplicationKey,
			ActorID:          lo.EmptyableToPtr(notification.ActorID),
			Payload:          payload,
			// The zero time is due at once, even for an instance whose clock is behind this one's.
			DueAt: &time.Time{},
		}
	}
	return gorm.G[outboxRow](tx, clause.OnConflict{DoNothing: true}).CreateInBatches(ctx, &rows, insertBatchSize)
}

// DeleteExpiredRows deletes the fully delivered notifications that are older than retentionPeriod.
func (s *Service) DeleteExpiredRows(ctx context.Context) error {
	_, err := gorm.G[outboxRow](s.db).
		Where("due_at IS NULL AND created_at < ?", s.clock.Now().Add(-retentionPeriod)).
		Where("NOT EXISTS (SELECT FROM notification_deliveries WHERE notification_id = notifications.id)").
		Delete(ctx)
	return err
}

// drainQueue calls processNext, each time in a new transaction, until it reports an empty queue.
func (s *Service) drainQueue(ctx context.Context, processNext func(ctx context.Context, tx *gorm.DB) (isEmpty bool, err error)) error {
	// A shutdown waits for the transaction in progress, because a rollback would repeat its sends.
	transactionCtx := context.WithoutCancel(ctx)
	for ctx.Err() == nil {
		isEmpty, err := database.RunTransaction(transactionCtx, s.db, func(tx *gorm.DB) (bool, error) {
			return processNext(transactionCtx, tx)
		})
		if isEmpty || err != nil {
			return err
		}
	}
	return ctx.Err()
}
