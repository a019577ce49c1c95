package contracttest

import (
	"github.com/google/uuid"

	"kinstay/internal/api"
	"kinstay/internal/testutil"
)

var bookingRequestBuilders = map[string]requestBuilder{
	"getBooking":    buildBookingRequest,
	"cancelBooking": buildBookingRequest,
	"listBookings": func(group *testutil.Group) request {
		return request{pathValues: []any{group.ID}, query: "from=2027-07-01&to=2027-07-31"}
	},
	"quoteBooking": func(group *testutil.Group) request {
		return request{pathValues: []any{group.ID}, body: buildBookingInput(group)}
	},
	"createBooking": func(group *testutil.Group) request {
		body := api.BookingCreation{ID: uuid.New(), BookingInput: buildBookingInput(group)}
		return request{pathValues: []any{group.ID}, body: body}
	},
	"updateBooking": func(group *testutil.Group) request {
		update := buildBookingRequest(group)
		update.body = api.BookingUpdate{Version: 1, BookingInput: buildBookingInput(group)}
		return update
	},
}

func buildBookingRequest(group *testutil.Group) request {
	return request{pathValues: []any{group.CreateBooking(group.Member, "2027-07-03", "2027-07-07").ID}}
}

func buildBookingInput(group *testutil.Group) api.BookingInput {
	group.Admin.SetRate(group.Property, "100", "USD")
	extra := group.Admin.CreateExtra(group.Property, "Boat", "12.50", api.ExtraUnitPerNight)
	input := group.NewBookingInput("2027-07-04", "2027-07-08")
	input.Extras = &api.ExtraSelection{{ExtraID: extra.ID, Qty: 1}}
	return input
}
