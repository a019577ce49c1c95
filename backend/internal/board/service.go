package board

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"kinstay/internal/api"
	"kinstay/internal/apperror"
	"kinstay/internal/community"
	"kinstay/internal/content"
	"kinstay/internal/database"
	"kinstay/internal/group"
	"kinstay/internal/text"
)

// Input holds the editable parts of a post.
type Input struct {
	Body      string
	PhotoKeys []uuid.UUID
}

// normalizeBody fails when input has neither text nor a photo.
func (input Input) normalizeBody() (string, error) {
	body := text.NormalizeMultiline(input.Body)
	if body == "" && len(input.PhotoKeys) == 0 {
		return "", apperror.InvalidField("body", "Write something or add a photo.")
	}
	return body, nil
}

// Service reads and writes posts.
type Service struct {
	db *gorm.DB
}

// NewService returns a Service.
func NewService(db *gorm.DB) *Service {
	return &Service{db: db}
}

// CreatePost creates a post with the client's postID. When callerID has already created that post,
// it is returned as stored, so a request whose response was lost can be repeated.
func (s *Service) CreatePost(ctx context.Context, callerID, groupID, postID uuid.UUID, audience api.Audience, input Input) (Post, error) {
	body, err := input.normalizeBody()
	if err != nil {
		return Post{}, err
	}
	return database.RunTransaction(ctx, s.db, func(tx *gorm.DB) (Post, error) {
		if _, err := group.RequireMembership(ctx, tx, callerID, groupID); err != nil {
			return Post{}, err
		}
		communityID, err := resolveCommunityID(ctx, tx, groupID, audience)
		if err != nil {
			return Post{}, err
		}
		post := Post{ID: postID, GroupID: groupID, CommunityID: communityID, AuthorID: callerID, Body: body}
		if err := insertPost(ctx, tx, post, input.PhotoKeys); err != nil {
			return Post{}, err
		}
		stored, err := database.RequireRow(ctx, queryPosts(tx, callerID).Where("id = ? AND group_id = ? AND author_id = ?", postID, groupID, callerID))
		if err != nil {
			return Post{}, err
		}
		// The app applies a retry's edits to the stored post, which would show them to the wrong audience.
		if stored.getAudience() != audience {
			return Post{}, apperror.Conflict(fmt.Sprintf("Your first try reached the %s board after all. To move it, delete it there and post again.", stored.getAudience()))
		}
		return stored, nil
	})
}

// UpdatePost replaces the text and photos of a post of callerID.
func (s *Service) UpdatePost(ctx context.Context, callerID, postID uuid.UUID, input Input) error {
	body, err := input.normalizeBody()
	if err != nil {
		return err
	}
	return s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if err := content.RequireAuthor(ctx, tx, callerID, newTarget(postID)); err != nil {
			return err
		}
		// This update locks the post, so concurrent edits replace its photos one after the other.
		if err := tx.Model(&Post{}).Where("id = ?", postID).Updates(map[string]any{"body": body, "edited": true}).Error; err != nil {
			return err
		}
		if err := replacePhotos(ctx, tx, callerID, postID, input.PhotoKeys); err != nil {
			return err
		}
		return content.PublishUpdate(ctx, tx, newTarget(postID))
	})
}

// DeletePost deletes a post of callerID with its photos and comments.
func (s *Service) DeletePost(ctx context.Context, callerID, postID uuid.UUID) error {
	return content.DeleteAsAuthor(ctx, s.db, callerID, newTarget(postID))
}

// resolveCommunityID returns the Post.CommunityID of a new post of groupID for audience.
func resolveCommunityID(ctx context.Context, tx *gorm.DB, groupID uuid.UUID, audience api.Audience) (*uuid.UUID, error) {
	if audience == api.AudienceFamily {
		return nil, nil
	}
	// The lock keeps the group from leaving its community before the post is stored.
	if err := group.LockGroup(ctx, tx, groupID); err != nil {
		return nil, err
	}
	joined, err := community.FindCommunity(ctx, tx, groupID)
	if err != nil {
		return nil, err
	}
	if joined == nil {
		return nil, apperror.RuleViolation("no_community", "audience", "Your family isn’t in a community. Post to your family instead.")
	}
	return &joined.ID, nil
}

// insertPost stores and announces post, unless its ID is taken.
func insertPost(ctx context.Context, tx *gorm.DB, post Post, photoKeys []uuid.UUID) error {
	if isInserted, err := database.InsertIfAbsent(ctx, tx, &post); err != nil || !isInserted {
		return err
	}
	if err := replacePhotos(ctx, tx, post.AuthorID, post.ID, photoKeys); err != nil {
		return err
	}
	if err := enqueueNotification(ctx, tx, post); err != nil {
		return err
	}
	return content.Publish(ctx, tx, api.RealtimeEventTypePostCreated, newTarget(post.ID))
}
