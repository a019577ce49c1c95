package community

import (
	"context"

	"kinstay/internal/api"
	"kinstay/internal/caller"
)

// Handler implements the community operations of api.StrictServerInterface.
type Handler struct {
	service *Service
}

// NewHandler returns a Handler.
func NewHandler(service *Service) *Handler {
	return &Handler{service: service}
}

func (h *Handler) GetCommunity(ctx context.Context, request api.GetCommunityRequestObject) (api.GetCommunityResponseObject, error) {
	summary, err := h.service.FindSummary(ctx, caller.GetUserID(ctx), request.GroupID)
	if err != nil || summary == nil {
		return api.GetCommunity200JSONResponse{}, err
	}
	result := api.Community{ID: summary.ID, Name: summary.Name, OtherGroupNames: summary.OtherGroupNames}
	if summary.Invite != nil {
		result.Invite = new(h.toAPIInvite(*summary.Invite))
	}
	return api.GetCommunity200JSONResponse{Community: &result}, nil
}

func (h *Handler) CreateCommunity(ctx context.Context, request api.CreateCommunityRequestObject) (api.CreateCommunityResponseObject, error) {
	return api.CreateCommunity204Response{}, h.service.CreateCommunity(ctx, caller.GetUserID(ctx), request.GroupID, request.Body.Name)
}

func (h *Handler) UpdateCommunity(ctx context.Context, request api.UpdateCommunityRequestObject) (api.UpdateCommunityResponseObject, error) {
	return api.UpdateCommunity204Response{}, h.service.RenameCommunity(ctx, caller.GetUserID(ctx), request.GroupID, request.Body.Name)
}

func (h *Handler) JoinCommunity(ctx context.Context, request api.JoinCommunityRequestObject) (api.JoinCommunityResponseObject, error) {
	return api.JoinCommunity204Response{}, h.service.JoinCommunity(ctx, caller.GetUserID(ctx), request.GroupID, request.Body.Token)
}

func (h *Handler) LeaveCommunity(ctx context.Context, request api.LeaveCommunityRequestObject) (api.LeaveCommunityResponseObject, error) {
	return api.LeaveCommunity204Response{}, h.service.LeaveCommunity(ctx, caller.GetUserID(ctx), request.GroupID)
}

func (h *Handler) CreateCommunityInvite(ctx context.Context, request api.CreateCommunityInviteRequestObject) (api.CreateCommunityInviteResponseObject, error) {
	invite, err := h.service.CreateInvite(ctx, caller.GetUserID(ctx), request.GroupID)
	if err != nil {
		return nil, err
	}
	return api.CreateCommunityInvite200JSONResponse(h.toAPIInvite(invite)), nil
}

func (h *Handler) RevokeCommunityInvite(ctx context.Context, request api.RevokeCommunityInviteRequestObject) (api.RevokeCommunityInviteResponseObject, error) {
	return api.RevokeCommunityInvite204Response{}, h.service.RevokeInvite(ctx, caller.GetUserID(ctx), request.GroupID)
}

func (h *Handler) PreviewCommunityInvite(ctx context.Context, request api.PreviewCommunityInviteRequestObject) (api.PreviewCommunityInviteResponseObject, error) {
	preview, err := h.service.PreviewInvite(ctx, caller.GetUserID(ctx), request.Token)
	return api.PreviewCommunityInvite200JSONResponse(preview), err
}

func (h *Handler) toAPIInvite(invite Invite) api.CommunityInvite {
	return api.CommunityInvite{Token: invite.Token, URL: h.service.buildURL(invite), ExpiresAt: invite.ExpiresAt.UTC()}
}
