package notification

import (
	"context"
	"slices"
	"sync"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"gorm.io/gorm"

	"kinstay/internal/database"
)

const (
	// deliveryBatchSize bounds the concurrent sends of a channel, and the sends that a crash repeats.
	deliveryBatchSize = 8

	firstRetryDelay = 30 * time.Second
	maxRetryDelay   = time.Hour
	// maxFailureCount abandons a delivery after about two days of retries.
	maxFailureCount = 54
)

// attempt is one try of a delivery. It has no recipient when the message no longer applies.
type attempt struct {
	delivery  delivery
	recipient *recipient
	err       error
}

type sendFunc func(ctx context.Context, to recipient) error

// DeliverEmails sends every due email.
func (s *Service) DeliverEmails(ctx context.Context) error {
	return s.deliverChannel(ctx, channelEmail, s.sendEmail)
}

// DeliverPushes sends every due push.
func (s *Service) DeliverPushes(ctx context.Context) error {
	return s.deliverChannel(ctx, channelPush, s.sendPush)
}

func (s *Service) deliverChannel(ctx context.Context, channel channel, send sendFunc) error {
	return s.drainQueue(ctx, func(ctx context.Context, tx *gorm.DB) (isEmpty bool, err error) {
		deliveries, err := gorm.G[delivery](tx, database.SkipLocked).
			Where("channel = ? AND due_at <= ?", channel, s.clock.Now()).
			Order("due_at, id").
			Limit(deliveryBatchSize).
			Find(ctx)
		if err != nil || len(deliveries) == 0 {
			return true, err
		}
		attempts, err := s.prepareAttempts(ctx, tx, deliveries)
		if err != nil {
			return false, err
		}
		runAttempts(ctx, attempts, send)
		return false, s.recordAttempts(ctx, tx, attempts)
	})
}

// prepareAttempts resolves the recipients again, because the subject, a membership or a preference
// may have changed since dispatch.
func (s *Service) prepareAttempts(ctx context.Context, tx *gorm.DB, deliveries []delivery) ([]*attempt, error) {
	deliveriesByRowID := lo.GroupBy(deliveries, func(pending delivery) int64 { return pending.NotificationID })
	rows, err := gorm.G[outboxRow](tx).Where("id IN ?", lo.Keys(deliveriesByRowID)).Order("id").Find(ctx)
	if err != nil {
		return nil, err
	}
	var attempts []*attempt
	for _, row := range rows {
		recipients, resolveErr := s.resolveRecipients(ctx, tx, row)
		for _, pending := range deliveriesByRowID[row.ID] {
			next := &attempt{delivery: pending, err: resolveErr}
			if to := recipients[pending.UserID]; slices.Contains(to.Channels, pending.Channel) {
				next.recipient = &to
			}
			attempts = append(attempts, next)
		}
	}
	return attempts, nil
}

// runAttempts sends to different users concurrently, and to each user in order.
func runAttempts(ctx context.Context, attempts []*attempt, send sendFunc) {
	var sends sync.WaitGroup
	for _, userAttempts := range lo.GroupBy(attempts, func(current *attempt) uuid.UUID { return current.delivery.UserID }) {
		sends.Go(func() {
			for _, current := range userAttempts {
				if current.recipient != nil {
					current.err = send(ctx, *current.recipient)
				}
			}
		})
	}
	sends.Wait()
}

// recordAttempts reschedules the deliveries that can be retried and deletes the others.
func (s *Service) recordAttempts(ctx context.Context, tx *gorm.DB, attempts []*attempt) error {
	var finishedIDs []int64
	for _, current := range attempts {
		failureCount := current.delivery.FailureCount + 1
		willRetry := current.err != nil && failureCount < maxFailureCount
		if current.err != nil {
			s.options.Logger.Warn("notification delivery failed", "channel", current.delivery.Channel, "userId", current.delivery.UserID,
				"failureCount", failureCount, "willRetry", willRetry, "error", current.err)
		}
		if !willRetry {
			finishedIDs = append(finishedIDs, current.delivery.ID)
			continue
		}
		retry := delivery{FailureCount: failureCount, DueAt: s.clock.Now().Add(getRetryDelay(failureCount))}
		if _, err := gorm.G[delivery](tx).Where("id = ?", current.delivery.ID).Updates(ctx, retry); err != nil {
			return err
		}
	}
	_, err := gorm.G[delivery](tx).Where("id IN ?", finishedIDs).Delete(ctx)
	return err
}

// getRetryDelay doubles firstRetryDelay for each failure after the first, up to maxRetryDelay.
func getRetryDelay(failureCount int) time.Duration {
	delay := firstRetryDelay
	for range failureCount - 1 {
		delay = min(2*delay, maxRetryDelay)
	}
	return delay
}
