package booking

import (
	"cmp"
	"context"

	"cloud.google.com/go/civil"
	"github.com/google/uuid"
	"github.com/jackc/pgerrcode"
	"github.com/jonboulle/clockwork"
	"gorm.io/gorm"

	"kinstay/internal/apperror"
	"kinstay/internal/database"
	"kinstay/internal/text"
)

// Input holds the editable details of a booking.
type Input struct {
	PropertyID uuid.UUID
	// UserID is the owner. uuid.Nil keeps the current one, which for a new booking is the caller.
	UserID   uuid.UUID
	CheckIn  civil.Date
	CheckOut civil.Date
	Guests   int
	Note     string
	// Extras is nil to keep the current ones.
	Extras []ExtraQuantity
}

func (input Input) applyTo(booking Booking) Booking {
	booking.PropertyID = input.PropertyID
	booking.UserID = cmp.Or(input.UserID, booking.UserID)
	booking.CheckIn = input.CheckIn
	booking.CheckOut = input.CheckOut
	booking.Guests = input.Guests
	booking.Note = text.NormalizeMultiline(input.Note)
	return booking
}

// Service reads and writes bookings.
type Service struct {
	db       *gorm.DB
	clock    clockwork.Clock
	pricer   Pricer
	rules    RuleChecker
	notifier Notifier
}

// NewService returns a Service.
func NewService(db *gorm.DB, clock clockwork.Clock, pricer Pricer, rules RuleChecker, notifier Notifier) *Service {
	return &Service{db: db, clock: clock, pricer: pricer, rules: rules, notifier: notifier}
}

// CreateBooking creates a booking with the client's bookingID. When callerID has already created
// that booking, it is returned as stored, so a save whose response was lost can be repeated.
func (s *Service) CreateBooking(ctx context.Context, callerID, groupID, bookingID uuid.UUID, input Input) (Booking, error) {
	created, saveErr := database.RunTransaction(ctx, s.db, func(tx *gorm.DB) (Booking, error) {
		change, err := s.prepareCreation(ctx, tx, callerID, groupID, input, database.RowLock)
		if err != nil {
			return Booking{}, err
		}
		change.Next.ID = bookingID
		return s.applyChange(ctx, tx, change)
	})
	if saveErr == nil {
		return created, nil
	}

	stored, err := getBooking(ctx, s.db, bookingID)
	switch {
	case err == nil && stored.CreatorID == callerID:
		return s.GetBooking(ctx, callerID, bookingID)
	case database.HasErrorCode(saveErr, pgerrcode.UniqueViolation):
		return Booking{}, apperror.Conflict("This stay couldn’t be saved. Close the form and try again.")
	default:
		return Booking{}, saveErr
	}
}

// UpdateBooking replaces the details of a booking that is still at expectedVersion.
func (s *Service) UpdateBooking(ctx context.Context, callerID, bookingID uuid.UUID, expectedVersion int, input Input) (Booking, error) {
	return database.RunTransaction(ctx, s.db, func(tx *gorm.DB) (Booking, error) {
		if err := s.lockBooking(ctx, tx, callerID, bookingID); err != nil {
			return Booking{}, err
		}
		change, err := s.prepareEdit(ctx, tx, callerID, bookingID, input)
		if err != nil {
			return Booking{}, err
		}
		if change.Previous.Version != expectedVersion {
			return Booking{}, apperror.Conflict("Someone changed this stay while you were editing it.")
		}
		return s.applyChange(ctx, tx, change)
	})
}

// CancelBooking cancels a booking. Cancelling it again changes nothing.
func (s *Service) CancelBooking(ctx context.Context, callerID, bookingID uuid.UUID) (Booking, error) {
	return database.RunTransaction(ctx, s.db, func(tx *gorm.DB) (Booking, error) {
		if err := s.lockBooking(ctx, tx, callerID, bookingID); err != nil {
			return Booking{}, err
		}
		change, err := s.loadUnchanged(ctx, tx, callerID, bookingID)
		if err != nil {
			return Booking{}, err
		}
		if change.Previous.Status == StatusCancelled {
			return change.Previous, nil
		}
		change.Next.Status = StatusCancelled
		return s.applyChange(ctx, tx, change)
	})
}
