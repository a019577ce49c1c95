package booking

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"kinstay/internal/apperror"
)

// RuleChecker applies the rules of a property's seasons to a creation or an edit.
type RuleChecker interface {
	CheckChange(ctx context.Context, db *gorm.DB, change Change) (RuleResult, error)
}

// RuleResult is what a RuleChecker found.
type RuleResult struct {
	// Violation is the first rule that refuses the change, or nil.
	Violation *apperror.Error
	// Seasons are those in which the booking has nights, earliest first.
	Seasons []SeasonUsage
}

// SeasonUsage is how many nights of a season the booking's owner would hold after a change.
type SeasonUsage struct {
	RuleID             uuid.UUID
	Name               string
	NightCount         int
	MaxNightsPerPerson *int
}
