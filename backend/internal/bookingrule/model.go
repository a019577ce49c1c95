// Package bookingrule shares out a property's busy seasons: picking groups book in turn, each in its
// own window, and a cap limits every member's nights.
package bookingrule

import (
	"time"

	"cloud.google.com/go/civil"
	"github.com/google/uuid"

	"kinstay/internal/booking"
	"kinstay/internal/database"
	"kinstay/internal/property"
)

// The statuses of a PickingGroup's window.
const (
	WindowUpcoming = "upcoming"
	WindowOpen     = "open"
	WindowClosed   = "closed"
)

// BookingRule is what users call a season.
type BookingRule struct {
	ID          uuid.UUID
	PropertyID  uuid.UUID
	Name        string
	SeasonStart civil.Date
	// SeasonEnd is the last night of the season.
	SeasonEnd          civil.Date
	MaxNightsPerPerson *int
	// OpenAllAt is nil only for a rule without picking groups that is always open.
	OpenAllAt *time.Time
	Version   int

	// Property and PickingGroups are set only by a query that loads them.
	Property      *property.Property
	PickingGroups []PickingGroup `gorm:"foreignKey:RuleID"`
}

// PickingGroup is what users call a turn. MemberIDs can include people who have since left the group.
type PickingGroup struct {
	ID     uuid.UUID
	RuleID uuid.UUID
	Name   string
	// Order starts at 1.
	Order       int                `gorm:"column:sort_order"`
	MemberIDs   database.UUIDArray `gorm:"type:uuid[]"`
	WindowStart time.Time
	WindowEnd   time.Time
	// NotifiedAt is when the members were told that the window opened. A later WindowStart clears it.
	NotifiedAt *time.Time
}

// GetNights returns the nights of the season.
func (r BookingRule) GetNights() booking.NightRange {
	return booking.NightRange{Start: r.SeasonStart, End: r.SeasonEnd.AddDays(1)}
}

// IsOpenToAll reports whether every member can book the season at now, without a window.
func (r BookingRule) IsOpenToAll(now time.Time) bool {
	return r.OpenAllAt == nil || !now.Before(*r.OpenAllAt)
}

// GetWindowStatus returns the status at now. A window includes its start and excludes its end.
func (g PickingGroup) GetWindowStatus(now time.Time) string {
	switch {
	case now.Before(g.WindowStart):
		return WindowUpcoming
	case now.Before(g.WindowEnd):
		return WindowOpen
	default:
		return WindowClosed
	}
}
