package album

import (
	"github.com/google/uuid"
	"gorm.io/gorm"

	"kinstay/internal/comment"
	"kinstay/internal/content"
	"kinstay/internal/group"
	"kinstay/internal/reaction"
)

const summaryColumns = `albums.*,
	(SELECT count(*) FROM photos WHERE album_id = albums.id AND @isVisible) AS photo_count,
	(SELECT storage_key FROM photos WHERE album_id = albums.id AND @isVisible ORDER BY sort_order LIMIT 1) AS cover_key,
	(@isAdmin OR creator_id = @viewerID) AS can_edit,
	(@isAdmin OR (creator_id = @viewerID AND NOT EXISTS (
		SELECT FROM photos WHERE album_id = albums.id AND uploader_id <> @viewerID AND NOT hidden))) AS can_delete`

// querySummaries selects albums as viewer sees them.
func querySummaries(db *gorm.DB, viewer group.Membership) gorm.CreateInterface[Summary] {
	return gorm.G[Summary](db).Table("albums").Select(summaryColumns, map[string]any{
		"isVisible": content.BuildModerationFilter(content.TypePhoto, viewer.UserID),
		"isAdmin":   viewer.HasRole(group.RoleAdmin),
		"viewerID":  viewer.UserID,
	})
}

// queryVisiblePhotos selects photos with their details, as viewerID sees them. It does not check
// membership.
func queryVisiblePhotos(db *gorm.DB, viewerID uuid.UUID) gorm.ChainInterface[Photo] {
	return gorm.G[Photo](db).
		Select(
			`*, ? AS reactions, ? AS comment_count,
			(SELECT display_name FROM users WHERE users.id = photos.uploader_id) AS uploader_display_name`,
			reaction.BuildCountsColumn(content.TypePhoto, viewerID),
			comment.BuildCountColumn(content.TypePhoto, viewerID),
		).
		Where(content.BuildModerationFilter(content.TypePhoto, viewerID))
}
