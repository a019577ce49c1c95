package contracttest

import (
	"github.com/google/uuid"

	"kinstay/internal/api"
	"kinstay/internal/testutil"
)

var extraInput = api.ExtraInput{Name: "Boat", Price: "12.50", Unit: api.ExtraUnitPerNight}

var costRequestBuilders = map[string]requestBuilder{
	"listRates":         buildGroupRequest,
	"listBalances":      buildGroupRequest,
	"listLedgerEntries": buildGroupRequest,
	"listLedgerYears":   buildGroupRequest,
	"getPaymentInfo":    buildGroupRequest,
	"deleteRate":        buildPropertyRequest,
	"deleteExtra":       buildExtraRequest,
	"deleteLedgerEntry": buildLedgerEntryRequest,
	"setRate": func(group *testutil.Group) request {
		return request{pathValues: []any{group.Property.ID}, body: api.RateInput{Nightly: "100", Currency: "USD"}}
	},
	"createExtra": func(group *testutil.Group) request {
		group.Admin.SetRate(group.Property, "100", "USD")
		return request{pathValues: []any{group.Property.ID}, body: extraInput}
	},
	"updateExtra": func(group *testutil.Group) request {
		return request{pathValues: buildExtraRequest(group).pathValues, body: extraInput}
	},
	"createLedgerEntry": func(group *testutil.Group) request {
		body := api.LedgerEntryCreation{ID: uuid.New(), LedgerEntryInput: buildLedgerEntryInput(group)}
		return request{pathValues: []any{group.ID}, body: body}
	},
	"updateLedgerEntry": func(group *testutil.Group) request {
		body := api.LedgerEntryUpdate{Version: 1, LedgerEntryInput: buildLedgerEntryInput(group)}
		return request{pathValues: buildLedgerEntryRequest(group).pathValues, body: body}
	},
	"exportLedger": func(group *testutil.Group) request {
		return request{pathValues: []any{group.ID}, query: "year=2027"}
	},
	"setPaymentInfo": func(group *testutil.Group) request {
		return request{pathValues: []any{group.ID}, body: api.PaymentInfo{Instructions: "Pay by bank transfer."}}
	},
}

func buildExtraRequest(group *testutil.Group) request {
	group.Admin.SetRate(group.Property, "100", "USD")
	return request{pathValues: []any{group.Admin.CreateExtra(group.Property, "Cleaning", "50", api.ExtraUnitPerStay).ID}}
}

func buildLedgerEntryInput(group *testutil.Group) api.LedgerEntryInput {
	input := testutil.NewPaymentInput(group.Member, "100")
	input.Note = new("Bank transfer")
	return input
}

func buildLedgerEntryRequest(group *testutil.Group) request {
	return request{pathValues: []any{group.CreateLedgerEntry(group.Admin, buildLedgerEntryInput(group)).ID}}
}
