package bookingnotification_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"

	"kinstay/internal/api"
	"kinstay/internal/testutil"
)

const bookedTitle = "Per Lindqvist booked Lake House"

// startWithBooking returns a group whose member holds 3–10 July. Its admin has received bookedTitle.
func startWithBooking(t *testing.T) (*testutil.Group, api.Booking) {
	group := testutil.StartGroup(t)
	booking := group.CreateBooking(group.Member, "2027-07-03", "2027-07-10")
	group.Server.RunJobs()
	return group, booking
}

func cancelBooking(actor *testutil.Client, booking api.Booking) {
	actor.Delete(testutil.BuildBookingPath(booking)).RequireStatus(http.StatusOK)
}

func TestFollowerEmailHasTheDatesAndNote(t *testing.T) {
	t.Parallel()
	group := testutil.StartGroup(t)
	input := group.NewBookingInput("2027-07-03", "2027-07-07")
	input.Note = new("Bringing the dog")
	group.PostBooking(group.Member, input).RequireStatus(http.StatusCreated)

	group.Server.RunJobs()

	email := group.Server.GetLastEmail(group.Admin.Email)
	require.Equal(t, bookedTitle, email.Subject)
	require.Contains(t, email.Text, "Jul 3 – 7, 2027 · 4 nights\n\n“Bringing the dog”")
}

func TestUnfollowedPropertySendsNothing(t *testing.T) {
	t.Parallel()
	group := testutil.StartGroup(t)
	group.Admin.SetPropertyFollowed(group.Property, false)
	group.CreateBooking(group.Member, "2027-07-03", "2027-07-07")

	group.Server.RunJobs()

	require.Empty(t, group.Admin.ListPushTitles())
}

func TestBlockedMembersBookingSendsNothing(t *testing.T) {
	t.Parallel()
	group := testutil.StartGroup(t)
	group.Admin.BlockUser(group.Member)
	group.CreateBooking(group.Member, "2027-07-03", "2027-07-07")
	cancelBooking(group.Member, group.CreateBooking(group.Member, "2027-08-03", "2027-08-07"))

	group.Server.RunJobs()

	require.Empty(t, group.Admin.ListPushTitles())
	require.Empty(t, group.Admin.ListNotificationSubjects())
}

func TestFollowerIsToldOfACancellation(t *testing.T) {
	t.Parallel()
	group, booking := startWithBooking(t)
	cancelBooking(group.Member, booking)

	group.Server.RunJobs()

	push := group.Admin.GetLastPush()
	require.Equal(t, "Lake House is free again Jul 3 – 10, 2027", push.Title)
	require.Equal(t, "Per Lindqvist’s stay is cancelled.", push.Body)
	require.Equal(t, "/calendar?month=2027-07&groupId="+group.ID.String(), push.Data.Path)
}

func TestFollowerIsToldOnlyOfTheNightsThatAnEditFrees(t *testing.T) {
	t.Parallel()
	cases := []struct {
		name, checkIn, checkOut string
		expected                []string
	}{
		{"shortened", "2027-07-03", "2027-07-07", []string{"Lake House is free again Jul 7 – 10, 2027"}},
		{"shortened at both ends", "2027-07-04", "2027-07-08", []string{"Lake House is free again Jul 3 – 4, 2027 and Jul 8 – 10, 2027"}},
		{"moved", "2027-08-03", "2027-08-10", []string{"Lake House is free again Jul 3 – 10, 2027"}},
		{"extended", "2027-07-01", "2027-07-12", []string{}},
		{"same dates", "2027-07-03", "2027-07-10", []string{}},
	}
	for _, testCase := range cases {
		t.Run(testCase.name, func(t *testing.T) {
			t.Parallel()
			group, booking := startWithBooking(t)
			group.Member.PutBooking(booking, group.NewBookingInput(testCase.checkIn, testCase.checkOut)).RequireStatus(http.StatusOK)

			group.Server.RunJobs()

			require.Equal(t, testCase.expected, group.Admin.ListPushTitles()[1:])
		})
	}
}

func TestRebookedNightsAreNotReportedAsFree(t *testing.T) {
	t.Parallel()
	group, booking := startWithBooking(t)
	cancelBooking(group.Member, booking)
	group.CreateBooking(group.Admin, "2027-07-01", "2027-07-08")

	group.Server.RunJobs()

	require.Equal(t, "Lake House is free again Jul 8 – 10, 2027", group.Admin.GetLastPush().Title)
}

func TestPastNightsAreNotReportedAsFree(t *testing.T) {
	t.Parallel()
	group, booking := startWithBooking(t)
	cancelBooking(group.Member, booking)

	group.Server.RunJobsAt("2027-07-06T12:00:00Z")

	require.Equal(t, "Lake House is free again Jul 6 – 10, 2027", group.Admin.GetLastPush().Title)
}

func TestMemberRemovalReportsTheFreedNights(t *testing.T) {
	t.Parallel()
	group, _ := startWithBooking(t)
	follower := group.AddMember("Elin Lindqvist")
	group.RemoveMember(group.Member)

	group.Server.RunJobs()

	require.Equal(t, []string{"Lake House is free again Jul 3 – 10, 2027"}, follower.ListPushTitles())
}

func TestBookingMovedToAFollowedPropertyIsAnnounced(t *testing.T) {
	t.Parallel()
	group, booking := startWithBooking(t)
	group.Admin.SetPropertyFollowed(group.Property, false)
	input := group.NewBookingInput("2027-07-03", "2027-07-10")
	input.PropertyID = group.CreateProperty("Ski Cabin", "Europe/Oslo").ID
	group.Member.PutBooking(booking, input).RequireStatus(http.StatusOK)

	group.Server.RunJobs()

	require.Equal(t, "Per Lindqvist booked Ski Cabin", group.Admin.GetLastPush().Title)
}

func TestBookingCancelledBeforeDispatchIsNotAnnounced(t *testing.T) {
	t.Parallel()
	group := testutil.StartGroup(t)
	cancelBooking(group.Member, group.CreateBooking(group.Member, "2027-07-03", "2027-07-10"))

	group.Server.RunJobs()

	require.NotContains(t, group.Admin.ListPushTitles(), bookedTitle)
}

func TestBookingIsAnnouncedUnlessItIsOutOfDate(t *testing.T) {
	t.Parallel()
	cases := []struct {
		name, checkIn, checkOut, jobTime string
		expectedCount                    int
	}{
		{"starts today", "2027-03-01", "2027-03-05", "2027-03-01T12:00:00Z", 1},
		{"recorded after it ended", "2027-02-01", "2027-02-05", "2027-03-01T12:00:00Z", 0},
		{"server returns before check-in", "2027-03-05", "2027-03-09", "2027-03-05T04:59:00Z", 1},
		{"server returns after it began", "2027-03-05", "2027-03-09", "2027-03-05T05:00:00Z", 0},
	}
	for _, testCase := range cases {
		t.Run(testCase.name, func(t *testing.T) {
			t.Parallel()
			group := testutil.StartGroup(t)
			group.CreateBooking(group.Admin, testCase.checkIn, testCase.checkOut)

			group.Server.RunJobsAt(testCase.jobTime)

			require.Len(t, group.Member.ListPushTitles(), testCase.expectedCount)
		})
	}
}
