package board_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"

	"kinstay/internal/api"
	"kinstay/internal/testutil"
)

func TestNewPostHasItsAuthorTrimmedTextAndOrderedPhotos(t *testing.T) {
	t.Parallel()
	group := testutil.StartGroup(t)
	photoKeys := []uuid.UUID{group.Member.UploadPhoto(), group.Member.UploadPhoto(), group.Member.UploadPhoto()}

	post := group.CreateFamilyPost(group.Member, "  The dock is in.\r\nSjøhytta <b> \n", photoKeys...)

	expected := api.Post{
		ID:        post.ID,
		Audience:  api.AudienceFamily,
		Author:    api.Author{ID: group.Member.ID, DisplayName: "Per Lindqvist", GroupName: "Lindqvist family"},
		Body:      "The dock is in.\nSjøhytta <b>",
		PhotoKeys: photoKeys,
		Reactions: []api.ReactionCount{},
		CreatedAt: testutil.StartTime,
	}
	assert.Equal(t, expected, group.Admin.GetPost(post))
}

func TestPostWithAPhotoNeedsNoText(t *testing.T) {
	t.Parallel()
	group := testutil.StartGroup(t)

	post := group.CreateFamilyPost(group.Member, "", group.Member.UploadPhoto())

	assert.Len(t, group.Admin.GetPost(post).PhotoKeys, 1)
}

func TestTextLimitCountsCharacters(t *testing.T) {
	t.Parallel()
	group := testutil.StartGroup(t)
	expected := strings.Repeat("ø", 5000)

	post := group.CreateFamilyPost(group.Member, expected)

	assert.Equal(t, expected, group.Admin.GetPost(post).Body)
}

func TestInvalidPostIsNotStored(t *testing.T) {
	t.Parallel()
	group := testutil.StartGroup(t)
	fivePhotoKeys := lo.Times(5, func(int) uuid.UUID { return group.Member.UploadPhoto() })
	cases := []struct {
		creation      api.PostCreation
		expectedField string
	}{
		{testutil.NewPostCreation(api.AudienceFamily, " \n "), "body"},
		{testutil.NewPostCreation(api.AudienceFamily, strings.Repeat("a", 5001)), "body"},
		{testutil.NewPostCreation(api.AudienceFamily, "Too many photos", fivePhotoKeys...), "photoKeys"},
		{testutil.NewPostCreation(api.AudienceFamily, "Another user's upload", group.Admin.UploadPhoto()), "photoKeys"},
		{testutil.NewPostCreation(api.AudienceCommunity, "No community"), "audience"},
	}

	for _, testCase := range cases {
		group.Member.Post(group.BuildPath("posts"), testCase.creation).RequireFieldError(testCase.expectedField)
	}

	assert.Zero(t, group.Server.CountRows("posts"))
}

func TestRepeatedCreationStoresOnePost(t *testing.T) {
	t.Parallel()
	group := testutil.StartGroup(t)
	creation := testutil.NewPostCreation(api.AudienceFamily, "The dock is in", group.Member.UploadPhoto())

	countsByStatus := testutil.SendConcurrently(5, func(int) *testutil.Response {
		return group.Member.Post(group.BuildPath("posts"), creation)
	})

	assert.Equal(t, map[int]int{http.StatusCreated: 5}, countsByStatus)
	assert.Equal(t, []string{"The dock is in"}, group.ListPostBodies(group.Admin, api.AudienceFamily))
}

func TestRepeatedCreationForAnotherAudienceIsRefused(t *testing.T) {
	t.Parallel()
	group, _ := testutil.StartLinkedGroups(t)
	creation := testutil.NewPostCreation(api.AudienceCommunity, "We are away in July")
	group.CreatePost(group.Member, creation)

	creation.Audience = api.AudienceFamily

	group.Member.Post(group.BuildPath("posts"), creation).RequireStatus(http.StatusConflict)
}

func TestCreationWithAnotherUsersPostIDRevealsNothing(t *testing.T) {
	t.Parallel()
	group := testutil.StartGroup(t)
	otherGroup := group.Server.CreateOtherGroup()
	creation := testutil.NewPostCreation(api.AudienceFamily, "The dock is in")
	group.CreatePost(group.Member, creation)

	response := otherGroup.Admin.Post(otherGroup.BuildPath("posts"), creation)

	response.RequireStatus(http.StatusNotFound)
}

func TestEditReplacesTextAndPhotos(t *testing.T) {
	t.Parallel()
	group := testutil.StartGroup(t)
	keptKey, addedKey := group.Member.UploadPhoto(), group.Member.UploadPhoto()
	post := group.CreateFamilyPost(group.Member, "The dock is in", keptKey, group.Member.UploadPhoto())

	expected := api.PostInput{Body: "The dock is out", PhotoKeys: &[]uuid.UUID{addedKey, keptKey}}
	group.Member.Put(post.BuildPath(), expected).RequireStatus(http.StatusNoContent)
	group.Server.RunJobs()

	actual := group.Admin.GetPost(post)
	assert.Equal(t, expected.Body, actual.Body)
	assert.Equal(t, *expected.PhotoKeys, actual.PhotoKeys)
	assert.True(t, actual.Edited)
	assert.Equal(t, 2, group.Server.CountStoredUploads())
}

func TestEditCannotAttachAnotherUsersPhoto(t *testing.T) {
	t.Parallel()
	group := testutil.StartGroup(t)
	otherKey := group.Admin.UploadPhoto()
	group.CreateFamilyPost(group.Admin, "Sunset", otherKey)
	post := group.CreateFamilyPost(group.Member, "The dock is in")

	response := group.Member.Put(post.BuildPath(), api.PostInput{Body: "The dock is in", PhotoKeys: &[]uuid.UUID{otherKey}})

	response.RequireFieldError("photoKeys")
}

func TestOnlyTheAuthorChangesAPost(t *testing.T) {
	t.Parallel()
	group := testutil.StartGroup(t)
	post := group.CreateFamilyPost(group.Member, "The dock is in")

	group.Admin.Put(post.BuildPath(), api.PostInput{Body: "The dock is out"}).RequireStatus(http.StatusForbidden)
	group.Admin.Delete(post.BuildPath()).RequireStatus(http.StatusForbidden)
}

func TestDeletingAPostDeletesItsFilesCommentsReactionsAndReports(t *testing.T) {
	t.Parallel()
	group := testutil.StartGroup(t)
	post := group.CreateFamilyPost(group.Member, "The dock is in", group.Member.UploadPhoto())
	group.Member.AddReaction(group.Admin.CreateComment(post, "Thanks"), "👍")
	group.Admin.ReportItem(post)

	group.Member.Delete(post.BuildPath()).RequireStatus(http.StatusNoContent)
	group.Server.RunJobs()

	assert.Zero(t, group.Server.CountStoredUploads())
	for _, table := range []string{"posts", "comments", "reactions", "reports"} {
		assert.Zero(t, group.Server.CountRows(table), table)
	}
}
