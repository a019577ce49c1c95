package testutil

import (
	"net/http"

	"cloud.google.com/go/civil"
	"github.com/google/uuid"
	"github.com/samber/lo"

	"kinstay/internal/api"
)

// ParseDate parses a YYYY-MM-DD literal, and panics when it is malformed.
func ParseDate(date string) civil.Date {
	return lo.Must(civil.ParseDate(date))
}

// NewBookingInput returns a booking for two guests at g.Property.
func (g *Group) NewBookingInput(checkIn, checkOut string) api.BookingInput {
	return api.BookingInput{PropertyID: g.Property.ID, CheckIn: ParseDate(checkIn), CheckOut: ParseDate(checkOut), Guests: 2}
}

// PostBooking sends actor's request to create a booking with a new ID.
func (g *Group) PostBooking(actor *Client, input api.BookingInput) *Response {
	g.Server.t.Helper()
	return actor.Post(g.BuildPath("bookings"), api.BookingCreation{ID: uuid.New(), BookingInput: input})
}

// CreateBooking books g.Property for owner.
func (g *Group) CreateBooking(owner *Client, checkIn, checkOut string) api.Booking {
	g.Server.t.Helper()
	return DecodeBody[api.Booking](g.PostBooking(owner, g.NewBookingInput(checkIn, checkOut)), http.StatusCreated)
}

// ListBookings returns the group's confirmed bookings from `from` through `to`.
func (g *Group) ListBookings(from, to string) []api.Booking {
	g.Server.t.Helper()
	return DecodeItems[api.Booking](g.Admin.Get(g.BuildPath("bookings?from=" + from + "&to=" + to)))
}

// QuoteBooking returns actor's quote for a new booking.
func (g *Group) QuoteBooking(actor *Client, input api.BookingInput) api.BookingQuote {
	g.Server.t.Helper()
	return DecodeBody[api.BookingQuote](actor.Post(g.BuildPath("booking-quotes"), input), http.StatusOK)
}

// PutBooking sends the request that replaces the details of booking, starting from its version.
func (c *Client) PutBooking(booking api.Booking, input api.BookingInput) *Response {
	c.server.t.Helper()
	return c.Put(BuildBookingPath(booking), api.BookingUpdate{Version: booking.Version, BookingInput: input})
}

// BuildBookingPath returns "/bookings/{id}".
func BuildBookingPath(booking api.Booking) string {
	return "/bookings/" + booking.ID.String()
}
