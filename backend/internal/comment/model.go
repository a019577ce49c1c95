// Package comment manages the comments on posts and album photos, in threads with one reply level.
package comment

import (
	"time"

	"github.com/google/uuid"

	"kinstay/internal/api"
	"kinstay/internal/content"
	"kinstay/internal/database"
)

// Comment is a comment or a reply on the post or photo that Target names.
type Comment struct {
	ID uuid.UUID
	content.Target
	// ParentID is the first comment of a reply's thread. That comment may have been deleted.
	ParentID *uuid.UUID
	AuthorID uuid.UUID
	// GroupID is the author's group, which on a community post may differ from the post's.
	GroupID   uuid.UUID
	Body      string
	Hidden    bool
	Edited    bool
	CreatedAt time.Time
	database.Ordered

	// Author and Reactions are set only by queryComments.
	Author    content.Author      `gorm:"->;serializer:json"`
	Reactions []api.ReactionCount `gorm:"->;serializer:json"`
}

func newTarget(commentID uuid.UUID) content.Target {
	return content.NewTarget(content.TypeComment, commentID)
}
