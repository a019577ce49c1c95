package cost_test

import (
	"net/http"
	"testing"

	"github.com/samber/lo"

	"kinstay/internal/api"
	"kinstay/internal/testutil"
)

// pricedGroup is a group whose property costs 100 USD a night and offers cleaning at 50 a stay.
type pricedGroup struct {
	*testutil.Group
	financialAdmin *testutil.Client
	cleaning       api.Extra
}

func startPricedGroup(t *testing.T) pricedGroup {
	t.Helper()
	group := pricedGroup{Group: testutil.StartGroup(t)}
	group.financialAdmin = group.AddMember("Elin Lindqvist", api.RoleFinancialAdmin)
	group.addRateAndCleaning()
	return group
}

func (g *pricedGroup) addRateAndCleaning() {
	g.financialAdmin.SetRate(g.Property, "100", "USD")
	g.cleaning = g.financialAdmin.CreateExtra(g.Property, "Cleaning", "50", api.ExtraUnitPerStay)
}

func (g *pricedGroup) deleteRate() {
	g.financialAdmin.Delete("/properties/" + g.Property.ID.String() + "/rate").RequireStatus(http.StatusNoContent)
}

// buildInput returns a booking from 3 July with one of each of extras.
func (g *pricedGroup) buildInput(nightCount int, extras ...api.Extra) api.BookingInput {
	input := g.NewBookingInput("2027-07-03", testutil.ParseDate("2027-07-03").AddDays(nightCount).String())
	input.Extras = new(lo.Map(extras, func(extra api.Extra, _ int) api.ExtraQuantity {
		return api.ExtraQuantity{ExtraID: extra.ID, Qty: 1}
	}))
	return input
}

// bookNights books the input of buildInput for g.Member.
func (g *pricedGroup) bookNights(nightCount int, extras ...api.Extra) api.Booking {
	return testutil.DecodeBody[api.Booking](g.PostBooking(g.Member, g.buildInput(nightCount, extras...)), http.StatusCreated)
}

func (g *pricedGroup) editBooking(booking api.Booking, input api.BookingInput) {
	g.Admin.PutBooking(booking, input).RequireStatus(http.StatusOK)
}

func (g *pricedGroup) recordPayment(payer *testutil.Client, amount string) api.LedgerEntry {
	return g.CreateLedgerEntry(g.financialAdmin, testutil.NewPaymentInput(payer, amount))
}

// describeEntries returns the entries that reader sees, each like "charge 450.00 USD".
func (g *pricedGroup) describeEntries(reader *testutil.Client) []string {
	return lo.Map(g.ListLedgerEntries(reader), func(entry api.LedgerEntry, _ int) string {
		return string(entry.Type) + " " + entry.Amount + " " + entry.Currency
	})
}

// describeBalances returns the balances of member, each like "450.00 USD".
func (g *pricedGroup) describeBalances(member *testutil.Client) []string {
	return lo.Map(g.ListBalances(member).Items[0].Balances, func(balance api.Balance, _ int) string {
		return balance.Amount + " " + balance.Currency
	})
}

func buildExtraPath(extra api.Extra) string {
	return "/extras/" + extra.ID.String()
}

func buildEntryPath(entry api.LedgerEntry) string {
	return "/ledger-entries/" + entry.ID.String()
}
