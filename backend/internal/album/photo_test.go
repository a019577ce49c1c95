package album_test

import (
	"net/http"
	"slices"
	"testing"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"kinstay/internal/api"
	"kinstay/internal/testutil"
)

func TestAPhotoHasItsUploaderDimensionsAndCameraTime(t *testing.T) {
	t.Parallel()
	group, album := startAlbum(t)
	input := api.PhotoInput{StorageKey: group.Member.UploadFiles(testutil.NewJPEG(80, 60))[0].StorageKey, TakenAt: new("2026-07-03T23:30")}

	created := testutil.DecodeBody[api.Photo](group.Member.PostPhoto(album, input), http.StatusCreated)

	expected := api.Photo{
		ID: created.ID, AlbumID: album.ID, UploaderID: group.Member.ID, UploaderDisplayName: "Per Lindqvist",
		StorageKey: input.StorageKey, Width: 80, Height: 60, TakenAt: input.TakenAt, CreatedAt: testutil.StartTime,
		Reactions: []api.ReactionCount{},
	}
	assert.Equal(t, []api.Photo{expected}, group.Admin.ListPhotos(album))
}

func TestAnImpossibleCameraTimeIsRefused(t *testing.T) {
	t.Parallel()
	group, album := startAlbum(t)
	input := api.PhotoInput{StorageKey: group.Member.UploadPhoto(), TakenAt: new("2026-02-30T10:00")}

	group.Member.PostPhoto(album, input).RequireFieldError("takenAt")
}

func TestRepeatedRequestsAddOnePhoto(t *testing.T) {
	t.Parallel()
	group, album := startAlbum(t)
	input := api.PhotoInput{StorageKey: group.Member.UploadPhoto()}

	actual := testutil.SendConcurrently(5, func(int) *testutil.Response { return group.Member.PostPhoto(album, input) })

	assert.Equal(t, map[int]int{http.StatusCreated: 5}, actual)
	assert.Len(t, group.Member.ListPhotos(album), 1)
}

func TestAnotherPersonsUploadCannotBeAttached(t *testing.T) {
	t.Parallel()
	group, album := startAlbum(t)

	group.Admin.PostPhoto(album, api.PhotoInput{StorageKey: group.Member.UploadPhoto()}).RequireFieldError("storageKey")
}

func TestAnUploadIsAttachedOnlyOnce(t *testing.T) {
	t.Parallel()
	group, album := startAlbum(t)
	photo := group.Member.AddPhoto(album)

	group.Member.PostPhoto(group.CreateAlbum(group.Member), api.PhotoInput{StorageKey: photo.StorageKey}).RequireFieldError("storageKey")
}

func TestPagesHoldEachPhotoOnceWhileTheAlbumChanges(t *testing.T) {
	t.Parallel()
	group, album := startAlbum(t)
	expected := lo.Times(65, func(int) api.Photo { return group.Member.AddPhoto(album) })
	slices.Reverse(expected)
	path := testutil.BuildAlbumPath(album) + "/photos"

	firstPage := testutil.DecodeBody[api.PhotoPage](group.Admin.Get(path), http.StatusOK)
	require.NotNil(t, firstPage.NextCursor)
	group.Member.AddPhoto(album)
	secondPage := testutil.DecodeBody[api.PhotoPage](group.Admin.Get(path+"?cursor="+*firstPage.NextCursor), http.StatusOK)

	assert.Equal(t, expected, slices.Concat(firstPage.Items, secondPage.Items))
	assert.Nil(t, secondPage.NextCursor)
}

func TestAMalformedCursorIsRefused(t *testing.T) {
	t.Parallel()
	group, album := startAlbum(t)

	group.Member.Get(testutil.BuildAlbumPath(album) + "/photos?cursor=next").RequireFieldError("cursor")
}

func TestAMemberCannotDeleteAnotherPersonsPhoto(t *testing.T) {
	t.Parallel()
	group, album := startAlbum(t)

	group.Member.Delete(testutil.BuildPhotoPath(group.Admin.AddPhoto(album))).RequireError(http.StatusForbidden, "forbidden")
}

func TestTheUploaderOrAnAdminDeletesAPhoto(t *testing.T) {
	t.Parallel()
	group, album := startAlbum(t)

	for _, actor := range []*testutil.Client{group.Member, group.Admin} {
		actor.Delete(testutil.BuildPhotoPath(group.Member.AddPhoto(album))).RequireStatus(http.StatusNoContent)
	}

	assert.Empty(t, group.Admin.ListPhotos(album))
}

func TestAddingAPhotoReachesOpenSockets(t *testing.T) {
	t.Parallel()
	group, album := startAlbum(t)
	socket := group.Admin.OpenSocket()

	group.Member.AddPhoto(album)

	assert.Equal(t, api.RealtimeEvent{Type: api.RealtimeEventTypeAlbumUpdated, GroupID: group.ID}, socket.ReadEvent())
}
