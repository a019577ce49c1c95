package account

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"kinstay/internal/calendarfeed"
	"kinstay/internal/database"
	"kinstay/internal/group"
	"kinstay/internal/property"
)

// PreviewMemberRemoval returns how many bookings RemoveMember would cancel, or its refusal.
func (s *Service) PreviewMemberRemoval(ctx context.Context, callerID, groupID, userID uuid.UUID) (int, error) {
	actor, _, err := authorizeRemoval(ctx, s.db, callerID, groupID, userID)
	if err != nil {
		return 0, err
	}
	return s.bookings.CountFutureBookings(ctx, s.db, actor, userID)
}

// RemoveMember ends the membership of userID and returns how many future bookings it cancelled.
func (s *Service) RemoveMember(ctx context.Context, callerID, groupID, userID uuid.UUID) (int, error) {
	return database.RunTransaction(ctx, s.db, func(tx *gorm.DB) (int, error) {
		if err := property.LockGroupProperties(ctx, tx, groupID); err != nil {
			return 0, err
		}
		actor, member, err := authorizeRemoval(ctx, tx, callerID, groupID, userID)
		if err != nil {
			return 0, err
		}
		return s.endMembership(ctx, tx, actor, member)
	})
}

// endMembership returns how many future bookings it cancelled. tx holds property.LockGroupProperties.
func (s *Service) endMembership(ctx context.Context, tx *gorm.DB, actor, member group.Membership) (int, error) {
	if err := group.EndMembership(ctx, tx, member, s.clock.Now()); err != nil {
		return 0, err
	}
	if err := calendarfeed.DeleteFeed(ctx, tx, member); err != nil {
		return 0, err
	}
	return s.bookings.CancelFutureBookings(ctx, tx, actor, member.UserID)
}

// authorizeRemoval lets a member leave and an admin remove anyone, unless no admin would remain.
func authorizeRemoval(ctx context.Context, db *gorm.DB, callerID, groupID, userID uuid.UUID) (actor, member group.Membership, err error) {
	if actor, err = group.RequireMembership(ctx, db, callerID, groupID); err != nil {
		return actor, member, err
	}
	if userID != callerID {
		if err := actor.RequireAdmin(); err != nil {
			return actor, member, err
		}
	}
	if member, err = group.RequireMembership(ctx, db, userID, groupID); err != nil {
		return actor, member, err
	}
	return actor, member, group.CheckOtherAdminExists(ctx, db, member)
}
