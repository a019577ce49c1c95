package group_test

import (
	"net/http"
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"kinstay/internal/api"
	"kinstay/internal/testutil"
)

func TestAdminGrantsFinancialAdminToThemselves(t *testing.T) {
	t.Parallel()
	group := testutil.StartGroup(t)

	group.PutRoles(group.Admin, group.Admin, api.RoleAdmin, api.RoleFinancialAdmin).RequireStatus(http.StatusNoContent)

	assert.Equal(t, []api.Role{api.RoleAdmin, api.RoleFinancialAdmin}, group.Admin.ListGroups()[0].Roles)
}

func TestOtherRolesCannotAssignRoles(t *testing.T) {
	t.Parallel()
	group := testutil.StartGroup(t)
	actor := group.AddMember("Elin Lindqvist", api.RolePropertyAdmin, api.RoleFinancialAdmin)

	group.PutRoles(actor, actor, api.RoleAdmin).RequireError(http.StatusForbidden, "forbidden")
}

func TestRolesCannotBeAssignedToANonMember(t *testing.T) {
	t.Parallel()
	group := testutil.StartGroup(t)
	group.RemoveMember(group.Member)

	group.PutRoles(group.Admin, group.Member, api.RoleAdmin).RequireError(http.StatusNotFound, "not_found")
}

func TestRevokingPropertyAdminClearsItsProperties(t *testing.T) {
	t.Parallel()
	group := testutil.StartGroup(t)
	member := group.AddMember("Elin Lindqvist", api.RolePropertyAdmin)
	require.Equal(t, []api.ID{group.Property.ID}, member.ListGroups()[0].PropertyAdminOf)

	group.PutRoles(group.Admin, member).RequireStatus(http.StatusNoContent)

	assert.Empty(t, member.ListGroups()[0].PropertyAdminOf)
}

func TestPropertyAdminNeedsPropertiesOfTheSameGroup(t *testing.T) {
	t.Parallel()
	group := testutil.StartGroup(t)
	otherPropertyID := group.Server.CreateOtherGroup().Property.ID

	for _, propertyIDs := range [][]api.ID{{}, {otherPropertyID}, {group.Property.ID, otherPropertyID}} {
		body := api.MemberRoles{Roles: []api.Role{api.RolePropertyAdmin}, PropertyAdminOf: propertyIDs}
		group.Admin.Put(group.BuildPath("members/"+group.Member.ID.String()+"/roles"), body).RequireFieldError("propertyAdminOf")
	}
}

func TestLastAdminCannotBeDemoted(t *testing.T) {
	t.Parallel()
	group := testutil.StartGroup(t)

	response := group.PutRoles(group.Admin, group.Admin, api.RoleFinancialAdmin)

	response.RequireError(http.StatusUnprocessableEntity, "last_admin")
}

func TestAdminCanDemoteThemselvesWhenAnotherRemains(t *testing.T) {
	t.Parallel()
	group := testutil.StartGroup(t)
	group.AddMember("Elin Lindqvist", api.RoleAdmin)

	group.PutRoles(group.Admin, group.Admin).RequireStatus(http.StatusNoContent)

	assert.Empty(t, group.Admin.ListGroups()[0].Roles)
}

func TestTwoAdminsDemotingEachOtherAtOnceLeaveOneAdmin(t *testing.T) {
	t.Parallel()
	group := testutil.StartGroup(t)
	admins := []*testutil.Client{group.Admin, group.AddMember("Elin Lindqvist", api.RoleAdmin)}

	testutil.SendConcurrently(2, func(index int) *testutil.Response { return group.PutRoles(admins[index], admins[1-index]) })

	actual := slices.Concat(admins[0].ListGroups()[0].Roles, admins[1].ListGroups()[0].Roles)
	assert.Equal(t, []api.Role{api.RoleAdmin}, actual)
}

func TestRoleChangePublishesAMemberUpdate(t *testing.T) {
	t.Parallel()
	group := testutil.StartGroup(t)
	socket := group.Admin.OpenSocket()

	group.PutRoles(group.Admin, group.Member, api.RoleFinancialAdmin)

	assert.Equal(t, api.RealtimeEvent{Type: api.RealtimeEventTypeMemberUpdated, GroupID: group.ID}, socket.ReadEvent())
}
