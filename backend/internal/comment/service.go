package comment

import (
	"cmp"
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"kinstay/internal/api"
	"kinstay/internal/apperror"
	"kinstay/internal/content"
	"kinstay/internal/database"
	"kinstay/internal/text"
)

const pageSize = 100

// Input describes a new comment.
type Input struct {
	ID uuid.UUID
	// ParentID is the comment or reply that is being answered, or nil.
	ParentID *uuid.UUID
	Body     string
}

// Service reads and writes comments.
type Service struct {
	db *gorm.DB
}

// NewService returns a Service.
func NewService(db *gorm.DB) *Service {
	return &Service{db: db}
}

// ListComments returns the page of comments and replies on target that follows cursor, oldest first.
func (s *Service) ListComments(ctx context.Context, callerID uuid.UUID, target content.Target, cursor string) (database.Page[Comment], error) {
	if _, err := content.RequireAccess(ctx, s.db, callerID, target); err != nil {
		return database.Page[Comment]{}, err
	}
	return database.FindPage(ctx, queryVisibleComments(s.db, callerID, target), database.OldestFirst, cursor, pageSize)
}

// CreateComment comments on a post or photo. When callerID has already created input.ID, the stored
// comment is returned, so a request whose response was lost can be repeated.
func (s *Service) CreateComment(ctx context.Context, callerID uuid.UUID, target content.Target, input Input) (Comment, error) {
	if target.TargetType == content.TypeComment {
		return Comment{}, apperror.InvalidField("targetType", "Only posts and photos have comments.")
	}
	return database.RunTransaction(ctx, s.db, func(tx *gorm.DB) (Comment, error) {
		access, err := content.RequireAccess(ctx, tx, callerID, target)
		if err != nil {
			return Comment{}, err
		}
		comment := Comment{ID: input.ID, Target: target, AuthorID: callerID, GroupID: access.GroupID, Body: text.NormalizeMultiline(input.Body)}
		if input.ParentID != nil {
			if comment.ParentID, err = getThreadID(ctx, tx, callerID, target, *input.ParentID); err != nil {
				return Comment{}, err
			}
		}
		if err := insertComment(ctx, tx, comment); err != nil {
			return Comment{}, err
		}
		return database.RequireRow(ctx, queryVisibleComments(tx, callerID, target).Where("id = ? AND author_id = ?", input.ID, callerID))
	})
}

// UpdateComment replaces the text of a comment of callerID.
func (s *Service) UpdateComment(ctx context.Context, callerID, commentID uuid.UUID, body string) error {
	return s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if err := content.RequireAuthor(ctx, tx, callerID, newTarget(commentID)); err != nil {
			return err
		}
		changes := map[string]any{"body": text.NormalizeMultiline(body), "edited": true}
		if err := tx.Model(&Comment{}).Where("id = ?", commentID).Updates(changes).Error; err != nil {
			return err
		}
		return content.PublishUpdate(ctx, tx, newTarget(commentID))
	})
}

// DeleteComment deletes a comment of callerID. Its replies remain.
func (s *Service) DeleteComment(ctx context.Context, callerID, commentID uuid.UUID) error {
	return content.DeleteAsAuthor(ctx, s.db, callerID, newTarget(commentID))
}

// getThreadID returns the ID of the first comment in the thread of commentID.
func getThreadID(ctx context.Context, db *gorm.DB, viewerID uuid.UUID, target content.Target, commentID uuid.UUID) (*uuid.UUID, error) {
	comment, err := database.FindRow(ctx, queryVisibleComments(db, viewerID, target).Where("id = ?", commentID))
	if err != nil {
		return nil, err
	}
	if comment == nil {
		return nil, apperror.InvalidField("parentId", "The comment you’re replying to has been removed.")
	}
	return cmp.Or(comment.ParentID, &comment.ID), nil
}

// insertComment stores and announces comment, unless its ID is taken.
func insertComment(ctx context.Context, tx *gorm.DB, comment Comment) error {
	if isInserted, err := database.InsertIfAbsent(ctx, tx, &comment); err != nil || !isInserted {
		return err
	}
	if err := enqueueNotification(ctx, tx, comment); err != nil {
		return err
	}
	return content.Publish(ctx, tx, api.RealtimeEventTypeCommentCreated, newTarget(comment.ID))
}
