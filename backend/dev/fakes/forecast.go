package fakes

import (
	"context"
	"sync"

	"github.com/jonboulle/clockwork"

	"kinstay/dev/fakes/climate"
	"kinstay/internal/api"
	"kinstay/internal/weather"
)

// FakeForecastSource generates forecasts instead of fetching them.
type FakeForecastSource struct {
	clock clockwork.Clock

	mutex      sync.Mutex
	fetchCount int
	fetchErr   error
}

// NewFakeForecastSource returns a FakeForecastSource whose forecasts start on clock's current day.
func NewFakeForecastSource(clock clockwork.Clock) *FakeForecastSource {
	return &FakeForecastSource{clock: clock}
}

// FetchForecast implements weather.ForecastSource.
func (s *FakeForecastSource) FetchForecast(_ context.Context, location weather.Location) (api.Forecast, error) {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	s.fetchCount++
	if s.fetchErr != nil {
		return api.Forecast{}, s.fetchErr
	}
	return climate.GenerateForecast(location, s.clock.Now()), nil
}

// CountFetches returns the number of calls of FetchForecast.
func (s *FakeForecastSource) CountFetches() int {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	return s.fetchCount
}

// SetFetchError makes FetchForecast fail with err until it is set to nil.
func (s *FakeForecastSource) SetFetchError(err error) {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	s.fetchErr = err
}
