package weather

import (
	"context"
	"fmt"
	"log/slog"
	"time"

	"github.com/google/uuid"
	"github.com/jonboulle/clockwork"
	"golang.org/x/sync/singleflight"
	"gorm.io/gorm"

	"kinstay/internal/apperror"
	"kinstay/internal/property"
)

const (
	refreshInterval = 30 * time.Minute
	// retryInterval keeps every request from waiting for the timeout of a source that is down.
	retryInterval = time.Minute
)

// Service returns cached forecasts and refreshes them on demand.
type Service struct {
	db           *gorm.DB
	clock        clockwork.Clock
	logger       *slog.Logger
	source       ForecastSource
	pendingLoads singleflight.Group
}

// NewService returns a Service.
func NewService(db *gorm.DB, clock clockwork.Clock, logger *slog.Logger, source ForecastSource) *Service {
	return &Service{db: db, clock: clock, logger: logger, source: source}
}

// GetForecast returns the latest forecast for a property's current location.
func (s *Service) GetForecast(ctx context.Context, callerID, propertyID uuid.UUID) (CachedForecast, error) {
	target, _, err := property.RequireMember(ctx, s.db, callerID, propertyID)
	if err != nil {
		return CachedForecast{}, err
	}
	if target.Latitude == nil || target.Longitude == nil {
		return CachedForecast{}, apperror.RuleViolation("location_missing", "", target.Name+" has no location yet.")
	}
	location := Location{Latitude: *target.Latitude, Longitude: *target.Longitude, Timezone: target.Timezone}

	// Simultaneous requests share one load, which must outlive the request that started it.
	forecast, err, _ := s.pendingLoads.Do(fmt.Sprint(propertyID, location), func() (any, error) {
		return s.loadForecast(context.WithoutCancel(ctx), propertyID, location)
	})
	return forecast.(CachedForecast), err
}

// loadForecast uses no transaction, so that a slow source holds no database connection.
func (s *Service) loadForecast(ctx context.Context, propertyID uuid.UUID, location Location) (CachedForecast, error) {
	now := s.clock.Now()
	cached, err := findForecast(ctx, s.db, propertyID, location)
	if err != nil {
		return CachedForecast{}, err
	}
	if cached != nil && now.Before(cached.RefreshAt) {
		return *cached, nil
	}

	payload, err := s.source.FetchForecast(ctx, location)
	if err != nil {
		if cached == nil {
			return CachedForecast{}, apperror.Unavailable("Forecast unavailable", err)
		}
		s.logger.WarnContext(ctx, "forecast refresh failed", "propertyId", propertyID, "error", err)
		return markStale(ctx, s.db, *cached, now.Add(retryInterval))
	}
	fresh := CachedForecast{PropertyID: propertyID, Location: location, Payload: payload, FetchedAt: now, RefreshAt: now.Add(refreshInterval)}
	return fresh, storeForecast(ctx, s.db, fresh)
}
