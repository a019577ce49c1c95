package account

import (
	"context"

	"kinstay/internal/api"
	"kinstay/internal/auth"
	"kinstay/internal/caller"
)

// Handler implements the profile, account deletion and member removal operations of api.StrictServerInterface.
type Handler struct {
	service *Service
}

// NewHandler returns a Handler.
func NewHandler(service *Service) *Handler {
	return &Handler{service: service}
}

func (h *Handler) GetCurrentUser(ctx context.Context, _ api.GetCurrentUserRequestObject) (api.GetCurrentUserResponseObject, error) {
	user, err := h.service.GetProfile(ctx, caller.GetUserID(ctx))
	if err != nil {
		return nil, err
	}
	return api.GetCurrentUser200JSONResponse(auth.ToAPIUser(user)), nil
}

func (h *Handler) UpdateCurrentUser(ctx context.Context, request api.UpdateCurrentUserRequestObject) (api.UpdateCurrentUserResponseObject, error) {
	user, err := h.service.SetDisplayName(ctx, caller.GetUserID(ctx), request.Body.DisplayName)
	if err != nil {
		return nil, err
	}
	return api.UpdateCurrentUser200JSONResponse(auth.ToAPIUser(user)), nil
}

func (h *Handler) SetAvatar(ctx context.Context, request api.SetAvatarRequestObject) (api.SetAvatarResponseObject, error) {
	return api.SetAvatar204Response{}, h.service.SetAvatar(ctx, caller.GetUserID(ctx), request.Body.StorageKey)
}

func (h *Handler) RemoveAvatar(ctx context.Context, _ api.RemoveAvatarRequestObject) (api.RemoveAvatarResponseObject, error) {
	return api.RemoveAvatar204Response{}, h.service.RemoveAvatar(ctx, caller.GetUserID(ctx))
}

func (h *Handler) PreviewAccountDeletion(ctx context.Context, _ api.PreviewAccountDeletionRequestObject) (api.PreviewAccountDeletionResponseObject, error) {
	preview, err := h.service.PreviewDeletion(ctx, caller.GetUserID(ctx))
	if err != nil {
		return nil, err
	}
	return api.PreviewAccountDeletion200JSONResponse(preview), nil
}

func (h *Handler) DeleteAccount(ctx context.Context, _ api.DeleteAccountRequestObject) (api.DeleteAccountResponseObject, error) {
	return api.DeleteAccount204Response{}, h.service.DeleteAccount(ctx, caller.GetUserID(ctx))
}

func (h *Handler) PreviewMemberRemoval(ctx context.Context, request api.PreviewMemberRemovalRequestObject) (api.PreviewMemberRemovalResponseObject, error) {
	bookingCount, err := h.service.PreviewMemberRemoval(ctx, caller.GetUserID(ctx), request.GroupID, request.UserID)
	if err != nil {
		return nil, err
	}
	return api.PreviewMemberRemoval200JSONResponse{CancelledBookingCount: bookingCount}, nil
}

func (h *Handler) RemoveMember(ctx context.Context, request api.RemoveMemberRequestObject) (api.RemoveMemberResponseObject, error) {
	bookingCount, err := h.service.RemoveMember(ctx, caller.GetUserID(ctx), request.GroupID, request.UserID)
	if err != nil {
		return nil, err
	}
	return api.RemoveMember200JSONResponse{CancelledBookingCount: bookingCount}, nil
}
