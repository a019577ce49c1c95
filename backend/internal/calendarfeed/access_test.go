package calendarfeed_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"

	"kinstay/internal/api"
	"kinstay/internal/config"
	"kinstay/internal/server"
	"kinstay/internal/testutil"
)

func getFeedURL(group *testutil.Group, member *testutil.Client) string {
	return testutil.DecodeBody[api.CalendarFeed](member.Get(group.BuildPath("calendar-feed")), http.StatusOK).URL
}

// requestFeed asks for feedURL without a session, as a calendar app does.
func requestFeed(group *testutil.Group, feedURL string) *testutil.Response {
	return group.Server.NewAnonymousClient().Get(strings.TrimPrefix(feedURL, group.Server.URL))
}

func TestFeedURLIsUnderThePublicURL(t *testing.T) {
	t.Parallel()
	group := testutil.StartGroup(t, func(settings *config.Config, _ *server.Dependencies) { settings.PublicURL = "https://kinstay.example" })

	require.Regexp(t, `^https://kinstay\.example/calendar-feeds/\w{26}/kinstay\.ics$`, getFeedURL(group, group.Member))
}

func TestFeedURLIsStable(t *testing.T) {
	t.Parallel()
	group := testutil.StartGroup(t)
	expected := getFeedURL(group, group.Member)

	require.Equal(t, expected, getFeedURL(group, group.Member))
}

func TestRegenerationEndsOnlyTheCallersOldURL(t *testing.T) {
	t.Parallel()
	group := testutil.StartGroup(t)
	oldURL, adminURL := getFeedURL(group, group.Member), getFeedURL(group, group.Admin)

	feed := testutil.DecodeBody[api.CalendarFeed](group.Member.Post(group.BuildPath("calendar-feed"), nil), http.StatusOK)

	requestFeed(group, oldURL).RequireError(http.StatusNotFound, "not_found")
	requestFeed(group, feed.URL).RequireStatus(http.StatusOK)
	requestFeed(group, adminURL).RequireStatus(http.StatusOK)
}

func TestRemovalEndsTheFeed(t *testing.T) {
	t.Parallel()
	group := testutil.StartGroup(t)
	feedURL := getFeedURL(group, group.Member)

	group.RemoveMember(group.Member)

	requestFeed(group, feedURL).RequireError(http.StatusNotFound, "not_found")
}

func TestRejoiningDoesNotRestoreTheOldURL(t *testing.T) {
	t.Parallel()
	group := testutil.StartGroup(t)
	oldURL := getFeedURL(group, group.Member)
	group.RemoveMember(group.Member)
	group.Server.SetTime("2027-04-01T12:00:00Z")

	group.Member.AcceptInvite(group.CreateShareLink()).RequireStatus(http.StatusOK)

	requestFeed(group, oldURL).RequireError(http.StatusNotFound, "not_found")
}

func TestAccountDeletionDeletesTheFeed(t *testing.T) {
	t.Parallel()
	group := testutil.StartGroup(t)
	getFeedURL(group, group.Member)

	group.Member.Delete("/me").RequireStatus(http.StatusNoContent)

	require.Zero(t, group.Server.CountRows("calendar_feeds"))
}
