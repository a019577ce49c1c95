package property_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"kinstay/internal/property"
)

func TestParseLocalDateTime(t *testing.T) {
	t.Parallel()
	cases := map[string]struct{ zoneName, value, expected string }{
		"ordinary time":            {"Europe/Oslo", "2027-07-01T09:00", "2027-07-01T09:00:00+02:00"},
		"before a transition":      {"America/New_York", "2027-03-14T01:59", "2027-03-14T01:59:00-05:00"},
		"after a transition":       {"America/New_York", "2027-03-14T09:00", "2027-03-14T09:00:00-04:00"},
		"skipped time, west":       {"America/New_York", "2027-03-14T02:30", "2027-03-14T03:30:00-04:00"},
		"skipped time, east":       {"Europe/Oslo", "2027-03-28T02:30", "2027-03-28T03:30:00+02:00"},
		"skipped midnight":         {"America/Santiago", "2027-09-05T00:00", "2027-09-05T01:00:00-03:00"},
		"repeated time, west":      {"America/New_York", "2027-11-07T01:30", "2027-11-07T01:30:00-04:00"},
		"repeated time, east":      {"Europe/Oslo", "2027-10-31T02:30", "2027-10-31T02:30:00+02:00"},
		"repeated time, far ahead": {"Pacific/Auckland", "2027-04-04T02:30", "2027-04-04T02:30:00+13:00"},
	}
	for name, testCase := range cases {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			timezone, err := property.LoadTimezone(testCase.zoneName)
			require.NoError(t, err)

			actual, err := timezone.ParseLocalDateTime(testCase.value)

			require.NoError(t, err)
			assert.Equal(t, testCase.expected, actual.In(timezone.Location).Format(time.RFC3339))
		})
	}
}
