package cost

import (
	"cmp"
	"context"
	"fmt"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"kinstay/internal/apperror"
	"kinstay/internal/booking"
	"kinstay/internal/database"
)

// Pricer implements booking.Pricer.
type Pricer struct{}

// offeredExtra is an extra with the currency of its rate.
type offeredExtra struct {
	Extra
	Currency string
}

// PriceChange keeps the unit prices that a booking already has. A new booking, another property and
// a newly added extra take the current ones.
func (Pricer) PriceChange(ctx context.Context, db *gorm.DB, change booking.Change) (booking.Price, error) {
	price, err := getBasePrice(ctx, db, change)
	if err != nil {
		return booking.Price{}, err
	}
	if change.RequestedExtras != nil {
		offeredExtras, err := listOfferedExtras(ctx, db, change)
		if err != nil {
			return booking.Price{}, err
		}
		if price, err = replaceExtras(price, change.RequestedExtras, offeredExtras); err != nil {
			return booking.Price{}, err
		}
	}
	price.Estimate = price.CalculateEstimate(change.Next.GetNights().Count())
	return price, nil
}

// StoreCharge makes the ledger agree with change.Next in at most one statement. It publishes no
// event, because clients refetch the ledger on the booking's own.
func (Pricer) StoreCharge(ctx context.Context, tx *gorm.DB, change booking.Change) error {
	next := change.Next
	switch {
	case next.HasCharge():
		upsert := clause.OnConflict{Columns: []clause.Column{{Name: "booking_id"}}, UpdateAll: true}
		return gorm.G[LedgerEntry](tx, upsert).Create(ctx, &LedgerEntry{
			ID:        uuid.New(),
			GroupID:   change.Property.GroupID,
			UserID:    next.UserID,
			Type:      TypeCharge,
			Amount:    next.Price.Estimate,
			Currency:  next.Price.Currency,
			Date:      next.CheckIn,
			BookingID: &next.ID,
		})
	case change.Previous.HasCharge():
		_, err := gorm.G[LedgerEntry](tx).Where("booking_id = ?", next.ID).Delete(ctx)
		return err
	default:
		return nil
	}
}

func getBasePrice(ctx context.Context, db *gorm.DB, change booking.Change) (booking.Price, error) {
	if change.Previous.PropertyID == change.Next.PropertyID {
		return change.Previous.Price, nil
	}
	rate, err := database.FindRow(ctx, gorm.G[Rate](db).Where("property_id = ?", change.Next.PropertyID))
	if rate == nil {
		return booking.Price{}, err
	}
	return booking.Price{Currency: rate.Currency, Nightly: rate.Nightly}, nil
}

// listOfferedExtras returns the extras of the change's property, unless the change requests none.
func listOfferedExtras(ctx context.Context, db *gorm.DB, change booking.Change) ([]offeredExtra, error) {
	if len(change.RequestedExtras) == 0 {
		return nil, nil
	}
	return gorm.G[offeredExtra](db).
		Raw("SELECT id, name, price, unit, currency FROM extras JOIN rates USING (property_id) WHERE property_id = ?", change.Next.PropertyID).
		Find(ctx)
}

// replaceExtras returns price with the requested extras, taken from price itself where it has them.
func replaceExtras(price booking.Price, requests []booking.ExtraQuantity, offeredExtras []offeredExtra) (booking.Price, error) {
	heldExtras := price.Extras
	price.Extras = nil
	for _, request := range requests {
		isRequested := func(extra booking.PricedExtra) bool { return extra.ExtraID == request.ExtraID }
		if lo.ContainsBy(price.Extras, isRequested) {
			return price, apperror.InvalidField("extras", "List each extra once, with its quantity.")
		}
		extra, isHeld := lo.Find(heldExtras, isRequested)
		if !isHeld {
			offered, isOffered := lo.Find(offeredExtras, func(offered offeredExtra) bool { return offered.ID == request.ExtraID })
			if !isOffered {
				return price, apperror.RuleViolation("extra_unavailable", "extras", "One of these extras is no longer offered at this property.")
			}
			// A booking made before the rate existed takes its currency, and its nights stay free.
			price.Currency = cmp.Or(price.Currency, offered.Currency)
			if offered.Currency != price.Currency {
				message := fmt.Sprintf("%s is priced in %s, so it can’t be added to a stay booked in %s.", offered.Name, offered.Currency, price.Currency)
				return price, apperror.RuleViolation("currency_mismatch", "extras", message)
			}
			extra = booking.PricedExtra{Name: offered.Name, Price: offered.Price, Unit: offered.Unit}
		}
		extra.ExtraQuantity = request
		price.Extras = append(price.Extras, extra)
	}
	return price, nil
}
