package property_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"kinstay/internal/property"
)

func TestLoadTimezoneAcceptsIANANames(t *testing.T) {
	t.Parallel()
	for _, expected := range []string{"UTC", "Europe/Oslo", "Asia/Calcutta", "America/Port-au-Prince", "America/Argentina/Buenos_Aires", "Etc/GMT+5"} {
		actual, err := property.LoadTimezone(expected)
		require.NoError(t, err)
		assert.Equal(t, expected, actual.String())
	}
}

func TestLoadTimezoneRefusesUnknownAndHostSpecificNames(t *testing.T) {
	t.Parallel()
	for _, name := range []string{"", "Local", "localtime", "posix/UTC", "europe/oslo", "Europe/Bergen", "America/Argentina", "+01:00"} {
		_, err := property.LoadTimezone(name)
		assert.Error(t, err, "name %q", name)
	}
}
