package realtime_test

import (
	"log/slog"
	"sync"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"kinstay/internal/realtime"
	"kinstay/internal/testutil"
)

func TestListenerDetectsAnUnresponsiveDatabase(t *testing.T) {
	t.Parallel()
	proxy := testutil.StartDatabaseProxy(t, testutil.CreateDatabase(t))
	hub := startHub(t, proxy.URL, realtime.ListenTimeouts{Idle: 10 * time.Millisecond, Response: time.Second})

	proxy.DropResponses()

	assert.Eventually(t, func() bool { return !hub.IsListening() }, testutil.WaitTimeout, time.Millisecond)
}

func TestIdleListenerKeepsItsConnection(t *testing.T) {
	t.Parallel()
	instance := testutil.StartServer(t)

	startHub(t, instance.Config.DatabaseURL+"&application_name=idle_listener", realtime.ListenTimeouts{Idle: 10 * time.Millisecond, Response: testutil.WaitTimeout})

	hasOutlivedManyIdleTimeouts := func() bool {
		return instance.DB.Exec(`
			SELECT FROM pg_stat_activity
			WHERE datname = current_database() AND application_name = 'idle_listener'
				AND query_start > backend_start + interval '500 milliseconds'`).RowsAffected == 1
	}
	assert.Eventually(t, hasOutlivedManyIdleTimeouts, testutil.WaitTimeout, 50*time.Millisecond)
}

func startHub(t *testing.T, databaseURL string, timeouts realtime.ListenTimeouts) *realtime.Hub {
	t.Helper()
	hub := realtime.NewHub()
	var listener sync.WaitGroup
	listener.Go(func() { hub.Listen(t.Context(), databaseURL, timeouts, slog.New(slog.DiscardHandler)) })
	t.Cleanup(listener.Wait)
	require.Eventually(t, hub.IsListening, testutil.WaitTimeout, time.Millisecond)
	return hub
}
