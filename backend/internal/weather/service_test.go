package weather_test

import (
	"errors"
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"kinstay/internal/api"
	"kinstay/internal/testutil"
)

var errSourceDown = errors.New("forecast source is down")

func startGroupWithLocation(t *testing.T, options ...testutil.Option) *testutil.Group {
	group := testutil.StartGroup(t, options...)
	group.SetPropertyLocation(44.97, -79.31, "America/Toronto")
	return group
}

// startGroupWithFailingSource caches a forecast, lets it expire and then makes the source fail.
func startGroupWithFailingSource(t *testing.T) (*testutil.Group, api.Weather) {
	group := startGroupWithLocation(t)
	cached := getWeather(group)
	group.Server.Clock.Advance(48 * time.Hour)
	group.Server.ForecastSource.SetFetchError(errSourceDown)
	return group, cached
}

func requestWeather(group *testutil.Group, client *testutil.Client) *testutil.Response {
	return client.Get("/properties/" + group.Property.ID.String() + "/weather")
}

func getWeather(group *testutil.Group) api.Weather {
	return testutil.DecodeBody[api.Weather](requestWeather(group, group.Member), http.StatusOK)
}

func TestPropertyWithoutALocationHasNoForecast(t *testing.T) {
	t.Parallel()
	group := testutil.StartGroup(t)

	requestWeather(group, group.Member).RequireError(http.StatusUnprocessableEntity, "location_missing")
}

func TestForecastIsCachedForHalfAnHour(t *testing.T) {
	t.Parallel()
	group := startGroupWithLocation(t)
	getWeather(group)

	group.Server.Clock.Advance(29 * time.Minute)
	require.Equal(t, testutil.StartTime, getWeather(group).FetchedAt)

	group.Server.Clock.Advance(time.Minute)
	require.Equal(t, group.Server.Clock.Now(), getWeather(group).FetchedAt)
}

func TestSimultaneousRequestsCallTheSourceOnce(t *testing.T) {
	t.Parallel()
	group := startGroupWithLocation(t)

	actual := testutil.SendConcurrently(20, func(int) *testutil.Response { return requestWeather(group, group.Member) })

	require.Equal(t, map[int]int{http.StatusOK: 20}, actual)
	require.Equal(t, 1, group.Server.ForecastSource.CountFetches())
}

func TestInstancesShareTheCache(t *testing.T) {
	t.Parallel()
	group := startGroupWithLocation(t)
	getWeather(group)
	secondClient := group.Server.StartSecondInstance().NewAnonymousClient()
	secondClient.Token = group.Member.Token

	requestWeather(group, secondClient).RequireStatus(http.StatusOK)

	require.Equal(t, 1, group.Server.ForecastSource.CountFetches())
}

func TestChangedLocationIsFetchedOnce(t *testing.T) {
	t.Parallel()
	cases := map[string]struct {
		latitude, longitude float64
		timezone            string
	}{
		"latitude":  {0, -79.31, "America/Toronto"},
		"longitude": {44.97, 0, "America/Toronto"},
		"time zone": {44.97, -79.31, "Europe/Oslo"},
	}
	for name, location := range cases {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			group := startGroupWithLocation(t)
			previous := getWeather(group)

			group.SetPropertyLocation(location.latitude, location.longitude, location.timezone)
			getWeather(group)

			require.NotEqual(t, previous.Forecast, getWeather(group).Forecast)
			require.Equal(t, 2, group.Server.ForecastSource.CountFetches())
		})
	}
}

func TestFailedRefreshReturnsTheLastForecastAsStale(t *testing.T) {
	t.Parallel()
	group, expected := startGroupWithFailingSource(t)
	expected.IsStale = true

	require.Equal(t, expected, getWeather(group))
}

func TestFailedRefreshIsRetriedAfterAMinute(t *testing.T) {
	t.Parallel()
	group, _ := startGroupWithFailingSource(t)
	getWeather(group)
	group.Server.ForecastSource.SetFetchError(nil)

	group.Server.Clock.Advance(59 * time.Second)
	require.True(t, getWeather(group).IsStale)

	group.Server.Clock.Advance(time.Second)
	require.False(t, getWeather(group).IsStale, "fetched forecast")
	require.False(t, getWeather(group).IsStale, "cached forecast")
}

func TestFailedRefreshNeverReturnsAnotherLocation(t *testing.T) {
	t.Parallel()
	group, _ := startGroupWithFailingSource(t)
	group.SetPropertyLocation(60.86, 8.55, "Europe/Oslo")

	actual := requestWeather(group, group.Member).RequireError(http.StatusServiceUnavailable, "unavailable")

	require.Equal(t, "Forecast unavailable", actual.Message)
}

func TestUTCOffsetsIncludeTheNextTransition(t *testing.T) {
	t.Parallel()
	group := testutil.StartGroup(t)
	dstStart := time.Date(2027, time.March, 14, 7, 0, 0, 0, time.UTC)
	cases := map[string][]api.UtcOffset{
		"America/Toronto": {{StartsAt: testutil.StartTime, Minutes: -300}, {StartsAt: dstStart, Minutes: -240}},
		"UTC":             {{StartsAt: testutil.StartTime, Minutes: 0}},
	}
	for timezone, expected := range cases {
		group.SetPropertyLocation(44.97, -79.31, timezone)

		require.Equal(t, expected, getWeather(group).UtcOffsets, timezone)
	}
}

func TestDeletingAPropertyDeletesItsForecast(t *testing.T) {
	t.Parallel()
	group := startGroupWithLocation(t)
	getWeather(group)

	group.Admin.Delete("/properties/" + group.Property.ID.String()).RequireStatus(http.StatusNoContent)

	require.Zero(t, group.Server.CountRows("cached_forecasts"))
}
