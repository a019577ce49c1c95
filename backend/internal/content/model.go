// Package content holds what posts, album photos and comments share: who can see one, who wrote
// it, and who is told when it changes.
//
// An item is visible to the active members of its audience, which is one group or every group of a
// community. It is withheld once an admin has hidden it, and from a user who reported it or blocked
// its author. A comment also needs the post or photo that it is on to be visible.
package content

import (
	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"kinstay/internal/api"
)

// The types of content.
const (
	TypePost    = api.ContentTypePost
	TypePhoto   = api.ContentTypePhoto
	TypeComment = api.ContentTypeComment
)

// Target identifies an item. A model embeds it to refer to one.
type Target struct {
	TargetType api.ContentType
	TargetID   uuid.UUID
}

// NewTarget returns a Target.
func NewTarget(targetType api.ContentType, targetID uuid.UUID) Target {
	return Target{TargetType: targetType, TargetID: targetID}
}

// BuildTargetCondition matches the rows that refer to t.
func (t Target) BuildTargetCondition() clause.Expression {
	return gorm.Expr("target_type = ? AND target_id = ?", t.TargetType, t.TargetID)
}

// Viewer is a user who can see an item as a member of GroupID.
type Viewer struct {
	UserID  uuid.UUID
	GroupID uuid.UUID
}

// Access describes an item that Viewer can see.
type Access struct {
	Viewer
	AuthorID      uuid.UUID
	AuthorGroupID uuid.UUID
}

type table struct {
	name         string
	authorColumn string
	updateEvent  api.RealtimeEventType
}

var tables = map[api.ContentType]table{
	TypePost:    {name: "posts", authorColumn: "author_id", updateEvent: api.RealtimeEventTypePostUpdated},
	TypePhoto:   {name: "photos", authorColumn: "uploader_id", updateEvent: api.RealtimeEventTypeAlbumUpdated},
	TypeComment: {name: "comments", authorColumn: "author_id", updateEvent: api.RealtimeEventTypeCommentUpdated},
}
