package bookingnotification

import (
	"context"

	"github.com/google/uuid"
	"github.com/jonboulle/clockwork"
	"gorm.io/gorm"

	"kinstay/internal/booking"
	"kinstay/internal/database"
	"kinstay/internal/property"
)

// Service enqueues and resolves the notifications about bookings.
type Service struct {
	db    *gorm.DB
	clock clockwork.Clock
}

// NewService returns a Service.
func NewService(db *gorm.DB, clock clockwork.Clock) *Service {
	return &Service{db: db, clock: clock}
}

func findConfirmedBooking(ctx context.Context, db *gorm.DB, bookingID uuid.UUID) (*booking.Booking, error) {
	return database.FindRow(ctx, gorm.G[booking.Booking](db).Where("id = ? AND status = ?", bookingID, booking.StatusConfirmed))
}

func findProperty(ctx context.Context, db *gorm.DB, propertyID uuid.UUID) (*property.Property, error) {
	return database.FindRow(ctx, gorm.G[property.Property](db).Where("id = ?", propertyID))
}
