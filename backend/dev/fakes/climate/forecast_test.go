package climate_test

import (
	"encoding/json"
	"testing"
	"time"

	"github.com/samber/lo"
	"github.com/stretchr/testify/require"

	contract "kinstay/api"
	"kinstay/dev/fakes/climate"
	"kinstay/internal/api"
	"kinstay/internal/property"
	"kinstay/internal/weather"
)

var (
	london     = buildLocation(51.51, -0.13, "Europe/London")
	tromso     = buildLocation(69.65, 18.96, "Europe/Oslo")
	queenstown = buildLocation(-45.03, 168.66, "Pacific/Auckland")
	apia       = buildLocation(-13.83, -171.77, "Pacific/Apia")
)

func buildLocation(latitude, longitude float64, timezone string) weather.Location {
	return weather.Location{Latitude: latitude, Longitude: longitude, Timezone: lo.Must(property.LoadTimezone(timezone))}
}

// generateForecast returns the forecast at noon UTC on the 21st of month.
func generateForecast(location weather.Location, month time.Month) api.Forecast {
	return climate.GenerateForecast(location, time.Date(2027, month, 21, 12, 0, 0, 0, time.UTC))
}

func TestForecastMatchesTheContractAtAnyLatitudeInAnySeason(t *testing.T) {
	t.Parallel()
	schema := lo.Must(contract.LoadDocument()).Components.Schemas["Forecast"].Value
	for latitude := -90.0; latitude <= 90; latitude += 22.5 {
		for month := time.March; month <= time.December; month += 3 {
			var actual any
			encoded := lo.Must(json.Marshal(generateForecast(buildLocation(latitude, 0, "UTC"), month)))
			require.NoError(t, json.Unmarshal(encoded, &actual))

			require.NoError(t, schema.VisitJSON(actual), "latitude %v in %v", latitude, month)
		}
	}
}

func TestSunriseAndSunsetAreThoseOfTheLocation(t *testing.T) {
	t.Parallel()
	parseTime := func(value string) time.Time { return lo.Must(london.Timezone.ParseLocalDateTime(value)) }

	actual := generateForecast(london, time.June).Days[0]

	require.WithinDuration(t, parseTime("2027-06-21T04:43"), parseTime(*actual.Sunrise), 2*time.Minute)
	require.WithinDuration(t, parseTime("2027-06-21T21:21"), parseTime(*actual.Sunset), 2*time.Minute)
}

func TestSunriseIsOnItsOwnDateAcrossTheDateLine(t *testing.T) {
	t.Parallel()
	actual := generateForecast(apia, time.June).Days[0]

	require.Equal(t, "2027-06-22", actual.Date.String())
	require.Contains(t, *actual.Sunrise, "2027-06-22T06:")
}

func TestPolarDayAndNightHaveNoSunrise(t *testing.T) {
	t.Parallel()
	cases := map[time.Month]api.ForecastDayPolar{time.June: api.ForecastDayPolarDay, time.December: api.ForecastDayPolarNight}
	for month, expected := range cases {
		actual := generateForecast(tromso, month).Days[0]

		require.Equal(t, &expected, actual.Polar)
		require.Nil(t, actual.Sunrise)
	}
}

func TestSeasonsAreReversedInTheSouthernHemisphere(t *testing.T) {
	t.Parallel()
	getHigh := func(location weather.Location, month time.Month) float64 {
		return *generateForecast(location, month).Days[0].MaxTemperature
	}

	require.Greater(t, getHigh(london, time.July), getHigh(london, time.January))
	require.Less(t, getHigh(queenstown, time.July), getHigh(queenstown, time.January))
}

func TestSuccessiveForecastsAgree(t *testing.T) {
	t.Parallel()
	now := time.Date(2027, time.July, 2, 12, 0, 0, 0, time.UTC)
	expected := climate.GenerateForecast(london, now).Days[1]

	actual := climate.GenerateForecast(london, now.Add(20*time.Hour)).Days[0]

	require.Equal(t, expected, actual)
}
