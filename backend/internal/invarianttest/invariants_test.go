package invarianttest

import (
	"flag"
	"net/http"
	"testing"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"pgregory.net/rapid"

	"kinstay/internal/api"
	"kinstay/internal/testutil"
)

// TestMain sets defaults, which the command line overrides.
func TestMain(m *testing.M) {
	lo.Must0(flag.Set("rapid.seed", "2027"))
	lo.Must0(flag.Set("rapid.checks", "25"))
	m.Run()
}

func TestRandomChangesKeepEveryInvariant(t *testing.T) {
	group := testutil.StartGroup(t)
	group.PutRoles(group.Admin, group.Admin, api.RoleAdmin, api.RoleFinancialAdmin).RequireStatus(http.StatusNoContent)
	countsByOutcome := map[string]int{}

	rapid.Check(t, func(t *rapid.T) {
		s := newSimulation(t, group, countsByOutcome)
		t.Repeat(map[string]func(*rapid.T){
			"create":  s.createBooking,
			"edit":    s.editBooking,
			"cancel":  s.cancelBooking,
			"reprice": s.changeRates,
			"pay":     s.recordPayment,
			"":        s.checkInvariants,
		})
	})

	t.Log(countsByOutcome)
	assert.ElementsMatch(t, []string{"saved", "overlap", "cap_exceeded"}, lo.Keys(countsByOutcome))
}

func (s *simulation) checkInvariants(t *rapid.T) {
	s.loadBookings()
	s.requireNoOverlap(t)
	s.requireNoCapBreach(t)
	entries := s.group.ListLedgerEntries(s.group.Admin)
	s.requireOneChargePerPricedBooking(t, entries)
	s.requireBalancesMatchEntries(t, entries)
}

func (s *simulation) requireNoOverlap(t *rapid.T) {
	for index, booking := range s.bookings {
		for _, other := range s.bookings[:index] {
			sharesNight := booking.CheckIn.Before(other.CheckOut) && other.CheckIn.Before(booking.CheckOut)
			require.False(t, sharesNight && booking.PropertyID == other.PropertyID, "%+v overlaps %+v", booking, other)
		}
	}
}

// requireNoCapBreach counts night by night, independently of the server's range arithmetic.
func (s *simulation) requireNoCapBreach(t *rapid.T) {
	for _, rule := range s.rules {
		nightCountsByUser := map[api.ID]int{}
		for _, booking := range s.bookings {
			for night := booking.CheckIn; night.Before(booking.CheckOut); night = night.AddDays(1) {
				if booking.PropertyID == rule.PropertyID && !night.Before(rule.SeasonStart) && !night.After(rule.SeasonEnd) {
					nightCountsByUser[booking.UserID]++
				}
			}
		}
		for userID, nightCount := range nightCountsByUser {
			require.LessOrEqual(t, nightCount, *rule.MaxNightsPerPerson, "nights of user %s in the season from %s", userID, rule.SeasonStart)
		}
	}
}
