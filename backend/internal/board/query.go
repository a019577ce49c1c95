package board

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"kinstay/internal/api"
	"kinstay/internal/comment"
	"kinstay/internal/community"
	"kinstay/internal/content"
	"kinstay/internal/database"
	"kinstay/internal/group"
	"kinstay/internal/reaction"
)

const pageSize = 20

// ListPosts returns the page of a group's feed for audience that follows cursor, newest first. The
// community feed of a group that is in no community is empty.
func (s *Service) ListPosts(ctx context.Context, callerID, groupID uuid.UUID, audience api.Audience, cursor string) (database.Page[Post], error) {
	if _, err := group.RequireMembership(ctx, s.db, callerID, groupID); err != nil {
		return database.Page[Post]{}, err
	}
	audienceID := groupID
	if audience == api.AudienceCommunity {
		joined, err := community.FindCommunity(ctx, s.db, groupID)
		if err != nil || joined == nil {
			return database.Page[Post]{}, err
		}
		audienceID = joined.ID
	}
	feed := queryPosts(s.db, callerID).Where("audience_id = ? AND ?", audienceID, content.BuildModerationFilter(content.TypePost, callerID))
	return database.FindPage(ctx, feed, database.NewestFirst, cursor, pageSize)
}

// GetPost returns one post.
func (s *Service) GetPost(ctx context.Context, callerID, postID uuid.UUID) (Post, error) {
	if _, err := content.RequireAccess(ctx, s.db, callerID, newTarget(postID)); err != nil {
		return Post{}, err
	}
	return database.RequireRow(ctx, queryPosts(s.db, callerID).Where("id = ?", postID))
}

// queryPosts selects posts with their details, counted as viewerID sees them. It does not check
// whether viewerID can see the posts themselves.
func queryPosts(db *gorm.DB, viewerID uuid.UUID) gorm.CreateInterface[Post] {
	return gorm.G[Post](db).Select(
		`*, ? AS author, ? AS reactions, ? AS comment_count,
		ARRAY(SELECT storage_key FROM post_photos WHERE post_id = posts.id ORDER BY sort_order) AS photo_keys`,
		content.BuildAuthorColumn("posts"),
		reaction.BuildCountsColumn(content.TypePost, viewerID),
		comment.BuildCountColumn(content.TypePost, viewerID),
	)
}
