package booking

import (
	"context"

	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"kinstay/internal/api"
	"kinstay/internal/realtime"
)

// Notifier records the notification of a stored change, in the change's transaction.
type Notifier interface {
	NotifyChange(ctx context.Context, tx *gorm.DB, change Change) error
}

// applyChange checks change and returns the stored booking. tx holds the lock on its property.
func (s *Service) applyChange(ctx context.Context, tx *gorm.DB, change Change) (Booking, error) {
	quote, err := s.quoteChange(ctx, tx, change)
	if err != nil {
		return Booking{}, err
	}
	if quote.Violation != nil {
		return Booking{}, quote.Violation
	}
	change.Next.Price = quote.Price
	return s.storeChange(ctx, tx, change)
}

// storeChange is the only code that writes a booking, together with all that must commit with it.
func (s *Service) storeChange(ctx context.Context, tx *gorm.DB, change Change) (Booking, error) {
	change.Next.Version = change.Previous.Version + 1
	if err := writeRow(ctx, tx, &change); err != nil {
		return Booking{}, err
	}
	if err := s.pricer.StoreCharge(ctx, tx, change); err != nil {
		return Booking{}, err
	}
	if err := s.notifier.NotifyChange(ctx, tx, change); err != nil {
		return Booking{}, err
	}
	event := api.RealtimeEvent{Type: getEventType(change), GroupID: change.Property.GroupID, BookingID: &change.Next.ID}
	return change.Next, realtime.Publish(ctx, tx, event)
}

// writeRow stores change.Next and reads its UserDisplayName in the same statement.
func writeRow(ctx context.Context, tx *gorm.DB, change *Change) error {
	statement := tx.WithContext(ctx).Clauses(clause.Returning{Columns: []clause.Column{{Name: ownerNameColumn, Raw: true}}})
	if change.IsCreation() {
		return statement.Create(&change.Next).Error
	}
	// Select makes GORM write a cleared note, which it would skip as a zero value.
	return statement.Select("*").Updates(&change.Next).Error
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
