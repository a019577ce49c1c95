package reaction

import (
	"context"

	"kinstay/internal/api"
	"kinstay/internal/caller"
	"kinstay/internal/content"
)

// Handler implements the reaction operations of api.StrictServerInterface.
type Handler struct {
	service *Service
}

// NewHandler returns a Handler.
func NewHandler(service *Service) *Handler {
	return &Handler{service: service}
}

func (h *Handler) AddReaction(ctx context.Context, request api.AddReactionRequestObject) (api.AddReactionResponseObject, error) {
	target := content.NewTarget(request.TargetType, request.TargetID)
	err := h.service.AddReaction(ctx, Reaction{Target: target, UserID: caller.GetUserID(ctx), Emoji: request.Emoji})
	return api.AddReaction204Response{}, err
}

func (h *Handler) RemoveReaction(ctx context.Context, request api.RemoveReactionRequestObject) (api.RemoveReactionResponseObject, error) {
	target := content.NewTarget(request.TargetType, request.TargetID)
	err := h.service.RemoveReaction(ctx, Reaction{Target: target, UserID: caller.GetUserID(ctx), Emoji: request.Emoji})
	return api.RemoveReaction204Response{}, err
}
