// Package board manages the posts of a group and of its community.
package board

import (
	"time"

	"github.com/google/uuid"

	"kinstay/internal/api"
	"kinstay/internal/content"
	"kinstay/internal/database"
)

// Post is text and photos that a member wrote for their group or its community.
type Post struct {
	ID      uuid.UUID
	GroupID uuid.UUID
	// CommunityID is nil for a post that stays inside its group.
	CommunityID *uuid.UUID
	AuthorID    uuid.UUID
	Body        string
	Hidden      bool
	Edited      bool
	CreatedAt   time.Time
	database.Ordered

	// The remaining fields are set only by queryPosts.
	Author       content.Author      `gorm:"->;serializer:json"`
	PhotoKeys    database.UUIDArray  `gorm:"->;type:uuid[]"`
	Reactions    []api.ReactionCount `gorm:"->;serializer:json"`
	CommentCount int                 `gorm:"->"`
}

type postPhoto struct {
	PostID     uuid.UUID
	SortOrder  int
	StorageKey uuid.UUID
}

func (p Post) getAudience() api.Audience {
	if p.CommunityID == nil {
		return api.AudienceFamily
	}
	return api.AudienceCommunity
}

func newTarget(postID uuid.UUID) content.Target {
	return content.NewTarget(content.TypePost, postID)
}
