package config_test

import (
	"maps"
	"os"
	"path/filepath"
	"strings"
	"testing"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"kinstay/internal/config"
)

func parseSettings(overrides map[string]string) (config.Config, error) {
	environment := map[string]string{
		"DATABASE_URL":   "postgres://localhost/kinstay",
		"PUBLIC_URL":     "https://kinstay.example.com/",
		"SESSION_SECRET": strings.Repeat("s", 32),
	}
	maps.Copy(environment, overrides)
	return config.Parse(environment)
}

func TestEveryMissingRequiredSettingIsNamed(t *testing.T) {
	t.Parallel()

	_, err := config.Parse(map[string]string{})

	for _, name := range []string{"DATABASE_URL", "PUBLIC_URL", "SESSION_SECRET"} {
		assert.ErrorContains(t, err, name)
	}
}

func TestInvalidSettingIsNamed(t *testing.T) {
	t.Parallel()
	cases := []struct{ name, value string }{
		{"SESSION_SECRET", strings.Repeat("s", 31)},
		{"PUBLIC_URL", "kinstay.example.com"},
		{"PUBLIC_URL", "ftp://kinstay.example.com"},
		{"PUBLIC_URL", "https://example.com/kinstay"},
		{"APP_URL", "/app"},
	}
	for _, testCase := range cases {
		_, err := parseSettings(map[string]string{testCase.name: testCase.value})
		assert.ErrorContains(t, err, testCase.name, "value %q", testCase.value)
	}
}

func TestDefaultsDeriveFromThePublicURL(t *testing.T) {
	t.Parallel()

	actual, err := parseSettings(nil)

	require.NoError(t, err)
	assert.Equal(t, "https://kinstay.example.com", actual.PublicURL)
	assert.Equal(t, "https://kinstay.example.com/app", actual.AppURL)
	assert.Equal(t, []string{"https://kinstay.example.com"}, actual.AllowedOrigins)
}

func TestSeparateAppURLAddsAnAllowedOrigin(t *testing.T) {
	t.Parallel()

	actual, err := parseSettings(map[string]string{"APP_URL": "https://app.example.com/family/"})

	require.NoError(t, err)
	assert.Equal(t, []string{"https://kinstay.example.com", "https://app.example.com"}, actual.AllowedOrigins)
}

func TestWebDirectoryDefaultsToBesideTheExecutable(t *testing.T) {
	t.Parallel()

	actual, err := parseSettings(nil)

	require.NoError(t, err)
	assert.Equal(t, filepath.Join(filepath.Dir(lo.Must(os.Executable())), "web"), actual.WebDirectory)
}

func TestListenAddressBracketsAnIPv6Host(t *testing.T) {
	t.Parallel()

	actual, err := parseSettings(map[string]string{"LISTEN_HOST": "::1", "PORT": "9000"})

	require.NoError(t, err)
	assert.Equal(t, "[::1]:9000", actual.GetListenAddress())
}
