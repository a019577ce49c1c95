package booking_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"kinstay/internal/api"
	"kinstay/internal/testutil"
)

func TestMovedBookingDoesNotOverlapItself(t *testing.T) {
	t.Parallel()
	group := testutil.StartGroup(t)
	booking := group.CreateBooking(group.Member, "2027-07-03", "2027-07-10")

	response := group.Member.PutBooking(booking, group.NewBookingInput("2027-07-04", "2027-07-11"))

	actual := testutil.DecodeBody[api.Booking](response, http.StatusOK)
	assert.Equal(t, "2027-07-11", actual.CheckOut.String())
}
