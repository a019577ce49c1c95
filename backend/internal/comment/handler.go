package comment

import (
	"context"

	"github.com/samber/lo"

	"kinstay/internal/api"
	"kinstay/internal/caller"
	"kinstay/internal/content"
)

// Handler implements the comment operations of api.StrictServerInterface.
type Handler struct {
	service *Service
}

// NewHandler returns a Handler.
func NewHandler(service *Service) *Handler {
	return &Handler{service: service}
}

func (h *Handler) ListComments(ctx context.Context, request api.ListCommentsRequestObject) (api.ListCommentsResponseObject, error) {
	target := content.NewTarget(request.TargetType, request.TargetID)
	page, err := h.service.ListComments(ctx, caller.GetUserID(ctx), target, lo.FromPtr(request.Params.Cursor))
	if err != nil {
		return nil, err
	}
	items := lo.Map(page.Rows, func(comment Comment, _ int) api.Comment { return toAPIComment(comment) })
	return api.ListComments200JSONResponse{Items: items, NextCursor: lo.EmptyableToPtr(page.NextCursor)}, nil
}

func (h *Handler) CreateComment(ctx context.Context, request api.CreateCommentRequestObject) (api.CreateCommentResponseObject, error) {
	target := content.NewTarget(request.TargetType, request.TargetID)
	input := Input{ID: request.Body.ID, ParentID: request.Body.ParentID, Body: request.Body.Body}
	comment, err := h.service.CreateComment(ctx, caller.GetUserID(ctx), target, input)
	if err != nil {
		return nil, err
	}
	return api.CreateComment201JSONResponse(toAPIComment(comment)), nil
}

func (h *Handler) UpdateComment(ctx context.Context, request api.UpdateCommentRequestObject) (api.UpdateCommentResponseObject, error) {
	return api.UpdateComment204Response{}, h.service.UpdateComment(ctx, caller.GetUserID(ctx), request.CommentID, request.Body.Body)
}

func (h *Handler) DeleteComment(ctx context.Context, request api.DeleteCommentRequestObject) (api.DeleteCommentResponseObject, error) {
	return api.DeleteComment204Response{}, h.service.DeleteComment(ctx, caller.GetUserID(ctx), request.CommentID)
}

func toAPIComment(comment Comment) api.Comment {
	return api.Comment{
		ID:        comment.ID,
		ParentID:  comment.ParentID,
		Author:    comment.Author.ToAPI(),
		Body:      comment.Body,
		Reactions: comment.Reactions,
		Edited:    comment.Edited,
		CreatedAt: comment.CreatedAt.UTC(),
	}
}
