package weather

import (
	"encoding/json"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"
)

const seedForecast = `{
	"days": [{
		"date": "2027-03-01", "condition": "snow", "minTemperature": -8.5, "maxTemperature": 0,
		"precipitationProbability": 80, "uvIndex": 1.5, "sunrise": "2027-03-01T06:55", "sunset": "2027-03-01T18:04"
	}],
	"hours": [{
		"time": "2027-03-01T07:00", "condition": "cloudy", "isNight": false,
		"temperature": -6.2, "precipitation": 0, "windSpeed": 14, "humidity": 81
	}]
}`

func FuzzAcceptedForecastMatchesTheContractWhenServed(f *testing.F) {
	_, err := parseForecast([]byte(seedForecast))
	require.NoError(f, err)
	f.Add(seedForecast)
	f.Add(strings.Replace(seedForecast, `"snow"`, `"snow", "Condition": "unknown"`, 1))
	f.Fuzz(func(t *testing.T, body string) {
		forecast, err := parseForecast([]byte(body))
		if err != nil {
			return
		}

		servedBody, err := json.Marshal(forecast)

		require.NoError(t, err)
		require.NoError(t, validateSchema(servedBody))
	})
}
