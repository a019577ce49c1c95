package content

import (
	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"kinstay/internal/api"
	"kinstay/internal/group"
)

// BuildModerationFilter matches the rows of the table of contentType that are not withheld from
// viewerID. It is for lists whose audience the caller has checked: a feed, an album, or the comments
// on one item.
func BuildModerationFilter(contentType api.ContentType, viewerID uuid.UUID) clause.Expression {
	source := tables[contentType]
	hidden := clause.Column{Table: source.name, Name: "hidden"}
	authorID := clause.Column{Table: source.name, Name: source.authorColumn}
	return buildModerationCondition(viewerID, contentType, BuildIDColumn(contentType), authorID, hidden)
}

// BuildBlockFilter matches the rows whose authorID is not blocked by viewerID. Each is a value or an
// SQL expression.
func BuildBlockFilter(viewerID, authorID any) clause.Expression {
	return gorm.Expr("? NOT IN (SELECT blocked_id FROM blocks WHERE blocker_id = ?)", authorID, viewerID)
}

// BuildIDColumn returns the primary key of the table of contentType.
func BuildIDColumn(contentType api.ContentType) clause.Column {
	return clause.Column{Table: tables[contentType].name, Name: "id"}
}

// queryAccess selects a row for each item of content_items, as "item", and each membership through
// which it can be seen, as "viewer".
func queryAccess(db *gorm.DB) gorm.ChainInterface[Access] {
	return gorm.G[Access](db).
		Table(`content_items item
			JOIN content_items subject ON subject.target_type = item.subject_type AND subject.target_id = item.subject_id
			JOIN groups ON subject.audience_id IN (groups.id, groups.community_id)
			JOIN memberships viewer ON viewer.group_id = groups.id`).
		Select("viewer.user_id, viewer.group_id, item.author_id, item.group_id AS author_group_id").
		Where("viewer.status = ? AND ? AND ?", group.StatusActive, buildItemFilter("item"), buildItemFilter("subject"))
}

// buildItemFilter is BuildModerationFilter for one of the content_items aliases of queryAccess.
func buildItemFilter(alias string) clause.Expression {
	buildColumn := func(name string) clause.Column { return clause.Column{Table: alias, Name: name} }
	viewerID := clause.Column{Table: "viewer", Name: "user_id"}
	return buildModerationCondition(viewerID, buildColumn("target_type"), buildColumn("target_id"), buildColumn("author_id"), buildColumn("hidden"))
}

// buildModerationCondition takes a value or an SQL expression for each parameter.
func buildModerationCondition(viewerID, targetType, targetID, authorID, hidden any) clause.Expression {
	return gorm.Expr(
		"NOT ? AND ? AND ? NOT IN (SELECT target_id FROM reports WHERE reporter_id = ? AND target_type = ?)",
		hidden, BuildBlockFilter(viewerID, authorID), targetID, viewerID, targetType,
	)
}
