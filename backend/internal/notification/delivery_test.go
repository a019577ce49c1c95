package notification_test

import (
	"fmt"
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"kinstay/internal/api"
	"kinstay/internal/notification"
	"kinstay/internal/testutil"
)

const bookedTitle = "Maja Berg booked Lake House"

// enqueueNotification queues bookedTitle for every member but the admin.
func enqueueNotification(group *testutil.Group) api.Booking {
	return group.CreateBooking(group.Admin, "2027-07-03", "2027-07-07")
}

func TestOnlyEnabledChannelsAreUsed(t *testing.T) {
	t.Parallel()
	for _, expected := range []api.NotificationChannels{{}, {Email: true}, {Push: true}, {Email: true, Push: true}} {
		t.Run(fmt.Sprintf("%+v", expected), func(t *testing.T) {
			t.Parallel()
			group := testutil.StartGroup(t)
			group.Member.SetNotificationChannels(api.NotificationEventNewBooking, expected)
			enqueueNotification(group)

			group.Server.RunJobs()

			actual := api.NotificationChannels{Email: len(group.Member.ListNotificationSubjects()) > 0, Push: len(group.Member.ListPushTitles()) > 0}
			require.Equal(t, expected, actual)
		})
	}
}

func TestActorIsNotNotified(t *testing.T) {
	t.Parallel()
	group := testutil.StartGroup(t)
	enqueueNotification(group)

	group.Server.RunJobs()

	require.Empty(t, group.Admin.ListPushTitles())
	require.Empty(t, group.Admin.ListNotificationSubjects())
}

func TestOtherGroupIsNotNotified(t *testing.T) {
	t.Parallel()
	group := testutil.StartGroup(t)
	otherGroup := group.Server.CreateOtherGroup()
	enqueueNotification(group)

	group.Server.RunJobs()

	require.Empty(t, otherGroup.Member.ListPushTitles())
}

func TestMemberRemovedBeforeDispatchIsNotNotified(t *testing.T) {
	t.Parallel()
	group := testutil.StartGroup(t)
	enqueueNotification(group)
	group.RemoveMember(group.Member)

	group.Server.RunJobs()

	require.Empty(t, group.Member.ListPushTitles())
	require.Empty(t, group.Member.ListNotificationSubjects())
}

func TestEmailWorksWithoutAPushSender(t *testing.T) {
	t.Parallel()
	group := testutil.StartGroup(t, removePushSender)
	enqueueNotification(group)

	group.Server.RunJobs()

	require.Equal(t, []string{bookedTitle}, group.Member.ListNotificationSubjects())
}

func TestTwoInstancesDeliverEachNotificationOnce(t *testing.T) {
	t.Parallel()
	const bookingCount = 25
	group := testutil.StartGroup(t)
	for day := 1; day <= bookingCount; day++ {
		group.CreateBooking(group.Admin, fmt.Sprintf("2027-07-%02d", day), fmt.Sprintf("2027-07-%02d", day+1))
	}

	group.Server.RunJobsOnTwoInstances()

	require.Len(t, group.Member.ListPushTitles(), bookingCount)
	require.Len(t, group.Member.ListNotificationSubjects(), bookingCount)
}

func TestNotificationIsDueForAClockThatIsBehind(t *testing.T) {
	t.Parallel()
	group := testutil.StartGroup(t)
	enqueueNotification(group)

	group.Server.RunJobsAfter(-time.Minute)

	require.Equal(t, []string{bookedTitle}, group.Member.ListPushTitles())
}

func TestFailingResolverDoesNotBlockLaterNotifications(t *testing.T) {
	t.Parallel()
	group := testutil.StartGroup(t)
	require.NoError(t, notification.Enqueue(t.Context(), group.Server.DB, notification.Notification{Event: notification.EventNewBooking, Payload: "malformed"}))
	enqueueNotification(group)

	group.Server.RunJobs()

	require.Equal(t, []string{bookedTitle}, group.Member.ListPushTitles())
}

func TestLinksSelectTheGroup(t *testing.T) {
	t.Parallel()
	group := testutil.StartGroup(t)
	booking := enqueueNotification(group)

	group.Server.RunJobs()

	query, appURL := "?groupId="+group.ID.String(), group.Server.Config.AppURL
	email := group.Server.GetLastEmail(group.Member.Email)
	require.Equal(t, testutil.BuildBookingPath(booking)+query, group.Member.GetLastPush().Data.Path)
	require.Contains(t, email.Text, appURL+testutil.BuildBookingPath(booking)+query)
	require.Contains(t, email.Text, appURL+"/notifications"+query)
}

func TestEmailEscapesUserText(t *testing.T) {
	t.Parallel()
	group := testutil.StartGroup(t)
	group.Admin.Patch("/me", testutil.JSON{"displayName": "Maja <b>"}).RequireStatus(http.StatusOK)
	enqueueNotification(group)

	group.Server.RunJobs()

	email := group.Server.GetLastEmail(group.Member.Email)
	require.Equal(t, "Maja <b> booked Lake House", email.Subject)
	require.Contains(t, email.HTML, "Maja &lt;b&gt; booked Lake House")
}

func TestDeliveredNotificationIsDeletedAfterRetention(t *testing.T) {
	t.Parallel()
	group := testutil.StartGroup(t)
	enqueueNotification(group)
	group.Server.RunJobs()

	group.Server.RunJobsAfter(31 * 24 * time.Hour)

	require.Zero(t, group.Server.CountRows("notifications"))
}
