// Package booking stores the stays on a group's calendar. Every write is one transaction that holds
// the property's row lock.
package booking

import (
	"time"

	"cloud.google.com/go/civil"
	"github.com/google/uuid"
)

// The statuses of a Booking.
const (
	StatusConfirmed = "confirmed"
	StatusCancelled = "cancelled"
)

// Booking is what users call a stay. UserID is its owner, who may differ from CreatorID.
type Booking struct {
	ID         uuid.UUID
	PropertyID uuid.UUID
	UserID     uuid.UUID
	CreatorID  uuid.UUID
	CheckIn    civil.Date
	CheckOut   civil.Date
	Guests     int
	Note       string
	Price      Price `gorm:"embedded"`
	Status     string
	Version    int
	CreatedAt  time.Time
	UpdatedAt  time.Time

	// UserDisplayName is the owner's name, read from the users table.
	UserDisplayName string `gorm:"->"`
}

// GetNights returns the nights that the booking holds: none once it is cancelled.
func (b Booking) GetNights() NightRange {
	if b.Status != StatusConfirmed {
		return NightRange{}
	}
	return NightRange{Start: b.CheckIn, End: b.CheckOut}
}
