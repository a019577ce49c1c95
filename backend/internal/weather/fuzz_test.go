package weather

import (
	"encoding/json"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"
)

func FuzzAcceptedForecastMatchesTheContractWhenServed(f *testing.F) {
	_, err := parseForecast([]byte(ValidForecastJSON))
	require.NoError(f, err)
	f.Add(ValidForecastJSON)
	f.Add(strings.Replace(ValidForecastJSON, `"snow"`, `"snow", "Condition": "unknown"`, 1))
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
