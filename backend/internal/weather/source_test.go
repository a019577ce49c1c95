package weather_test

import (
	"context"
	"encoding/json"
	"io"
	"net/http"
	"net/http/httptest"
	"net/url"
	"strings"
	"testing"
	"time"

	"github.com/samber/lo"
	"github.com/stretchr/testify/require"

	"kinstay/internal/api"
	"kinstay/internal/config"
	"kinstay/internal/property"
	"kinstay/internal/server"
	"kinstay/internal/testutil"
	"kinstay/internal/weather"
)

var sourceLocation = weather.Location{Latitude: 44.97, Longitude: -79.31, Timezone: lo.Must(property.LoadTimezone("America/Toronto"))}

// startSource returns the production source for a local server that answers with handler.
func startSource(t *testing.T, timeout time.Duration, handler http.HandlerFunc) weather.ForecastSource {
	sourceServer := httptest.NewServer(handler)
	t.Cleanup(sourceServer.Close)
	return lo.Must(weather.NewHTTPSource(sourceServer.URL+"/forecast?key=source-secret", timeout))
}

func createHandler(status int, body string) http.HandlerFunc {
	return func(response http.ResponseWriter, _ *http.Request) {
		response.WriteHeader(status)
		_, _ = io.WriteString(response, body)
	}
}

func fetchForecast(t *testing.T, handler http.HandlerFunc) (api.Forecast, error) {
	return startSource(t, testutil.WaitTimeout, handler).FetchForecast(t.Context(), sourceLocation)
}

func useSource(source weather.ForecastSource) testutil.Option {
	return func(_ *config.Config, deps *server.Dependencies) { deps.ForecastSource = source }
}

func TestSourceResponseReachesAMemberUnchanged(t *testing.T) {
	t.Parallel()
	source := startSource(t, testutil.WaitTimeout, createHandler(http.StatusOK, weather.ValidForecastJSON))
	group := startGroupWithLocation(t, useSource(source))

	fetched, cached := getWeather(group), getWeather(group)

	require.JSONEq(t, weather.ValidForecastJSON, string(lo.Must(json.Marshal(fetched.Forecast))))
	require.Equal(t, fetched, cached)
}

func TestSourceAddsTheLocationToTheConfiguredQuery(t *testing.T) {
	t.Parallel()
	queries := make(chan url.Values, 1)

	_, err := fetchForecast(t, func(response http.ResponseWriter, request *http.Request) {
		queries <- request.URL.Query()
		_, _ = io.WriteString(response, weather.ValidForecastJSON)
	})

	require.NoError(t, err)
	expected := url.Values{"key": {"source-secret"}, "latitude": {"44.97"}, "longitude": {"-79.31"}, "timezone": {"America/Toronto"}}
	require.Equal(t, expected, <-queries)
}

func TestSourceReadsNullAsAMissingValue(t *testing.T) {
	t.Parallel()
	body := `{"days": [{"date": "2027-03-01", "sunrise": null}], "hours": [{"time": "2027-03-01T07:00", "temperature": null}]}`

	actual, err := fetchForecast(t, createHandler(http.StatusOK, body))

	require.NoError(t, err)
	require.Equal(t, []api.ForecastHour{{Time: "2027-03-01T07:00"}}, actual.Hours)
}

func TestSourceAcceptsTheHourThatDSTRepeats(t *testing.T) {
	t.Parallel()
	body := `{"days": [{"date": "2027-11-07"}], "hours": [{"time": "2027-11-07T01:00"}, {"time": "2027-11-07T01:00"}]}`

	actual, err := fetchForecast(t, createHandler(http.StatusOK, body))

	require.NoError(t, err)
	require.Len(t, actual.Hours, 2)
}

func TestSourceFailsOnAnErrorStatus(t *testing.T) {
	t.Parallel()
	_, err := fetchForecast(t, createHandler(http.StatusBadGateway, weather.ValidForecastJSON))

	require.ErrorContains(t, err, "response status is 502")
}

func TestSourceNamesTheFaultInAnInvalidResponse(t *testing.T) {
	t.Parallel()
	replaceText := func(oldText, newText string) string {
		return strings.Replace(weather.ValidForecastJSON, oldText, newText, 1)
	}
	cases := map[string]struct{ body, expected string }{
		"truncated JSON":    {weather.ValidForecastJSON[:40], "unexpected end of JSON input"},
		"HTML":              {"<html>Sign in</html>", "invalid character '<'"},
		"null":              {"null", "not nullable"},
		"no days":           {`{"days": [], "hours": []}`, "/days: minimum number of items"},
		"null date":         {replaceText(`"2027-03-01"`, "null"), `"date" is missing`},
		"impossible date":   {replaceText("2027-03-01", "2027-02-30"), "day out of range"},
		"kelvin":            {replaceText("-6.2", "267"), "/hours/0/temperature"},
		"unknown condition": {replaceText("snow", "blizzard"), "/days/0/condition"},
		"time with offset":  {replaceText("T07:00", "T07:00:00Z"), "/hours/0/time"},
		"misspelled field":  {replaceText("windSpeed", "windspeed"), `"windspeed" is unsupported`},
		"repeated day":      {replaceText(`"days": [`, `"days": [{"date": "2027-03-01"},`), "/days/1/date"},
		"unordered hours":   {replaceText(`"hours": [`, `"hours": [{"time": "2027-03-01T08:00"},`), "ascending order"},
		"oversized":         {weather.ValidForecastJSON + strings.Repeat(" ", 1<<20), "exceeds 1048576 bytes"},
	}
	for name, testCase := range cases {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			_, err := fetchForecast(t, createHandler(http.StatusOK, testCase.body))

			require.ErrorContains(t, err, testCase.expected)
		})
	}
}

func TestSourceTimesOut(t *testing.T) {
	t.Parallel()
	for name, sendsHeaders := range map[string]bool{"before the headers": false, "during the body": true} {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			source := startSource(t, 100*time.Millisecond, func(response http.ResponseWriter, request *http.Request) {
				if sendsHeaders {
					response.(http.Flusher).Flush()
				}
				<-request.Context().Done()
			})

			_, err := source.FetchForecast(t.Context(), sourceLocation)

			require.ErrorIs(t, err, context.DeadlineExceeded)
		})
	}
}

func TestSourceErrorOmitsTheURL(t *testing.T) {
	t.Parallel()
	_, err := fetchForecast(t, func(http.ResponseWriter, *http.Request) { panic(http.ErrAbortHandler) })

	require.ErrorContains(t, err, "FORECAST_URL")
	require.NotContains(t, err.Error(), "source-secret")
}

func TestUnsetForecastURLMakesTheForecastUnavailable(t *testing.T) {
	t.Parallel()
	group := startGroupWithLocation(t, useSource(lo.Must(weather.NewHTTPSource("", weather.SourceTimeout))))

	requestWeather(group, group.Member).RequireError(http.StatusServiceUnavailable, "unavailable")
}

func TestForecastURLWithoutASchemeIsRefused(t *testing.T) {
	t.Parallel()
	_, err := weather.NewHTTPSource("forecast.example.com", weather.SourceTimeout)

	require.ErrorContains(t, err, "FORECAST_URL")
}
