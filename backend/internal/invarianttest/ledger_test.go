package invarianttest

import (
	"net/http"
	"slices"

	"github.com/samber/lo"
	"github.com/shopspring/decimal"
	"github.com/stretchr/testify/require"
	"pgregory.net/rapid"

	"kinstay/internal/api"
	"kinstay/internal/testutil"
)

var (
	amounts    = rapid.Map(rapid.Int64Range(1, 20_000), func(cents int64) string { return decimal.New(cents, -2).String() })
	currencies = rapid.SampledFrom([]string{"USD", "NOK"})
)

// createExtras gives the first property a rate and an extra of each unit. The second starts without.
func (s *simulation) createExtras(t *rapid.T) {
	property := api.Property{ID: s.propertyIDs[0]}
	s.group.Admin.SetRate(property, amounts.Draw(t, "nightly"), "USD")
	for _, unit := range []api.ExtraUnit{api.ExtraUnitPerStay, api.ExtraUnitPerNight} {
		s.extras = append(s.extras, s.group.Admin.CreateExtra(property, string(unit), amounts.Draw(t, "price"), unit))
	}
}

// changeRates reprices both properties, and may delete the second's rate or change its currency.
func (s *simulation) changeRates(t *rapid.T) {
	s.group.Admin.SetRate(api.Property{ID: s.propertyIDs[0]}, amounts.Draw(t, "nightly"), "USD")
	if rapid.Bool().Draw(t, "hasRate") {
		s.group.Admin.SetRate(api.Property{ID: s.propertyIDs[1]}, amounts.Draw(t, "nightly"), currencies.Draw(t, "currency"))
	} else {
		s.group.Admin.Delete("/properties/" + s.propertyIDs[1].String() + "/rate").RequireStatus(http.StatusNoContent)
	}
}

func (s *simulation) recordPayment(t *rapid.T) {
	input := testutil.NewPaymentInput(s.group.Member, amounts.Draw(t, "amount"))
	input.Currency = currencies.Draw(t, "currency")
	s.group.CreateLedgerEntry(s.group.Admin, input)
}

func (s *simulation) drawExtras(t *rapid.T, propertyID api.ID) *api.ExtraSelection {
	if propertyID != s.propertyIDs[0] || rapid.Bool().Draw(t, "omitsExtras") {
		return nil
	}
	return new(lo.FilterMap(s.extras, func(extra api.Extra, _ int) (api.ExtraQuantity, bool) {
		qty := rapid.IntRange(0, 3).Draw(t, "qty")
		return api.ExtraQuantity{ExtraID: extra.ID, Qty: qty}, qty > 0
	}))
}

// requireOneChargePerPricedBooking also fails on a charge for a cancelled or unpriced booking.
func (s *simulation) requireOneChargePerPricedBooking(t *rapid.T, entries []api.LedgerEntry) {
	type charge struct {
		bookingID, userID api.ID
		amount, currency  string
	}
	var expected, actual []charge
	for _, booking := range s.bookings {
		if estimate := s.estimatesByBookingID[booking.ID]; estimate != nil {
			expected = append(expected, charge{booking.ID, booking.UserID, estimate.Amount, estimate.Currency})
		}
	}
	for _, entry := range entries {
		if entry.Booking != nil && slices.Contains(s.propertyIDs, entry.Booking.PropertyID) {
			actual = append(actual, charge{entry.Booking.ID, entry.UserID, entry.Amount, entry.Currency})
		}
	}
	require.ElementsMatch(t, expected, actual)
}

func (s *simulation) requireBalancesMatchEntries(t *rapid.T, entries []api.LedgerEntry) {
	type account struct {
		userID   api.ID
		currency string
	}
	sums := map[account]decimal.Decimal{}
	for _, entry := range entries {
		key, amount := account{entry.UserID, entry.Currency}, decimal.RequireFromString(entry.Amount)
		if entry.Type == api.LedgerEntryTypePayment {
			amount = amount.Neg()
		}
		sums[key] = sums[key].Add(amount)
	}
	expected := lo.MapValues(sums, func(sum decimal.Decimal, _ account) string { return sum.StringFixed(2) })

	actual := map[account]string{}
	for _, member := range s.group.ListBalances(s.group.Admin).Items {
		for _, balance := range member.Balances {
			actual[account{member.UserID, balance.Currency}] = balance.Amount
		}
	}
	require.Equal(t, expected, actual)
}
