package board_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"kinstay/internal/api"
	"kinstay/internal/testutil"
)

func TestPostIsPushedWithALinkToIt(t *testing.T) {
	t.Parallel()
	group := testutil.StartGroup(t)

	post := group.CreateFamilyPost(group.Member, "The dock is in")
	group.Server.RunJobs()

	actual := group.Admin.GetLastPush()
	assert.Equal(t, "Per Lindqvist posted on the family board", actual.Title)
	assert.Equal(t, "The dock is in", actual.Body)
	assert.Equal(t, post.BuildPath()+"?groupId="+group.ID.String(), actual.Data.Path)
}

func TestAuthorIsNotNotifiedOfTheirPost(t *testing.T) {
	t.Parallel()
	group := testutil.StartGroup(t)

	group.CreateFamilyPost(group.Member, "The dock is in")
	group.Server.RunJobs()

	assert.Empty(t, group.Member.ListPushTitles())
}

func TestPostIsEmailedOnlyToThoseWhoChoseEmail(t *testing.T) {
	t.Parallel()
	group := testutil.StartGroup(t)
	subscriber := group.AddMember("Elin Lindqvist")
	subscriber.SetNotificationChannels(api.NotificationEventBoardPost, api.NotificationChannels{Email: true})

	group.CreateFamilyPost(group.Member, "The dock is in")
	group.Server.RunJobs()

	assert.Equal(t, []string{"Per Lindqvist posted on the family board"}, subscriber.ListNotificationSubjects())
	assert.Empty(t, group.Admin.ListNotificationSubjects())
}

func TestPostWithoutTextIsDescribedByItsPhotos(t *testing.T) {
	t.Parallel()
	group := testutil.StartGroup(t)

	group.CreateFamilyPost(group.Member, "", group.Member.UploadPhoto(), group.Member.UploadPhoto())
	group.Server.RunJobs()

	assert.Equal(t, "Shared 2 photos", group.Admin.GetLastPush().Body)
}

func TestPostDeletedBeforeDispatchIsNotAnnounced(t *testing.T) {
	t.Parallel()
	group := testutil.StartGroup(t)
	post := group.CreateFamilyPost(group.Member, "The dock is in")

	group.Member.Delete(post.BuildPath()).RequireStatus(http.StatusNoContent)
	group.Server.RunJobs()

	assert.Empty(t, group.Admin.ListPushTitles())
}
