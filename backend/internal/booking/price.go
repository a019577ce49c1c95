package booking

import (
	"context"

	"github.com/google/uuid"
	"github.com/shopspring/decimal"
	"gorm.io/gorm"

	"kinstay/internal/group"
)

// Pricer prices bookings and keeps their charges in the ledger.
type Pricer interface {
	// PriceChange returns the price of change.Next.
	PriceChange(ctx context.Context, db *gorm.DB, change Change) (Price, error)
	// StoreCharge creates, updates or deletes the charge of change.Next, which tx has just written.
	StoreCharge(ctx context.Context, tx *gorm.DB, change Change) error
}

// The units of a PricedExtra.
const (
	UnitPerStay  = "perStay"
	UnitPerNight = "perNight"
)

// ExtraQuantity is a request for Qty of one extra.
type ExtraQuantity struct {
	ExtraID uuid.UUID `json:"extraId"`
	Qty     int       `json:"qty"`
}

// PricedExtra is a copy of an extra, made when it was added to a booking.
type PricedExtra struct {
	ExtraQuantity
	Name  string          `json:"name"`
	Price decimal.Decimal `json:"price"`
	Unit  string          `json:"unit"`
}

// Price holds a booking's unit prices and their total. It is zero for a booking without a price.
type Price struct {
	Currency string
	Nightly  decimal.Decimal
	Extras   []PricedExtra `gorm:"serializer:json"`
	Estimate decimal.Decimal
}

// CalculateAmount returns the cost of the extra for a booking of nightCount nights.
func (e PricedExtra) CalculateAmount(nightCount int) decimal.Decimal {
	if e.Unit == UnitPerNight {
		return multiplyPrice(e.Price, e.Qty*nightCount)
	}
	return multiplyPrice(e.Price, e.Qty)
}

// CalculateEstimate returns the cost of nightCount nights and the extras.
func (p Price) CalculateEstimate(nightCount int) decimal.Decimal {
	estimate := multiplyPrice(p.Nightly, nightCount)
	for _, extra := range p.Extras {
		estimate = estimate.Add(extra.CalculateAmount(nightCount))
	}
	return estimate
}

// IsZero reports whether there is no price, which differs from a price of 0.
func (p Price) IsZero() bool {
	return p.Currency == ""
}

// HasCharge reports whether the ledger holds a charge for the booking.
func (b Booking) HasCharge() bool {
	return b.Status == StatusConfirmed && !b.Price.IsZero()
}

// canReadPrice admits those who can read the owner's ledger, and admins, who can edit the booking.
func canReadPrice(reader group.Membership, booking Booking) bool {
	return reader.UserID == booking.UserID || reader.HasRole(group.RoleFinancialAdmin) || reader.HasRole(group.RoleAdmin)
}

func multiplyPrice(price decimal.Decimal, count int) decimal.Decimal {
	return price.Mul(decimal.NewFromInt(int64(count)))
}
