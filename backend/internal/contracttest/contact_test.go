package contracttest

import "kinstay/internal/testutil"

const visitDate = "2027-02-14"

var contactRequestBuilders = map[string]requestBuilder{
	"listContacts":  buildGroupRequest,
	"updateContact": newContactRequestBuilder(testutil.NewContactInput()),
	"deleteContact": newContactRequestBuilder(nil),
	"listVisits":    newContactRequestBuilder(nil),
	"createVisit":   newContactRequestBuilder(testutil.NewVisitInput(visitDate)),
	"updateVisit":   newVisitRequestBuilder(testutil.NewVisitInput(visitDate)),
	"deleteVisit":   newVisitRequestBuilder(nil),
	"createContact": func(group *testutil.Group) request {
		return request{pathValues: []any{group.Property.ID}, body: testutil.NewContactInput()}
	},
}

func newContactRequestBuilder(body any) requestBuilder {
	return func(group *testutil.Group) request {
		return request{pathValues: []any{group.CreateContact(testutil.NewContactInput()).ID}, body: body}
	}
}

func newVisitRequestBuilder(body any) requestBuilder {
	return func(group *testutil.Group) request {
		visit := group.Member.CreateVisit(group.CreateContact(testutil.NewContactInput()), visitDate)
		return request{pathValues: []any{visit.ID}, body: body}
	}
}
