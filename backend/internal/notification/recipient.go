package notification

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"gorm.io/gorm"

	"kinstay/internal/database"
	"kinstay/internal/group"
)

// recipient is a user who is entitled to Message and has chosen to receive it on Channels.
type recipient struct {
	member
	Message  Message
	Channels []channel
}

// member is an active member of a message's group, with their preference for its event.
type member struct {
	UserID       uuid.UUID
	EmailAddress string
	GroupName    string
	AcceptsEmail bool
	AcceptsPush  bool
}

// resolveRecipients returns the current recipients of row by user ID. It works in a savepoint, so tx
// stays usable after a failure.
func (s *Service) resolveRecipients(ctx context.Context, tx *gorm.DB, row outboxRow) (map[uuid.UUID]recipient, error) {
	resolve, ok := s.options.Resolvers[row.Event]
	if !ok {
		return nil, fmt.Errorf("event %s has no Resolver", row.Event)
	}
	return database.RunTransaction(ctx, tx, func(tx *gorm.DB) (map[uuid.UUID]recipient, error) {
		messages, err := resolve(ctx, tx, row.Payload)
		if err != nil {
			return nil, fmt.Errorf("resolve %s notification: %w", row.Event, err)
		}
		recipients := map[uuid.UUID]recipient{}
		for _, message := range messages {
			members, err := listMembers(ctx, tx, row.Event, message)
			if err != nil {
				return nil, err
			}
			for _, member := range members {
				if member.UserID != lo.FromPtr(row.ActorID) && !lo.HasKey(recipients, member.UserID) {
					recipients[member.UserID] = recipient{member: member, Message: message, Channels: s.listChannels(member)}
				}
			}
		}
		return recipients, nil
	})
}

func listMembers(ctx context.Context, db *gorm.DB, event Event, message Message) ([]member, error) {
	defaults := getDefaultPreference(event)
	return gorm.G[member](db).Raw(`
		SELECT users.id AS user_id, users.email AS email_address, groups.name AS group_name,
			coalesce(preference.email, ?) AS accepts_email, coalesce(preference.push, ?) AS accepts_push
		FROM memberships
		JOIN users ON users.id = memberships.user_id
		JOIN groups ON groups.id = memberships.group_id
		LEFT JOIN notification_preferences preference ON preference.user_id = users.id AND preference.event = ?
		WHERE memberships.group_id = ? AND memberships.user_id = ANY (?) AND memberships.status = ?
			AND NOT EXISTS (SELECT FROM blocks WHERE blocker_id = users.id AND blocked_id = ?)`,
		defaults.Email, defaults.Push, event, message.GroupID, database.UUIDArray(message.UserIDs), group.StatusActive, message.SubjectUserID,
	).Find(ctx)
}

func (s *Service) listChannels(member member) []channel {
	var channels []channel
	if member.AcceptsEmail {
		channels = append(channels, channelEmail)
	}
	if member.AcceptsPush && s.IsPushAvailable() {
		channels = append(channels, channelPush)
	}
	return channels
}
