package weather

import (
	"context"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgerrcode"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"kinstay/internal/apperror"
	"kinstay/internal/database"
)

// findForecast returns nil unless the property's cached forecast is for location.
func findForecast(ctx context.Context, db *gorm.DB, propertyID uuid.UUID, location Location) (*CachedForecast, error) {
	return database.FindRow(ctx, gorm.G[CachedForecast](db).
		Where("property_id = ?", propertyID).
		Where("latitude = ? AND longitude = ? AND timezone = ?", location.Latitude, location.Longitude, location.Timezone))
}

// storeForecast fails with apperror.NotFound when the property was deleted during the fetch.
func storeForecast(ctx context.Context, db *gorm.DB, forecast CachedForecast) error {
	err := gorm.G[CachedForecast](db, clause.OnConflict{UpdateAll: true}).Create(ctx, &forecast)
	if database.HasErrorCode(err, pgerrcode.ForeignKeyViolation) {
		return apperror.NotFound()
	}
	return err
}

// markStale records a failed refresh. It matches fetched_at so that it leaves a newer forecast from
// another instance unchanged.
func markStale(ctx context.Context, db *gorm.DB, forecast CachedForecast, refreshAt time.Time) (CachedForecast, error) {
	forecast.IsStale, forecast.RefreshAt = true, refreshAt
	_, err := gorm.G[CachedForecast](db).
		Select("is_stale", "refresh_at").
		Where("property_id = ? AND fetched_at = ?", forecast.PropertyID, forecast.FetchedAt).
		Updates(ctx, forecast)
	return forecast, err
}
