package content_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"kinstay/internal/api"
	"kinstay/internal/testutil"
)

func TestLinkedGroupReadsACommunityPostWithItsCommentsAndPhotos(t *testing.T) {
	t.Parallel()
	group, linkedGroup := testutil.StartLinkedGroups(t)
	photoKey := group.Member.UploadPhoto()
	post := group.CreateCommunityPost(group.Member, "Regatta on Saturday", photoKey)
	group.Admin.CreateComment(post, "Ten o’clock")

	assert.Equal(t, api.AudienceCommunity, linkedGroup.Member.GetPost(post).Audience)
	assert.Len(t, linkedGroup.Member.ListComments(post), 1)
	linkedGroup.Member.GetMedia(photoKey).RequireStatus(http.StatusOK)
}

func TestEachFeedHoldsOnlyItsAudience(t *testing.T) {
	t.Parallel()
	group, linkedGroup := testutil.StartLinkedGroups(t)
	group.CreateFamilyPost(group.Member, "Lindqvists only")
	linkedGroup.CreateFamilyPost(linkedGroup.Member, "Okafors only")
	group.CreateCommunityPost(group.Member, "Regatta on Saturday")
	linkedGroup.CreateCommunityPost(linkedGroup.Member, "Canoe for sale")

	assert.Equal(t, []string{"Okafors only"}, linkedGroup.ListPostBodies(linkedGroup.Admin, api.AudienceFamily))
	assert.Equal(t, []string{"Canoe for sale", "Regatta on Saturday"}, linkedGroup.ListPostBodies(linkedGroup.Admin, api.AudienceCommunity))
}

func TestLinkedGroupLearnsOnlyAnAuthorsNameAndGroupName(t *testing.T) {
	t.Parallel()
	group, linkedGroup := testutil.StartLinkedGroups(t)
	post := group.CreateCommunityPost(group.Member, "Regatta on Saturday")
	linkedGroup.Member.CreateComment(post, "We’ll be there")

	actual := testutil.DecodeItems[testutil.JSON](group.Member.Get(post.BuildCollectionPath("comments")))[0]["author"]

	expected := testutil.JSON{"id": linkedGroup.Member.ID.String(), "displayName": "Ben Okafor", "groupName": "Okafor family"}
	assert.Equal(t, expected, actual)
}

func TestLinkedGroupCannotReachAFamilyPostOrItsComments(t *testing.T) {
	t.Parallel()
	group, linkedGroup := testutil.StartLinkedGroups(t)
	photoKey := group.Member.UploadPhoto()
	post := group.CreateFamilyPost(group.Member, "Lindqvists only", photoKey)
	comment := group.Admin.CreateComment(post, "Agreed")

	requireUnreachable(linkedGroup.Admin, post, photoKey)
	linkedGroup.Admin.PostReport(comment).RequireStatus(http.StatusNotFound)
}

func TestLinkedGroupCannotReachAnAlbumPhoto(t *testing.T) {
	t.Parallel()
	group, linkedGroup := testutil.StartLinkedGroups(t)
	photo := group.Member.AddPhoto(group.CreateAlbum(group.Member))

	requireUnreachable(linkedGroup.Admin, testutil.NewPhotoItem(photo), photo.StorageKey)
}

func TestAnotherCommunityCannotReachACommunityPost(t *testing.T) {
	t.Parallel()
	group, _ := testutil.StartLinkedGroups(t)
	unlinkedGroup := group.Server.CreateThirdGroup()
	unlinkedGroup.CreateCommunity("North Shore")
	photoKey := group.Member.UploadPhoto()

	post := group.CreateCommunityPost(group.Member, "Regatta on Saturday", photoKey)

	assert.Empty(t, unlinkedGroup.ListPostBodies(unlinkedGroup.Admin, api.AudienceCommunity))
	requireUnreachable(unlinkedGroup.Admin, post, photoKey)
}

func TestRemovedMemberCannotReachACommunityPost(t *testing.T) {
	t.Parallel()
	group, linkedGroup := testutil.StartLinkedGroups(t)
	photoKey := group.Member.UploadPhoto()
	post := group.CreateCommunityPost(group.Member, "Regatta on Saturday", photoKey)

	linkedGroup.RemoveMember(linkedGroup.Member)

	requireUnreachable(linkedGroup.Member, post, photoKey)
}

func TestLinkedGroupReadsAnAvatarOnlyOnceItsOwnerWritesForTheCommunity(t *testing.T) {
	t.Parallel()
	group, linkedGroup := testutil.StartLinkedGroups(t)
	avatarKey := group.Member.SetAvatar()
	group.CreateFamilyPost(group.Member, "Lindqvists only")
	linkedGroup.Member.GetMedia(avatarKey).RequireStatus(http.StatusNotFound)

	group.Member.CreateComment(group.CreateCommunityPost(group.Admin, "Regatta on Saturday"), "Ten o’clock")

	linkedGroup.Member.GetMedia(avatarKey).RequireStatus(http.StatusOK)
}

func TestLinkedGroupReceivesCommunityEventsUnderItsOwnGroupID(t *testing.T) {
	t.Parallel()
	group, linkedGroup := testutil.StartLinkedGroups(t)
	var post, comment testutil.Item

	actual := linkedGroup.Member.RecordEvents(func() {
		post = group.CreateCommunityPost(group.Member, "Regatta on Saturday")
		comment = group.Admin.CreateComment(post, "Ten o’clock")
		group.Admin.AddReaction(post, "👍")
		group.Admin.Delete(comment.BuildPath()).RequireStatus(http.StatusNoContent)
	})

	expected := []api.RealtimeEvent{
		{Type: api.RealtimeEventTypePostCreated, GroupID: linkedGroup.ID, TargetID: &post.ID},
		{Type: api.RealtimeEventTypeCommentCreated, GroupID: linkedGroup.ID, TargetID: &comment.ID},
		{Type: api.RealtimeEventTypePostUpdated, GroupID: linkedGroup.ID, TargetID: &post.ID},
		{Type: api.RealtimeEventTypeCommentUpdated, GroupID: linkedGroup.ID, TargetID: &comment.ID},
	}
	assert.Equal(t, expected, actual)
}

func createFamilyActivity(group *testutil.Group) {
	post := group.CreateFamilyPost(group.Member, "Lindqvists only")
	group.Admin.CreateComment(post, "Agreed")
	group.Admin.AddReaction(post, "👍")
	group.Admin.CreateComment(testutil.NewPhotoItem(group.Member.AddPhoto(group.CreateAlbum(group.Member))), "Lovely light")
	group.CreateBooking(group.Member, "2027-07-03", "2027-07-07")
}

func TestLinkedGroupReceivesNoEventOfFamilyActivity(t *testing.T) {
	t.Parallel()
	group, linkedGroup := testutil.StartLinkedGroups(t)

	actual := linkedGroup.Admin.RecordEvents(func() { createFamilyActivity(group) })

	assert.Empty(t, actual)
}

func TestLinkedGroupIsNotifiedOnlyOfCommunityPosts(t *testing.T) {
	t.Parallel()
	group, linkedGroup := testutil.StartLinkedGroups(t)
	createFamilyActivity(group)
	post := group.CreateCommunityPost(group.Member, "Regatta on Saturday")

	group.Server.RunJobs()

	assert.Equal(t, []string{"Per Lindqvist posted on the community board"}, linkedGroup.Admin.ListPushTitles())
	assert.Equal(t, post.BuildPath()+"?groupId="+linkedGroup.ID.String(), linkedGroup.Admin.GetLastPush().Data.Path)
	assert.Empty(t, linkedGroup.Admin.ListNotificationSubjects())
}

func TestMemberOfBothGroupsIsNotifiedOnce(t *testing.T) {
	t.Parallel()
	group, linkedGroup := testutil.StartLinkedGroups(t)
	group.Member.AcceptInvite(linkedGroup.CreateShareLink()).RequireStatus(http.StatusOK)

	linkedGroup.CreateCommunityPost(linkedGroup.Member, "Canoe for sale")
	group.Server.RunJobs()

	assert.Len(t, group.Member.ListPushTitles(), 1)
}

func TestLeavingEndsAccessInBothDirections(t *testing.T) {
	t.Parallel()
	group, linkedGroup := testutil.StartLinkedGroups(t)
	ownKey, linkedKey := group.Member.UploadPhoto(), linkedGroup.Member.UploadPhoto()
	ownPost := group.CreateCommunityPost(group.Member, "Regatta on Saturday", ownKey)
	linkedPost := linkedGroup.CreateCommunityPost(linkedGroup.Member, "Canoe for sale", linkedKey)

	group.LeaveCommunity()

	requireUnreachable(linkedGroup.Admin, ownPost, ownKey)
	requireUnreachable(group.Admin, linkedPost, linkedKey)
}
