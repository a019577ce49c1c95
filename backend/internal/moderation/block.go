package moderation

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"kinstay/internal/apperror"
	"kinstay/internal/auth"
	"kinstay/internal/content"
	"kinstay/internal/database"
	"kinstay/internal/group"
)

// ListBlockedUsers returns the users whom callerID has blocked, by display name.
func (s *Service) ListBlockedUsers(ctx context.Context, callerID uuid.UUID) ([]auth.User, error) {
	return gorm.G[auth.User](s.db).
		Where("id IN (SELECT blocked_id FROM blocks WHERE blocker_id = ?)", callerID).
		Order("lower(display_name), id").
		Find(ctx)
}

// BlockUser withholds everything by userID from callerID. Repeating it changes nothing.
func (s *Service) BlockUser(ctx context.Context, callerID, userID uuid.UUID) error {
	if userID == callerID {
		return apperror.RuleViolation("own_account", "", "You can’t block yourself.")
	}
	if previous, err := database.FindRow(ctx, queryBlock(s.db, callerID, userID)); err != nil || previous != nil {
		return err
	}
	isKnown, err := isKnownUser(ctx, s.db, callerID, userID)
	if err != nil {
		return err
	}
	// Otherwise the list of blocked users would reveal the name behind any ID.
	if !isKnown {
		return apperror.NotFound()
	}
	_, err = database.InsertIfAbsent(ctx, s.db, &Block{BlockerID: callerID, BlockedID: userID})
	return err
}

// UnblockUser reverses BlockUser.
func (s *Service) UnblockUser(ctx context.Context, callerID, userID uuid.UUID) error {
	_, err := queryBlock(s.db, callerID, userID).Delete(ctx)
	return err
}

// isKnownUser reports whether userID is or was in a group of callerID, or wrote something that
// callerID can see.
func isKnownUser(ctx context.Context, db *gorm.DB, callerID, userID uuid.UUID) (bool, error) {
	sharedGroupCount, err := gorm.G[group.Membership](db).
		Where("user_id = ? AND status = ?", callerID, group.StatusActive).
		Where("group_id IN (SELECT group_id FROM memberships WHERE user_id = ?)", userID).
		Count(ctx, "*")
	if err != nil || sharedGroupCount > 0 {
		return sharedGroupCount > 0, err
	}
	return content.CanSeeAuthor(ctx, db, callerID, userID)
}

func queryBlock(db *gorm.DB, blockerID, blockedID uuid.UUID) gorm.ChainInterface[Block] {
	return gorm.G[Block](db).Where("blocker_id = ? AND blocked_id = ?", blockerID, blockedID)
}
