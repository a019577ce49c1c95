// Package testutil runs the real server on its own database for a test, with a fake clock and fake
// senders, and provides clients and builders for it.
package testutil

import (
	"context"
	"io"
	"net"
	"net/http"
	"testing"
	"time"

	"github.com/jonboulle/clockwork"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"kinstay/dev/fakes"
	"kinstay/internal/config"
	"kinstay/internal/database"
	"kinstay/internal/server"
)

// WaitTimeout bounds a wait for something that is expected to happen.
const WaitTimeout = 30 * time.Second

// StartTime is where every test's clock starts.
var StartTime = time.Date(2027, time.March, 1, 12, 0, 0, 0, time.UTC)

// Server is a running server and the fakes that it was given.
type Server struct {
	URL    string
	Config config.Config
	DB     *gorm.DB
	Clock  *clockwork.FakeClock
	*fakes.Services

	t           testing.TB
	app         *server.Server
	httpClient  *http.Client
	cancelServe context.CancelFunc
}

// Option changes the settings or dependencies before the server is built.
type Option func(settings *config.Config, deps *server.Dependencies)

// StartServer starts a server on a new database, and stops it when the test ends. Its jobs run only
// through RunJobs.
func StartServer(t testing.TB, options ...Option) *Server {
	t.Helper()
	clock := clockwork.NewFakeClockAt(StartTime)
	s := &Server{Clock: clock, Services: fakes.NewServices(clock, io.Discard), t: t}
	s.startInstance(CreateDatabase(t), t.TempDir(), options)
	return s
}

// StartSecondInstance starts another server with the same database, media, clock and fakes.
func (s *Server) StartSecondInstance(options ...Option) *Server {
	s.t.Helper()
	second := *s
	second.startInstance(s.Config.DatabaseURL, s.Config.MediaDirectory, options)
	return &second
}

// SetTime moves the clock to instant, given in RFC 3339.
func (s *Server) SetTime(instant string) {
	s.t.Helper()
	parsed, err := time.Parse(time.RFC3339, instant)
	require.NoError(s.t, err)
	s.Clock.Advance(parsed.Sub(s.Clock.Now()))
}

// RunJobs runs every scheduled job once.
func (s *Server) RunJobs() {
	s.t.Helper()
	assert.NoError(s.t, s.app.RunJobs(s.t.Context()))
}

// WaitUntilReady waits for the realtime listener to connect.
func (s *Server) WaitUntilReady() {
	s.t.Helper()
	require.Eventually(s.t, s.app.IsReady, WaitTimeout, time.Millisecond, "realtime listener did not connect")
}

// BeginShutdown does what SIGTERM does, without waiting for the server to stop.
func (s *Server) BeginShutdown() {
	s.httpClient.CloseIdleConnections()
	s.cancelServe()
}

func (s *Server) startInstance(databaseURL, mediaDirectory string, options []Option) {
	t := s.t
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	require.NoError(t, err)
	s.URL = "http://" + listener.Addr().String()
	s.Config, err = config.Parse(map[string]string{
		"DATABASE_URL":    databaseURL,
		"MEDIA_DIRECTORY": mediaDirectory,
		"PUBLIC_URL":      s.URL,
		"SESSION_SECRET":  "a-session-secret-that-only-tests-use",
	})
	require.NoError(t, err)
	s.DB, err = database.Open(databaseURL, s.Clock)
	require.NoError(t, err)

	deps := s.BuildDependencies(s.DB, s.Clock, t.Output())
	for _, option := range options {
		option(&s.Config, &deps)
	}
	s.app, err = server.New(s.Config, deps)
	require.NoError(t, err)

	s.httpClient = &http.Client{Timeout: WaitTimeout, Transport: &http.Transport{MaxIdleConnsPerHost: 100}}
	// t.Context() alone would end before the clean-ups that still use the server.
	ctx, cancel := context.WithCancel(context.WithoutCancel(t.Context()))
	s.cancelServe = cancel
	serveErr := make(chan error, 1)
	go func() { serveErr <- s.app.Serve(ctx, listener) }()
	t.Cleanup(func() {
		s.BeginShutdown()
		assert.NoError(t, <-serveErr)
		assert.NoError(t, database.Close(s.DB))
	})
	s.WaitUntilReady()
}
