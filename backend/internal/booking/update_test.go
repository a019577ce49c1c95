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

func TestOwnerShortensABookingInProgress(t *testing.T) {
	t.Parallel()
	group := testutil.StartGroup(t)
	booking := group.CreateBooking(group.Member, "2027-07-03", "2027-07-10")
	group.Server.SetTime("2027-07-05T12:00:00-04:00")

	response := group.Member.PutBooking(booking, group.NewBookingInput("2027-07-03", "2027-07-07"))

	assert.Equal(t, "2027-07-07", testutil.DecodeBody[api.Booking](response, http.StatusOK).CheckOut.String())
}

func TestClearedNoteStaysCleared(t *testing.T) {
	t.Parallel()
	group := testutil.StartGroup(t)
	input := group.NewBookingInput("2027-07-03", "2027-07-07")
	input.Note = new("Bringing the dog")
	booking := testutil.DecodeBody[api.Booking](group.PostBooking(group.Member, input), http.StatusCreated)

	input.Note = new("")
	group.Member.PutBooking(booking, input).RequireStatus(http.StatusOK)

	assert.Empty(t, group.ListBookings("2027-07-01", "2027-07-31")[0].Note)
}

func TestEditOfAStaleCopyIsAConflict(t *testing.T) {
	t.Parallel()
	group := testutil.StartGroup(t)
	staleCopy := group.CreateBooking(group.Member, "2027-07-03", "2027-07-07")
	expected := testutil.DecodeBody[api.Booking](group.Admin.PutBooking(staleCopy, group.NewBookingInput("2027-07-03", "2027-07-08")), http.StatusOK)

	response := group.Member.PutBooking(staleCopy, group.NewBookingInput("2027-07-03", "2027-07-09"))

	response.RequireError(http.StatusConflict, "conflict")
	assert.Equal(t, []api.Booking{expected}, group.ListBookings("2027-07-01", "2027-07-31"))
}

func TestAdminsEditKeepsTheOwner(t *testing.T) {
	t.Parallel()
	group := testutil.StartGroup(t)
	booking := group.CreateBooking(group.Member, "2027-07-03", "2027-07-07")

	response := group.Admin.PutBooking(booking, group.NewBookingInput("2027-07-03", "2027-07-08"))

	assert.Equal(t, group.Member.ID, testutil.DecodeBody[api.Booking](response, http.StatusOK).UserID)
}

func TestOtherRolesCannotChangeAnotherMembersBooking(t *testing.T) {
	t.Parallel()
	group := testutil.StartGroup(t)
	booking := group.CreateBooking(group.Member, "2027-07-03", "2027-07-07")
	actor := group.AddMember("Elin Lindqvist", api.RolePropertyAdmin, api.RoleFinancialAdmin)

	actor.PutBooking(booking, group.NewBookingInput("2027-07-03", "2027-07-08")).RequireError(http.StatusForbidden, "forbidden")
	actor.Delete(testutil.BuildBookingPath(booking)).RequireError(http.StatusForbidden, "forbidden")
}

func TestMoveToAnotherPropertyIsCheckedForOverlapThere(t *testing.T) {
	t.Parallel()
	group := testutil.StartGroup(t)
	booking := group.CreateBooking(group.Member, "2027-07-03", "2027-07-07")
	input := group.NewBookingInput("2027-07-03", "2027-07-07")
	input.PropertyID = group.CreateProperty("Ski Cabin", "Europe/Oslo").ID
	group.PostBooking(group.Admin, input).RequireStatus(http.StatusCreated)

	group.Member.PutBooking(booking, input).RequireError(http.StatusUnprocessableEntity, "overlap")
}

func TestBookingCannotMoveToAnotherGroup(t *testing.T) {
	t.Parallel()
	group := testutil.StartGroup(t)
	otherGroup := group.Server.CreateOtherGroup()
	group.Member.AcceptInvite(otherGroup.CreateShareLink()).RequireStatus(http.StatusOK)
	booking := group.CreateBooking(group.Member, "2027-07-03", "2027-07-07")

	response := group.Member.PutBooking(booking, otherGroup.NewBookingInput("2027-07-03", "2027-07-07"))

	response.RequireError(http.StatusNotFound, "not_found")
}

func TestFormerMembersBookingCanBeShortenedButNotExtended(t *testing.T) {
	t.Parallel()
	group := testutil.StartGroup(t)
	booking := group.CreateBooking(group.Member, "2027-07-03", "2027-07-07")
	group.Server.SetTime("2027-07-05T12:00:00Z")
	group.RemoveMember(group.Member)

	group.Admin.PutBooking(booking, group.NewBookingInput("2027-07-03", "2027-07-08")).RequireFieldError("userId")
	group.Admin.PutBooking(booking, group.NewBookingInput("2027-07-03", "2027-07-06")).RequireStatus(http.StatusOK)
}

func TestEditIsPublished(t *testing.T) {
	t.Parallel()
	group := testutil.StartGroup(t)
	booking := group.CreateBooking(group.Member, "2027-07-03", "2027-07-07")
	socket := group.Admin.OpenSocket()

	group.Member.PutBooking(booking, group.NewBookingInput("2027-07-03", "2027-07-08"))

	expected := api.RealtimeEvent{Type: api.RealtimeEventTypeBookingUpdated, GroupID: group.ID, BookingID: &booking.ID}
	assert.Equal(t, expected, socket.ReadEvent())
}
