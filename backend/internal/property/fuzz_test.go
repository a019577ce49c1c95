package property_test

import (
	"testing"
	"time"

	"github.com/samber/lo"
	"github.com/stretchr/testify/require"

	"kinstay/internal/property"
)

func FuzzLocalDateTimeParsesToItsFirstOccurrence(f *testing.F) {
	zoneNames := []string{"Europe/Oslo", "America/Santiago", "Australia/Lord_Howe", "Pacific/Apia", "Africa/Casablanca"}
	timezones := lo.Map(zoneNames, func(name string, _ int) property.Timezone { return lo.Must(property.LoadTimezone(name)) })
	f.Add(uint32(time.Date(2027, time.October, 31, 1, 30, 0, 0, time.UTC).Unix()))
	f.Add(uint32(time.Date(2011, time.December, 30, 10, 0, 0, 0, time.UTC).Unix()))
	f.Fuzz(func(t *testing.T, unixSeconds uint32) {
		instant := time.Unix(int64(unixSeconds), 0)
		for _, timezone := range timezones {
			expected := timezone.FormatLocalDateTime(instant)

			parsed, err := timezone.ParseLocalDateTime(expected)

			require.NoError(t, err)
			require.Equal(t, expected, timezone.FormatLocalDateTime(parsed))
			require.False(t, parsed.After(instant), "%s is after %s", parsed, instant)
		}
	})
}
