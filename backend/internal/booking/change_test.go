package booking

import (
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"

	"kinstay/internal/apperror"
	"kinstay/internal/group"
	"kinstay/internal/property"
)

// newChange returns an owner's change on 5 July 2027. Empty previous nights make it a creation.
func newChange(previous, next NightRange) Change {
	change := Change{
		Property: property.Property{Timezone: property.Timezone{Location: time.UTC}},
		Next:     Booking{CheckIn: next.Start, CheckOut: next.End, Status: StatusConfirmed},
		Now:      time.Date(2027, time.July, 5, 12, 0, 0, 0, time.UTC),
	}
	if previous.Count() > 0 {
		change.Previous = Booking{CheckIn: previous.Start, CheckOut: previous.End, Status: StatusConfirmed, Version: 1}
	}
	return change
}

// getViolation returns the zero Error for a valid change.
func getViolation(change Change) apperror.Error {
	violation, _ := apperror.As(change.validate())
	return lo.FromPtr(violation)
}

func TestDateLimits(t *testing.T) {
	t.Parallel()
	cases := []struct{ name, checkIn, checkOut, expectedMessage string }{
		{"one night", "2027-08-01", "2027-08-02", ""},
		{"no nights", "2027-08-01", "2027-08-01", "Check-out must be after check-in."},
		{"reversed", "2027-08-02", "2027-08-01", "Check-out must be after check-in."},
		{"366 nights", "2027-08-01", "2028-08-01", ""},
		{"367 nights", "2027-08-01", "2028-08-02", "A stay can be at most 366 nights."},
		{"5 years ahead", "2032-07-05", "2032-07-08", ""},
		{"5 years and a day ahead", "2032-07-06", "2032-07-08", "You can book up to 5 years ahead."},
	}
	for _, testCase := range cases {
		change := newChange(NightRange{}, parseNights(testCase.checkIn, testCase.checkOut))
		assert.Equal(t, testCase.expectedMessage, getViolation(change).Message, testCase.name)
	}
}

func TestOnlyAnAdminChangesPastNights(t *testing.T) {
	t.Parallel()
	cases := []struct {
		name              string
		previous, next    NightRange
		expectedOwnerCode string
	}{
		{"create from today", NightRange{}, newJulyNights(5, 7), ""},
		{"create from yesterday", NightRange{}, newJulyNights(4, 7), "past_nights"},
		{"extend in progress", newJulyNights(3, 10), newJulyNights(3, 12), ""},
		{"extend on the check-out day", newJulyNights(3, 5), newJulyNights(3, 6), ""},
		{"shorten to today", newJulyNights(3, 10), newJulyNights(3, 5), ""},
		{"shorten to yesterday", newJulyNights(3, 10), newJulyNights(3, 4), "past_nights"},
		{"postpone on the check-in day", newJulyNights(5, 7), newJulyNights(12, 14), ""},
		{"postpone in progress", newJulyNights(3, 10), newJulyNights(4, 10), "past_nights"},
		{"move check-in before today", newJulyNights(6, 10), newJulyNights(4, 10), "past_nights"},
		{"edit an ended booking", newJulyNights(1, 4), newJulyNights(1, 4), "past_nights"},
	}
	for _, testCase := range cases {
		t.Run(testCase.name, func(t *testing.T) {
			change := newChange(testCase.previous, testCase.next)
			assert.Equal(t, testCase.expectedOwnerCode, getViolation(change).Code)

			change.Actor.Roles = []string{group.RoleAdmin}
			assert.NoError(t, change.validate())
		})
	}
}

func TestOwnerCannotMovePastNightsToAnotherProperty(t *testing.T) {
	t.Parallel()
	change := newChange(newJulyNights(3, 10), newJulyNights(3, 10))
	change.Next.PropertyID = uuid.New()

	assert.Equal(t, "past_nights", getViolation(change).Code)
}

func TestBookingAtAnArchivedPropertyGainsNoNights(t *testing.T) {
	t.Parallel()
	cases := map[NightRange]string{
		newJulyNights(10, 13): "",
		newJulyNights(10, 14): "",
		newJulyNights(10, 15): "property_archived",
	}
	for next, expectedCode := range cases {
		change := newChange(newJulyNights(10, 14), next)
		change.Property.Archived = true
		assert.Equal(t, expectedCode, getViolation(change).Code, "next %v", next)
	}
}
