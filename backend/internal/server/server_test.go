package server_test

import (
	"context"
	"net"
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"kinstay/internal/database"
	"kinstay/internal/testutil"
)

func TestHealthReflectsTheDatabaseConnection(t *testing.T) {
	t.Parallel()
	instance := testutil.StartServer(t)
	client := instance.NewAnonymousClient()
	client.Get("/health").RequireStatus(http.StatusNoContent)

	require.NoError(t, database.Close(instance.DB))

	client.Get("/health").RequireError(http.StatusServiceUnavailable, "unavailable")
}

func TestShutdownClosesSockets(t *testing.T) {
	t.Parallel()
	group := testutil.StartGroup(t)
	socket := group.Member.OpenSocket()

	group.Server.BeginShutdown()

	assert.Empty(t, socket.ReadUntilClosed())
}

func TestShutdownLetsARequestInProgressFinish(t *testing.T) {
	t.Parallel()
	sendStarted, sendAllowed := make(chan struct{}), make(chan struct{})
	instance := testutil.StartServer(t, withMailer(func(ctx context.Context) error {
		close(sendStarted)
		<-sendAllowed
		return ctx.Err()
	}))
	response := lo.Async(func() *testutil.Response {
		return instance.NewAnonymousClient().Post("/auth/request", testutil.JSON{"email": "maja@example.com"})
	})
	<-sendStarted

	instance.BeginShutdown()
	require.Eventually(t, func() bool { return !acceptsConnections(instance) }, testutil.WaitTimeout, time.Millisecond)
	close(sendAllowed)

	(<-response).RequireStatus(http.StatusNoContent)
}

func acceptsConnections(instance *testutil.Server) bool {
	connection, err := net.Dial("tcp", strings.TrimPrefix(instance.URL, "http://"))
	if err != nil {
		return false
	}
	defer connection.Close()
	return true
}
