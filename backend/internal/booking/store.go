package booking

import (
	"context"

	"gorm.io/gorm"

	"kinstay/internal/api"
	"kinstay/internal/realtime"
)

// Notifier records the notification of a stored change, in the change's transaction.
type Notifier interface {
	NotifyChange(ctx context.Context, tx *gorm.DB, change Change) error
}

// applyChange checks change and stores it. tx holds the lock on its property.
func (s *Service) applyChange(ctx context.Context, tx *gorm.DB, change Change) error {
	quote, err := s.quoteChange(ctx, tx, change)
	if err != nil {
		return err
	}
	if quote.Violation != nil {
		return quote.Violation
	}
	change.Next.Price = quote.Price
	return s.storeChange(ctx, tx, change)
}

// storeChange is the only code that writes a booking, together with all that must commit with it.
func (s *Service) storeChange(ctx context.Context, tx *gorm.DB, change Change) error {
	change.Next.Version = change.Previous.Version + 1
	if err := writeRow(ctx, tx, change); err != nil {
		return err
	}
	if err := s.pricer.StoreCharge(ctx, tx, change); err != nil {
		return err
	}
	if err := s.notifier.NotifyChange(ctx, tx, change); err != nil {
		return err
	}
	event := api.RealtimeEvent{Type: getEventType(change), GroupID: change.Property.GroupID, BookingID: &change.Next.ID}
	return realtime.Publish(ctx, tx, event)
}

func writeRow(ctx context.Context, tx *gorm.DB, change Change) error {
	if change.IsCreation() {
		return gorm.G[Booking](tx).Create(ctx, &change.Next)
	}
	// Select makes GORM write a cleared note, which it would skip as a zero value.
	_, err := gorm.G[Booking](tx).Select("*").Where("id = ?", change.Next.ID).Updates(ctx, change.Next)
	return err
}

func getEventType(change Change) api.RealtimeEventType {
	switch {
	case change.IsCreation():
		return api.RealtimeEventTypeBookingCreated
	case change.Next.Status == StatusCancelled:
		return api.RealtimeEventTypeBookingCancelled
	default:
		return api.RealtimeEventTypeBookingUpdated
	}
}
