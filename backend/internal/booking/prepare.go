package booking

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"kinstay/internal/apperror"
	"kinstay/internal/property"
)

// prepareCreation builds the Change that creates a booking in groupID. propertyClauses apply to the
// query that reads its property.
func (s *Service) prepareCreation(ctx context.Context, db *gorm.DB, callerID, groupID uuid.UUID, input Input, propertyClauses ...clause.Expression) (Change, error) {
	target, actor, err := property.RequireMember(ctx, db, callerID, input.PropertyID, propertyClauses...)
	if err != nil {
		return Change{}, err
	}
	if target.GroupID != groupID {
		return Change{}, apperror.NotFound()
	}
	next := input.applyTo(Booking{UserID: callerID, CreatorID: callerID, Status: StatusConfirmed})
	return Change{Actor: actor, Property: target, Next: next, RequestedExtras: input.Extras, Now: s.clock.Now()}, nil
}

// prepareEdit builds the Change that applies input to a confirmed booking.
func (s *Service) prepareEdit(ctx context.Context, db *gorm.DB, callerID, bookingID uuid.UUID, input Input) (Change, error) {
	change, err := s.loadUnchanged(ctx, db, callerID, bookingID)
	if err != nil {
		return Change{}, err
	}
	if change.Previous.Status == StatusCancelled {
		return Change{}, apperror.Conflict("This stay has been cancelled.")
	}
	if input.PropertyID != change.Property.ID {
		if change.Property, _, err = property.RequireMember(ctx, db, callerID, input.PropertyID); err != nil {
			return Change{}, err
		}
		if change.Property.GroupID != change.Actor.GroupID {
			return Change{}, apperror.NotFound()
		}
	}
	change.Next = input.applyTo(change.Previous)
	change.RequestedExtras = input.Extras
	return change, nil
}

// loadUnchanged builds a Change whose Previous and Next are both the stored booking.
func (s *Service) loadUnchanged(ctx context.Context, db *gorm.DB, callerID, bookingID uuid.UUID) (Change, error) {
	stored, err := getBooking(ctx, db, bookingID)
	if err != nil {
		return Change{}, err
	}
	current, actor, err := property.RequireMember(ctx, db, callerID, stored.PropertyID)
	if err != nil {
		return Change{}, err
	}
	return Change{Actor: actor, Property: current, Previous: stored, Next: stored, Now: s.clock.Now()}, nil
}

// lockBooking locks every property of the booking's group, because an edit can move a booking from
// one to another.
func (s *Service) lockBooking(ctx context.Context, tx *gorm.DB, callerID, bookingID uuid.UUID) error {
	change, err := s.loadUnchanged(ctx, tx, callerID, bookingID)
	if err != nil {
		return err
	}
	return property.LockGroupProperties(ctx, tx, change.Property.GroupID)
}
