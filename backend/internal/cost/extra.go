package cost

import (
	"context"
	"fmt"
	"strings"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"kinstay/internal/apperror"
	"kinstay/internal/database"
	"kinstay/internal/money"
	"kinstay/internal/text"
)

const maxExtraCount = 20

// ExtraInput holds the editable details of an extra.
type ExtraInput struct {
	Name  string
	Price string
	Unit  string
}

// CreateExtra adds an extra to a property's rate, and returns it with the rate's currency.
func (s *Service) CreateExtra(ctx context.Context, callerID, propertyID uuid.UUID, input ExtraInput) (Extra, string, error) {
	return s.saveExtra(ctx, callerID, propertyID, uuid.New(), input)
}

// UpdateExtra replaces an extra's details, and returns it with the rate's currency.
func (s *Service) UpdateExtra(ctx context.Context, callerID, extraID uuid.UUID, input ExtraInput) (Extra, string, error) {
	stored, err := getExtra(ctx, s.db, extraID)
	if err != nil {
		return Extra{}, "", err
	}
	return s.saveExtra(ctx, callerID, stored.PropertyID, extraID, input)
}

// DeleteExtra stops offering an extra. The bookings that have it keep their copy.
func (s *Service) DeleteExtra(ctx context.Context, callerID, extraID uuid.UUID) error {
	stored, err := getExtra(ctx, s.db, extraID)
	if err != nil {
		return err
	}
	return s.changeRate(ctx, callerID, stored.PropertyID, func(tx *gorm.DB, _ *Rate) error {
		_, err := gorm.G[Extra](tx).Where("id = ?", extraID).Delete(ctx)
		return err
	})
}

func (s *Service) saveExtra(ctx context.Context, callerID, propertyID, extraID uuid.UUID, input ExtraInput) (extra Extra, currency string, err error) {
	err = s.changeRate(ctx, callerID, propertyID, func(tx *gorm.DB, rate *Rate) error {
		if rate == nil {
			return apperror.RuleViolation("no_rate", "", "Set a nightly rate before adding extras. It can be 0.")
		}
		currency = rate.Currency
		if extra, err = buildExtra(*rate, extraID, input); err != nil {
			return err
		}
		return gorm.G[Extra](tx, clause.OnConflict{UpdateAll: true}).Create(ctx, &extra)
	})
	return extra, currency, err
}

func buildExtra(rate Rate, extraID uuid.UUID, input ExtraInput) (Extra, error) {
	name := text.NormalizeLine(input.Name)
	others := lo.Reject(rate.Extras, func(other Extra, _ int) bool { return other.ID == extraID })
	if len(others) >= maxExtraCount {
		return Extra{}, apperror.RuleViolation("too_many_extras", "", fmt.Sprintf("A property can have at most %d extras.", maxExtraCount))
	}
	if lo.ContainsBy(others, func(other Extra) bool { return strings.EqualFold(other.Name, name) }) {
		return Extra{}, apperror.InvalidField("name", "There is already an extra with this name.")
	}
	price, err := money.ParseAmount("price", input.Price, rate.Currency)
	return Extra{ID: extraID, PropertyID: rate.PropertyID, Name: name, Price: price, Unit: input.Unit}, err
}

func getExtra(ctx context.Context, db *gorm.DB, extraID uuid.UUID) (Extra, error) {
	return database.RequireRow(ctx, gorm.G[Extra](db).Where("id = ?", extraID))
}
