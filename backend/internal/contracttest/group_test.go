package contracttest

import (
	"kinstay/internal/api"
	"kinstay/internal/testutil"
)

var groupRequestBuilders = map[string]requestBuilder{
	"listMembers":          buildGroupRequest,
	"listInvites":          buildGroupRequest,
	"previewMemberRemoval": buildMemberRequest,
	"removeMember":         buildMemberRequest,
	"updateGroup": func(group *testutil.Group) request {
		return request{pathValues: []any{group.ID}, body: api.GroupInput{Name: "Berg family"}}
	},
	"setMemberRoles": func(group *testutil.Group) request {
		body := api.MemberRoles{Roles: []api.Role{api.RolePropertyAdmin}, PropertyAdminOf: []api.ID{group.Property.ID}}
		return request{pathValues: []any{group.ID, group.Member.ID}, body: body}
	},
	"createInvite": func(group *testutil.Group) request {
		body := api.InviteInput{Kind: api.InviteKindEmail, Email: new("jonas@example.com"), ExpiresInDays: new(7)}
		return request{pathValues: []any{group.ID}, body: body}
	},
	"revokeInvite": func(group *testutil.Group) request {
		return request{pathValues: []any{group.CreateShareLink().ID}}
	},
}

func buildMemberRequest(group *testutil.Group) request {
	return request{pathValues: []any{group.ID, group.Member.ID}}
}
