// Package cost holds the rates of properties, prices bookings from them, and keeps each group's
// ledger of charges and payments.
package cost

import (
	"cloud.google.com/go/civil"
	"github.com/google/uuid"
	"github.com/shopspring/decimal"
)

// The types of a LedgerEntry.
const (
	TypeCharge  = "charge"
	TypePayment = "payment"
)

// Rate is the price of a night at a property. Currency applies to Extras too.
type Rate struct {
	PropertyID uuid.UUID `gorm:"primaryKey"`
	Nightly    decimal.Decimal
	Currency   string

	// Extras is set only by a query that preloads it.
	Extras []Extra `gorm:"foreignKey:PropertyID;references:PropertyID"`
}

// Extra is something that a booking can add to its nights, such as cleaning.
type Extra struct {
	ID         uuid.UUID
	PropertyID uuid.UUID
	Name       string
	Price      decimal.Decimal
	Unit       string
}

// LedgerEntry is a charge to UserID or a payment by them. Amount is never negative.
type LedgerEntry struct {
	ID       uuid.UUID
	GroupID  uuid.UUID
	UserID   uuid.UUID
	Type     string
	Amount   decimal.Decimal
	Currency string
	Date     civil.Date
	Note     string
	// Version starts at 1 and increases with each correction. A booking's charge does not use it.
	Version int
	// BookingID is set on a booking's charge, whose Date is the check-in.
	BookingID *uuid.UUID
	// SortOrder orders the entries of one date by creation.
	SortOrder int64 `gorm:"->"`

	// These are set only by queryEntries, the last two only on a booking's charge.
	UserDisplayName string      `gorm:"->"`
	PropertyID      *uuid.UUID  `gorm:"->"`
	CheckOut        *civil.Date `gorm:"->"`
}

// PaymentInfo tells a group's members how to pay.
type PaymentInfo struct {
	GroupID      uuid.UUID `gorm:"primaryKey"`
	Instructions string
}
