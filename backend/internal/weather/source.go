package weather

import (
	"context"
	"errors"
	"fmt"
	"io"
	"net/http"
	"net/url"
	"strconv"
	"time"

	"kinstay/internal/api"
	"kinstay/internal/config"
)

// SourceTimeout is the time that the contract gives FORECAST_URL for its whole response.
const SourceTimeout = 3 * time.Second

const maxResponseBytes = 1 << 20

// httpSource calls the operator's forecast service.
type httpSource struct {
	baseURL url.URL
	client  *http.Client
}

// NewHTTPSource returns the ForecastSource for forecastURL. When that is empty, every fetch fails.
func NewHTTPSource(forecastURL string, timeout time.Duration) (ForecastSource, error) {
	if forecastURL == "" {
		return unconfiguredSource{}, nil
	}
	baseURL, err := config.ParseHTTPURL("FORECAST_URL", forecastURL)
	if err != nil {
		return nil, err
	}
	return &httpSource{baseURL: *baseURL, client: &http.Client{Timeout: timeout}}, nil
}

// FetchForecast implements ForecastSource.
func (s *httpSource) FetchForecast(ctx context.Context, location Location) (api.Forecast, error) {
	body, err := s.fetchBody(ctx, location)
	if err != nil {
		return api.Forecast{}, fmt.Errorf("call FORECAST_URL: %w", err)
	}
	forecast, err := parseForecast(body)
	if err != nil {
		return api.Forecast{}, fmt.Errorf("parse the response of FORECAST_URL: %w", err)
	}
	return forecast, nil
}

func (s *httpSource) fetchBody(ctx context.Context, location Location) ([]byte, error) {
	request, err := http.NewRequestWithContext(ctx, http.MethodGet, s.buildURL(location), nil)
	if err != nil {
		return nil, err
	}
	request.Header.Set("Accept", "application/json")
	response, err := s.client.Do(request)
	if err != nil {
		// The enclosing *url.Error quotes the URL, which holds the location and perhaps a secret.
		return nil, errors.Unwrap(err)
	}
	defer response.Body.Close()
	if response.StatusCode != http.StatusOK {
		return nil, fmt.Errorf("response status is %d; expected 200", response.StatusCode)
	}
	body, err := io.ReadAll(io.LimitReader(response.Body, maxResponseBytes+1))
	if len(body) > maxResponseBytes {
		return nil, fmt.Errorf("response body exceeds %d bytes", maxResponseBytes)
	}
	return body, err
}

// buildURL keeps the query parameters of baseURL, such as an API key.
func (s *httpSource) buildURL(location Location) string {
	query := s.baseURL.Query()
	query.Set("latitude", strconv.FormatFloat(location.Latitude, 'f', -1, 64))
	query.Set("longitude", strconv.FormatFloat(location.Longitude, 'f', -1, 64))
	query.Set("timezone", location.Timezone.String())
	requestURL := s.baseURL
	requestURL.RawQuery = query.Encode()
	return requestURL.String()
}

type unconfiguredSource struct{}

// FetchForecast implements ForecastSource.
func (unconfiguredSource) FetchForecast(context.Context, Location) (api.Forecast, error) {
	return api.Forecast{}, errors.New("FORECAST_URL is not set")
}
