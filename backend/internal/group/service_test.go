package group_test

import (
	"net/http"
	"testing"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"

	"kinstay/internal/api"
	"kinstay/internal/testutil"
)

func TestCreatorIsAdminButNotFinancialAdmin(t *testing.T) {
	t.Parallel()
	instance := testutil.StartServer(t)
	creator := instance.CreateUser("Maja Berg")

	actual := testutil.DecodeBody[api.Group](creator.Post("/groups", api.GroupInput{Name: "Berg family"}), http.StatusCreated)

	assert.Equal(t, []api.Role{api.RoleAdmin}, actual.Roles)
	assert.Equal(t, []api.Group{actual}, creator.ListGroups())
}

func TestGroupListHoldsOnlyTheCallersGroupsByName(t *testing.T) {
	t.Parallel()
	group := testutil.StartGroup(t)
	group.Server.CreateOtherGroup()
	group.Member.Post("/groups", api.GroupInput{Name: "cousins"}).RequireStatus(http.StatusCreated)

	actual := lo.Map(group.Member.ListGroups(), func(item api.Group, _ int) string { return item.Name })

	assert.Equal(t, []string{"cousins", "Lindqvist family"}, actual)
}

func TestAdminRenamesTheGroup(t *testing.T) {
	t.Parallel()
	group := testutil.StartGroup(t)

	response := group.Admin.Patch("/groups/"+group.ID.String(), api.GroupInput{Name: " Berg \n family "})

	assert.Equal(t, "Berg family", testutil.DecodeBody[api.Group](response, http.StatusOK).Name)
	assert.Equal(t, "Berg family", group.Member.ListGroups()[0].Name)
}

func TestRenamePublishesAGroupUpdate(t *testing.T) {
	t.Parallel()
	group := testutil.StartGroup(t)
	socket := group.Member.OpenSocket()

	group.Admin.Patch("/groups/"+group.ID.String(), api.GroupInput{Name: "Berg family"})

	assert.Equal(t, api.RealtimeEvent{Type: api.RealtimeEventTypeGroupUpdated, GroupID: group.ID}, socket.ReadEvent())
}

func TestMemberCannotRenameTheGroup(t *testing.T) {
	t.Parallel()
	group := testutil.StartGroup(t)

	response := group.Member.Patch("/groups/"+group.ID.String(), api.GroupInput{Name: "Berg family"})

	response.RequireError(http.StatusForbidden, "forbidden")
}

func TestMemberListHoldsActiveMembersByName(t *testing.T) {
	t.Parallel()
	group := testutil.StartGroup(t)
	group.AddMember("elin Lindqvist")
	group.RemoveMember(group.AddMember("Jonas Lindqvist"))

	members := testutil.DecodeItems[api.Member](group.Member.Get(group.BuildPath("members")))

	actual := lo.Map(members, func(member api.Member, _ int) string { return member.DisplayName })
	assert.Equal(t, []string{"elin Lindqvist", "Maja Berg", "Per Lindqvist"}, actual)
}
