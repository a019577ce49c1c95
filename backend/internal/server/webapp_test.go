package server_test

import (
	"net/http"
	"os"
	"path/filepath"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"kinstay/internal/config"
	"kinstay/internal/server"
	"kinstay/internal/testutil"
)

const (
	indexHTML  = "<!doctype html><title>Kinstay</title>"
	bundlePath = "_expo/static/entry-0123.js"
)

func startWebApp(t *testing.T) *testutil.Client {
	t.Helper()
	buildDirectory := t.TempDir()
	for name, content := range map[string]string{"web/index.html": indexHTML, "web/" + bundlePath: strings.Repeat("start();", 200), "settings.env": "SECRET"} {
		path := filepath.Join(buildDirectory, name)
		require.NoError(t, os.MkdirAll(filepath.Dir(path), 0o700))
		require.NoError(t, os.WriteFile(path, []byte(content), 0o600))
	}
	return testutil.StartServer(t, func(settings *config.Config, _ *server.Dependencies) {
		settings.WebDirectory = filepath.Join(buildDirectory, "web")
	}).NewAnonymousClient()
}

func TestRootAndDeepLinksServeTheIndexPageWithRevalidation(t *testing.T) {
	t.Parallel()
	client := startWebApp(t)

	for _, path := range []string{"/", "/app", "/app/", "/app/index.html", "/app/bookings/42/edit", "/app/verify?token=ABC"} {
		actual := client.Get(path)
		assert.Equal(t, indexHTML, string(actual.Body), path)
		assert.Equal(t, "no-cache", actual.Header.Get("Cache-Control"), path)
	}
}

func TestIndexPageReplacesANewerCachedCopyAfterARollback(t *testing.T) {
	t.Parallel()
	header := http.Header{"If-Modified-Since": {"Fri, 31 Dec 9999 00:00:00 GMT"}}

	actual := startWebApp(t).SendRequest(http.MethodGet, "/app/", header, nil)

	assert.Equal(t, indexHTML, string(actual.Body))
}

func TestIndexPageLoadsOnlyFromItsOriginAndSendsNoReferrer(t *testing.T) {
	t.Parallel()

	actual := startWebApp(t).Get("/app/").Header

	assert.Contains(t, actual.Get("Content-Security-Policy"), "default-src 'self'")
	assert.Equal(t, "no-referrer", actual.Get("Referrer-Policy"))
}

func TestHashedFileIsCompressedAndImmutable(t *testing.T) {
	t.Parallel()

	actual := startWebApp(t).SendRequest(http.MethodGet, "/app/"+bundlePath, http.Header{"Accept-Encoding": {"gzip"}}, nil).Header

	assert.Equal(t, "gzip", actual.Get("Content-Encoding"))
	assert.Equal(t, "public, max-age=31536000, immutable", actual.Get("Cache-Control"))
}

func TestMissingHashedFileIsAnUncachedNotFound(t *testing.T) {
	t.Parallel()

	actual := startWebApp(t).Get("/app/_expo/static/entry-4567.js")

	actual.RequireError(http.StatusNotFound, "not_found")
	assert.Equal(t, "no-store", actual.Header.Get("Cache-Control"))
}

func TestFileOutsideTheWebDirectoryIsNotServed(t *testing.T) {
	t.Parallel()
	client := startWebApp(t)

	for _, path := range []string{"/app/../settings.env", "/app/%2e%2e%2fsettings.env"} {
		assert.NotContains(t, string(client.Get(path).Body), "SECRET", path)
	}
}
