package bookingrule

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"kinstay/internal/apperror"
	"kinstay/internal/database"
	"kinstay/internal/property"
)

// Service reads and writes rules. Every write holds the property's row lock, as a booking write does,
// so a booking is checked against the rule that is in force when it commits.
type Service struct {
	db *gorm.DB
}

// NewService returns a Service.
func NewService(db *gorm.DB) *Service {
	return &Service{db: db}
}

// CreateRule adds a rule to a property.
func (s *Service) CreateRule(ctx context.Context, callerID, propertyID uuid.UUID, input Input) (BookingRule, error) {
	return database.RunTransaction(ctx, s.db, func(tx *gorm.DB) (BookingRule, error) {
		target, err := property.RequireManager(ctx, tx, callerID, propertyID, database.RowLock)
		if err != nil {
			return BookingRule{}, err
		}
		return saveRule(ctx, tx, BookingRule{ID: uuid.New(), Property: &target}, input)
	})
}

// UpdateRule replaces a rule that is still at expectedVersion. It changes no booking.
func (s *Service) UpdateRule(ctx context.Context, callerID, ruleID uuid.UUID, expectedVersion int, input Input) (BookingRule, error) {
	return database.RunTransaction(ctx, s.db, func(tx *gorm.DB) (BookingRule, error) {
		previous, err := lockManagedRule(ctx, tx, callerID, ruleID)
		if err != nil {
			return BookingRule{}, err
		}
		if previous.Version != expectedVersion {
			return BookingRule{}, apperror.Conflict("Someone changed this season while you were editing it.")
		}
		return saveRule(ctx, tx, previous, input)
	})
}

// DeleteRule deletes a rule and its picking groups. It changes no booking.
func (s *Service) DeleteRule(ctx context.Context, callerID, ruleID uuid.UUID) error {
	return s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		rule, err := lockManagedRule(ctx, tx, callerID, ruleID)
		if err != nil {
			return err
		}
		if _, err := gorm.G[BookingRule](tx).Where("id = ?", ruleID).Delete(ctx); err != nil {
			return err
		}
		return publishUpdate(ctx, tx, rule)
	})
}

// lockManagedRule locks the rule's property, provided that callerID manages it, and returns the rule
// as it is once the lock is held.
func lockManagedRule(ctx context.Context, tx *gorm.DB, callerID, ruleID uuid.UUID) (BookingRule, error) {
	rule, err := database.RequireRow(ctx, gorm.G[BookingRule](tx).Where("id = ?", ruleID))
	if err != nil {
		return BookingRule{}, err
	}
	if _, err := property.RequireManager(ctx, tx, callerID, rule.PropertyID, database.RowLock); err != nil {
		return BookingRule{}, err
	}
	return getDetails(ctx, tx, ruleID)
}
