package invarianttest

import (
	"net/http"
	"slices"

	"github.com/samber/lo"
	"github.com/stretchr/testify/require"
	"pgregory.net/rapid"

	"kinstay/internal/api"
	"kinstay/internal/testutil"
)

// Check-ins fall in a few weeks around two adjacent seasons, so that most requests meet a rule.
var firstCheckIn = testutil.ParseDate("2027-05-27")

const (
	checkInDayCount = 35
	maxNightCount   = 7
)

// simulation is the state of one random sequence.
type simulation struct {
	group       *testutil.Group
	propertyIDs []api.ID
	rules       []api.BookingRule
	extras      []api.Extra
	// bookings are the confirmed bookings that the server listed after the last action.
	bookings []api.Booking
	// estimatesByBookingID holds the estimate of each booking's last save, nil when it had no price.
	estimatesByBookingID map[api.ID]*api.Estimate
	// countsByOutcome counts saves as "saved" or by their error code.
	countsByOutcome map[string]int
}

// newSimulation adds two empty properties to group, each with two seasons and random caps.
func newSimulation(t *rapid.T, group *testutil.Group, countsByOutcome map[string]int) *simulation {
	s := &simulation{group: group, estimatesByBookingID: map[api.ID]*api.Estimate{}, countsByOutcome: countsByOutcome}
	for range 2 {
		group.Property = group.CreateProperty("Cabin", "Europe/Oslo")
		s.propertyIDs = append(s.propertyIDs, group.Property.ID)
		s.createSeason(t, "2027-06-01", "2027-06-14")
		s.createSeason(t, "2027-06-15", "2027-06-28")
	}
	s.createExtras(t)
	return s
}

func (s *simulation) createSeason(t *rapid.T, seasonStart, seasonEnd string) {
	input := testutil.NewRuleInput()
	input.SeasonStart, input.SeasonEnd = testutil.ParseDate(seasonStart), testutil.ParseDate(seasonEnd)
	input.MaxNightsPerPerson = new(rapid.IntRange(2, 8).Draw(t, "maxNightsPerPerson"))
	s.rules = append(s.rules, s.group.CreateRule(input))
}

func (s *simulation) createBooking(t *rapid.T) {
	input := s.drawInput(t)
	quote := s.group.QuoteBooking(s.group.Admin, input)
	s.recordSave(t, quote, s.group.PostBooking(s.group.Admin, input))
}

func (s *simulation) editBooking(t *rapid.T) {
	booking, input := s.drawBooking(t), s.drawInput(t)
	quoteResponse := s.group.Admin.Post(s.group.BuildPath("booking-quotes"), api.BookingQuoteInput{BookingID: &booking.ID, BookingInput: input})
	s.recordSave(t, testutil.DecodeBody[api.BookingQuote](quoteResponse, http.StatusOK), s.group.Admin.PutBooking(booking, input))
}

func (s *simulation) cancelBooking(t *rapid.T) {
	require.Equal(t, http.StatusOK, s.group.Admin.Delete(testutil.BuildBookingPath(s.drawBooking(t))).Status)
}

// recordSave requires that a save ended as its quote said it would.
func (s *simulation) recordSave(t *rapid.T, quote api.BookingQuote, response *testutil.Response) {
	if quote.Violation == nil {
		require.Less(t, response.Status, http.StatusMultipleChoices, "response body: %s", response.Body)
		saved := testutil.DecodeBody[api.Booking](response, response.Status)
		require.Equal(t, quote.Estimate, saved.Estimate)
		s.estimatesByBookingID[saved.ID] = saved.Estimate
		s.countsByOutcome["saved"]++
		return
	}
	require.Equal(t, http.StatusUnprocessableEntity, response.Status, "quoted violation: %s", quote.Violation.Code)
	s.countsByOutcome[quote.Violation.Code]++
}

func (s *simulation) loadBookings() {
	s.bookings = lo.Filter(s.group.ListBookings("2027-05-01", "2027-07-31"), func(booking api.Booking, _ int) bool {
		return slices.Contains(s.propertyIDs, booking.PropertyID)
	})
	// The server breaks ties by ID, which differs from run to run.
	slices.SortStableFunc(s.bookings, func(a, b api.Booking) int {
		return slices.Index(s.propertyIDs, a.PropertyID) - slices.Index(s.propertyIDs, b.PropertyID)
	})
}

func (s *simulation) drawInput(t *rapid.T) api.BookingInput {
	checkIn := firstCheckIn.AddDays(rapid.IntRange(0, checkInDayCount).Draw(t, "checkInOffset"))
	propertyID := rapid.SampledFrom(s.propertyIDs).Draw(t, "propertyID")
	return api.BookingInput{
		PropertyID: propertyID,
		UserID:     new(rapid.SampledFrom([]api.ID{s.group.Admin.ID, s.group.Member.ID}).Draw(t, "userID")),
		CheckIn:    checkIn,
		CheckOut:   checkIn.AddDays(rapid.IntRange(1, maxNightCount).Draw(t, "nightCount")),
		Guests:     2,
		Extras:     s.drawExtras(t, propertyID),
	}
}

func (s *simulation) drawBooking(t *rapid.T) api.Booking {
	if len(s.bookings) == 0 {
		t.Skip("this action needs a booking")
	}
	return s.bookings[rapid.IntRange(0, len(s.bookings)-1).Draw(t, "bookingIndex")]
}
