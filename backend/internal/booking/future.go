package booking

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"kinstay/internal/group"
	"kinstay/internal/property"
)

// CountFutureBookings returns how many bookings CancelFutureBookings would cancel.
func (s *Service) CountFutureBookings(ctx context.Context, db *gorm.DB, actor group.Membership, ownerID uuid.UUID) (int, error) {
	cancellations, err := s.prepareFutureCancellations(ctx, db, actor, ownerID)
	return len(cancellations), err
}

// CancelFutureBookings cancels the bookings of ownerID in actor's group that start today or later,
// and returns their count. The caller has authorized it and holds property.LockGroupProperties.
func (s *Service) CancelFutureBookings(ctx context.Context, tx *gorm.DB, actor group.Membership, ownerID uuid.UUID) (int, error) {
	cancellations, err := s.prepareFutureCancellations(ctx, tx, actor, ownerID)
	if err != nil {
		return 0, err
	}
	for _, cancellation := range cancellations {
		if _, err := s.storeChange(ctx, tx, cancellation); err != nil {
			return 0, err
		}
	}
	return len(cancellations), nil
}

func (s *Service) prepareFutureCancellations(ctx context.Context, db *gorm.DB, actor group.Membership, ownerID uuid.UUID) ([]Change, error) {
	properties, err := gorm.G[property.Property](db).Where("group_id = ?", actor.GroupID).Find(ctx)
	if err != nil {
		return nil, err
	}
	now := s.clock.Now()
	var cancellations []Change
	for _, current := range properties {
		bookings, err := gorm.G[Booking](db).
			Where("property_id = ? AND user_id = ?", current.ID, ownerID).
			Where("status = ? AND check_in >= ?", StatusConfirmed, current.GetLocalDate(now)).
			Find(ctx)
		if err != nil {
			return nil, err
		}
		for _, previous := range bookings {
			next := previous
			next.Status = StatusCancelled
			cancellations = append(cancellations, Change{Actor: actor, Property: current, Previous: previous, Next: next, Now: now})
		}
	}
	return cancellations, nil
}
