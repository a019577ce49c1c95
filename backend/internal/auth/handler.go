package auth

import (
	"context"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"kinstay/internal/api"
	"kinstay/internal/apperror"
	"kinstay/internal/caller"
	"kinstay/internal/media"
)

// InviteAcceptor joins a user to the group of an invite token.
type InviteAcceptor interface {
	AcceptInvite(ctx context.Context, userID uuid.UUID, token string) (groupID uuid.UUID, err error)
}

// Handler implements the sign-in operations of api.StrictServerInterface.
type Handler struct {
	service *Service
	invites InviteAcceptor
}

// NewHandler returns a Handler.
func NewHandler(service *Service, invites InviteAcceptor) *Handler {
	return &Handler{service: service, invites: invites}
}

func (h *Handler) RequestSignIn(ctx context.Context, request api.RequestSignInRequestObject) (api.RequestSignInResponseObject, error) {
	err := h.service.RequestSignIn(ctx, request.Body.Email, caller.GetClientIP(ctx), lo.FromPtr(request.Body.InviteToken))
	return api.RequestSignIn204Response{}, err
}

func (h *Handler) VerifySignIn(ctx context.Context, request api.VerifySignInRequestObject) (api.VerifySignInResponseObject, error) {
	signIn, err := h.verifyCredential(ctx, request.Body)
	if err != nil {
		return nil, err
	}
	response := api.VerifySignIn200JSONResponse{Token: signIn.Token, User: ToAPIUser(signIn.User)}
	if request.Body.InviteToken == nil {
		return response, nil
	}

	groupID, err := h.invites.AcceptInvite(ctx, signIn.User.ID, *request.Body.InviteToken)
	// A refused invite does not prevent the sign-in.
	if refusal, ok := apperror.As(err); ok {
		response.InviteError = refusal.ToAPI()
		return response, nil
	}
	if err != nil {
		return nil, err
	}
	response.JoinedGroupID = &groupID
	return response, nil
}

func (h *Handler) SignOut(ctx context.Context, _ api.SignOutRequestObject) (api.SignOutResponseObject, error) {
	return api.SignOut204Response{}, h.service.RevokeSession(ctx, caller.GetSessionID(ctx))
}

func (h *Handler) verifyCredential(ctx context.Context, body *api.VerifySignInJSONRequestBody) (SignIn, error) {
	if body.Token != nil {
		return h.service.VerifyLink(ctx, *body.Token)
	}
	return h.service.VerifyCode(ctx, lo.FromPtr(body.Email), lo.FromPtr(body.Code))
}

// ToAPIUser converts user for a response to that same user.
func ToAPIUser(user User) api.User {
	return api.User{ID: user.ID, Email: user.Email, DisplayName: user.DisplayName, AvatarURL: media.BuildAvatarURL(user.AvatarKey)}
}
