package invite

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"kinstay/internal/apperror"
	"kinstay/internal/auth"
	"kinstay/internal/database"
	"kinstay/internal/group"
)

// PreviewInvite returns the pending invite with token, without using it.
func (s *Service) PreviewInvite(ctx context.Context, token string) (Invite, error) {
	invite, err := getInviteByToken(ctx, s.db, token)
	if err != nil {
		return Invite{}, err
	}
	return invite, invite.checkPending(s.clock.Now())
}

// AcceptInvite joins userID to the invite's group and returns the group's ID.
func (s *Service) AcceptInvite(ctx context.Context, userID uuid.UUID, token string) (uuid.UUID, error) {
	invite, err := s.PreviewInvite(ctx, token)
	if err != nil {
		return uuid.Nil, err
	}
	user, err := auth.GetUser(ctx, s.db, userID)
	if err != nil {
		return uuid.Nil, err
	}
	if invite.Kind == KindEmail && *invite.Email != user.Email {
		message := fmt.Sprintf("This invite is for %s. Sign in with that address, or ask for a new invite.", *invite.Email)
		return uuid.Nil, apperror.RuleViolation("invite_email_mismatch", "", message)
	}

	return invite.GroupID, s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if err := joinGroup(ctx, tx, userID, invite); err != nil {
			return err
		}
		// Joining by any invite settles every email invite from this group to the address.
		_, err := gorm.G[Invite](tx).
			Where("group_id = ? AND email = ? AND used_at IS NULL", invite.GroupID, user.Email).
			Update(ctx, "used_at", s.clock.Now())
		return err
	})
}

func joinGroup(ctx context.Context, tx *gorm.DB, userID uuid.UUID, invite Invite) error {
	if err := group.LockGroup(ctx, tx, invite.GroupID); err != nil {
		return err
	}
	membership, err := group.FindMembership(ctx, tx, userID, invite.GroupID)
	if err != nil {
		return err
	}
	if membership != nil && membership.Status == group.StatusActive {
		return nil
	}
	// A removed member may still hold an older share link.
	if membership != nil && !invite.CreatedAt.After(*membership.RemovedAt) {
		return newExpiredError()
	}
	return group.AddMember(ctx, tx, userID, invite.GroupID)
}

func getInviteByToken(ctx context.Context, db *gorm.DB, token string) (Invite, error) {
	invite, err := database.FindRow(ctx, queryInvites(db).Where("token = ?", token))
	if err != nil {
		return Invite{}, err
	}
	if invite == nil {
		return Invite{}, apperror.RuleViolation("invite_unknown", "", "This invite link isn’t valid. Check that you have all of it.")
	}
	return *invite, nil
}
