package cost_test

import (
	"fmt"
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"kinstay/internal/api"
	"kinstay/internal/testutil"
)

func (g *pricedGroup) listRates() []api.Rate {
	return testutil.DecodeItems[api.Rate](g.Member.Get(g.BuildPath("rates")))
}

func TestMemberReadsRatesWithExtrasInCreationOrder(t *testing.T) {
	t.Parallel()
	group := startPricedGroup(t)
	boat := group.financialAdmin.CreateExtra(group.Property, "Boat", "12.5", api.ExtraUnitPerNight)

	input := api.ExtraInput{Name: " Final  cleaning ", Price: "0", Unit: api.ExtraUnitPerStay}
	group.financialAdmin.Put(buildExtraPath(group.cleaning), input).RequireStatus(http.StatusOK)

	expected := []api.Rate{{PropertyID: group.Property.ID, Nightly: "100.00", Currency: "USD", Extras: []api.Extra{
		{ID: group.cleaning.ID, Name: "Final cleaning", Price: "0.00", Unit: api.ExtraUnitPerStay},
		{ID: boat.ID, Name: "Boat", Price: "12.50", Unit: api.ExtraUnitPerNight},
	}}}
	assert.Equal(t, expected, group.listRates())
}

func TestNightlyRateOfZeroIsStored(t *testing.T) {
	t.Parallel()
	group := startPricedGroup(t)

	group.financialAdmin.SetRate(group.Property, "0", "USD")

	assert.Equal(t, "0.00", group.listRates()[0].Nightly)
}

func TestInvalidRateNamesItsField(t *testing.T) {
	t.Parallel()
	group := startPricedGroup(t)
	for _, test := range []struct{ nightly, currency, expectedField, expectedMessage string }{
		{"-1", "USD", "nightly", "Enter an amount from 0 to 999,999,999."},
		{"1e3", "USD", "nightly", "Enter an amount from 0 to 999,999,999."},
		{"1000000000", "USD", "nightly", "Enter an amount from 0 to 999,999,999."},
		{"12.505", "USD", "nightly", "An amount in USD has at most 2 decimals."},
		{"8000.5", "JPY", "nightly", "An amount in JPY has no decimals."},
		{"100", "ABC", "currency", "Choose a currency from the list."},
	} {
		actual := group.financialAdmin.PutRate(group.Property, test.nightly, test.currency).RequireFieldError(test.expectedField)

		assert.Equal(t, test.expectedMessage, actual.Message)
	}
}

func TestCurrencyChangeNeverRoundsAnExtra(t *testing.T) {
	t.Parallel()
	group := startPricedGroup(t)
	group.financialAdmin.CreateExtra(group.Property, "Boat", "12.50", api.ExtraUnitPerNight)

	actual := group.financialAdmin.PutRate(group.Property, "8000", "JPY").RequireFieldError("currency")

	assert.Equal(t, "The price of Boat has too many decimals for JPY. Change that price first.", actual.Message)
}

func TestRateDeletionDeletesItsExtras(t *testing.T) {
	t.Parallel()
	group := startPricedGroup(t)

	group.deleteRate()

	group.financialAdmin.SetRate(group.Property, "100", "USD")
	assert.Empty(t, group.listRates()[0].Extras)
}

func TestPropertyDeletionDeletesItsRateAndKeepsPayments(t *testing.T) {
	t.Parallel()
	group := startPricedGroup(t)
	group.Member.Delete(testutil.BuildBookingPath(group.bookNights(4, group.cleaning))).RequireStatus(http.StatusOK)
	group.recordPayment(group.Member, "450")

	group.Admin.Delete("/properties/" + group.Property.ID.String()).RequireStatus(http.StatusNoContent)

	assert.Empty(t, group.listRates())
	assert.Equal(t, []string{"payment 450.00 USD"}, group.describeEntries(group.Member))
}

func TestExtraNeedsARate(t *testing.T) {
	t.Parallel()
	group := startPricedGroup(t)
	group.deleteRate()

	response := group.financialAdmin.PostExtra(group.Property, "Boat", "10", api.ExtraUnitPerStay)

	response.RequireError(http.StatusUnprocessableEntity, "no_rate")
}

func TestDuplicateExtraNameIsRefused(t *testing.T) {
	t.Parallel()
	group := startPricedGroup(t)

	group.financialAdmin.PostExtra(group.Property, " cleaning", "10", api.ExtraUnitPerStay).RequireFieldError("name")
}

func TestPropertyHasAtMostTwentyExtras(t *testing.T) {
	t.Parallel()
	group := startPricedGroup(t)
	for index := range 19 {
		group.financialAdmin.CreateExtra(group.Property, fmt.Sprint("Extra ", index), "1", api.ExtraUnitPerStay)
	}

	response := group.financialAdmin.PostExtra(group.Property, "Boat", "10", api.ExtraUnitPerStay)

	response.RequireError(http.StatusUnprocessableEntity, "too_many_extras")
}

func TestRateChangeReachesAMembersSocket(t *testing.T) {
	t.Parallel()
	group := startPricedGroup(t)
	socket := group.Member.OpenSocket()

	group.financialAdmin.SetRate(group.Property, "120", "USD")

	assert.Equal(t, api.RealtimeEvent{Type: api.RealtimeEventTypeRateUpdated, GroupID: group.ID}, socket.ReadEvent())
}
