package comment

import (
	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"kinstay/internal/api"
	"kinstay/internal/content"
	"kinstay/internal/reaction"
)

// BuildCountColumn selects, for each row of the posts or photos table, how many of its comments
// viewerID can see.
func BuildCountColumn(contentType api.ContentType, viewerID uuid.UUID) clause.Expression {
	return gorm.Expr("(SELECT count(*) FROM comments WHERE target_type = ? AND target_id = ? AND ?)",
		contentType, content.BuildIDColumn(contentType), content.BuildModerationFilter(content.TypeComment, viewerID))
}

// queryComments selects comments with Author and with Reactions as viewerID sees them. It does not
// check visibility.
func queryComments(db *gorm.DB, viewerID uuid.UUID) gorm.CreateInterface[Comment] {
	return gorm.G[Comment](db).Select("*, ? AS author, ? AS reactions",
		content.BuildAuthorColumn("comments"), reaction.BuildCountsColumn(content.TypeComment, viewerID))
}

// queryVisibleComments selects the comments that viewerID can see on a target that they can see.
func queryVisibleComments(db *gorm.DB, viewerID uuid.UUID, target content.Target) gorm.ChainInterface[Comment] {
	return queryComments(db, viewerID).Where(target.BuildTargetCondition()).Where(content.BuildModerationFilter(content.TypeComment, viewerID))
}
