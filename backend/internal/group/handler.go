package group

import (
	"context"

	"github.com/samber/lo"

	"kinstay/internal/api"
	"kinstay/internal/caller"
	"kinstay/internal/media"
)

// Handler implements the group and member operations of api.StrictServerInterface.
type Handler struct {
	service *Service
}

// NewHandler returns a Handler.
func NewHandler(service *Service) *Handler {
	return &Handler{service: service}
}

func (h *Handler) ListGroups(ctx context.Context, _ api.ListGroupsRequestObject) (api.ListGroupsResponseObject, error) {
	memberships, err := h.service.ListGroups(ctx, caller.GetUserID(ctx))
	if err != nil {
		return nil, err
	}
	items := lo.Map(memberships, func(membership Membership, _ int) api.Group { return toAPIGroup(membership) })
	return api.ListGroups200JSONResponse{Items: items}, nil
}

func (h *Handler) CreateGroup(ctx context.Context, request api.CreateGroupRequestObject) (api.CreateGroupResponseObject, error) {
	membership, err := h.service.CreateGroup(ctx, caller.GetUserID(ctx), request.Body.Name)
	if err != nil {
		return nil, err
	}
	return api.CreateGroup201JSONResponse(toAPIGroup(membership)), nil
}

func (h *Handler) UpdateGroup(ctx context.Context, request api.UpdateGroupRequestObject) (api.UpdateGroupResponseObject, error) {
	membership, err := h.service.RenameGroup(ctx, caller.GetUserID(ctx), request.GroupID, request.Body.Name)
	if err != nil {
		return nil, err
	}
	return api.UpdateGroup200JSONResponse(toAPIGroup(membership)), nil
}

func (h *Handler) ListMembers(ctx context.Context, request api.ListMembersRequestObject) (api.ListMembersResponseObject, error) {
	members, err := h.service.ListMembers(ctx, caller.GetUserID(ctx), request.GroupID)
	if err != nil {
		return nil, err
	}
	items := lo.Map(members, func(member Membership, _ int) api.Member { return toAPIMember(member) })
	return api.ListMembers200JSONResponse{Items: items}, nil
}

func (h *Handler) SetMemberRoles(ctx context.Context, request api.SetMemberRolesRequestObject) (api.SetMemberRolesResponseObject, error) {
	assignment := RoleAssignment{
		Roles:           lo.Map(request.Body.Roles, func(role api.Role, _ int) string { return string(role) }),
		PropertyAdminOf: request.Body.PropertyAdminOf,
	}
	err := h.service.SetMemberRoles(ctx, caller.GetUserID(ctx), request.GroupID, request.UserID, assignment)
	return api.SetMemberRoles204Response{}, err
}

func toAPIGroup(membership Membership) api.Group {
	return api.Group{
		ID:              membership.GroupID,
		Name:            membership.Group.Name,
		Roles:           toAPIRoles(membership.Roles),
		PropertyAdminOf: append([]api.ID{}, membership.PropertyAdminOf...),
	}
}

func toAPIMember(member Membership) api.Member {
	return api.Member{
		UserID:          member.UserID,
		DisplayName:     member.User.DisplayName,
		AvatarURL:       media.BuildAvatarURL(member.User.AvatarKey),
		Email:           member.User.Email,
		Roles:           toAPIRoles(member.Roles),
		PropertyAdminOf: member.PropertyAdminOf,
	}
}

func toAPIRoles(roles []string) []api.Role {
	return lo.Map(roles, func(role string, _ int) api.Role { return api.Role(role) })
}
