package cost_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"kinstay/internal/api"
	"kinstay/internal/testutil"
)

func TestMemberReadsOnlyTheirOwnLedger(t *testing.T) {
	t.Parallel()
	group := startPricedGroup(t)
	group.recordPayment(group.Member, "10")
	group.recordPayment(group.Admin, "20")

	balances := []api.Balance{{Currency: "USD", Amount: "-10.00", Charged: "0.00", Paid: "10.00"}}
	expected := api.BalanceList{Items: []api.MemberBalances{{UserID: group.Member.ID, DisplayName: "Per Lindqvist", Balances: balances}}, Totals: balances}
	assert.Equal(t, expected, group.ListBalances(group.Member))
	assert.Equal(t, []string{"payment 10.00 USD"}, group.describeEntries(group.Member))
}

func TestFinancialAdminReadsOneMembersEntries(t *testing.T) {
	t.Parallel()
	group := startPricedGroup(t)
	expected := group.recordPayment(group.Member, "10")
	group.recordPayment(group.Admin, "20")

	response := group.financialAdmin.Get(group.BuildPath("ledger-entries?userId=" + group.Member.ID.String()))

	assert.Equal(t, []api.LedgerEntry{expected}, testutil.DecodeItems[api.LedgerEntry](response))
}

func TestOnlyAFinancialAdminReadsAnotherMembersLedger(t *testing.T) {
	t.Parallel()
	group := startPricedGroup(t)
	userQuery := "?userId=" + group.financialAdmin.ID.String()

	for _, collection := range []string{"balances" + userQuery, "ledger-entries" + userQuery, "ledger-years", "ledger-export?year=2027"} {
		group.Member.Get(group.BuildPath(collection)).RequireError(http.StatusForbidden, "forbidden")
		group.Admin.Get(group.BuildPath(collection)).RequireError(http.StatusForbidden, "forbidden")
	}
}

func TestOnlyAFinancialAdminWritesToTheLedger(t *testing.T) {
	t.Parallel()
	group := startPricedGroup(t)
	entryPath := buildEntryPath(group.recordPayment(group.Member, "10"))
	input := testutil.NewPaymentInput(group.Member, "999")

	for _, actor := range []*testutil.Client{group.Member, group.Admin} {
		group.PostLedgerEntry(actor, input).RequireStatus(http.StatusForbidden)
		actor.Put(entryPath, buildFirstCorrection(input)).RequireStatus(http.StatusForbidden)
		actor.Delete(entryPath).RequireStatus(http.StatusForbidden)
		actor.Put(group.BuildPath("payment-info"), api.PaymentInfo{Instructions: "Pay me"}).RequireStatus(http.StatusForbidden)
	}
}

func TestOnlyAFinancialAdminChangesRates(t *testing.T) {
	t.Parallel()
	group := startPricedGroup(t)
	extraInput := api.ExtraInput{Name: "Boat", Price: "1", Unit: api.ExtraUnitPerStay}

	for _, actor := range []*testutil.Client{group.Member, group.Admin, group.AddMember("Jonas Lindqvist", api.RolePropertyAdmin)} {
		actor.PutRate(group.Property, "1", "USD").RequireStatus(http.StatusForbidden)
		actor.Delete("/properties/" + group.Property.ID.String() + "/rate").RequireStatus(http.StatusForbidden)
		actor.PostExtra(group.Property, "Boat", "1", api.ExtraUnitPerStay).RequireStatus(http.StatusForbidden)
		actor.Put(buildExtraPath(group.cleaning), extraInput).RequireStatus(http.StatusForbidden)
		actor.Delete(buildExtraPath(group.cleaning)).RequireStatus(http.StatusForbidden)
	}
}

func TestEntryIDOfAnotherGroupRevealsNothing(t *testing.T) {
	t.Parallel()
	group := startPricedGroup(t)
	entry := group.recordPayment(group.Member, "10")
	otherGroup := group.Server.CreateOtherGroup()
	otherFinancialAdmin := otherGroup.AddMember("Chidi Okafor", api.RoleFinancialAdmin)
	body := api.LedgerEntryCreation{ID: entry.ID, LedgerEntryInput: testutil.NewPaymentInput(otherGroup.Member, "1")}

	response := otherFinancialAdmin.Post(otherGroup.BuildPath("ledger-entries"), body)

	response.RequireError(http.StatusNotFound, "not_found")
}

func TestLedgerEventNamesNoMemberOrEntry(t *testing.T) {
	t.Parallel()
	group := startPricedGroup(t)
	socket := group.Member.OpenSocket()

	group.recordPayment(group.Admin, "20")

	assert.Equal(t, api.RealtimeEvent{Type: api.RealtimeEventTypeLedgerUpdated, GroupID: group.ID}, socket.ReadEvent())
}
