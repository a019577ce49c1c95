// Package weather serves each property's forecast from a cache that all instances share.
package weather

import (
	"context"
	"time"

	"github.com/google/uuid"

	"kinstay/internal/api"
	"kinstay/internal/property"
)

// ForecastSource supplies forecasts. An implementation enforces its own timeout.
type ForecastSource interface {
	FetchForecast(ctx context.Context, location Location) (api.Forecast, error)
}

// Location is everything about a property that its forecast depends on.
type Location struct {
	Latitude  float64
	Longitude float64
	Timezone  property.Timezone `gorm:"type:text"`
}

// CachedForecast is the last forecast that the source returned for a property.
type CachedForecast struct {
	PropertyID uuid.UUID    `gorm:"primaryKey"`
	Location   Location     `gorm:"embedded"`
	Payload    api.Forecast `gorm:"serializer:json"`
	FetchedAt  time.Time
	// RefreshAt is the earliest time at which a request calls the source again.
	RefreshAt time.Time
	// IsStale is true when the last refresh failed.
	IsStale bool
}
