package invite_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"kinstay/internal/api"
	"kinstay/internal/testutil"
)

func listInvites(group *testutil.Group) []api.Invite {
	return testutil.DecodeItems[api.Invite](group.Admin.Get(group.BuildPath("invites")))
}

func revokeInvite(group *testutil.Group, invite api.Invite) {
	group.Admin.Delete("/invites/" + invite.ID.String()).RequireStatus(http.StatusNoContent)
}

func TestInviteListHoldsPendingInvitesNewestFirst(t *testing.T) {
	t.Parallel()
	group := testutil.StartGroup(t)
	group.Server.SetTime("2027-04-01T12:00:00Z")
	older := group.CreateShareLink()
	group.Server.Clock.Advance(time.Minute)
	newer := createEmailInvite(group, "pending@example.com")
	revokeInvite(group, group.CreateShareLink())
	group.Server.SignIn(inviteeEmail).AcceptInvite(createEmailInvite(group, inviteeEmail)).RequireStatus(http.StatusOK)

	assert.Equal(t, []api.Invite{newer, older}, listInvites(group))
}

func TestReceivedInvitesHoldEachGroupsNewestInviteToTheCaller(t *testing.T) {
	t.Parallel()
	group := testutil.StartGroup(t)
	createEmailInvite(group, inviteeEmail)
	group.Server.Clock.Advance(time.Minute)
	newest := createEmailInvite(group, inviteeEmail)
	createEmailInvite(group.Server.CreateOtherGroup(), "other@example.com")

	actual := testutil.DecodeItems[api.InvitePreview](group.Server.SignIn(inviteeEmail).Get("/me/invites"))

	require.Len(t, actual, 1)
	assert.Equal(t, newest.Token, actual[0].Token)
}

func TestOnlyAnAdminManagesInvites(t *testing.T) {
	t.Parallel()
	group := testutil.StartGroup(t)
	actor := group.AddMember("Elin Lindqvist", api.RolePropertyAdmin, api.RoleFinancialAdmin)

	actor.Get(group.BuildPath("invites")).RequireError(http.StatusForbidden, "forbidden")
	actor.Post(group.BuildPath("invites"), api.InviteInput{Kind: api.InviteKindLink}).RequireError(http.StatusForbidden, "forbidden")
	actor.Delete("/invites/"+group.CreateShareLink().ID.String()).RequireError(http.StatusForbidden, "forbidden")
}
