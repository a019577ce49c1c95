package booking_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"kinstay/internal/api"
	"kinstay/internal/testutil"
)

func TestCreatedBookingIsListedForOtherMembers(t *testing.T) {
	t.Parallel()
	group := testutil.StartGroup(t)

	expected := group.CreateBooking(group.Member, "2027-07-03", "2027-07-07")

	assert.Equal(t, []api.Booking{expected}, group.ListBookings("2027-07-01", "2027-07-31"))
}

func TestCreatedBookingReachesAnotherMembersSocket(t *testing.T) {
	t.Parallel()
	group := testutil.StartGroup(t)
	socket := group.Admin.OpenSocket()

	booking := group.CreateBooking(group.Member, "2027-07-03", "2027-07-07")

	expected := api.RealtimeEvent{Type: api.RealtimeEventTypeBookingCreated, GroupID: group.ID, BookingID: &booking.ID}
	assert.Equal(t, expected, socket.ReadEvent())
}

func TestSameDayTurnoverIsAllowed(t *testing.T) {
	t.Parallel()
	group := testutil.StartGroup(t)
	group.CreateBooking(group.Admin, "2027-07-03", "2027-07-07")

	response := group.PostBooking(group.Member, group.NewBookingInput("2027-07-07", "2027-07-09"))

	response.RequireStatus(http.StatusCreated)
}

func TestOverlapMessageNamesWhoHasTheDates(t *testing.T) {
	t.Parallel()
	group := testutil.StartGroup(t)
	group.CreateBooking(group.Admin, "2027-07-03", "2027-07-07")

	response := group.PostBooking(group.Member, group.NewBookingInput("2027-07-06", "2027-07-08"))

	actual := response.RequireError(http.StatusUnprocessableEntity, "overlap")
	assert.Equal(t, "These dates overlap Maja Berg’s stay, Jul 3 – 7, 2027.", actual.Message)
}

func TestSimultaneousRequestsToTwoInstancesStoreOneBooking(t *testing.T) {
	group := testutil.StartGroup(t)
	clients := []*testutil.Client{group.Member, group.Admin.WithServer(group.Server.StartSecondInstance())}

	actual := testutil.SendConcurrently(50, func(index int) *testutil.Response {
		return group.PostBooking(clients[index%len(clients)], group.NewBookingInput("2027-07-03", "2027-07-07"))
	})

	assert.Equal(t, map[int]int{http.StatusCreated: 1, http.StatusUnprocessableEntity: 49}, actual)
	assert.Equal(t, 1, group.Server.CountRows("bookings"))
}

func TestRepeatedCreationReturnsTheFirstResult(t *testing.T) {
	t.Parallel()
	group := testutil.StartGroup(t)
	creation := api.BookingCreation{ID: uuid.New(), BookingInput: group.NewBookingInput("2027-07-03", "2027-07-07")}
	expected := testutil.DecodeBody[api.Booking](group.Member.Post(group.BuildPath("bookings"), creation), http.StatusCreated)

	response := group.Member.Post(group.BuildPath("bookings"), creation)

	assert.Equal(t, expected, testutil.DecodeBody[api.Booking](response, http.StatusCreated))
}

func TestGuestLimitIsNamedBesideTheField(t *testing.T) {
	t.Parallel()
	group := testutil.StartGroup(t)
	input := group.NewBookingInput("2027-07-03", "2027-07-07")
	input.Guests = 100

	actual := group.PostBooking(group.Member, input).RequireFieldError("guests")

	assert.Equal(t, "This can be at most 99.", actual.Message)
}

func TestAdminBooksForAnotherMember(t *testing.T) {
	t.Parallel()
	group := testutil.StartGroup(t)
	input := group.NewBookingInput("2027-07-03", "2027-07-07")
	input.UserID = &group.Member.ID

	actual := testutil.DecodeBody[api.Booking](group.PostBooking(group.Admin, input), http.StatusCreated)

	assert.Equal(t, group.Member.ID, actual.UserID)
}

func TestMemberCannotBookForSomeoneElse(t *testing.T) {
	t.Parallel()
	group := testutil.StartGroup(t)
	input := group.NewBookingInput("2027-07-03", "2027-07-07")
	input.UserID = &group.Admin.ID

	group.PostBooking(group.Member, input).RequireError(http.StatusForbidden, "forbidden")
}

func TestAdminCannotBookForANonMember(t *testing.T) {
	t.Parallel()
	group := testutil.StartGroup(t)
	input := group.NewBookingInput("2027-07-03", "2027-07-07")
	input.UserID = &group.Server.CreateOtherGroup().Member.ID

	group.PostBooking(group.Admin, input).RequireFieldError("userId")
}

func TestBookingNeedsAPropertyOfTheGroupInItsPath(t *testing.T) {
	t.Parallel()
	group := testutil.StartGroup(t)
	otherGroup := group.Server.CreateOtherGroup()
	group.Member.AcceptInvite(otherGroup.CreateShareLink()).RequireStatus(http.StatusOK)

	response := group.PostBooking(group.Member, otherGroup.NewBookingInput("2027-07-03", "2027-07-07"))

	response.RequireError(http.StatusNotFound, "not_found")
}

func TestIDOfAnotherUsersBookingIsAConflict(t *testing.T) {
	t.Parallel()
	group := testutil.StartGroup(t)
	existing := group.CreateBooking(group.Admin, "2027-07-03", "2027-07-07")
	creation := api.BookingCreation{ID: existing.ID, BookingInput: group.NewBookingInput("2027-07-03", "2027-07-07")}

	group.Member.Post(group.BuildPath("bookings"), creation).RequireError(http.StatusConflict, "conflict")
}

func TestArchivedPropertyTakesNoNewBookings(t *testing.T) {
	t.Parallel()
	group := testutil.StartGroup(t)
	group.PutArchived(group.Admin, true).RequireStatus(http.StatusNoContent)

	response := group.PostBooking(group.Admin, group.NewBookingInput("2027-07-03", "2027-07-07"))

	response.RequireError(http.StatusUnprocessableEntity, "property_archived")
}

func TestTodayIsThePropertysDate(t *testing.T) {
	t.Parallel()
	group := testutil.StartGroup(t)
	input := group.NewBookingInput("2027-07-03", "2027-07-07")

	group.Server.SetTime("2027-07-04T00:00:00-04:00")
	group.PostBooking(group.Member, input).RequireError(http.StatusUnprocessableEntity, "past_nights")
	group.Server.SetTime("2027-07-03T23:59:00-04:00")
	group.PostBooking(group.Member, input).RequireStatus(http.StatusCreated)
}

func TestDatabaseRefusesOverlappingBookings(t *testing.T) {
	t.Parallel()
	group := testutil.StartGroup(t)
	group.CreateBooking(group.Admin, "2027-07-03", "2027-07-07")
	second := group.CreateBooking(group.Member, "2027-07-07", "2027-07-09")

	err := group.Server.DB.Exec("UPDATE bookings SET check_in = '2027-07-06' WHERE id = ?", second.ID).Error

	assert.ErrorContains(t, err, "bookings_no_overlap")
}
