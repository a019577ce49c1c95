package server_test

import (
	"context"
	"log/slog"
	"net/http"
	"os"
	"path/filepath"
	"testing"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"kinstay/internal/config"
	"kinstay/internal/mail"
	"kinstay/internal/server"
	"kinstay/internal/testutil"
)

// captureLog returns the option that makes a server log to a file, and a function that reads it.
func captureLog(t *testing.T) (testutil.Option, func() string) {
	t.Helper()
	file, err := os.Create(filepath.Join(t.TempDir(), "server.log"))
	require.NoError(t, err)
	t.Cleanup(func() { file.Close() })
	withLog := func(_ *config.Config, deps *server.Dependencies) {
		deps.Logger = slog.New(slog.NewTextHandler(file, nil))
	}
	return withLog, func() string { return string(lo.Must(os.ReadFile(file.Name()))) }
}

// mailerFunc adapts a function to mail.Mailer.
type mailerFunc func(ctx context.Context) error

func (f mailerFunc) Send(ctx context.Context, _ mail.Message) error { return f(ctx) }

func withMailer(mailer mailerFunc) testutil.Option {
	return func(_ *config.Config, deps *server.Dependencies) { deps.Mailer = mailer }
}

func TestRequestLogHoldsRoutePatternsAndNoTokens(t *testing.T) {
	t.Parallel()
	withLog, readLog := captureLog(t)
	group := testutil.StartGroup(t, withLog)
	inviteToken := group.CreateShareLink().Token

	for _, path := range []string{"/invite-tokens/" + inviteToken, "/app/invite/" + inviteToken, "/unknown/" + inviteToken, "/ws?token=" + group.Member.Token} {
		group.Member.Get(path)
	}

	actual := readLog()
	assert.Contains(t, actual, "method=GET route=/invite-tokens/:token status=200")
	assert.NotContains(t, actual, inviteToken)
	assert.NotContains(t, actual, group.Member.Token)
}

func TestPanicIsLoggedAndHiddenFromTheCaller(t *testing.T) {
	t.Parallel()
	withLog, readLog := captureLog(t)
	instance := testutil.StartServer(t, withLog, withMailer(func(context.Context) error { panic("mailer defect") }))

	response := instance.NewAnonymousClient().Post("/auth/request?token=SECRET", testutil.JSON{"email": "maja@example.com"})

	assert.NotContains(t, response.RequireError(http.StatusInternalServerError, "internal").Message, "mailer defect")
	assert.Contains(t, readLog(), "panic: mailer defect")
	assert.NotContains(t, readLog(), "SECRET")
}

func TestAPIResponsesAreNotCachedOrSniffed(t *testing.T) {
	t.Parallel()
	group := testutil.StartGroup(t)

	actual := group.Member.Get("/me").Header

	assert.Equal(t, "no-store", actual.Get("Cache-Control"))
	assert.Equal(t, "nosniff", actual.Get("X-Content-Type-Options"))
}

func TestTokenInTheQueryDoesNotAuthenticateAnAPIRequest(t *testing.T) {
	t.Parallel()
	group := testutil.StartGroup(t)

	group.Server.NewAnonymousClient().Get("/me?token=" + group.Member.Token).RequireStatus(http.StatusUnauthorized)
}
