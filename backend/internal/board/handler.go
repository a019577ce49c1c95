package board

import (
	"context"

	"github.com/samber/lo"

	"kinstay/internal/api"
	"kinstay/internal/caller"
)

// Handler implements the post operations of api.StrictServerInterface.
type Handler struct {
	service *Service
}

// NewHandler returns a Handler.
func NewHandler(service *Service) *Handler {
	return &Handler{service: service}
}

func (h *Handler) ListPosts(ctx context.Context, request api.ListPostsRequestObject) (api.ListPostsResponseObject, error) {
	audience := lo.FromPtrOr(request.Params.Audience, api.AudienceFamily)
	page, err := h.service.ListPosts(ctx, caller.GetUserID(ctx), request.GroupID, audience, lo.FromPtr(request.Params.Cursor))
	if err != nil {
		return nil, err
	}
	items := lo.Map(page.Rows, func(post Post, _ int) api.Post { return toAPIPost(post) })
	return api.ListPosts200JSONResponse{Items: items, NextCursor: lo.EmptyableToPtr(page.NextCursor)}, nil
}

func (h *Handler) CreatePost(ctx context.Context, request api.CreatePostRequestObject) (api.CreatePostResponseObject, error) {
	body := request.Body
	post, err := h.service.CreatePost(ctx, caller.GetUserID(ctx), request.GroupID, body.ID, body.Audience, toInput(body.PostInput))
	if err != nil {
		return nil, err
	}
	return api.CreatePost201JSONResponse(toAPIPost(post)), nil
}

func (h *Handler) GetPost(ctx context.Context, request api.GetPostRequestObject) (api.GetPostResponseObject, error) {
	post, err := h.service.GetPost(ctx, caller.GetUserID(ctx), request.PostID)
	if err != nil {
		return nil, err
	}
	return api.GetPost200JSONResponse(toAPIPost(post)), nil
}

func (h *Handler) UpdatePost(ctx context.Context, request api.UpdatePostRequestObject) (api.UpdatePostResponseObject, error) {
	return api.UpdatePost204Response{}, h.service.UpdatePost(ctx, caller.GetUserID(ctx), request.PostID, toInput(*request.Body))
}

func (h *Handler) DeletePost(ctx context.Context, request api.DeletePostRequestObject) (api.DeletePostResponseObject, error) {
	return api.DeletePost204Response{}, h.service.DeletePost(ctx, caller.GetUserID(ctx), request.PostID)
}

func toInput(body api.PostInput) Input {
	return Input{Body: body.Body, PhotoKeys: lo.FromPtr(body.PhotoKeys)}
}

func toAPIPost(post Post) api.Post {
	return api.Post{
		ID:           post.ID,
		Audience:     post.getAudience(),
		Author:       post.Author.ToAPI(),
		Body:         post.Body,
		PhotoKeys:    post.PhotoKeys,
		Reactions:    post.Reactions,
		CommentCount: post.CommentCount,
		Edited:       post.Edited,
		CreatedAt:    post.CreatedAt.UTC(),
	}
}
