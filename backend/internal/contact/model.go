// Package contact keeps a property's tradespeople and caretakers, with a record of their visits.
package contact

import (
	"cloud.google.com/go/civil"
	"github.com/google/uuid"
)

// Contact is a person or company that looks after a property.
type Contact struct {
	ID         uuid.UUID
	PropertyID uuid.UUID
	Name       string
	Trade      string
	// Phone is as it was typed, and PhoneURI dials it. Both are empty for a contact without a number.
	Phone    string
	PhoneURI string
	Notes    string

	// RecentVisits is set only by ListContacts.
	RecentVisits []Visit `gorm:"-"`
}

// Visit is a day on which a contact came, as recorded by the member UserID.
type Visit struct {
	ID        uuid.UUID
	ContactID uuid.UUID
	UserID    uuid.UUID
	Date      civil.Date
	Note      string
	// SortOrder increases with each new row.
	SortOrder int64 `gorm:"->"`

	// DisplayName is that of UserID. It is set only by queryVisits.
	DisplayName string `gorm:"->"`
}

// GetSortKey implements database.DatedRow.
func (v Visit) GetSortKey() (civil.Date, int64) {
	return v.Date, v.SortOrder
}
