package cost_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"kinstay/internal/api"
	"kinstay/internal/testutil"
)

func TestQuoteItemisesNightsAndExtras(t *testing.T) {
	t.Parallel()
	group := startPricedGroup(t)
	boat := group.financialAdmin.CreateExtra(group.Property, "Boat", "12.10", api.ExtraUnitPerNight)
	input := group.buildInput(4)
	input.Extras = &api.ExtraSelection{{ExtraID: group.cleaning.ID, Qty: 2}, {ExtraID: boat.ID, Qty: 3}}

	actual := group.QuoteBooking(group.Member, input).Estimate

	expected := &api.Estimate{
		Amount: "645.20", Currency: "USD", NightCount: 4, Nightly: "100.00", NightsAmount: "400.00",
		Extras: []api.EstimateExtra{
			{ExtraID: group.cleaning.ID, Name: "Cleaning", Price: "50.00", Unit: api.ExtraUnitPerStay, Qty: 2, Amount: "100.00"},
			{ExtraID: boat.ID, Name: "Boat", Price: "12.10", Unit: api.ExtraUnitPerNight, Qty: 3, Amount: "145.20"},
		},
	}
	assert.Equal(t, expected, actual)
}

func TestSavedBookingHasTheQuotedEstimate(t *testing.T) {
	t.Parallel()
	group := startPricedGroup(t)
	expected := group.QuoteBooking(group.Member, group.buildInput(4, group.cleaning)).Estimate

	actual := group.bookNights(4, group.cleaning).Estimate

	assert.Equal(t, "450.00", actual.Amount)
	assert.Equal(t, expected, actual)
}

func TestBookingRaisesTheBalanceByItsEstimate(t *testing.T) {
	t.Parallel()
	group := startPricedGroup(t)

	group.bookNights(4, group.cleaning)

	assert.Equal(t, []string{"450.00 USD"}, group.describeBalances(group.Member))
}

func TestYenAmountsHaveNoFractionDigits(t *testing.T) {
	t.Parallel()
	group := startPricedGroup(t)
	group.financialAdmin.SetRate(group.Property, "8000", "JPY")

	booking := group.bookNights(3)

	assert.Equal(t, "24000", booking.Estimate.Amount)
	assert.Equal(t, []string{"charge 24000 JPY"}, group.describeEntries(group.Member))
	assert.Equal(t, []string{"24000 JPY"}, group.describeBalances(group.Member))
}

func TestPropertyWithoutRateHasNoEstimateAndNoCharge(t *testing.T) {
	t.Parallel()
	group := startPricedGroup(t)
	group.deleteRate()

	assert.Nil(t, group.QuoteBooking(group.Member, group.buildInput(4)).Estimate)
	assert.Nil(t, group.bookNights(4).Estimate)
	assert.Empty(t, group.describeEntries(group.Member))
}

func TestExtraOfAnotherPropertyIsRefused(t *testing.T) {
	t.Parallel()
	group := startPricedGroup(t)
	cabin := group.CreateProperty("Ski Cabin", "Europe/Oslo")
	group.financialAdmin.SetRate(cabin, "100", "USD")
	firewood := group.financialAdmin.CreateExtra(cabin, "Firewood", "5", api.ExtraUnitPerNight)

	response := group.PostBooking(group.Member, group.buildInput(4, firewood))

	response.RequireError(http.StatusUnprocessableEntity, "extra_unavailable")
	assert.Empty(t, group.ListBookings("2027-07-01", "2027-07-31"))
}

func TestRepeatedExtraIsRefused(t *testing.T) {
	t.Parallel()
	group := startPricedGroup(t)

	group.PostBooking(group.Member, group.buildInput(4, group.cleaning, group.cleaning)).RequireFieldError("extras")
}

func TestEstimateIsReadableByTheOwnerAndAdminsOnly(t *testing.T) {
	t.Parallel()
	group := startPricedGroup(t)
	booking := group.bookNights(4)
	getEstimate := func(reader *testutil.Client) *api.Estimate {
		return testutil.DecodeBody[api.Booking](reader.Get(testutil.BuildBookingPath(booking)), http.StatusOK).Estimate
	}

	assert.NotNil(t, getEstimate(group.Member))
	assert.NotNil(t, getEstimate(group.Admin))
	assert.NotNil(t, getEstimate(group.financialAdmin))
	assert.Nil(t, getEstimate(group.AddMember("Jonas Lindqvist", api.RolePropertyAdmin)))
}

func TestBookingListOmitsEstimates(t *testing.T) {
	t.Parallel()
	group := startPricedGroup(t)

	group.bookNights(4)

	assert.Nil(t, group.ListBookings("2027-07-01", "2027-07-31")[0].Estimate)
}
