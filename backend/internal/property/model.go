// Package property manages the properties of a group.
package property

import (
	"time"

	"cloud.google.com/go/civil"
	"github.com/google/uuid"
)

// Property is a house or cabin that a group shares.
type Property struct {
	ID        uuid.UUID
	GroupID   uuid.UUID
	Name      string
	Color     string
	Timezone  Timezone `gorm:"type:text"`
	Latitude  *float64
	Longitude *float64
	Archived  bool

	// HasBookings is set only by queryDetails.
	HasBookings bool `gorm:"->"`
}

// GetLocalDate returns the date on the property's calendar at instant.
func (p Property) GetLocalDate(instant time.Time) civil.Date {
	return civil.DateOf(instant.In(p.Timezone.Location))
}
