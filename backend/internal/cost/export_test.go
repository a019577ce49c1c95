package cost_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"kinstay/internal/testutil"
)

func (g *pricedGroup) recordNotedPayment(date, note string) {
	input := testutil.NewPaymentInput(g.Member, "12.5")
	input.Date, input.Note = testutil.ParseDate(date), &note
	g.CreateLedgerEntry(g.financialAdmin, input)
}

func (g *pricedGroup) exportLedger(query string) string {
	response := g.financialAdmin.Get(g.BuildPath("ledger-export?" + query))
	response.RequireStatus(http.StatusOK)
	return string(response.Body)
}

func TestExportHoldsOneYearAsUTF8WithAByteOrderMark(t *testing.T) {
	t.Parallel()
	group := startPricedGroup(t)
	group.bookNights(4, group.cleaning)
	group.recordNotedPayment("2026-12-31", "Previous year")
	group.recordNotedPayment("2027-12-31", `Sjøhytta, "thanks"`)
	group.recordNotedPayment("2028-01-01", "Next year")

	actual := group.exportLedger("year=2027")

	expected := "\ufeffDate,Member,Property,Stay,Note,Charge,Payment,Currency\r\n" +
		`2027-07-03,Per Lindqvist,Lake House,"Jul 3 – 7, 2027",,450.00,,USD` + "\r\n" +
		`2027-12-31,Per Lindqvist,,,"Sjøhytta, ""thanks""",,12.50,USD` + "\r\n"
	assert.Equal(t, expected, actual)
}

func TestExportWithDecimalCommaSeparatesFieldsWithSemicolons(t *testing.T) {
	t.Parallel()
	group := startPricedGroup(t)
	group.recordNotedPayment("2027-01-01", "Cash")

	actual := group.exportLedger("year=2027&decimalComma=true")

	assert.Contains(t, actual, "2027-01-01;Per Lindqvist;;;Cash;;12,50;USD\r\n")
}

func TestExportKeepsAFormulaAsText(t *testing.T) {
	t.Parallel()
	group := startPricedGroup(t)
	notes := []string{"=1+1", "+1", "-1", "@SUM(A1)"}
	for _, note := range notes {
		group.recordNotedPayment("2027-03-01", "\t "+note)
	}
	group.Member.Patch("/me", testutil.JSON{"displayName": "=Per"}).RequireStatus(http.StatusOK)

	actual := group.exportLedger("year=2027")

	for _, note := range notes {
		assert.Contains(t, actual, ",'=Per,,,'"+note+",")
	}
}

func TestExportKeepsANumericNoteAsText(t *testing.T) {
	t.Parallel()
	group := startPricedGroup(t)
	notes := []string{"004211879300125577", "1/2"}
	for _, note := range notes {
		group.recordNotedPayment("2027-03-01", note)
	}

	actual := group.exportLedger("year=2027")

	for _, note := range notes {
		assert.Contains(t, actual, ",'"+note+",")
	}
}

func TestLedgerYearsAreListedLatestFirst(t *testing.T) {
	t.Parallel()
	group := startPricedGroup(t)
	for _, date := range []string{"2025-06-01", "2027-01-01", "2027-12-31"} {
		group.recordNotedPayment(date, "")
	}

	actual := testutil.DecodeItems[int](group.financialAdmin.Get(group.BuildPath("ledger-years")))

	assert.Equal(t, []int{2027, 2025}, actual)
}
