// Package reaction stores and counts emoji reactions to posts, photos and comments.
package reaction

import (
	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"kinstay/internal/api"
	"kinstay/internal/content"
)

// Reaction is one user's emoji on one item.
type Reaction struct {
	content.Target
	UserID uuid.UUID
	Emoji  api.Emoji
}

// BuildCountsColumn selects, for each row of the table of contentType, the JSON of its
// []api.ReactionCount as viewerID sees it.
func BuildCountsColumn(contentType api.ContentType, viewerID uuid.UUID) clause.Expression {
	return gorm.Expr(`to_json(ARRAY(
		SELECT json_build_object('emoji', emoji, 'count', count(*), 'hasReacted', bool_or(user_id = ?))
		FROM reactions WHERE target_type = ? AND target_id = ? AND ?
		GROUP BY emoji ORDER BY min(sort_order)))`,
		viewerID, contentType, content.BuildIDColumn(contentType), content.BuildBlockFilter(viewerID, gorm.Expr("user_id")))
}
