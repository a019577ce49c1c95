package album_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"kinstay/internal/api"
	"kinstay/internal/testutil"
)

func TestAWithheldPhotoLeavesTheGridCoverCountLinkAndMedia(t *testing.T) {
	t.Parallel()
	withholders := map[string]func(group *testutil.Group, viewer *testutil.Client, photo testutil.Item){
		"the viewer blocks its uploader": func(group *testutil.Group, viewer *testutil.Client, _ testutil.Item) {
			viewer.BlockUser(group.Member)
		},
		"the viewer reports it": func(_ *testutil.Group, viewer *testutil.Client, photo testutil.Item) {
			viewer.ReportItem(photo)
		},
		"an admin removes it": func(group *testutil.Group, _ *testutil.Client, photo testutil.Item) {
			group.Admin.ReportItem(photo)
			group.ResolveFirstReport(api.ReportResolutionRemoved)
		},
	}
	for name, withholdPhoto := range withholders {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			group, album := startAlbum(t)
			viewer := group.AddMember("Elin Lindqvist")
			withheld, remaining := group.Member.AddPhoto(album), group.Admin.AddPhoto(album)

			withholdPhoto(group, viewer, testutil.NewPhotoItem(withheld))

			assert.Equal(t, []api.Photo{remaining}, viewer.ListPhotos(album))
			assert.Equal(t, &remaining.StorageKey, viewer.GetAlbum(album).CoverKey)
			assert.Equal(t, 1, viewer.GetAlbum(album).PhotoCount)
			viewer.Get(testutil.BuildPhotoPath(withheld)).RequireStatus(http.StatusNotFound)
			viewer.GetMedia(withheld.StorageKey).RequireStatus(http.StatusNotFound)
		})
	}
}

func TestABlockHidesNothingFromOtherMembers(t *testing.T) {
	t.Parallel()
	group, album := startAlbum(t)
	expected := group.Member.AddPhoto(album)

	group.AddMember("Elin Lindqvist").BlockUser(group.Member)

	assert.Equal(t, []api.Photo{expected}, group.Admin.ListPhotos(album))
}

func TestBlockingAnUploaderDoesNotLetTheCreatorDeleteTheirPhotos(t *testing.T) {
	t.Parallel()
	group, album := startAlbum(t)
	group.Admin.AddPhoto(album)

	group.Member.BlockUser(group.Admin)

	group.Member.Delete(testutil.BuildAlbumPath(album)).RequireError(http.StatusForbidden, "forbidden")
}

func TestALinkedGroupReachesNoAlbumPhoto(t *testing.T) {
	t.Parallel()
	group, linkedGroup := testutil.StartLinkedGroups(t)

	photo := group.Member.AddPhoto(group.CreateAlbum(group.Member))

	linkedGroup.Admin.Get(testutil.BuildPhotoPath(photo)).RequireStatus(http.StatusNotFound)
	linkedGroup.Admin.GetMedia(photo.StorageKey).RequireStatus(http.StatusNotFound)
}

func TestAPhotoHasItsReactionsAndCommentCount(t *testing.T) {
	t.Parallel()
	group, album := startAlbum(t)
	photo := testutil.NewPhotoItem(group.Member.AddPhoto(album))

	group.Admin.AddReaction(photo, "👍")
	group.Admin.CreateComment(photo, "Lovely light")

	actual := group.Admin.ListPhotos(album)[0]
	assert.Equal(t, []api.ReactionCount{{Emoji: "👍", Count: 1, HasReacted: true}}, actual.Reactions)
	assert.Equal(t, 1, actual.CommentCount)
}
