package bookingnotification

import (
	"context"

	"cloud.google.com/go/civil"
	"github.com/google/uuid"
	"github.com/samber/lo"
	"gorm.io/gorm"

	"kinstay/internal/auth"
	"kinstay/internal/booking"
	"kinstay/internal/notification"
	"kinstay/internal/property"
)

// resolvedChange is a changePayload with the current rows that its messages need.
type resolvedChange struct {
	bookingID uuid.UUID
	actorName string
	date      civil.Date
	// previous is nil for a creation, and next for a cancellation.
	previous, next *revision
	// current is nil when the booking is now cancelled.
	current *booking.Booking
	// freedNights are the nights of previous, from today on, that nobody holds now.
	freedNights []booking.NightRange
}

// revision is a snapshot with its rows loaded.
type revision struct {
	owner       auth.User
	property    property.Property
	nights      booking.NightRange
	followerIDs []uuid.UUID
	// today is the current date at property.
	today civil.Date
}

// ResolveChange is the notification.Resolver of newBooking.
func (s *Service) ResolveChange(ctx context.Context, db *gorm.DB, payload changePayload) ([]notification.Message, error) {
	actor, err := auth.GetUser(ctx, db, payload.ActorID)
	if err != nil {
		return nil, err
	}
	change := resolvedChange{bookingID: payload.BookingID, actorName: actor.DisplayName, date: payload.Date}
	if change.current, err = findConfirmedBooking(ctx, db, payload.BookingID); err != nil {
		return nil, err
	}
	if change.previous, err = s.loadRevision(ctx, db, payload.Previous); err != nil {
		return nil, err
	}
	if change.next, err = s.loadRevision(ctx, db, payload.Next); err != nil {
		return nil, err
	}
	if isPropertyDeleted := payload.Next != nil && change.next == nil; isPropertyDeleted {
		return nil, nil
	}
	if change.freedNights, err = listFreedNights(ctx, db, change.previous, change.next); err != nil {
		return nil, err
	}
	// Owners come first, so that one who also follows the property receives the owner's message.
	return append(change.buildOwnerMessages(), change.buildFollowerMessages()...), nil
}

// loadRevision returns nil when source is nil or its property has been deleted.
func (s *Service) loadRevision(ctx context.Context, db *gorm.DB, source *snapshot) (*revision, error) {
	if source == nil {
		return nil, nil
	}
	target, err := findProperty(ctx, db, source.PropertyID)
	if err != nil || target == nil {
		return nil, err
	}
	owner, err := auth.GetUser(ctx, db, source.UserID)
	if err != nil {
		return nil, err
	}
	followerIDs, err := notification.ListFollowerIDs(ctx, db, target.ID)
	if err != nil {
		return nil, err
	}
	return &revision{
		owner:       owner,
		property:    *target,
		nights:      booking.NightRange{Start: source.CheckIn, End: source.CheckOut},
		followerIDs: followerIDs,
		today:       target.GetLocalDate(s.clock.Now()),
	}, nil
}

// listFreedNights returns the nights that the change from previous to next released, less those
// that have since passed or been booked.
func listFreedNights(ctx context.Context, db *gorm.DB, previous, next *revision) ([]booking.NightRange, error) {
	if previous == nil {
		return nil, nil
	}
	holders, err := booking.QueryOverlapping(db, previous.nights).Where("property_id = ?", previous.property.ID).Find(ctx)
	if err != nil {
		return nil, err
	}
	freed := subtractNights([]booking.NightRange{previous.nights}, booking.NightRange{End: previous.today})
	if next != nil && next.property.ID == previous.property.ID {
		freed = subtractNights(freed, next.nights)
	}
	for _, holder := range holders {
		freed = subtractNights(freed, holder.GetNights())
	}
	return freed, nil
}

func subtractNights(ranges []booking.NightRange, removed booking.NightRange) []booking.NightRange {
	var remaining []booking.NightRange
	for _, nights := range ranges {
		before := nights.Intersect(booking.NightRange{Start: nights.Start, End: removed.Start})
		after := nights.Intersect(booking.NightRange{Start: removed.End, End: nights.End})
		remaining = append(remaining, before, after)
	}
	return lo.Compact(remaining)
}
