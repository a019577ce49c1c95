package contracttest

import (
	"kinstay/internal/api"
	"kinstay/internal/testutil"
)

var bookingRuleRequestBuilders = map[string]requestBuilder{
	"listBookingRules":  buildGroupRequest,
	"getBookingRule":    buildRuleRequest,
	"deleteBookingRule": buildRuleRequest,
	"createBookingRule": func(group *testutil.Group) request {
		return request{pathValues: []any{group.Property.ID}, body: buildRuleInput(group)}
	},
	"updateBookingRule": func(group *testutil.Group) request {
		update := buildRuleRequest(group)
		update.body = api.BookingRuleUpdate{Version: 1, BookingRuleInput: buildRuleInput(group)}
		return update
	},
}

func buildRuleInput(group *testutil.Group) api.BookingRuleInput {
	return testutil.NewRuleInput(testutil.NewPickingGroupInput(group.Member, "2027-03-08T09:00", "2027-03-15T09:00"))
}

func buildRuleRequest(group *testutil.Group) request {
	return request{pathValues: []any{group.CreateRule(buildRuleInput(group)).ID}}
}
