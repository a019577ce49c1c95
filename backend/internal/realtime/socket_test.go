package realtime_test

import (
	"net/http"
	"sync/atomic"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"kinstay/internal/config"
	"kinstay/internal/server"
	"kinstay/internal/testutil"
)

func TestEventReachesASocketOnAnotherInstance(t *testing.T) {
	t.Parallel()
	group := testutil.StartGroup(t)
	socket := group.Admin.WithServer(group.Server.StartSecondInstance()).OpenSocket()

	booking := group.CreateBooking(group.Member, "2027-07-03", "2027-07-07")

	assert.Equal(t, &booking.ID, socket.ReadEvent().BookingID)
}

func TestSocketGetsNoEventFromAnotherGroup(t *testing.T) {
	t.Parallel()
	group := testutil.StartGroup(t)
	otherGroup := group.Server.CreateOtherGroup()
	socket := group.Admin.OpenSocket()

	otherGroup.CreateBooking(otherGroup.Member, "2027-07-03", "2027-07-07")
	group.CreateBooking(group.Member, "2027-07-03", "2027-07-07")

	assert.Equal(t, group.ID, socket.ReadEvent().GroupID)
}

func TestSignOutClosesOnlyThatSessionsSockets(t *testing.T) {
	t.Parallel()
	group := testutil.StartGroup(t)
	revokedSocket := group.Member.WithServer(group.Server.StartSecondInstance()).OpenSocket()
	otherSessionSocket := group.Server.SignIn(group.Member.Email).OpenSocket()

	group.Member.Delete("/auth/session").RequireStatus(http.StatusNoContent)
	booking := group.CreateBooking(group.Admin, "2027-07-03", "2027-07-07")

	assert.Empty(t, revokedSocket.ReadUntilClosed())
	assert.Equal(t, &booking.ID, otherSessionSocket.ReadEvent().BookingID)
}

func TestSignOutBetweenAuthenticationAndSubscriptionRefusesTheSocket(t *testing.T) {
	t.Parallel()
	var clientToSignOut atomic.Pointer[testutil.Client]
	signOutAfterQuery := func(*gorm.DB) {
		if client := clientToSignOut.Swap(nil); client != nil {
			client.Delete("/auth/session")
		}
	}
	group := testutil.StartGroup(t, func(_ *config.Config, deps *server.Dependencies) {
		require.NoError(t, deps.DB.Callback().Query().After("gorm:query").Register("sign_out", signOutAfterQuery))
	})
	clientToSignOut.Store(group.Member)

	response := group.Server.NewAnonymousClient().Get("/ws?token=" + group.Member.Token)

	response.RequireStatus(http.StatusUnauthorized)
}

func TestRemovalClosesTheMembersSocketOnAnotherInstance(t *testing.T) {
	t.Parallel()
	group := testutil.StartGroup(t)
	socket := group.Member.WithServer(group.Server.StartSecondInstance()).OpenSocket()

	group.RemoveMember(group.Member)
	group.CreateBooking(group.Admin, "2027-07-03", "2027-07-07")

	assert.Empty(t, socket.ReadUntilClosed())
}

func TestRemovedMembersNewSocketGetsNoEventFromTheGroup(t *testing.T) {
	t.Parallel()
	group := testutil.StartGroup(t)
	otherGroup := group.Server.CreateOtherGroup()
	group.Member.AcceptInvite(otherGroup.CreateShareLink()).RequireStatus(http.StatusOK)
	group.RemoveMember(group.Member)
	socket := group.Member.OpenSocket()

	group.CreateBooking(group.Admin, "2027-07-03", "2027-07-07")
	otherGroup.CreateBooking(otherGroup.Admin, "2027-07-03", "2027-07-07")

	assert.Equal(t, otherGroup.ID, socket.ReadEvent().GroupID)
}

func terminateListener(t *testing.T, instance *testutil.Server) {
	t.Helper()
	require.NoError(t, instance.DB.Exec(
		"SELECT pg_terminate_backend(pid) FROM pg_stat_activity WHERE datname = current_database() AND query LIKE 'LISTEN %'").Error)
}

func TestLostListenerClosesSocketsAndReconnects(t *testing.T) {
	t.Parallel()
	group := testutil.StartGroup(t)
	oldSocket := group.Admin.OpenSocket()

	terminateListener(t, group.Server)

	assert.Empty(t, oldSocket.ReadUntilClosed())
	group.Server.WaitUntilReady()
	newSocket := group.Admin.OpenSocket()
	booking := group.CreateBooking(group.Member, "2027-07-03", "2027-07-07")
	assert.Equal(t, &booking.ID, newSocket.ReadEvent().BookingID)
}

func TestSocketRouteRefusesAPlainRequest(t *testing.T) {
	t.Parallel()
	group := testutil.StartGroup(t)

	response := group.Server.NewAnonymousClient().Get("/ws?token=" + group.Member.Token)

	response.RequireStatus(http.StatusUnprocessableEntity)
}
