package booking

import (
	"fmt"
	"time"

	"cloud.google.com/go/civil"

	"kinstay/internal/apperror"
	"kinstay/internal/group"
	"kinstay/internal/property"
)

const (
	maxNightCount = 366
	maxYearsAhead = 5
)

// Change is one creation, edit or cancellation of a booking.
type Change struct {
	// Actor is the membership of the user who makes the change.
	Actor group.Membership
	// Property is the property of Next.
	Property property.Property
	// Previous is the zero Booking, which holds no nights, for a creation.
	Previous Booking
	Next     Booking
	// RequestedExtras replaces the extras of Previous, unless it is nil.
	RequestedExtras []ExtraQuantity
	Now             time.Time
}

// IsCreation reports whether the change creates the booking.
func (c Change) IsCreation() bool {
	return c.Previous.Version == 0
}

// GetHeldNights returns the nights that Next's owner already held at Next's property through this
// booking. A change of owner or property carries none over.
func (c Change) GetHeldNights() NightRange {
	if c.Previous.PropertyID != c.Next.PropertyID || c.Previous.UserID != c.Next.UserID {
		return NightRange{}
	}
	return c.Previous.GetNights()
}

// validate applies the rules that need nothing from the database.
func (c Change) validate() error {
	if err := c.checkOwnership(); err != nil {
		return err
	}
	today := c.Property.GetLocalDate(c.Now)
	if err := checkDates(c.Next.CheckIn, c.Next.CheckOut, today); err != nil {
		return err
	}
	if c.Property.Archived && !c.GetHeldNights().Contains(c.Next.GetNights()) {
		return apperror.RuleViolation("property_archived", "propertyId", c.Property.Name+" is archived and takes no new stays.")
	}
	return c.checkPastNights(today)
}

func (c Change) checkOwnership() error {
	switch {
	case c.Actor.HasRole(group.RoleAdmin):
		return nil
	case !c.IsCreation() && c.Previous.UserID != c.Actor.UserID:
		return apperror.Forbidden("Only an admin can change someone else’s stay.")
	case c.Next.UserID != c.Actor.UserID:
		return apperror.Forbidden("Only an admin can book for someone else.")
	default:
		return nil
	}
}

// checkPastNights lets only an admin add or remove nights before today, or edit an ended booking.
func (c Change) checkPastNights(today civil.Date) error {
	if c.Actor.HasRole(group.RoleAdmin) {
		return nil
	}
	past := NightRange{End: today}
	previousPastNights := c.Previous.GetNights().Intersect(past)
	keptNights := c.GetHeldNights().Intersect(c.Next.GetNights())
	switch {
	case !c.IsCreation() && c.Previous.CheckOut.Before(today):
		return apperror.RuleViolation("past_nights", "", "This stay has ended, so only an admin can change it.")
	case !keptNights.Contains(previousPastNights):
		return apperror.RuleViolation("past_nights", "checkIn", "This stay has begun. You can change its check-out to today or later; only an admin can remove past nights.")
	case !keptNights.Contains(c.Next.GetNights().Intersect(past)):
		return apperror.RuleViolation("past_nights", "checkIn", "Only an admin can book nights before today.")
	default:
		return nil
	}
}

func checkDates(checkIn, checkOut, today civil.Date) error {
	switch {
	case !checkOut.After(checkIn):
		return apperror.InvalidField("checkOut", "Check-out must be after check-in.")
	case checkOut.DaysSince(checkIn) > maxNightCount:
		return apperror.InvalidField("checkOut", fmt.Sprintf("A stay can be at most %d nights.", maxNightCount))
	case checkIn.After(today.AddYears(maxYearsAhead)):
		return apperror.InvalidField("checkIn", fmt.Sprintf("You can book up to %d years ahead.", maxYearsAhead))
	default:
		return nil
	}
}
