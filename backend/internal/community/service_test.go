package community_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"kinstay/internal/api"
	"kinstay/internal/testutil"
)

func startGroupInCommunity(t *testing.T) *testutil.Group {
	t.Helper()
	group := testutil.StartGroup(t)
	group.CreateCommunity("Pine Lake")
	return group
}

func TestNewGroupIsInNoCommunity(t *testing.T) {
	t.Parallel()
	group := testutil.StartGroup(t)

	assert.Nil(t, group.GetCommunity(group.Member))
}

func TestOneInviteAdmitsSeveralGroups(t *testing.T) {
	t.Parallel()
	group := startGroupInCommunity(t)
	invite := group.CreateCommunityInvite()

	group.Server.CreateThirdGroup().PutCommunity(invite).RequireStatus(http.StatusNoContent)
	group.Server.CreateOtherGroup().PutCommunity(invite).RequireStatus(http.StatusNoContent)

	assert.Equal(t, []string{"Okafor family", "Tanaka family"}, group.GetCommunity(group.Member).OtherGroupNames)
}

func TestOnlyAnAdminSeesTheInvite(t *testing.T) {
	t.Parallel()
	group := startGroupInCommunity(t)

	invite := group.CreateCommunityInvite()

	assert.Equal(t, group.Server.Config.AppURL+"/community/"+invite.Token, invite.URL)
	assert.Equal(t, &invite, group.GetCommunity(group.Admin).Invite)
	assert.Nil(t, group.GetCommunity(group.Member).Invite)
}

func TestPreviewDescribesAnInviteWithoutJoining(t *testing.T) {
	t.Parallel()
	group := startGroupInCommunity(t)
	otherGroup := group.Server.CreateOtherGroup()

	response := otherGroup.Admin.Get("/community-invites/" + group.CreateCommunityInvite().Token)

	expected := api.CommunityInvitePreview{CommunityID: group.GetCommunity(group.Admin).ID, CommunityName: "Pine Lake", InviterGroupName: "Lindqvist family"}
	assert.Equal(t, expected, testutil.DecodeBody[api.CommunityInvitePreview](response, http.StatusOK))
	assert.Nil(t, otherGroup.GetCommunity(otherGroup.Admin))
}

func TestRemovedMemberNeedsAnInviteCreatedAfterTheRemoval(t *testing.T) {
	t.Parallel()
	group := startGroupInCommunity(t)
	otherGroup := group.Server.CreateOtherGroup()
	otherGroup.Admin.AcceptInvite(group.CreateShareLink()).RequireStatus(http.StatusOK)
	olderInvite := group.CreateCommunityInvite()

	group.RemoveMember(otherGroup.Admin)
	group.Server.Clock.Advance(time.Minute)

	otherGroup.PutCommunity(olderInvite).RequireError(http.StatusUnprocessableEntity, "invite_expired")
	otherGroup.PutCommunity(group.CreateCommunityInvite()).RequireStatus(http.StatusNoContent)
}

func TestEndedInviteIsRefusedAsExpired(t *testing.T) {
	t.Parallel()
	endInviteFuncs := map[string]func(group *testutil.Group){
		"after seven days": func(group *testutil.Group) { group.Server.Clock.Advance(7 * 24 * time.Hour) },
		"replaced":         func(group *testutil.Group) { group.CreateCommunityInvite() },
		"revoked": func(group *testutil.Group) {
			group.Admin.Delete(group.BuildPath("community/invite")).RequireStatus(http.StatusNoContent)
		},
		"inviter moved to another community": func(group *testutil.Group) {
			group.LeaveCommunity()
			group.CreateCommunity("North Shore")
		},
	}
	for name, endInvite := range endInviteFuncs {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			group := startGroupInCommunity(t)
			invite := group.CreateCommunityInvite()

			endInvite(group)

			group.Server.CreateOtherGroup().PutCommunity(invite).RequireError(http.StatusUnprocessableEntity, "invite_expired")
		})
	}
}

func TestGroupIsInAtMostOneCommunity(t *testing.T) {
	t.Parallel()
	group := startGroupInCommunity(t)
	otherGroup := group.Server.CreateOtherGroup()
	otherGroup.CreateCommunity("North Shore")

	group.PutCommunity(otherGroup.CreateCommunityInvite()).RequireError(http.StatusUnprocessableEntity, "already_in_community")
	group.Admin.Post(group.BuildPath("community"), api.CommunityInput{Name: "South Shore"}).RequireError(http.StatusUnprocessableEntity, "already_in_community")
}

func TestJoiningTheSameCommunityAgainSucceeds(t *testing.T) {
	t.Parallel()
	group, linkedGroup := testutil.StartLinkedGroups(t)

	linkedGroup.PutCommunity(group.CreateCommunityInvite()).RequireStatus(http.StatusNoContent)
}

func TestInviteNeedsACommunity(t *testing.T) {
	t.Parallel()
	group := testutil.StartGroup(t)

	group.Admin.Put(group.BuildPath("community/invite"), nil).RequireError(http.StatusUnprocessableEntity, "no_community")
}

func TestOnlyAnAdminChangesTheCommunity(t *testing.T) {
	t.Parallel()
	group := startGroupInCommunity(t)
	path, input := group.BuildPath("community"), api.CommunityInput{Name: "North Shore"}

	for _, response := range []*testutil.Response{
		group.Member.Post(path, input),
		group.Member.Patch(path, input),
		group.Member.Put(path, testutil.JSON{"token": group.CreateCommunityInvite().Token}),
		group.Member.Delete(path),
		group.Member.Put(path+"/invite", nil),
		group.Member.Delete(path + "/invite"),
	} {
		response.RequireStatus(http.StatusForbidden)
	}
}

func TestRenameAppliesToEveryGroup(t *testing.T) {
	t.Parallel()
	group, linkedGroup := testutil.StartLinkedGroups(t)

	group.Admin.Patch(group.BuildPath("community"), api.CommunityInput{Name: " North  Shore "}).RequireStatus(http.StatusNoContent)

	assert.Equal(t, "North Shore", linkedGroup.GetCommunity(linkedGroup.Member).Name)
}

func TestCommunityOutlivesTheGroupThatStartedIt(t *testing.T) {
	t.Parallel()
	group, linkedGroup := testutil.StartLinkedGroups(t)

	group.LeaveCommunity()

	assert.Nil(t, group.GetCommunity(group.Member))
	assert.Empty(t, linkedGroup.GetCommunity(linkedGroup.Member).OtherGroupNames)
}

func TestLeavingMovesCommunityPostsToTheFamilyFeed(t *testing.T) {
	t.Parallel()
	group := startGroupInCommunity(t)
	group.CreateCommunityPost(group.Member, "Regatta on Saturday")

	group.LeaveCommunity()
	group.CreateCommunity("North Shore")

	assert.Equal(t, []string{"Regatta on Saturday"}, group.ListPostBodies(group.Member, api.AudienceFamily))
	assert.Empty(t, group.ListPostBodies(group.Member, api.AudienceCommunity))
}

func TestLeavingTellsTheRemainingGroups(t *testing.T) {
	t.Parallel()
	group, linkedGroup := testutil.StartLinkedGroups(t)

	assert.Equal(t, []string{"community.updated"}, linkedGroup.Member.RecordEventTypes(group.LeaveCommunity))
}
