// Package invite lets admins bring people into a group by email or by share link.
package invite

import (
	"time"

	"github.com/google/uuid"

	"kinstay/internal/apperror"
	"kinstay/internal/auth"
	"kinstay/internal/group"
)

// The kinds of Invite.
const (
	// KindEmail works once, for the invited address.
	KindEmail = "email"
	// KindLink works for anyone until it expires or is revoked.
	KindLink = "link"
)

// Invite grants membership of a group to the holder of Token.
type Invite struct {
	ID        uuid.UUID
	GroupID   uuid.UUID
	InviterID uuid.UUID
	Kind      string
	Email     *string
	Token     string
	CreatedAt time.Time
	ExpiresAt time.Time
	UsedAt    *time.Time
	RevokedAt *time.Time

	// Group and Inviter are set only by a query that joins them.
	Group   *group.Group
	Inviter *auth.User
}

func (i Invite) checkPending(now time.Time) error {
	if i.UsedAt != nil {
		return apperror.RuleViolation("invite_used", "", "This invite has already been used.")
	}
	if i.RevokedAt != nil || !now.Before(i.ExpiresAt) {
		return newExpiredError()
	}
	return nil
}

func newExpiredError() error {
	return apperror.RuleViolation("invite_expired", "", "Invite expired")
}
