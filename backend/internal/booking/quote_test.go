package booking_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"kinstay/internal/api"
	"kinstay/internal/testutil"
)

func TestQuoteForFreeDatesStoresNothing(t *testing.T) {
	t.Parallel()
	group := testutil.StartGroup(t)

	actual := group.QuoteBooking(group.Member, group.NewBookingInput("2027-07-03", "2027-07-07"))

	assert.Nil(t, actual.Violation)
	assert.Empty(t, group.ListBookings("2027-07-01", "2027-07-31"))
}

func TestQuoteReportsTheErrorThatASaveGets(t *testing.T) {
	t.Parallel()
	group := testutil.StartGroup(t)
	group.CreateBooking(group.Admin, "2027-07-03", "2027-07-07")
	input := group.NewBookingInput("2027-07-06", "2027-07-08")
	expected := group.PostBooking(group.Member, input).RequireError(http.StatusUnprocessableEntity, "overlap")

	assert.Equal(t, &expected, group.QuoteBooking(group.Member, input).Violation)
}

func TestQuoteForAnEditIgnoresTheEditedBooking(t *testing.T) {
	t.Parallel()
	group := testutil.StartGroup(t)
	booking := group.CreateBooking(group.Member, "2027-07-03", "2027-07-10")
	input := api.BookingQuoteInput{BookingID: &booking.ID, BookingInput: group.NewBookingInput("2027-07-04", "2027-07-11")}

	response := group.Member.Post(group.BuildPath("booking-quotes"), input)

	assert.Nil(t, testutil.DecodeBody[api.BookingQuote](response, http.StatusOK).Violation)
}
