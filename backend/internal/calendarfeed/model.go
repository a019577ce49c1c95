// Package calendarfeed publishes a group's bookings to calendar apps, at a secret address per member.
package calendarfeed

import (
	"time"

	"cloud.google.com/go/civil"
	"github.com/google/uuid"

	"kinstay/internal/group"
)

// CalendarFeed holds the secret with which a member's calendar app reads a group's bookings.
type CalendarFeed struct {
	GroupID uuid.UUID `gorm:"primaryKey"`
	UserID  uuid.UUID `gorm:"primaryKey"`
	Secret  string

	// Group is set only by a query that loads it.
	Group *group.Group
}

// Event is a booking as an all-day calendar event.
type Event struct {
	BookingID   uuid.UUID
	Title       string
	Description string
	StartDate   civil.Date
	// EndDate is exclusive.
	EndDate   civil.Date
	Sequence  int
	UpdatedAt time.Time
}
