package server_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"kinstay/internal/config"
	"kinstay/internal/server"
	"kinstay/internal/testutil"
)

func TestForwardedAddressIsUsedOnlyFromATrustedProxy(t *testing.T) {
	t.Parallel()
	cases := []struct {
		name           string
		trustedProxies []string
		expected       string
	}{
		{"no proxy", nil, "127.0.0.1"},
		{"trusted proxy", []string{"127.0.0.0/8"}, "192.0.2.2"},
	}
	for _, testCase := range cases {
		t.Run(testCase.name, func(t *testing.T) {
			instance := testutil.StartServer(t, func(settings *config.Config, _ *server.Dependencies) {
				settings.TrustedProxies = testCase.trustedProxies
			})
			// The proxy appends the address that it saw to the one that the client claimed.
			header := http.Header{"Content-Type": {"application/json"}, "X-Forwarded-For": {"192.0.2.1, 192.0.2.2"}}

			instance.NewAnonymousClient().SendRequest(http.MethodPost, "/auth/request", header, strings.NewReader(`{"email": "maja@example.com"}`))

			var actual string
			require.NoError(t, instance.DB.Raw("SELECT client_ip FROM sign_in_requests").Scan(&actual).Error)
			assert.Equal(t, testCase.expected, actual)
		})
	}
}

func TestPreflightAllowsOnlyConfiguredOrigins(t *testing.T) {
	t.Parallel()
	client := testutil.StartServer(t, func(settings *config.Config, _ *server.Dependencies) {
		settings.AllowedOrigins = []string{"https://app.example.com"}
	}).NewAnonymousClient()

	allowed := client.SendRequest(http.MethodOptions, "/me", http.Header{"Origin": {"https://app.example.com"}}, nil)
	refused := client.SendRequest(http.MethodOptions, "/me", http.Header{"Origin": {"https://other.example.com"}}, nil)

	assert.Equal(t, "https://app.example.com", allowed.Header.Get("Access-Control-Allow-Origin"))
	assert.Contains(t, allowed.Header.Get("Access-Control-Allow-Headers"), "Authorization")
	refused.RequireStatus(http.StatusForbidden)
}
