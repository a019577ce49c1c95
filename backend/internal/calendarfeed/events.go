package calendarfeed

import (
	"context"
	"strings"
	"time"
	"unicode"

	"cloud.google.com/go/civil"
	"github.com/google/uuid"
	"github.com/samber/lo"
	"gorm.io/gorm"

	"kinstay/internal/booking"
	"kinstay/internal/group"
)

// bookingRow is smaller than booking.Booking, because a feed scans a group's whole history.
type bookingRow struct {
	ID              uuid.UUID
	CheckIn         civil.Date
	CheckOut        civil.Date
	Note            string
	Version         int
	UpdatedAt       time.Time
	UserDisplayName string
	PropertyName    string
}

// ListRecentEvents returns the events of groupID from a year ago on.
func (s *Service) ListRecentEvents(ctx context.Context, callerID, groupID uuid.UUID) ([]Event, error) {
	if _, err := group.RequireMembership(ctx, s.db, callerID, groupID); err != nil {
		return nil, err
	}
	return listEvents(s.queryBookings(ctx, groupID).Where("check_out >= ?", civil.DateOf(s.clock.Now()).AddYears(-1)))
}

func (s *Service) queryBookings(ctx context.Context, groupID uuid.UUID) *gorm.DB {
	return s.db.WithContext(ctx).
		Table("bookings").
		Select("bookings.id, check_in, check_out, note, version, updated_at, properties.name AS property_name, display_name AS user_display_name").
		Joins("JOIN properties ON properties.id = bookings.property_id").
		Joins("JOIN users ON users.id = bookings.user_id").
		Where("properties.group_id = ? AND status = ?", groupID, booking.StatusConfirmed).
		Order("check_in, sort_order")
}

func listEvents(query *gorm.DB) ([]Event, error) {
	var bookings []bookingRow
	if err := query.Find(&bookings).Error; err != nil {
		return nil, err
	}
	return lo.Map(bookings, toEvent), nil
}

func toEvent(source bookingRow, _ int) Event {
	return Event{
		BookingID:   source.ID,
		Title:       removeControlCharacters(source.UserDisplayName + " at " + source.PropertyName),
		Description: removeControlCharacters(source.Note),
		StartDate:   source.CheckIn,
		// The event covers the check-out day, because people are still there that morning.
		EndDate:   source.CheckOut.AddDays(1),
		Sequence:  source.Version - 1,
		UpdatedAt: source.UpdatedAt,
	}
}

// removeControlCharacters keeps newline and tab, the only ones that iCalendar text can hold.
func removeControlCharacters(value string) string {
	return strings.Map(func(character rune) rune {
		if unicode.IsControl(character) && character != '\n' && character != '\t' {
			return -1
		}
		return character
	}, value)
}
