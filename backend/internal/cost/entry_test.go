package cost_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"kinstay/internal/api"
	"kinstay/internal/testutil"
)

func buildFirstCorrection(input api.LedgerEntryInput) api.LedgerEntryUpdate {
	return api.LedgerEntryUpdate{Version: 1, LedgerEntryInput: input}
}

func TestPaymentKeepsTheDateThatThePayerSaw(t *testing.T) {
	t.Parallel()
	group := startPricedGroup(t)
	group.Server.SetTime("2027-12-31T20:00:00-08:00")
	input := testutil.NewPaymentInput(group.Member, "100")
	input.Date = testutil.ParseDate("2027-12-31")

	group.CreateLedgerEntry(group.financialAdmin, input)

	assert.Equal(t, "2027-12-31", group.ListLedgerEntries(group.Member)[0].Date.String())
}

func TestRepeatedPaymentIsRecordedOnce(t *testing.T) {
	t.Parallel()
	group := startPricedGroup(t)
	body := api.LedgerEntryCreation{ID: uuid.New(), LedgerEntryInput: testutil.NewPaymentInput(group.Member, "100")}

	actual := testutil.SendConcurrently(5, func(int) *testutil.Response {
		return group.financialAdmin.Post(group.BuildPath("ledger-entries"), body)
	})

	assert.Equal(t, map[int]int{http.StatusCreated: 5}, actual)
	assert.Equal(t, []string{"payment 100.00 USD"}, group.describeEntries(group.Member))
}

func TestCorrectionReplacesEveryField(t *testing.T) {
	t.Parallel()
	group := startPricedGroup(t)
	input := testutil.NewPaymentInput(group.Member, "100")
	input.Note = new("Bank transfer")
	entry := group.CreateLedgerEntry(group.financialAdmin, input)
	date := testutil.ParseDate("2027-02-14")

	correction := api.LedgerEntryInput{UserID: group.Admin.ID, Type: api.LedgerEntryTypeCharge, Amount: "12.5", Currency: "EUR", Date: date}
	group.financialAdmin.Put(buildEntryPath(entry), buildFirstCorrection(correction)).RequireStatus(http.StatusOK)

	expected := api.LedgerEntry{
		ID: entry.ID, UserID: group.Admin.ID, UserDisplayName: "Maja Berg", Type: api.LedgerEntryTypeCharge,
		Amount: "12.50", Currency: "EUR", Date: date, Version: 2,
	}
	assert.Equal(t, []api.LedgerEntry{expected}, group.ListLedgerEntries(group.financialAdmin))
}

func TestOnlyOneOfSimultaneousCorrectionsIsSaved(t *testing.T) {
	t.Parallel()
	group := startPricedGroup(t)
	path := buildEntryPath(group.recordPayment(group.Member, "100"))
	correction := buildFirstCorrection(testutil.NewPaymentInput(group.Member, "90"))

	actual := testutil.SendConcurrently(5, func(int) *testutil.Response { return group.financialAdmin.Put(path, correction) })

	assert.Equal(t, map[int]int{http.StatusOK: 1, http.StatusConflict: 4}, actual)
}

func TestDeletedPaymentLeavesTheLedger(t *testing.T) {
	t.Parallel()
	group := startPricedGroup(t)
	payment := group.recordPayment(group.Member, "100")

	group.financialAdmin.Delete(buildEntryPath(payment)).RequireStatus(http.StatusNoContent)

	assert.Empty(t, group.describeEntries(group.Member))
}

func TestPaymentOfZeroIsRefused(t *testing.T) {
	t.Parallel()
	group := startPricedGroup(t)

	group.PostLedgerEntry(group.financialAdmin, testutil.NewPaymentInput(group.Member, "0.00")).RequireFieldError("amount")
}

func TestPaymentByANonMemberIsRefused(t *testing.T) {
	t.Parallel()
	group := startPricedGroup(t)
	nonMember := group.Server.CreateOtherGroup().Member

	group.PostLedgerEntry(group.financialAdmin, testutil.NewPaymentInput(nonMember, "100")).RequireFieldError("userId")
}

func TestPagesListEveryEntryOnceLatestFirst(t *testing.T) {
	t.Parallel()
	group := startPricedGroup(t)
	var earlierEntries, laterEntries []api.LedgerEntry
	laterInput := testutil.NewPaymentInput(group.Member, "1")
	laterInput.Date = laterInput.Date.AddDays(1)
	for range 30 {
		laterEntries = append([]api.LedgerEntry{group.CreateLedgerEntry(group.financialAdmin, laterInput)}, laterEntries...)
		earlierEntries = append([]api.LedgerEntry{group.recordPayment(group.Member, "1")}, earlierEntries...)
	}

	assert.Len(t, testutil.DecodeItems[api.LedgerEntry](group.Member.Get(group.BuildPath("ledger-entries"))), 50)
	assert.Equal(t, append(laterEntries, earlierEntries...), group.ListLedgerEntries(group.Member))
}

func TestMalformedCursorIsRefused(t *testing.T) {
	t.Parallel()
	group := startPricedGroup(t)

	for _, cursor := range []string{"x", "2027-03-01_", "2027-02-30_1", "0000-01-01_1"} {
		group.Member.Get(group.BuildPath("ledger-entries?cursor=" + cursor)).RequireFieldError("cursor")
	}
}

func TestPaymentInstructionsCanBeSetAndCleared(t *testing.T) {
	t.Parallel()
	group := startPricedGroup(t)
	path := group.BuildPath("payment-info")

	for _, instructions := range []string{"Account 1234\nPut your name in the memo.", ""} {
		expected := api.PaymentInfo{Instructions: instructions}
		group.financialAdmin.Put(path, expected).RequireStatus(http.StatusNoContent)

		assert.Equal(t, expected, testutil.DecodeBody[api.PaymentInfo](group.Member.Get(path), http.StatusOK))
	}
}
