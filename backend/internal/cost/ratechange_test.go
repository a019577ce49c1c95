package cost_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"kinstay/internal/api"
)

func TestRateChangeLeavesTheChargeUnchanged(t *testing.T) {
	t.Parallel()
	group := startPricedGroup(t)
	group.bookNights(4, group.cleaning)

	group.financialAdmin.SetRate(group.Property, "200", "EUR")
	group.financialAdmin.Delete(buildExtraPath(group.cleaning)).RequireStatus(http.StatusNoContent)

	assert.Equal(t, []string{"charge 450.00 USD"}, group.describeEntries(group.Member))
}

func TestEditUsesTheUnitPricesThatTheBookingWasMadeWith(t *testing.T) {
	t.Parallel()
	priceChanges := map[string]func(group pricedGroup){
		"nightly raised":   func(group pricedGroup) { group.financialAdmin.SetRate(group.Property, "200", "USD") },
		"currency changed": func(group pricedGroup) { group.financialAdmin.SetRate(group.Property, "100", "EUR") },
		"rate deleted":     func(group pricedGroup) { group.deleteRate() },
		"extra deleted": func(group pricedGroup) {
			group.financialAdmin.Delete(buildExtraPath(group.cleaning)).RequireStatus(http.StatusNoContent)
		},
		"extra repriced": func(group pricedGroup) {
			input := api.ExtraInput{Name: "Cleaning", Price: "80", Unit: api.ExtraUnitPerNight}
			group.financialAdmin.Put(buildExtraPath(group.cleaning), input).RequireStatus(http.StatusOK)
		},
	}
	for name, changePrices := range priceChanges {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			group := startPricedGroup(t)
			booking := group.bookNights(4, group.cleaning)
			changePrices(group)

			group.editBooking(booking, group.buildInput(5, group.cleaning))

			assert.Equal(t, []string{"charge 550.00 USD"}, group.describeEntries(group.Member))
		})
	}
}

func TestNewlyAddedExtraUsesItsCurrentPrice(t *testing.T) {
	t.Parallel()
	group := startPricedGroup(t)
	booking := group.bookNights(4)
	input := api.ExtraInput{Name: "Cleaning", Price: "80", Unit: api.ExtraUnitPerStay}
	group.financialAdmin.Put(buildExtraPath(group.cleaning), input).RequireStatus(http.StatusOK)

	group.editBooking(booking, group.buildInput(4, group.cleaning))

	assert.Equal(t, []string{"charge 480.00 USD"}, group.describeEntries(group.Member))
}

func TestExtraInAnotherCurrencyCannotBeAdded(t *testing.T) {
	t.Parallel()
	group := startPricedGroup(t)
	booking := group.bookNights(4)
	group.financialAdmin.SetRate(group.Property, "100", "EUR")

	response := group.Member.PutBooking(booking, group.buildInput(4, group.cleaning))

	actual := response.RequireError(http.StatusUnprocessableEntity, "currency_mismatch")
	assert.Equal(t, "Cleaning is priced in EUR, so it can’t be added to a stay booked in USD.", actual.Message)
}

func TestBookingMadeBeforeTheRateGainsNoChargeFromAnEdit(t *testing.T) {
	t.Parallel()
	group := startPricedGroup(t)
	group.deleteRate()
	booking := group.bookNights(4)
	group.addRateAndCleaning()

	group.editBooking(booking, group.buildInput(5))

	assert.Empty(t, group.describeEntries(group.Member))
}

func TestBookingMadeBeforeTheRateIsChargedOnlyForAnAddedExtra(t *testing.T) {
	t.Parallel()
	group := startPricedGroup(t)
	group.deleteRate()
	booking := group.bookNights(4)
	group.addRateAndCleaning()

	group.editBooking(booking, group.buildInput(4, group.cleaning))

	assert.Equal(t, []string{"charge 50.00 USD"}, group.describeEntries(group.Member))
}
