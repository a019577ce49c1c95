package notification

import (
	"context"
	"encoding/json"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"kinstay/internal/database"
)

// retentionPeriod is how long a deduplication key stays taken.
const retentionPeriod = 30 * 24 * time.Hour

// Notification records that something happened. The Resolver of its Event decides who is told.
type Notification struct {
	Event Event `json:"event"`
	// DeduplicationKey identifies the occurrence within Event. Enqueue ignores a repeated key.
	DeduplicationKey string `json:"deduplication_key"`
	// ActorID is the user who caused it and is therefore never told, or uuid.Nil.
	ActorID uuid.UUID `json:"actor_id,omitzero"`
	// Payload is stored as JSON and passed to the Resolver.
	Payload any `json:"payload"`
}

// Enqueue adds notifications to the outbox in one statement. They are due when tx commits.
func Enqueue(ctx context.Context, tx *gorm.DB, notifications ...Notification) error {
	if len(notifications) == 0 {
		return nil
	}
	encoded, err := json.Marshal(notifications)
	if err != nil {
		return fmt.Errorf("encode notifications: %w", err)
	}
	// The zero time is due at once, even for an instance whose clock is behind this one's.
	return gorm.G[any](tx).Exec(ctx, `
		INSERT INTO notifications (event, deduplication_key, actor_id, payload, created_at, due_at)
		SELECT event, deduplication_key, actor_id, payload, ?, ?
		FROM jsonb_populate_recordset(NULL::notifications, ?)
		ON CONFLICT DO NOTHING`,
		tx.NowFunc(), time.Time{}, string(encoded),
	)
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
