package server_test

import (
	"net/http"
	"testing"

	"kinstay/internal/testutil"
)

func TestDatabaseOutageIsReportedAsUnavailable(t *testing.T) {
	t.Parallel()
	instance, proxy := testutil.StartServer(t).StartProxiedInstance()
	client := instance.CreateUser("Maja Berg")

	proxy.Close()

	// The first request loses its pooled connection, and the second fails to open a new one.
	client.Get("/me").RequireError(http.StatusServiceUnavailable, "unavailable")
	client.Get("/me").RequireError(http.StatusServiceUnavailable, "unavailable")
}
