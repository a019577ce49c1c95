package account

import (
	"bytes"
	"context"
	"slices"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"kinstay/internal/album"
	"kinstay/internal/apperror"
	"kinstay/internal/auth"
	"kinstay/internal/content"
	"kinstay/internal/group"
	"kinstay/internal/invite"
	"kinstay/internal/media"
	"kinstay/internal/notification"
	"kinstay/internal/property"
)

// userDataDeleters each delete what one feature holds about a user. auth is last, because it erases
// the email address that invite needs.
var userDataDeleters = []func(ctx context.Context, tx *gorm.DB, userID uuid.UUID) error{
	album.DeleteUserData,
	content.DeleteUserData,
	invite.DeleteUserData,
	media.DeleteUserData,
	notification.DeleteUserData,
	auth.DeleteUserData,
}

// DeletionPreview is what DeleteAccount would do.
type DeletionPreview struct {
	CancelledBookingCount int
	DeletedGroupNames     []string
}

// PreviewDeletion returns the consequences of DeleteAccount, or its refusal.
func (s *Service) PreviewDeletion(ctx context.Context, userID uuid.UUID) (DeletionPreview, error) {
	preview := DeletionPreview{DeletedGroupNames: []string{}}
	memberships, err := s.groups.ListGroups(ctx, userID)
	if err != nil {
		return preview, err
	}
	for _, membership := range memberships {
		isSoleMember, err := checkDeparture(ctx, s.db, membership)
		if err != nil {
			return preview, err
		}
		if isSoleMember {
			preview.DeletedGroupNames = append(preview.DeletedGroupNames, membership.Group.Name)
		}
		bookingCount, err := s.bookings.CountFutureBookings(ctx, s.db, membership, userID)
		if err != nil {
			return preview, err
		}
		preview.CancelledBookingCount += bookingCount
	}
	return preview, nil
}

// DeleteAccount takes a user out of every group and deletes their personal data. Their row remains,
// anonymized, because past bookings, visits and ledger entries refer to it.
func (s *Service) DeleteAccount(ctx context.Context, userID uuid.UUID) error {
	memberships, err := s.groups.ListGroups(ctx, userID)
	if err != nil {
		return err
	}
	// Locking groups in ID order keeps two simultaneous deletions from deadlocking.
	slices.SortFunc(memberships, func(a, b group.Membership) int { return bytes.Compare(a.GroupID[:], b.GroupID[:]) })

	return s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		for _, membership := range memberships {
			if err := s.leaveOrDeleteGroup(ctx, tx, membership); err != nil {
				return err
			}
		}
		for _, deleteUserData := range userDataDeleters {
			if err := deleteUserData(ctx, tx, userID); err != nil {
				return err
			}
		}
		return nil
	})
}

func (s *Service) leaveOrDeleteGroup(ctx context.Context, tx *gorm.DB, membership group.Membership) error {
	if err := property.LockGroupProperties(ctx, tx, membership.GroupID); err != nil {
		return err
	}
	isSoleMember, err := checkDeparture(ctx, tx, membership)
	if err != nil {
		return err
	}
	if isSoleMember {
		_, err := gorm.G[group.Group](tx).Where("id = ?", membership.GroupID).Delete(ctx)
		return err
	}
	_, err = s.endMembership(ctx, tx, membership, membership)
	return err
}

// checkDeparture fails when the other members of the group would be left without an admin.
func checkDeparture(ctx context.Context, db *gorm.DB, membership group.Membership) (isSoleMember bool, err error) {
	others, err := gorm.G[group.Membership](db).
		Where("group_id = ? AND user_id <> ? AND status = ?", membership.GroupID, membership.UserID, group.StatusActive).
		Find(ctx)
	if err != nil {
		return false, err
	}
	hasOtherAdmin := slices.ContainsFunc(others, func(other group.Membership) bool { return other.HasRole(group.RoleAdmin) })
	if len(others) > 0 && !hasOtherAdmin {
		return false, apperror.RuleViolation("last_admin", "", "You are the only admin of "+membership.Group.Name+". Make someone else an admin first.")
	}
	return len(others) == 0, nil
}
