package media_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"kinstay/internal/testutil"
)

func TestAnUnattachedUploadIsKeptForADay(t *testing.T) {
	t.Parallel()
	server, uploader := startUploader(t)
	storageKey := uploader.UploadPhoto()

	server.Clock.Advance(24*time.Hour - time.Second)
	server.RunJobs()

	uploader.GetMedia(storageKey).RequireStatus(http.StatusOK)
}

func TestAnUnattachedUploadIsDeletedAfterADay(t *testing.T) {
	t.Parallel()
	server, uploader := startUploader(t)
	storageKey := uploader.UploadPhoto()

	server.Clock.Advance(24 * time.Hour)
	server.RunJobs()

	uploader.GetMedia(storageKey).RequireStatus(http.StatusNotFound)
	assert.Zero(t, server.CountStoredUploads())
}

func TestAnAttachedUploadIsKept(t *testing.T) {
	t.Parallel()
	group := testutil.StartGroup(t)
	photo := group.Member.AddPhoto(group.CreateAlbum(group.Member))

	group.Server.Clock.Advance(48 * time.Hour)
	group.Server.RunJobs()

	group.Member.GetMedia(photo.StorageKey).RequireStatus(http.StatusOK)
}

func TestAReleasedUploadIsUnreadableBeforeItsFilesAreDeleted(t *testing.T) {
	t.Parallel()
	group := testutil.StartGroup(t)
	photo := group.Member.AddPhoto(group.CreateAlbum(group.Member))

	group.Member.Delete(testutil.BuildPhotoPath(photo)).RequireStatus(http.StatusNoContent)

	group.Member.GetMedia(photo.StorageKey).RequireStatus(http.StatusNotFound)
}

func TestACascadingDeleteFreesTheFiles(t *testing.T) {
	t.Parallel()
	group := testutil.StartGroup(t)
	album := group.CreateAlbum(group.Member)
	group.Member.AddPhoto(album)
	require.Equal(t, 1, group.Server.CountStoredUploads())

	group.Admin.Delete(testutil.BuildAlbumPath(album)).RequireStatus(http.StatusNoContent)
	group.Server.RunJobs()

	assert.Zero(t, group.Server.CountStoredUploads())
}

func TestEveryTableThatReferencesUploadsCountsItsReferences(t *testing.T) {
	t.Parallel()
	var uncountedTables []string

	err := testutil.StartServer(t).DB.Raw(`
		SELECT conrelid::regclass::text FROM pg_constraint
		WHERE confrelid = 'uploads'::regclass
			AND conrelid NOT IN (SELECT tgrelid FROM pg_trigger WHERE tgfoid = 'count_upload_references'::regproc)`).
		Scan(&uncountedTables).Error

	require.NoError(t, err)
	assert.Empty(t, uncountedTables)
}
