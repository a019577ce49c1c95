package content_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"kinstay/internal/api"
	"kinstay/internal/testutil"
)

// withholdFunc makes item, which group.Admin wrote, invisible to group.Member.
type withholdFunc func(group *testutil.Group, item testutil.Item)

var withholdFuncs = map[string]withholdFunc{
	"blocked author": func(group *testutil.Group, _ testutil.Item) { group.Member.BlockUser(group.Admin) },
	"own report":     func(group *testutil.Group, item testutil.Item) { group.Member.ReportItem(item) },
	"removed by admin": func(group *testutil.Group, item testutil.Item) {
		group.AddMember("Jonas Lindqvist").ReportItem(item)
		group.ResolveFirstReport(api.ReportResolutionRemoved)
	},
}

func runForEachCause(t *testing.T, test func(t *testing.T, group *testutil.Group, withholdItem withholdFunc)) {
	t.Helper()
	for cause, withholdItem := range withholdFuncs {
		t.Run(cause, func(t *testing.T) {
			t.Parallel()
			test(t, testutil.StartGroup(t), withholdItem)
		})
	}
}

// requireUnreachable checks every operation through which client could read or answer post.
func requireUnreachable(client *testutil.Client, post testutil.Item, photoKey uuid.UUID) {
	for _, response := range []*testutil.Response{
		client.Get(post.BuildPath()),
		client.GetMedia(photoKey),
		client.Get(post.BuildCollectionPath("comments")),
		client.PostComment(post, testutil.NewCommentCreation("Hello", nil)),
		client.Put(post.BuildCollectionPath("reactions/👍"), nil),
	} {
		response.RequireStatus(http.StatusNotFound)
	}
}

func TestWithheldPostIsUnreachable(t *testing.T) {
	t.Parallel()
	runForEachCause(t, func(t *testing.T, group *testutil.Group, withholdItem withholdFunc) {
		photoKey := group.Admin.UploadPhoto()
		post := group.CreateFamilyPost(group.Admin, "Withheld", photoKey)
		group.CreateFamilyPost(group.Member, "Visible")

		withholdItem(group, post)

		assert.Equal(t, []string{"Visible"}, group.ListPostBodies(group.Member, api.AudienceFamily))
		requireUnreachable(group.Member, post, photoKey)
	})
}

func TestWithheldCommentIsNeitherListedNorCounted(t *testing.T) {
	t.Parallel()
	runForEachCause(t, func(t *testing.T, group *testutil.Group, withholdItem withholdFunc) {
		post := group.CreateFamilyPost(group.Member, "The dock is in")

		withholdItem(group, group.Admin.CreateComment(post, "Withheld"))

		assert.Empty(t, group.Member.ListComments(post))
		assert.Zero(t, group.Member.GetPost(post).CommentCount)
	})
}

func TestWithheldPostSendsNoEvent(t *testing.T) {
	t.Parallel()
	runForEachCause(t, func(t *testing.T, group *testutil.Group, withholdItem withholdFunc) {
		commenter := group.AddMember("Elin Lindqvist")
		post := group.CreateFamilyPost(group.Admin, "Withheld")
		withholdItem(group, post)

		actual := group.Member.RecordEvents(func() {
			group.Admin.Put(post.BuildPath(), api.PostInput{Body: "Edited"})
			commenter.PostComment(post, testutil.NewCommentCreation("Thanks", nil))
		})

		assert.Empty(t, actual)
	})
}

func TestWithheldPostAndItsCommentsSendNoNotification(t *testing.T) {
	t.Parallel()
	runForEachCause(t, func(t *testing.T, group *testutil.Group, withholdItem withholdFunc) {
		post := group.CreateFamilyPost(group.Admin, "Withheld")
		group.AddMember("Elin Lindqvist").CreateReply(post, group.Member.CreateComment(post, "Why?"), "No idea")

		withholdItem(group, post)
		group.Server.RunJobs()

		assert.Empty(t, group.Member.ListPushTitles())
	})
}

func TestBlockedAuthorsNewItemsSendNoEvent(t *testing.T) {
	t.Parallel()
	group := testutil.StartGroup(t)
	ownPost := group.CreateFamilyPost(group.Member, "The dock is in")
	group.Member.BlockUser(group.Admin)

	actual := group.Member.RecordEvents(func() {
		group.CreateFamilyPost(group.Admin, "Withheld")
		group.Admin.CreateComment(ownPost, "Withheld")
	})

	assert.Empty(t, actual)
}

func TestRemovalTellsThoseWhoCouldSeeTheItem(t *testing.T) {
	t.Parallel()
	group := testutil.StartGroup(t)
	group.Admin.ReportItem(group.CreateFamilyPost(group.Member, "Who left the dishes?"))

	actual := group.Member.RecordEventTypes(func() { group.ResolveFirstReport(api.ReportResolutionRemoved) })

	assert.Equal(t, []string{"post.updated"}, actual)
}
