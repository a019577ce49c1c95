package bookingrule

import (
	"cmp"
	"context"
	"fmt"
	"slices"

	"gorm.io/gorm"

	"kinstay/internal/apperror"
	"kinstay/internal/booking"
	"kinstay/internal/text"
)

// Checker implements booking.RuleChecker.
type Checker struct{}

// CheckChange applies the rule of every season in which the booking has nights. Rules bind the
// booking's owner, whoever makes the change.
func (Checker) CheckChange(ctx context.Context, db *gorm.DB, change booking.Change) (booking.RuleResult, error) {
	rules, err := queryOverlapping(db, change.Property.ID, change.Next.GetNights()).Preload("PickingGroups", sortPickingGroups).Find(ctx)
	if err != nil {
		return booking.RuleResult{}, err
	}
	var result booking.RuleResult
	for _, rule := range rules {
		rule.Property = &change.Property
		heldCount, err := countSeasonNights(ctx, db, rule, change.Next.UserID)
		if err != nil {
			return booking.RuleResult{}, err
		}
		result.Violation = cmp.Or(result.Violation, rule.checkWindow(change), rule.checkCap(change, heldCount))
		result.Seasons = append(result.Seasons, booking.SeasonUsage{
			RuleID:             rule.ID,
			Name:               rule.Name,
			NightCount:         heldCount + rule.countGainedNights(change),
			MaxNightsPerPerson: rule.MaxNightsPerPerson,
		})
	}
	return result, nil
}

// checkWindow refuses a change that adds a night of the season outside its owner's windows.
func (r BookingRule) checkWindow(change booking.Change) *apperror.Error {
	seasonNights := change.Next.GetNights().Intersect(r.GetNights())
	if r.IsOpenToAll(change.Now) || change.GetHeldNights().Contains(seasonNights) {
		return nil
	}
	// Windows start in picking order, so the first one that has not closed is open or opens next.
	index := slices.IndexFunc(r.PickingGroups, func(pickingGroup PickingGroup) bool {
		return slices.Contains(pickingGroup.MemberIDs, change.Next.UserID) && pickingGroup.GetWindowStatus(change.Now) != WindowClosed
	})
	switch {
	case index < 0:
		return newWindowViolation(change, r.formatTime(*r.OpenAllAt)+", when booking opens to everyone")
	case r.PickingGroups[index].GetWindowStatus(change.Now) == WindowUpcoming:
		return newWindowViolation(change, r.formatTime(r.PickingGroups[index].WindowStart))
	default:
		return nil
	}
}

func newWindowViolation(change booking.Change, opening string) *apperror.Error {
	owner := "Your"
	if change.Next.UserID != change.Actor.UserID {
		owner = "Their"
	}
	return apperror.RuleViolation("window_not_open", "checkIn", fmt.Sprintf("%s turn opens on %s.", owner, opening))
}

// checkCap refuses a change that raises its owner's total from heldCount to more than the cap.
func (r BookingRule) checkCap(change booking.Change, heldCount int) *apperror.Error {
	gainedCount := r.countGainedNights(change)
	if r.MaxNightsPerPerson == nil || gainedCount <= 0 || heldCount+gainedCount <= *r.MaxNightsPerPerson {
		return nil
	}
	owner := "You"
	if change.Next.UserID != change.Actor.UserID {
		owner = "They"
	}
	message := fmt.Sprintf("%s allows %s per person. %s have booked %d and have %d left.",
		r.Name, text.FormatCount(*r.MaxNightsPerPerson, "night"), owner, heldCount, max(0, *r.MaxNightsPerPerson-heldCount))
	return apperror.RuleViolation("cap_exceeded", "checkOut", message)
}

// countGainedNights returns how much change raises its owner's total for the season. It is negative
// when the total falls.
func (r BookingRule) countGainedNights(change booking.Change) int {
	season := r.GetNights()
	return change.Next.GetNights().Intersect(season).Count() - change.GetHeldNights().Intersect(season).Count()
}
