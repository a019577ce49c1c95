package booking

import (
	"context"
	"fmt"

	"cloud.google.com/go/civil"
	"github.com/google/uuid"
	"gorm.io/gorm"

	"kinstay/internal/apperror"
	"kinstay/internal/database"
	"kinstay/internal/group"
)

const (
	maxQueryYears = 2

	ownerNameColumn = "(SELECT display_name FROM users WHERE users.id = bookings.user_id) AS user_display_name"
	// listColumns omits what a list response does not show, because scanning dominates a year query.
	listColumns = "id, property_id, user_id, check_in, check_out, guests, note, status, version, " + ownerNameColumn
)

// ListBookings returns the confirmed bookings that have a day, check-out included, from `from`
// through `to`.
func (s *Service) ListBookings(ctx context.Context, callerID, groupID uuid.UUID, from, to civil.Date) ([]Booking, error) {
	if _, err := group.RequireMembership(ctx, s.db, callerID, groupID); err != nil {
		return nil, err
	}
	if to.Before(from) || to.After(from.AddYears(maxQueryYears)) {
		return nil, apperror.InvalidField("to", fmt.Sprintf("Choose a period that runs forward and is at most %d years.", maxQueryYears))
	}
	return QueryOverlapping(s.db, NightRange{Start: from.AddDays(-1), End: to.AddDays(1)}).
		Select(listColumns).
		Where("property_id IN (SELECT id FROM properties WHERE group_id = ?)", groupID).
		Order("check_in, property_id").
		Find(ctx)
}

// GetBooking returns a confirmed or cancelled booking, with its Price only if callerID may read that.
func (s *Service) GetBooking(ctx context.Context, callerID, bookingID uuid.UUID) (Booking, error) {
	change, err := s.loadUnchanged(ctx, s.db, callerID, bookingID)
	if !canReadPrice(change.Actor, change.Previous) {
		change.Previous.Price = Price{}
	}
	return change.Previous, err
}

// QueryOverlapping selects the confirmed bookings that hold any of nights.
func QueryOverlapping(db *gorm.DB, nights NightRange) gorm.ChainInterface[Booking] {
	return gorm.G[Booking](db).
		Where("status = ? AND check_in < ? AND check_out > ?", StatusConfirmed, nights.End, nights.Start).
		// Implied by maxNightCount. It ends the scan of the (property_id, check_out, check_in) index early.
		Where("check_out < ?", nights.End.AddDays(maxNightCount))
}

func getBooking(ctx context.Context, db *gorm.DB, bookingID uuid.UUID) (Booking, error) {
	return database.RequireRow(ctx, gorm.G[Booking](db).Select("*, "+ownerNameColumn).Where("id = ?", bookingID))
}
