package cost_test

import (
	"testing"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"

	"kinstay/internal/api"
	"kinstay/internal/testutil"
)

func TestBalanceIsChargesMinusPaymentsExactly(t *testing.T) {
	t.Parallel()
	group := startPricedGroup(t)
	group.bookNights(1)

	group.recordPayment(group.Member, "0.10")
	group.recordPayment(group.Member, "0.20")

	expected := []api.Balance{{Currency: "USD", Amount: "99.70", Charged: "100.00", Paid: "0.30"}}
	assert.Equal(t, expected, group.ListBalances(group.Member).Items[0].Balances)
}

func TestOverpaymentMakesTheBalanceNegative(t *testing.T) {
	t.Parallel()
	group := startPricedGroup(t)
	group.bookNights(1)

	group.recordPayment(group.Member, "150")

	assert.Equal(t, []string{"-50.00 USD"}, group.describeBalances(group.Member))
}

func TestBalancesArePerCurrency(t *testing.T) {
	t.Parallel()
	group := startPricedGroup(t)
	group.financialAdmin.SetRate(group.Property, "900", "NOK")
	group.bookNights(1)

	group.recordPayment(group.Member, "100")

	assert.Equal(t, []string{"900.00 NOK", "-100.00 USD"}, group.describeBalances(group.Member))
}

func TestTotalsSumEveryMember(t *testing.T) {
	t.Parallel()
	group := startPricedGroup(t)
	group.bookNights(4)
	group.CreateBooking(group.Admin, "2027-08-01", "2027-08-03")

	group.recordPayment(group.Admin, "150")

	expected := []api.Balance{{Currency: "USD", Amount: "450.00", Charged: "600.00", Paid: "150.00"}}
	assert.Equal(t, expected, group.ListBalances(group.financialAdmin).Totals)
}

func TestFormerMemberIsListedUntilSettled(t *testing.T) {
	t.Parallel()
	group := startPricedGroup(t)
	group.bookNights(4)
	group.Server.SetTime("2027-08-01T12:00:00Z")
	listFormerMembers := func(query string) []string {
		items := testutil.DecodeItems[api.MemberBalances](group.financialAdmin.Get(group.BuildPath("balances" + query)))
		return lo.FilterMap(items, func(item api.MemberBalances, _ int) (string, bool) { return item.DisplayName, item.IsFormerMember })
	}

	group.RemoveMember(group.Member)
	assert.Equal(t, []string{"Per Lindqvist"}, listFormerMembers(""))

	group.recordPayment(group.Member, "400")
	assert.Empty(t, listFormerMembers(""))
	assert.Equal(t, []string{"Per Lindqvist"}, listFormerMembers("?userId="+group.Member.ID.String()))
}
