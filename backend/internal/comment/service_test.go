package comment_test

import (
	"net/http"
	"strconv"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"kinstay/internal/api"
	"kinstay/internal/testutil"
)

func startGroupWithPost(t *testing.T) (*testutil.Group, testutil.Item) {
	t.Helper()
	group := testutil.StartGroup(t)
	return group, group.CreateFamilyPost(group.Admin, "Who can come in September?")
}

func TestCommentsOnPostsAndPhotosAreListedAlike(t *testing.T) {
	t.Parallel()
	group, post := startGroupWithPost(t)
	photo := testutil.NewPhotoItem(group.Admin.AddPhoto(group.CreateAlbum(group.Admin)))

	for _, target := range []testutil.Item{post, photo} {
		comment := group.Member.CreateComment(target, " Count me in\r\nwith the ladder ")

		expected := api.Comment{
			ID:        comment.ID,
			Author:    api.Author{ID: group.Member.ID, DisplayName: "Per Lindqvist", GroupName: "Lindqvist family"},
			Body:      "Count me in\nwith the ladder",
			Reactions: []api.ReactionCount{},
			CreatedAt: testutil.StartTime,
		}
		assert.Equal(t, []api.Comment{expected}, group.Admin.ListComments(target))
	}
}

func TestCommentCountIncludesReplies(t *testing.T) {
	t.Parallel()
	group, post := startGroupWithPost(t)

	group.Admin.CreateReply(post, group.Member.CreateComment(post, "Count me in"), "Thanks")

	assert.Equal(t, 2, group.Member.GetPost(post).CommentCount)
}

func TestReplyToAReplyJoinsTheSameThread(t *testing.T) {
	t.Parallel()
	group, post := startGroupWithPost(t)
	comment := group.Member.CreateComment(post, "Count me in")
	reply := group.Admin.CreateReply(post, comment, "Bring the ladder")

	group.Member.CreateReply(post, reply, "Will do")

	assert.Equal(t, &comment.ID, group.Admin.ListComments(post)[2].ParentID)
}

func TestDeletedCommentLeavesItsRepliesInTheirThread(t *testing.T) {
	t.Parallel()
	group, post := startGroupWithPost(t)
	comment := group.Member.CreateComment(post, "Count me in")
	group.Admin.CreateReply(post, comment, "Bring the ladder")

	group.Member.Delete(comment.BuildPath()).RequireStatus(http.StatusNoContent)

	actual := group.Admin.ListComments(post)
	require.Len(t, actual, 1)
	assert.Equal(t, &comment.ID, actual[0].ParentID)
}

func TestReplyToACommentOnAnotherPostIsRefused(t *testing.T) {
	t.Parallel()
	group, post := startGroupWithPost(t)
	otherComment := group.Member.CreateComment(group.CreateFamilyPost(group.Member, "The dock is in"), "Finally")

	response := group.Admin.PostComment(post, testutil.NewCommentCreation("Thanks", &otherComment.ID))

	response.RequireFieldError("parentId")
}

func TestCommentCannotTargetAComment(t *testing.T) {
	t.Parallel()
	group, post := startGroupWithPost(t)
	comment := group.Member.CreateComment(post, "Count me in")

	response := group.Admin.PostComment(comment, testutil.NewCommentCreation("Thanks", nil))

	response.RequireFieldError("targetType")
}

func TestBlankOrOverlongCommentIsRefused(t *testing.T) {
	t.Parallel()
	group, post := startGroupWithPost(t)

	for _, body := range []string{" \n", strings.Repeat("a", 2001)} {
		group.Member.PostComment(post, testutil.NewCommentCreation(body, nil)).RequireFieldError("body")
	}
}

func TestRepeatedCreationStoresOneComment(t *testing.T) {
	t.Parallel()
	group, post := startGroupWithPost(t)
	creation := testutil.NewCommentCreation("Count me in", nil)
	group.Member.PostComment(post, creation).RequireStatus(http.StatusCreated)

	group.Member.PostComment(post, creation).RequireStatus(http.StatusCreated)

	assert.Len(t, group.Admin.ListComments(post), 1)
}

func TestEditedCommentIsMarked(t *testing.T) {
	t.Parallel()
	group, post := startGroupWithPost(t)
	comment := group.Member.CreateComment(post, "Count me in")

	group.Member.Put(comment.BuildPath(), api.CommentInput{Body: "Count us in"}).RequireStatus(http.StatusNoContent)

	actual := group.Admin.ListComments(post)[0]
	assert.Equal(t, "Count us in", actual.Body)
	assert.True(t, actual.Edited)
}

func TestOnlyTheAuthorChangesAComment(t *testing.T) {
	t.Parallel()
	group, post := startGroupWithPost(t)
	comment := group.Member.CreateComment(post, "Count me in")

	group.Admin.Put(comment.BuildPath(), api.CommentInput{Body: "Count me out"}).RequireStatus(http.StatusForbidden)
	group.Admin.Delete(comment.BuildPath()).RequireStatus(http.StatusForbidden)
}

func TestCommentsArePagedOldestFirst(t *testing.T) {
	t.Parallel()
	group, post := startGroupWithPost(t)
	for index := range 101 {
		group.Member.CreateComment(post, strconv.Itoa(index))
	}
	firstPage := testutil.DecodeBody[api.CommentPage](group.Admin.Get(post.BuildCollectionPath("comments")), http.StatusOK)

	actual := testutil.DecodeItems[api.Comment](group.Admin.Get(post.BuildCollectionPath("comments?cursor=" + *firstPage.NextCursor)))

	require.Len(t, actual, 1)
	assert.Equal(t, "100", actual[0].Body)
}
