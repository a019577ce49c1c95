package invite

import (
	"context"

	"github.com/samber/lo"

	"kinstay/internal/api"
	"kinstay/internal/caller"
)

// Handler implements the invite operations of api.StrictServerInterface.
type Handler struct {
	service *Service
}

// NewHandler returns a Handler.
func NewHandler(service *Service) *Handler {
	return &Handler{service: service}
}

func (h *Handler) ListInvites(ctx context.Context, request api.ListInvitesRequestObject) (api.ListInvitesResponseObject, error) {
	invites, err := h.service.ListInvites(ctx, caller.GetUserID(ctx), request.GroupID)
	if err != nil {
		return nil, err
	}
	items := lo.Map(invites, func(invite Invite, _ int) api.Invite { return h.toAPIInvite(invite) })
	return api.ListInvites200JSONResponse{Items: items}, nil
}

func (h *Handler) CreateInvite(ctx context.Context, request api.CreateInviteRequestObject) (api.CreateInviteResponseObject, error) {
	invite, err := h.service.CreateInvite(ctx, caller.GetUserID(ctx), request.GroupID, Input{
		Kind:         string(request.Body.Kind),
		Email:        lo.FromPtr(request.Body.Email),
		LifetimeDays: lo.FromPtrOr(request.Body.ExpiresInDays, defaultLifetimeDays),
	})
	if err != nil {
		return nil, err
	}
	return api.CreateInvite201JSONResponse(h.toAPIInvite(invite)), nil
}

func (h *Handler) RevokeInvite(ctx context.Context, request api.RevokeInviteRequestObject) (api.RevokeInviteResponseObject, error) {
	return api.RevokeInvite204Response{}, h.service.RevokeInvite(ctx, caller.GetUserID(ctx), request.InviteID)
}

func (h *Handler) PreviewInvite(ctx context.Context, request api.PreviewInviteRequestObject) (api.PreviewInviteResponseObject, error) {
	invite, err := h.service.PreviewInvite(ctx, request.Token)
	if err != nil {
		return nil, err
	}
	return api.PreviewInvite200JSONResponse(toAPIPreview(invite)), nil
}

func (h *Handler) AcceptInvite(ctx context.Context, request api.AcceptInviteRequestObject) (api.AcceptInviteResponseObject, error) {
	groupID, err := h.service.AcceptInvite(ctx, caller.GetUserID(ctx), request.Token)
	if err != nil {
		return nil, err
	}
	return api.AcceptInvite200JSONResponse{GroupID: groupID}, nil
}

func (h *Handler) ListReceivedInvites(ctx context.Context, _ api.ListReceivedInvitesRequestObject) (api.ListReceivedInvitesResponseObject, error) {
	invites, err := h.service.ListReceivedInvites(ctx, caller.GetUserID(ctx))
	if err != nil {
		return nil, err
	}
	items := lo.Map(invites, func(invite Invite, _ int) api.InvitePreview { return toAPIPreview(invite) })
	return api.ListReceivedInvites200JSONResponse{Items: items}, nil
}

func (h *Handler) toAPIInvite(invite Invite) api.Invite {
	return api.Invite{
		ID:        invite.ID,
		Kind:      api.InviteKind(invite.Kind),
		Email:     invite.Email,
		Token:     invite.Token,
		URL:       h.service.buildURL(invite),
		ExpiresAt: invite.ExpiresAt,
	}
}

func toAPIPreview(invite Invite) api.InvitePreview {
	return api.InvitePreview{Token: invite.Token, GroupName: invite.Group.Name, InviterName: invite.Inviter.DisplayName, Email: invite.Email}
}
