package invite_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"kinstay/internal/api"
	"kinstay/internal/testutil"
)

func previewInvite(group *testutil.Group, token string) *testutil.Response {
	return group.Server.NewAnonymousClient().Get("/invite-tokens/" + token)
}

func signInWithInvite(group *testutil.Group, emailInput string, invite api.Invite) api.SignInResult {
	body := testutil.JSON{"email": emailInput, "code": group.Server.RequestSignIn(inviteeEmail).Code, "inviteToken": invite.Token}
	return testutil.DecodeBody[api.SignInResult](group.Server.NewAnonymousClient().Post("/auth/verify", body), http.StatusOK)
}

func TestAddressSpellingsGiveOneUserAndOneMembership(t *testing.T) {
	t.Parallel()
	group := testutil.StartGroup(t)
	invite := createEmailInvite(group, "Member@Example.com")
	invitee := group.Server.SignIn(inviteeEmail)

	actual := signInWithInvite(group, " member@example.com ", invite)

	assert.Equal(t, invitee.ID, actual.User.ID)
	assert.Equal(t, &group.ID, actual.JoinedGroupID)
	assert.Len(t, invitee.ListGroups(), 1)
}

func TestPreviewDescribesAnInviteWithoutUsingIt(t *testing.T) {
	t.Parallel()
	group := testutil.StartGroup(t)
	invite := createEmailInvite(group, inviteeEmail)

	actual := testutil.DecodeBody[api.InvitePreview](previewInvite(group, invite.Token), http.StatusOK)

	expected := api.InvitePreview{Token: invite.Token, GroupName: "Lindqvist family", InviterName: "Maja Berg", Email: invite.Email}
	assert.Equal(t, expected, actual)
	group.Server.SignIn(inviteeEmail).AcceptInvite(invite).RequireStatus(http.StatusOK)
}

func TestTruncatedTokenIsUnknown(t *testing.T) {
	t.Parallel()
	group := testutil.StartGroup(t)

	previewInvite(group, group.CreateShareLink().Token[:10]).RequireError(http.StatusUnprocessableEntity, "invite_unknown")
}

func TestEmailInviteWorksOnce(t *testing.T) {
	t.Parallel()
	group := testutil.StartGroup(t)
	invite := createEmailInvite(group, inviteeEmail)
	invitee := group.Server.SignIn(inviteeEmail)
	invitee.AcceptInvite(invite).RequireStatus(http.StatusOK)

	invitee.AcceptInvite(invite).RequireError(http.StatusUnprocessableEntity, "invite_used")
}

func TestEmailInviteRefusesAnotherAddress(t *testing.T) {
	t.Parallel()
	group := testutil.StartGroup(t)
	otherUser := group.Server.CreateUser("Ada Okafor")

	response := otherUser.AcceptInvite(createEmailInvite(group, inviteeEmail))

	response.RequireError(http.StatusUnprocessableEntity, "invite_email_mismatch")
	assert.Empty(t, otherUser.ListGroups())
}

func TestShareLinkAdmitsSeveralUsersWithoutRoles(t *testing.T) {
	t.Parallel()
	group := testutil.StartGroup(t)
	invite := group.CreateShareLink()

	for _, displayName := range []string{"Elin Lindqvist", "Jonas Lindqvist"} {
		user := group.Server.CreateUser(displayName)
		user.AcceptInvite(invite).RequireStatus(http.StatusOK)
		assert.Empty(t, user.ListGroups()[0].Roles)
	}
}

func TestActiveMemberKeepsTheirRolesOnAccepting(t *testing.T) {
	t.Parallel()
	group := testutil.StartGroup(t)

	group.Admin.AcceptInvite(group.CreateShareLink()).RequireStatus(http.StatusOK)

	assert.Equal(t, []api.Role{api.RoleAdmin}, group.Admin.ListGroups()[0].Roles)
}

func TestShareLinkExpiresAfterSevenDaysByDefault(t *testing.T) {
	t.Parallel()
	group := testutil.StartGroup(t)
	invite := group.CreateShareLink()
	group.Server.SetTime("2027-03-08T11:59:59Z")
	previewInvite(group, invite.Token).RequireStatus(http.StatusOK)

	group.Server.SetTime("2027-03-08T12:00:00Z")

	actual := previewInvite(group, invite.Token).RequireError(http.StatusUnprocessableEntity, "invite_expired")
	assert.Equal(t, "Invite expired", actual.Message)
}

func TestRevokedInviteIsExpired(t *testing.T) {
	t.Parallel()
	group := testutil.StartGroup(t)
	invite := group.CreateShareLink()

	revokeInvite(group, invite)

	group.Server.SignIn(inviteeEmail).AcceptInvite(invite).RequireError(http.StatusUnprocessableEntity, "invite_expired")
}

func TestExpiredInviteDoesNotPreventSignIn(t *testing.T) {
	t.Parallel()
	group := testutil.StartGroup(t)
	invite := group.CreateShareLink()
	group.Server.SetTime("2027-04-01T12:00:00Z")

	actual := signInWithInvite(group, inviteeEmail, invite)

	assert.Equal(t, &api.Error{Code: "invite_expired", Message: "Invite expired"}, actual.InviteError)
	assert.Nil(t, actual.JoinedGroupID)
}

func TestRemovedMemberCannotUseAnEarlierInvite(t *testing.T) {
	t.Parallel()
	group := testutil.StartGroup(t)
	invite := group.CreateShareLink()
	group.Server.Clock.Advance(time.Minute)

	group.RemoveMember(group.Member)

	group.Member.AcceptInvite(invite).RequireError(http.StatusUnprocessableEntity, "invite_expired")
}

func TestRemovedMemberRejoinsWithoutRolesThroughALaterInvite(t *testing.T) {
	t.Parallel()
	group := testutil.StartGroup(t)
	member := group.AddMember("Elin Lindqvist", api.RoleAdmin)
	group.RemoveMember(member)
	group.Server.Clock.Advance(time.Minute)

	member.AcceptInvite(group.CreateShareLink()).RequireStatus(http.StatusOK)

	assert.Empty(t, member.ListGroups()[0].Roles)
}
