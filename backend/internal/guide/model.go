// Package guide keeps the written procedures of a property, and serves each one to guests as a page
// that needs no account.
package guide

import (
	"github.com/google/uuid"

	"kinstay/internal/api"
)

// Guide is a procedure such as check-in or storm preparation.
type Guide struct {
	ID         uuid.UUID
	PropertyID uuid.UUID
	Kind       api.GuideKind
	Title      string
	// PublicToken lets anyone read this guide, so only the property's admins are given it.
	PublicToken string
	Version     int

	// Steps is set only by queryGuides.
	Steps []Step
}

// Step is one instruction of a guide.
type Step struct {
	GuideID uuid.UUID `gorm:"primaryKey"`
	// ID comes from the client and is unique only within the guide.
	ID uuid.UUID `gorm:"primaryKey"`
	// Order starts at 1.
	Order    int `gorm:"column:sort_order"`
	Text     string
	PhotoKey *uuid.UUID
}

// TableName implements schema.Tabler.
func (Step) TableName() string { return "guide_steps" }
