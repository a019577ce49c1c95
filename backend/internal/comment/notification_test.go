package comment_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"kinstay/internal/testutil"
)

func TestCommentNotifiesThePostsAuthorOnly(t *testing.T) {
	t.Parallel()
	group, post := startGroupWithPost(t)
	otherMember := group.AddMember("Elin Lindqvist")

	group.Member.CreateComment(post, "Count me in")
	group.Server.RunJobs()

	assert.Equal(t, []string{"Per Lindqvist commented on your post"}, group.Admin.ListNotificationSubjects())
	assert.Empty(t, otherMember.ListNotificationSubjects())
	assert.Empty(t, group.Member.ListNotificationSubjects())
}

func TestCommentOnAPhotoLinksToThePhoto(t *testing.T) {
	t.Parallel()
	group := testutil.StartGroup(t)
	photo := testutil.NewPhotoItem(group.Admin.AddPhoto(group.CreateAlbum(group.Admin)))

	group.Member.CreateComment(photo, "Lovely light")
	group.Server.RunJobs()

	actual := group.Admin.GetLastPush()
	assert.Equal(t, "Per Lindqvist commented on your photo", actual.Title)
	assert.Equal(t, photo.BuildPath()+"/comments?groupId="+group.ID.String(), actual.Data.Path)
}

func TestCommentNotifiesEarlierCommenters(t *testing.T) {
	t.Parallel()
	group, post := startGroupWithPost(t)
	group.Member.CreateComment(post, "Which weekend?")

	group.Admin.CreateComment(post, "The second one")
	group.Server.RunJobs()

	assert.Equal(t, []string{"Maja Berg also commented on a post"}, group.Member.ListNotificationSubjects())
}

func TestReplyNotifiesOnlyTheCommentersInItsThread(t *testing.T) {
	t.Parallel()
	group, post := startGroupWithPost(t)
	otherCommenter := group.AddMember("Elin Lindqvist")
	comment := group.Member.CreateComment(post, "Which weekend?")
	otherCommenter.CreateComment(post, "Count me in")

	group.Admin.CreateReply(post, comment, "The second one")
	group.Server.RunJobs()

	assert.Contains(t, group.Member.ListNotificationSubjects(), "Maja Berg replied to you")
	assert.Empty(t, otherCommenter.ListNotificationSubjects())
}
