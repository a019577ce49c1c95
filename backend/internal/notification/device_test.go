package notification_test

import (
	"encoding/json"
	"net/http"
	"testing"

	"github.com/samber/lo"
	"github.com/stretchr/testify/require"

	"kinstay/internal/api"
	"kinstay/internal/testutil"
)

// listTokens returns the device tokens of every request.
func (r *fakeRelay) listTokens() []string {
	return lo.FlatMap(r.listBodies(), func(body string, _ int) []string {
		var payload struct{ Devices []api.Device }
		lo.Must0(json.Unmarshal([]byte(body), &payload))
		return lo.Map(payload.Devices, func(device api.Device, _ int) string { return device.Token })
	})
}

func TestPushGoesToTheDeviceOfEachSession(t *testing.T) {
	t.Parallel()
	group, relay := startGroupWithRelay(t)
	registerDevice(group.Member, "phone")
	registerDevice(group.Server.SignIn(group.Member.Email), "tablet")
	enqueueNotification(group)

	group.Server.RunJobs()

	require.Equal(t, []string{"phone", "tablet"}, relay.listTokens())
}

func TestNewTokenReplacesTheSessionsOldToken(t *testing.T) {
	t.Parallel()
	group, relay := startGroupWithRelay(t)
	registerDevice(group.Member, "old")
	registerDevice(group.Member, "new")
	enqueueNotification(group)

	group.Server.RunJobs()

	require.Equal(t, []string{"new"}, relay.listTokens())
}

func TestTokenFollowsTheAccountThatRegisteredItLast(t *testing.T) {
	t.Parallel()
	group, relay := startGroupWithRelay(t)
	registerDevice(group.Member, "shared-phone")
	registerDevice(group.Admin, "shared-phone")
	enqueueNotification(group)
	group.CreateBooking(group.Member, "2027-08-03", "2027-08-07")

	group.Server.RunJobs()

	require.Len(t, relay.listBodies(), 1)
	require.Contains(t, relay.listBodies()[0], "Per Lindqvist booked Lake House")
}

func TestSignOutRemovesTheDevice(t *testing.T) {
	t.Parallel()
	group, relay := startGroupWithRelay(t)
	registerDevice(group.Member, "phone")
	group.Member.Delete("/auth/session").RequireStatus(http.StatusNoContent)
	enqueueNotification(group)

	group.Server.RunJobs()

	require.Empty(t, relay.listBodies())
}

func TestBlankTokenIsRefused(t *testing.T) {
	t.Parallel()
	user := testutil.StartServer(t).CreateUser("Maja Berg")

	user.Post("/devices", api.Device{Token: " ", Platform: api.DevicePlatformAndroid}).RequireFieldError("token")
}
