package notification_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"

	"kinstay/internal/api"
	"kinstay/internal/config"
	"kinstay/internal/server"
	"kinstay/internal/testutil"
)

func getSettings(client *testutil.Client) api.NotificationSettings {
	return testutil.DecodeBody[api.NotificationSettings](client.Get("/me/notification-preferences"), http.StatusOK)
}

func removePushSender(_ *config.Config, deps *server.Dependencies) {
	deps.PushSender = nil
}

func TestEveryChannelIsOnByDefaultExceptBoardPostEmail(t *testing.T) {
	t.Parallel()
	user := testutil.StartServer(t).CreateUser("Maja Berg")

	both := api.NotificationChannels{Email: true, Push: true}
	expected := []api.NotificationPreference{
		{Event: api.NotificationEventNewBooking, NotificationChannels: both},
		{Event: api.NotificationEventTurnOpen, NotificationChannels: both},
		{Event: api.NotificationEventDayBefore, NotificationChannels: both},
		{Event: api.NotificationEventBoardPost, NotificationChannels: api.NotificationChannels{Push: true}},
		{Event: api.NotificationEventComment, NotificationChannels: both},
	}
	require.Equal(t, expected, getSettings(user).Preferences)
}

func TestDisabledEmailStaysDisabled(t *testing.T) {
	t.Parallel()
	user := testutil.StartServer(t).CreateUser("Maja Berg")
	user.SetNotificationChannels(api.NotificationEventComment, api.NotificationChannels{Email: true, Push: true})

	user.SetNotificationChannels(api.NotificationEventComment, api.NotificationChannels{Push: true})

	expected := api.NotificationPreference{Event: api.NotificationEventComment, NotificationChannels: api.NotificationChannels{Push: true}}
	require.Contains(t, getSettings(user).Preferences, expected)
}

func TestUnknownEventIsRefused(t *testing.T) {
	t.Parallel()
	user := testutil.StartServer(t).CreateUser("Maja Berg")

	user.Put("/me/notification-preferences/birthday", api.NotificationChannels{}).RequireFieldError("event")
}

func TestPropertyAddedLaterIsFollowed(t *testing.T) {
	t.Parallel()
	group := testutil.StartGroup(t)
	group.Member.SetPropertyFollowed(group.Property, false)

	cabin := group.CreateProperty("Ski Cabin", "Europe/Oslo")

	require.Equal(t, []api.ID{cabin.ID}, getSettings(group.Member).PropertyIds)
}

func TestUnfollowedPropertyCanBeFollowedAgain(t *testing.T) {
	t.Parallel()
	group := testutil.StartGroup(t)
	group.Member.SetPropertyFollowed(group.Property, false)

	group.Member.SetPropertyFollowed(group.Property, true)

	require.Equal(t, []api.ID{group.Property.ID}, getSettings(group.Member).PropertyIds)
}

func TestRemovedMemberFollowsNoProperty(t *testing.T) {
	t.Parallel()
	group := testutil.StartGroup(t)

	group.RemoveMember(group.Member)

	require.Empty(t, getSettings(group.Member).PropertyIds)
}

func TestPushIsAvailableOnlyWithAPushSender(t *testing.T) {
	t.Parallel()
	instance := testutil.StartServer(t)
	user := instance.CreateUser("Maja Berg")

	require.True(t, getSettings(user).PushAvailable)
	require.False(t, getSettings(user.WithServer(instance.StartSecondInstance(removePushSender))).PushAvailable)
}
