package booking

import (
	"github.com/samber/lo"

	"kinstay/internal/api"
	"kinstay/internal/money"
)

// toExtraQuantities keeps an absent selection, which is nil, distinct from an empty one.
func toExtraQuantities(selection *api.ExtraSelection) []ExtraQuantity {
	if selection == nil {
		return nil
	}
	return lo.Map(*selection, func(extra api.ExtraQuantity, _ int) ExtraQuantity { return ExtraQuantity(extra) })
}

func toAPIEstimate(price Price, nightCount int) *api.Estimate {
	return &api.Estimate{
		Amount:       money.FormatAmount(price.Estimate, price.Currency),
		Currency:     price.Currency,
		NightCount:   nightCount,
		Nightly:      money.FormatAmount(price.Nightly, price.Currency),
		NightsAmount: money.FormatAmount(multiplyPrice(price.Nightly, nightCount), price.Currency),
		Extras: lo.Map(price.Extras, func(extra PricedExtra, _ int) api.EstimateExtra {
			return api.EstimateExtra{
				ExtraID: extra.ExtraID,
				Name:    extra.Name,
				Price:   money.FormatAmount(extra.Price, price.Currency),
				Unit:    api.ExtraUnit(extra.Unit),
				Qty:     extra.Qty,
				Amount:  money.FormatAmount(extra.CalculateAmount(nightCount), price.Currency),
			}
		}),
	}
}
