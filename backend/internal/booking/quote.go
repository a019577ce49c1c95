package booking

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"kinstay/internal/apperror"
	"kinstay/internal/database"
	"kinstay/internal/group"
	"kinstay/internal/text"
)

// Quote is what a save would answer.
type Quote struct {
	// Violation is the rule that refuses the save, or nil.
	Violation *apperror.Error
	Seasons   []SeasonUsage
	Price     Price
}

// QuoteBooking checks input as a new booking, or as an edit of bookingID when that is not uuid.Nil.
func (s *Service) QuoteBooking(ctx context.Context, callerID, groupID, bookingID uuid.UUID, input Input) (Quote, error) {
	var change Change
	var err error
	if bookingID == uuid.Nil {
		change, err = s.prepareCreation(ctx, s.db, callerID, groupID, input)
	} else {
		change, err = s.prepareEdit(ctx, s.db, callerID, bookingID, input)
	}
	if err != nil {
		return Quote{}, err
	}
	if change.Property.GroupID != groupID {
		return Quote{}, apperror.NotFound()
	}
	return s.quoteChange(ctx, s.db, change)
}

// quoteChange runs every check on change. Quotes and saves share it, so they cannot disagree.
func (s *Service) quoteChange(ctx context.Context, db *gorm.DB, change Change) (Quote, error) {
	quote, err := s.checkAndPrice(ctx, db, change)
	if violation, ok := apperror.As(err); ok && violation.Kind == apperror.KindInvalid {
		return Quote{Violation: violation}, nil
	}
	return quote, err
}

func (s *Service) checkAndPrice(ctx context.Context, db *gorm.DB, change Change) (Quote, error) {
	if err := checkChange(ctx, db, change); err != nil || change.Next.Status == StatusCancelled {
		return Quote{}, err
	}
	ruleResult, err := s.rules.CheckChange(ctx, db, change)
	if err != nil {
		return Quote{}, err
	}
	price, err := s.pricer.PriceChange(ctx, db, change)
	return Quote{Violation: ruleResult.Violation, Seasons: ruleResult.Seasons, Price: price}, err
}

func checkChange(ctx context.Context, db *gorm.DB, change Change) error {
	if err := change.validate(); err != nil {
		return err
	}
	if change.Next.Status == StatusCancelled {
		return nil
	}
	// A former member's booking can still be corrected, but gains no nights.
	addsNights := !change.GetHeldNights().Contains(change.Next.GetNights())
	if addsNights && change.Next.UserID != change.Actor.UserID {
		if err := group.CheckMemberIDs(ctx, db, change.Property.GroupID, "userId", change.Next.UserID); err != nil {
			return err
		}
	}
	return checkOverlap(ctx, db, change.Next)
}

func checkOverlap(ctx context.Context, db *gorm.DB, booking Booking) error {
	other, err := database.FindRow(ctx, QueryOverlapping(db, booking.GetNights()).
		Select(listColumns).
		Where("property_id = ? AND id <> ?", booking.PropertyID, booking.ID).
		Order("check_out"))
	if other == nil {
		return err
	}
	message := fmt.Sprintf("These dates overlap %s’s stay, %s.", other.UserDisplayName, text.FormatDateRange(other.CheckIn, other.CheckOut))
	return apperror.RuleViolation("overlap", "checkIn", message)
}
