package bookingnotification_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"

	"kinstay/internal/api"
	"kinstay/internal/testutil"
)

const cancelledTitle = "Maja Berg cancelled your stay at Lake House"

func TestOwnerIsToldWhenSomeoneBooksForThem(t *testing.T) {
	t.Parallel()
	group := testutil.StartGroup(t)
	input := group.NewBookingInput("2027-07-03", "2027-07-10")
	input.UserID = &group.Member.ID
	group.PostBooking(group.Admin, input).RequireStatus(http.StatusCreated)

	group.Server.RunJobs()

	require.Equal(t, []string{"Maja Berg booked Lake House for you"}, group.Member.ListPushTitles())
}

func TestOwnerIsToldWhenSomeoneChangesTheirBooking(t *testing.T) {
	t.Parallel()
	group, booking := startWithBooking(t)
	group.Admin.PutBooking(booking, group.NewBookingInput("2027-07-04", "2027-07-11")).RequireStatus(http.StatusOK)

	group.Server.RunJobs()

	require.Equal(t, []string{"Maja Berg changed your stay at Lake House"}, group.Member.ListPushTitles())
	require.Equal(t, "It is now Jul 4 – 11, 2027 at Lake House. It was Jul 3 – 10, 2027.", group.Member.GetLastPush().Body)
}

func TestOwnerIsToldOfACancellationAtAnUnfollowedProperty(t *testing.T) {
	t.Parallel()
	group, booking := startWithBooking(t)
	group.Member.SetPropertyFollowed(group.Property, false)
	cancelBooking(group.Admin, booking)

	group.Server.RunJobs()

	require.Equal(t, []string{cancelledTitle}, group.Member.ListPushTitles())
}

func TestOwnerIsToldOfACancellationByABlockedAdmin(t *testing.T) {
	t.Parallel()
	group, booking := startWithBooking(t)
	group.Member.BlockUser(group.Admin)
	cancelBooking(group.Admin, booking)

	group.Server.RunJobs()

	require.Equal(t, []string{cancelledTitle}, group.Member.ListPushTitles())
}

func TestOwnerIsToldOnTheNewBookingChannels(t *testing.T) {
	t.Parallel()
	group, booking := startWithBooking(t)
	group.Member.SetNotificationChannels(api.NotificationEventNewBooking, api.NotificationChannels{Email: true})
	cancelBooking(group.Admin, booking)

	group.Server.RunJobs()

	require.Equal(t, []string{cancelledTitle}, group.Member.ListNotificationSubjects())
	require.Empty(t, group.Member.ListPushTitles())
}

func TestBothOwnersAreToldOfAReassignment(t *testing.T) {
	t.Parallel()
	group, booking := startWithBooking(t)
	nextOwner := group.AddMember("Elin Lindqvist")
	input := group.NewBookingInput("2027-07-03", "2027-07-10")
	input.UserID = &nextOwner.ID
	group.Admin.PutBooking(booking, input).RequireStatus(http.StatusOK)

	group.Server.RunJobs()

	require.Equal(t, []string{"Maja Berg gave your stay at Lake House to Elin Lindqvist"}, group.Member.ListPushTitles())
	require.Equal(t, []string{"Maja Berg booked Lake House for you"}, nextOwner.ListPushTitles())
}

func TestRemovedOwnerIsNotToldOfTheCancellation(t *testing.T) {
	t.Parallel()
	group, _ := startWithBooking(t)
	group.RemoveMember(group.Member)

	group.Server.RunJobs()

	require.Empty(t, group.Member.ListNotificationSubjects())
}
