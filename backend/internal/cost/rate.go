package cost

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"kinstay/internal/apperror"
	"kinstay/internal/group"
	"kinstay/internal/money"
)

// ListRates returns the rates of a group's properties, each with its Extras.
func (s *Service) ListRates(ctx context.Context, callerID, groupID uuid.UUID) ([]Rate, error) {
	if _, err := group.RequireMembership(ctx, s.db, callerID, groupID); err != nil {
		return nil, err
	}
	return queryRatesWithExtras(s.db).
		Where("property_id IN (SELECT id FROM properties WHERE group_id = ?)", groupID).
		Order("(SELECT sort_order FROM properties WHERE id = property_id)").
		Find(ctx)
}

// SetRate sets the rate of a property's new bookings. Its extras keep their amounts in currency.
func (s *Service) SetRate(ctx context.Context, callerID, propertyID uuid.UUID, nightly, currency string) error {
	return s.changeRate(ctx, callerID, propertyID, func(tx *gorm.DB, current *Rate) error {
		amount, err := money.ParseAmount("nightly", nightly, currency)
		if err != nil {
			return err
		}
		for _, extra := range lo.FromPtr(current).Extras {
			if !money.FitsCurrency(extra.Price, currency) {
				return apperror.InvalidField("currency", fmt.Sprintf("The price of %s has too many decimals for %s. Change that price first.", extra.Name, currency))
			}
		}
		rate := Rate{PropertyID: propertyID, Nightly: amount, Currency: currency}
		return gorm.G[Rate](tx, clause.OnConflict{UpdateAll: true}).Create(ctx, &rate)
	})
}

// DeleteRate deletes a property's rate and extras, so that its new bookings have no price.
func (s *Service) DeleteRate(ctx context.Context, callerID, propertyID uuid.UUID) error {
	return s.changeRate(ctx, callerID, propertyID, func(tx *gorm.DB, _ *Rate) error {
		_, err := gorm.G[Rate](tx).Where("property_id = ?", propertyID).Delete(ctx)
		return err
	})
}

func queryRatesWithExtras(db *gorm.DB) gorm.ChainInterface[Rate] {
	return gorm.G[Rate](db).Preload("Extras", func(extras gorm.PreloadBuilder) error {
		extras.Order("sort_order")
		return nil
	})
}
