package booking_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"kinstay/internal/api"
	"kinstay/internal/testutil"
)

func cancelBooking(actor *testutil.Client, booking api.Booking) api.Booking {
	return testutil.DecodeBody[api.Booking](actor.Delete(testutil.BuildBookingPath(booking)), http.StatusOK)
}

func TestCancellationFreesTheDates(t *testing.T) {
	t.Parallel()
	group := testutil.StartGroup(t)
	cancelBooking(group.Member, group.CreateBooking(group.Member, "2027-07-03", "2027-07-07"))

	expected := group.CreateBooking(group.Admin, "2027-07-03", "2027-07-07")

	assert.Equal(t, []api.Booking{expected}, group.ListBookings("2027-07-01", "2027-07-31"))
}

func TestOwnerCanReadABookingThatAnAdminCancelled(t *testing.T) {
	t.Parallel()
	group := testutil.StartGroup(t)
	booking := group.CreateBooking(group.Member, "2027-07-03", "2027-07-07")

	cancelBooking(group.Admin, booking)

	actual := testutil.DecodeBody[api.Booking](group.Member.Get(testutil.BuildBookingPath(booking)), http.StatusOK)
	assert.Equal(t, api.BookingStatusCancelled, actual.Status)
}

func TestRepeatedCancellationChangesNothing(t *testing.T) {
	t.Parallel()
	group := testutil.StartGroup(t)
	expected := cancelBooking(group.Member, group.CreateBooking(group.Member, "2027-07-03", "2027-07-07"))

	assert.Equal(t, expected, cancelBooking(group.Member, expected))
}

func TestCancelledBookingCannotBeEdited(t *testing.T) {
	t.Parallel()
	group := testutil.StartGroup(t)
	booking := cancelBooking(group.Member, group.CreateBooking(group.Member, "2027-07-03", "2027-07-07"))

	response := group.Member.PutBooking(booking, group.NewBookingInput("2027-07-03", "2027-07-08"))

	response.RequireError(http.StatusConflict, "conflict")
}

func TestOnlyAnAdminCancelsABookingInProgress(t *testing.T) {
	t.Parallel()
	group := testutil.StartGroup(t)
	booking := group.CreateBooking(group.Member, "2027-07-03", "2027-07-07")
	group.Server.SetTime("2027-07-04T12:00:00-04:00")

	group.Member.Delete(testutil.BuildBookingPath(booking)).RequireError(http.StatusUnprocessableEntity, "past_nights")
	group.Admin.Delete(testutil.BuildBookingPath(booking)).RequireStatus(http.StatusOK)
}

func TestOwnerCancelsOnTheCheckInDay(t *testing.T) {
	t.Parallel()
	group := testutil.StartGroup(t)
	booking := group.CreateBooking(group.Member, "2027-07-03", "2027-07-07")
	group.Server.SetTime("2027-07-03T23:00:00-04:00")

	assert.Equal(t, api.BookingStatusCancelled, cancelBooking(group.Member, booking).Status)
}

func TestCancellationIsPublished(t *testing.T) {
	t.Parallel()
	group := testutil.StartGroup(t)
	booking := group.CreateBooking(group.Member, "2027-07-03", "2027-07-07")
	socket := group.Admin.OpenSocket()

	cancelBooking(group.Member, booking)

	expected := api.RealtimeEvent{Type: api.RealtimeEventTypeBookingCancelled, GroupID: group.ID, BookingID: &booking.ID}
	assert.Equal(t, expected, socket.ReadEvent())
}
