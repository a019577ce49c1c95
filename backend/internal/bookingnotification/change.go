// Package bookingnotification produces the notifications about bookings: newBooking for each change,
// and the dayBefore reminder.
package bookingnotification

import (
	"context"
	"fmt"

	"cloud.google.com/go/civil"
	"github.com/google/uuid"
	"gorm.io/gorm"

	"kinstay/internal/booking"
	"kinstay/internal/notification"
)

// changePayload is the part of a booking.Change that its notification needs.
type changePayload struct {
	BookingID uuid.UUID `json:"bookingId"`
	ActorID   uuid.UUID `json:"actorId"`
	// Date is the date of the change on the property's calendar.
	Date civil.Date `json:"date"`
	// Previous is nil for a creation.
	Previous *snapshot `json:"previous,omitempty"`
	// Next is nil for a cancellation.
	Next *snapshot `json:"next,omitempty"`
}

// snapshot is a confirmed booking before or after a change.
type snapshot struct {
	PropertyID uuid.UUID  `json:"propertyId"`
	UserID     uuid.UUID  `json:"userId"`
	CheckIn    civil.Date `json:"checkIn"`
	CheckOut   civil.Date `json:"checkOut"`
}

// NotifyChange implements booking.Notifier. It adds one row to the booking's transaction, whatever
// the size of the group.
func (s *Service) NotifyChange(ctx context.Context, tx *gorm.DB, change booking.Change) error {
	return notification.Enqueue(ctx, tx, notification.Notification{
		Event:            notification.EventNewBooking,
		DeduplicationKey: fmt.Sprintf("%s/%d", change.Next.ID, change.Next.Version),
		ActorID:          change.Actor.UserID,
		Payload: changePayload{
			BookingID: change.Next.ID,
			ActorID:   change.Actor.UserID,
			Date:      change.Property.GetLocalDate(change.Now),
			Previous:  takeSnapshot(change.Previous),
			Next:      takeSnapshot(change.Next),
		},
	})
}

func takeSnapshot(source booking.Booking) *snapshot {
	if source.Status != booking.StatusConfirmed {
		return nil
	}
	return &snapshot{PropertyID: source.PropertyID, UserID: source.UserID, CheckIn: source.CheckIn, CheckOut: source.CheckOut}
}
