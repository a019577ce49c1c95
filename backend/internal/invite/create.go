package invite

import (
	"context"
	"crypto/rand"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"kinstay/internal/apperror"
	"kinstay/internal/database"
	"kinstay/internal/group"
	"kinstay/internal/mail"
	"kinstay/internal/text"
)

const (
	day                   = 24 * time.Hour
	defaultLifetimeDays   = 7
	maxEmailInvitesPerDay = 200
)

// Input describes a new invite. Email is read only for KindEmail.
type Input struct {
	Kind         string
	Email        string
	LifetimeDays int
}

// CreateInvite stores an invite and, for KindEmail, sends it. An invite that cannot be sent is not kept.
func (s *Service) CreateInvite(ctx context.Context, callerID, groupID uuid.UUID, input Input) (Invite, error) {
	invite, err := s.storeInvite(ctx, callerID, groupID, input)
	if err != nil || invite.Kind == KindLink {
		return invite, err
	}
	if sendErr := mail.SendContent(ctx, s.mailer, *invite.Email, s.buildEmail(invite, input.LifetimeDays)); sendErr != nil {
		_, deleteErr := gorm.G[Invite](s.db).Where("id = ?", invite.ID).Delete(ctx)
		return Invite{}, apperror.Unavailable("We couldn’t send the invite. Try again, or share a link instead.", errors.Join(sendErr, deleteErr))
	}
	return invite, nil
}

func (s *Service) storeInvite(ctx context.Context, callerID, groupID uuid.UUID, input Input) (Invite, error) {
	return database.RunTransaction(ctx, s.db, func(tx *gorm.DB) (Invite, error) {
		if err := group.LockGroup(ctx, tx, groupID); err != nil {
			return Invite{}, err
		}
		if err := group.RequireAdmin(ctx, tx, callerID, groupID); err != nil {
			return Invite{}, err
		}
		invite := Invite{
			ID:        uuid.New(),
			GroupID:   groupID,
			InviterID: callerID,
			Kind:      input.Kind,
			Token:     rand.Text(),
			ExpiresAt: s.clock.Now().Add(time.Duration(input.LifetimeDays) * day),
		}
		if input.Kind == KindEmail {
			email, err := mail.NormalizeAddress(input.Email)
			if err != nil {
				return Invite{}, err
			}
			if err := s.checkEmailInvite(ctx, tx, groupID, email); err != nil {
				return Invite{}, err
			}
			invite.Email = &email
		}
		if err := gorm.G[Invite](tx).Create(ctx, &invite); err != nil {
			return Invite{}, err
		}
		return getInviteByToken(ctx, tx, invite.Token)
	})
}

func (s *Service) checkEmailInvite(ctx context.Context, tx *gorm.DB, groupID uuid.UUID, email string) error {
	isMember, err := group.HasMemberWithEmail(ctx, tx, groupID, email)
	if err != nil {
		return err
	}
	if isMember {
		return apperror.RuleViolation("already_member", "email", "That person is already in this family.")
	}

	sentCount, err := gorm.G[Invite](tx).
		Where("group_id = ? AND kind = ? AND created_at > ?", groupID, KindEmail, s.clock.Now().Add(-day)).
		Count(ctx, "*")
	if err != nil {
		return err
	}
	if sentCount >= maxEmailInvitesPerDay {
		return apperror.RateLimited(fmt.Sprintf("Try again later. A family can send %d email invites a day.", maxEmailInvitesPerDay))
	}
	return nil
}

func (s *Service) buildEmail(invite Invite, lifetimeDays int) mail.Content {
	invitation := fmt.Sprintf("%s invited you to %s on Kinstay", invite.Inviter.DisplayName, invite.Group.Name)
	return mail.Content{
		Subject: invitation,
		Heading: "Join " + invite.Group.Name,
		Paragraphs: []string{
			invitation + ", the private calendar where your family books stays and shares news.",
			"You need no password, just this email address.",
		},
		Button: mail.Link{Label: "Accept the invite", URL: s.buildURL(invite)},
		Footer: fmt.Sprintf("This invite is for %s and expires in %s.", *invite.Email, text.FormatCount(lifetimeDays, "day")),
	}
}
