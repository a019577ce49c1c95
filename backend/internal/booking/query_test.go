package booking_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"kinstay/internal/api"
	"kinstay/internal/testutil"
)

func TestListIncludesABookingFromCheckInThroughCheckOut(t *testing.T) {
	t.Parallel()
	group := testutil.StartGroup(t)
	group.CreateBooking(group.Member, "2027-12-28", "2028-01-03")
	cases := []struct {
		from, to      string
		expectedCount int
	}{
		{"2027-12-01", "2027-12-31", 1},
		{"2028-01-01", "2028-01-31", 1},
		{"2027-01-01", "2027-12-31", 1},
		{"2028-01-01", "2028-12-31", 1},
		{"2027-12-01", "2027-12-27", 0},
		{"2027-12-01", "2027-12-28", 1},
		{"2028-01-03", "2028-01-31", 1},
		{"2028-01-04", "2028-01-31", 0},
	}

	for _, testCase := range cases {
		assert.Len(t, group.ListBookings(testCase.from, testCase.to), testCase.expectedCount, "%s to %s", testCase.from, testCase.to)
	}
}

func TestLongestBookingIsListedOnItsCheckInDay(t *testing.T) {
	t.Parallel()
	group := testutil.StartGroup(t)

	expected := group.CreateBooking(group.Member, "2027-07-03", "2028-07-03")

	assert.Equal(t, []api.Booking{expected}, group.ListBookings("2027-07-03", "2027-07-03"))
}

func TestListHoldsOnlyTheGroupsBookingsByCheckIn(t *testing.T) {
	t.Parallel()
	group := testutil.StartGroup(t)
	otherGroup := group.Server.CreateOtherGroup()
	otherGroup.CreateBooking(otherGroup.Member, "2027-07-03", "2027-07-07")
	later := group.CreateBooking(group.Member, "2027-07-20", "2027-07-22")
	earlier := group.CreateBooking(group.Admin, "2027-07-03", "2027-07-07")

	assert.Equal(t, []api.Booking{earlier, later}, group.ListBookings("2027-07-01", "2027-07-31"))
}

func TestListSpansAtMostTwoYears(t *testing.T) {
	t.Parallel()
	group := testutil.StartGroup(t)
	group.Member.Get(group.BuildPath("bookings?from=2027-01-01&to=2029-01-01")).RequireStatus(http.StatusOK)

	actual := group.Member.Get(group.BuildPath("bookings?from=2027-01-01&to=2029-01-02")).RequireFieldError("to")

	assert.Contains(t, actual.Message, "at most 2 years")
}

func TestListRefusesAReversedRange(t *testing.T) {
	t.Parallel()
	group := testutil.StartGroup(t)

	group.Member.Get(group.BuildPath("bookings?from=2027-07-02&to=2027-07-01")).RequireFieldError("to")
}
