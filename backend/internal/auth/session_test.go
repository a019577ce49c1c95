package auth_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"kinstay/internal/config"
	"kinstay/internal/database"
	"kinstay/internal/server"
	"kinstay/internal/testutil"
)

func TestSessionLastsOneYear(t *testing.T) {
	t.Parallel()
	instance := testutil.StartServer(t)
	client := instance.SignIn(testEmail)

	instance.SetTime("2028-03-01T11:59:59Z")
	client.Get("/me").RequireStatus(http.StatusOK)
	instance.SetTime("2028-03-01T12:00:00Z")
	client.Get("/me").RequireError(http.StatusUnauthorized, "unauthenticated")
}

func TestSignOutRevokesOnlyTheCallersSession(t *testing.T) {
	t.Parallel()
	instance := testutil.StartServer(t)
	phone, laptop := instance.SignIn(testEmail), instance.SignIn(testEmail)

	phone.Delete("/auth/session").RequireStatus(http.StatusNoContent)

	phone.Get("/me").RequireError(http.StatusUnauthorized, "unauthenticated")
	laptop.Get("/me").RequireStatus(http.StatusOK)
}

func TestTokenSignedWithAnotherSecretIsRefused(t *testing.T) {
	t.Parallel()
	instance := testutil.StartServer(t)
	secondInstance := instance.StartSecondInstance(func(settings *config.Config, _ *server.Dependencies) {
		settings.SessionSecret = "another-session-secret-that-only-tests-use"
	})

	response := secondInstance.SignIn(testEmail).WithServer(instance).Get("/me")

	response.RequireError(http.StatusUnauthorized, "unauthenticated")
}

// The app signs out on a 401, so an outage must not produce one.
func TestDatabaseFailureIsNotReportedAsAnInvalidSession(t *testing.T) {
	t.Parallel()
	instance := testutil.StartServer(t)
	client := instance.SignIn(testEmail)

	require.NoError(t, database.Close(instance.DB))

	client.Get("/me").RequireError(http.StatusInternalServerError, "internal")
}

func TestCleanupJobDeletesOnlyExpiredRows(t *testing.T) {
	t.Parallel()
	for elapsed, expected := range map[time.Duration]int{14 * time.Minute: 1, 367 * 24 * time.Hour: 0} {
		t.Run(elapsed.String(), func(t *testing.T) {
			instance := testutil.StartServer(t)
			instance.SignIn(testEmail)
			postWrongCodes(instance, 1)
			instance.Clock.Advance(elapsed)

			instance.RunJobs()

			for _, table := range []string{"sessions", "sign_in_requests", "sign_in_failures"} {
				assert.Equal(t, expected, instance.CountRows(table), table)
			}
		})
	}
}
