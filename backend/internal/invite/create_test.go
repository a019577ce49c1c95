package invite_test

import (
	"errors"
	"fmt"
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"kinstay/internal/api"
	"kinstay/internal/testutil"
)

const inviteeEmail = "member@example.com"

func postEmailInvite(group *testutil.Group, email string) *testutil.Response {
	return group.Admin.Post(group.BuildPath("invites"), api.InviteInput{Kind: api.InviteKindEmail, Email: &email})
}

func createEmailInvite(group *testutil.Group, email string) api.Invite {
	return testutil.DecodeBody[api.Invite](postEmailInvite(group, email), http.StatusCreated)
}

func TestInviteEmailLinksToTheApp(t *testing.T) {
	t.Parallel()
	group := testutil.StartGroup(t)

	invite := createEmailInvite(group, inviteeEmail)

	assert.Equal(t, group.Server.URL+"/app/invite/"+invite.Token, invite.URL)
	assert.Contains(t, group.Server.GetLastEmail(inviteeEmail).Text, invite.URL)
}

func TestInviteEmailShowsTheGroupNameAsText(t *testing.T) {
	t.Parallel()
	group := testutil.StartGroup(t)
	group.Admin.Patch("/groups/"+group.ID.String(), api.GroupInput{Name: "Sjøhytta <b>"}).RequireStatus(http.StatusOK)

	createEmailInvite(group, inviteeEmail)

	actual := group.Server.GetLastEmail(inviteeEmail)
	assert.Equal(t, "Maja Berg invited you to Sjøhytta <b> on Kinstay", actual.Subject)
	assert.Contains(t, actual.Text, "Join Sjøhytta <b>")
	assert.Contains(t, actual.HTML, "Join Sjøhytta &lt;b&gt;")
}

func TestShareLinkExpiresAfterTheChosenDays(t *testing.T) {
	t.Parallel()
	group := testutil.StartGroup(t)

	response := group.Admin.Post(group.BuildPath("invites"), api.InviteInput{Kind: api.InviteKindLink, ExpiresInDays: new(30)})

	actual := testutil.DecodeBody[api.Invite](response, http.StatusCreated)
	assert.Equal(t, testutil.StartTime.AddDate(0, 0, 30), actual.ExpiresAt.UTC())
}

func TestEmailInviteNeedsAnAddress(t *testing.T) {
	t.Parallel()
	group := testutil.StartGroup(t)

	group.Admin.Post(group.BuildPath("invites"), api.InviteInput{Kind: api.InviteKindEmail}).RequireFieldError("email")
}

func TestCurrentMemberCannotBeInvited(t *testing.T) {
	t.Parallel()
	group := testutil.StartGroup(t)

	postEmailInvite(group, "Per.Lindqvist@example.com").RequireError(http.StatusUnprocessableEntity, "already_member")
}

func TestUnsentInviteIsNotStored(t *testing.T) {
	t.Parallel()
	group := testutil.StartGroup(t)
	expected := listInvites(group)
	group.Server.Mailer.SetSendError(errors.New("SMTP server is down"))

	postEmailInvite(group, inviteeEmail).RequireError(http.StatusServiceUnavailable, "unavailable")

	assert.Equal(t, expected, listInvites(group))
}

func TestGroupSendsAtMostTwoHundredEmailInvitesADay(t *testing.T) {
	t.Parallel()
	group := testutil.StartGroup(t)
	for index := range 200 {
		createEmailInvite(group, fmt.Sprintf("member%d@example.com", index))
	}

	actual := postEmailInvite(group, inviteeEmail).RequireError(http.StatusTooManyRequests, "rate_limited")

	assert.Contains(t, actual.Message, "200 email invites a day")
	assert.Empty(t, group.Server.Mailer.ListMessages(inviteeEmail))
	group.Server.Clock.Advance(24 * time.Hour)
	postEmailInvite(group, inviteeEmail).RequireStatus(http.StatusCreated)
}
