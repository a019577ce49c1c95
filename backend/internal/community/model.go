// Package community links groups, so that they share community posts and nothing else.
package community

import (
	"time"

	"github.com/google/uuid"
)

// Community is a set of groups, each of which refers to it in groups.community_id.
type Community struct {
	ID   uuid.UUID
	Name string
}

// Invite lets any number of groups join the community of GroupID until ExpiresAt. A group has at
// most one, and loses it when it leaves.
type Invite struct {
	GroupID   uuid.UUID `gorm:"primaryKey"`
	Token     string
	ExpiresAt time.Time
}

// TableName implements schema.Tabler.
func (Invite) TableName() string { return "community_invites" }

// InvitePreview is what the holder of an invite's token may know before joining.
type InvitePreview struct {
	CommunityID      uuid.UUID
	CommunityName    string
	InviterGroupName string
}

// Summary is a community as a member of one of its groups sees it.
type Summary struct {
	Community
	OtherGroupNames []string
	// Invite is the group's unexpired invite. It is nil for a member who is not an admin.
	Invite *Invite
}
