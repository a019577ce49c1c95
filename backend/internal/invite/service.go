package invite

import (
	"context"

	"github.com/google/uuid"
	"github.com/jonboulle/clockwork"
	"github.com/samber/lo"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"kinstay/internal/database"
	"kinstay/internal/group"
	"kinstay/internal/mail"
)

// Service creates, lists, revokes and accepts invites.
type Service struct {
	db     *gorm.DB
	clock  clockwork.Clock
	mailer mail.Mailer
	appURL string
}

// NewService returns a Service whose links start with appURL.
func NewService(db *gorm.DB, clock clockwork.Clock, mailer mail.Mailer, appURL string) *Service {
	return &Service{db: db, clock: clock, mailer: mailer, appURL: appURL}
}

// ListInvites returns a group's pending invites, newest first.
func (s *Service) ListInvites(ctx context.Context, callerID, groupID uuid.UUID) ([]Invite, error) {
	if err := group.RequireAdmin(ctx, s.db, callerID, groupID); err != nil {
		return nil, err
	}
	return s.queryPendingInvites().Where("group_id = ?", groupID).Find(ctx)
}

// ListReceivedInvites returns each group's newest pending invite to the address of callerID.
func (s *Service) ListReceivedInvites(ctx context.Context, callerID uuid.UUID) ([]Invite, error) {
	invites, err := s.queryPendingInvites().Where("invites.email = (SELECT email FROM users WHERE id = ?)", callerID).Find(ctx)
	return lo.UniqBy(invites, func(invite Invite) uuid.UUID { return invite.GroupID }), err
}

// RevokeInvite makes an invite unusable.
func (s *Service) RevokeInvite(ctx context.Context, callerID, inviteID uuid.UUID) error {
	query := gorm.G[Invite](s.db).Where("id = ?", inviteID)
	invite, err := database.RequireRow(ctx, query)
	if err != nil {
		return err
	}
	if err := group.RequireAdmin(ctx, s.db, callerID, invite.GroupID); err != nil {
		return err
	}
	_, err = query.Update(ctx, "revoked_at", s.clock.Now())
	return err
}

func (s *Service) buildURL(invite Invite) string {
	return s.appURL + "/invite/" + invite.Token
}

func (s *Service) queryPendingInvites() gorm.ChainInterface[Invite] {
	return queryInvites(s.db).
		Where("used_at IS NULL AND revoked_at IS NULL AND expires_at > ?", s.clock.Now()).
		Order("invites.created_at DESC")
}

// queryInvites selects invites with their Group and Inviter.
func queryInvites(db *gorm.DB) gorm.ChainInterface[Invite] {
	return gorm.G[Invite](db).
		Joins(clause.InnerJoin.Association("Group"), nil).
		Joins(clause.InnerJoin.Association("Inviter"), nil)
}
