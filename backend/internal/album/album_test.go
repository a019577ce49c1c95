package album_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"

	"kinstay/internal/api"
	"kinstay/internal/testutil"
)

// startAlbum returns a group with an empty album that its member created.
func startAlbum(t *testing.T) (*testutil.Group, api.Album) {
	t.Helper()
	group := testutil.StartGroup(t)
	return group, group.CreateAlbum(group.Member)
}

func listTitles(group *testutil.Group) []string {
	albums := testutil.DecodeItems[api.Album](group.Admin.Get(group.BuildPath("albums")))
	return lo.Map(albums, func(album api.Album, _ int) string { return album.Title })
}

func TestAlbumsAreListedByYearNewestFirst(t *testing.T) {
	t.Parallel()
	group := testutil.StartGroup(t)

	for _, input := range []api.AlbumInput{{Title: "Easter", Year: 2027}, {Title: "Building the dock", Year: 1968}, {Title: "Summer", Year: 2027}} {
		group.Member.Post(group.BuildPath("albums"), input).RequireStatus(http.StatusCreated)
	}

	assert.Equal(t, []string{"Summer", "Easter", "Building the dock"}, listTitles(group))
}

func TestAnotherGroupsAlbumsAreNotListed(t *testing.T) {
	t.Parallel()
	group, _ := startAlbum(t)

	assert.Empty(t, listTitles(group.Server.CreateOtherGroup()))
}

func TestAnAlbumHasACountAndItsFirstPhotoAsCover(t *testing.T) {
	t.Parallel()
	group, album := startAlbum(t)
	firstPhoto := group.Member.AddPhoto(album)
	group.Admin.AddPhoto(album)

	actual := group.Member.GetAlbum(album)

	assert.Equal(t, 2, actual.PhotoCount)
	assert.Equal(t, &firstPhoto.StorageKey, actual.CoverKey)
}

func TestInvalidAlbumInputNamesItsField(t *testing.T) {
	t.Parallel()
	group := testutil.StartGroup(t)
	expectedFields := map[api.AlbumInput]string{
		{Title: " ", Year: 2027}:                      "title",
		{Title: strings.Repeat("ø", 101), Year: 2027}: "title",
		{Title: "Summer", Year: 27}:                   "year",
		{Title: "Summer", Year: 20270}:                "year",
	}
	for input, expectedField := range expectedFields {
		group.Member.Post(group.BuildPath("albums"), input).RequireFieldError(expectedField)
	}
}

func TestTheCreatorRenamesAnAlbumAndMovesItToAnotherYear(t *testing.T) {
	t.Parallel()
	group, album := startAlbum(t)

	group.Member.Put(testutil.BuildAlbumPath(album), api.AlbumInput{Title: " Ski   week ", Year: 2026}).RequireStatus(http.StatusNoContent)

	actual := group.Admin.GetAlbum(album)
	assert.Equal(t, "Ski week", actual.Title)
	assert.Equal(t, 2026, actual.Year)
}

func TestAMemberCannotChangeAnotherPersonsAlbum(t *testing.T) {
	t.Parallel()
	group := testutil.StartGroup(t)
	path := testutil.BuildAlbumPath(group.CreateAlbum(group.Admin))

	group.Member.Put(path, api.AlbumInput{Title: "Mine", Year: 2027}).RequireError(http.StatusForbidden, "forbidden")
	group.Member.Delete(path).RequireError(http.StatusForbidden, "forbidden")
}

func TestTheCreatorDeletesAnAlbumOfTheirOwnPhotos(t *testing.T) {
	t.Parallel()
	group, album := startAlbum(t)
	group.Member.AddPhoto(album)

	group.Member.Delete(testutil.BuildAlbumPath(album)).RequireStatus(http.StatusNoContent)

	assert.Empty(t, listTitles(group))
}

func TestOnlyAnAdminDeletesAnAlbumWithOtherPeoplesPhotos(t *testing.T) {
	t.Parallel()
	group, album := startAlbum(t)
	group.AddMember("Elin Lindqvist").AddPhoto(album)

	assert.False(t, group.Member.GetAlbum(album).CanDelete)
	group.Member.Delete(testutil.BuildAlbumPath(album)).RequireError(http.StatusForbidden, "forbidden")
	group.Admin.Delete(testutil.BuildAlbumPath(album)).RequireStatus(http.StatusNoContent)
}
