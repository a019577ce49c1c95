package community

import (
	"context"
	"crypto/rand"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"kinstay/internal/apperror"
	"kinstay/internal/database"
	"kinstay/internal/group"
)

const inviteLifetime = 7 * 24 * time.Hour

// CreateInvite replaces the invite of groupID with a new one.
func (s *Service) CreateInvite(ctx context.Context, callerID, groupID uuid.UUID) (Invite, error) {
	return database.RunTransaction(ctx, s.db, func(tx *gorm.DB) (Invite, error) {
		if _, err := requireCommunityAsAdmin(ctx, tx, callerID, groupID); err != nil {
			return Invite{}, err
		}
		invite := Invite{GroupID: groupID, Token: rand.Text(), ExpiresAt: s.clock.Now().Add(inviteLifetime)}
		err := gorm.G[Invite](tx, clause.OnConflict{UpdateAll: true}).Create(ctx, &invite)
		return invite, err
	})
}

// RevokeInvite deletes the invite of groupID, if it has one.
func (s *Service) RevokeInvite(ctx context.Context, callerID, groupID uuid.UUID) error {
	if err := group.RequireAdmin(ctx, s.db, callerID, groupID); err != nil {
		return err
	}
	return deleteInvite(ctx, s.db, groupID)
}

// PreviewInvite describes the unexpired invite with token.
func (s *Service) PreviewInvite(ctx context.Context, callerID uuid.UUID, token string) (InvitePreview, error) {
	return s.getInvitePreview(ctx, s.db, callerID, token)
}

// getInvitePreview also treats an invite as expired for a user who was removed from the inviting group
// after its creation. They could otherwise rejoin the community through a group of their own.
func (s *Service) getInvitePreview(ctx context.Context, db *gorm.DB, callerID uuid.UUID, token string) (InvitePreview, error) {
	preview, err := database.FindRow(ctx, gorm.G[InvitePreview](db).Raw(`
		SELECT community_id, communities.name AS community_name, groups.name AS inviter_group_name
		FROM community_invites
		JOIN groups ON groups.id = group_id
		JOIN communities ON communities.id = community_id
		WHERE token = ? AND expires_at > ? AND NOT EXISTS (
			SELECT FROM memberships
			WHERE memberships.group_id = groups.id AND user_id = ? AND removed_at >= expires_at - make_interval(secs => ?))`,
		token, s.clock.Now(), callerID, inviteLifetime.Seconds()))
	if err != nil {
		return InvitePreview{}, err
	}
	if preview == nil {
		return InvitePreview{}, apperror.RuleViolation("invite_expired", "", "Invite expired")
	}
	return *preview, nil
}

func (s *Service) buildURL(invite Invite) string {
	return s.appURL + "/community/" + invite.Token
}

func deleteInvite(ctx context.Context, db *gorm.DB, groupID uuid.UUID) error {
	_, err := gorm.G[Invite](db).Where("group_id = ?", groupID).Delete(ctx)
	return err
}
