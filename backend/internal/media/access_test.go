package media_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"kinstay/internal/testutil"
)

func startUploader(t *testing.T) (*testutil.Server, *testutil.Client) {
	t.Helper()
	server := testutil.StartServer(t)
	return server, server.CreateUser("Maja Berg")
}

func TestOnlyTheUploaderReadsAnUnattachedUpload(t *testing.T) {
	t.Parallel()
	group := testutil.StartGroup(t)

	storageKey := group.Member.UploadPhoto()

	group.Member.GetMedia(storageKey).RequireStatus(http.StatusOK)
	group.Admin.GetMedia(storageKey).RequireError(http.StatusNotFound, "not_found")
}

func TestAPhotoIsCacheableOnlyForItsSession(t *testing.T) {
	t.Parallel()
	_, uploader := startUploader(t)

	actual := uploader.GetMedia(uploader.UploadPhoto()).Header

	assert.Equal(t, "private, max-age=31536000, immutable", actual.Get("Cache-Control"))
	assert.Contains(t, actual.Values("Vary"), "Authorization")
}

func TestASecondInstanceServesAnUpload(t *testing.T) {
	t.Parallel()
	server, uploader := startUploader(t)

	storageKey := uploader.UploadPhoto()

	uploader.WithServer(server.StartSecondInstance()).GetMedia(storageKey).RequireStatus(http.StatusOK)
}

func TestAMalformedKeyIsNotFound(t *testing.T) {
	t.Parallel()
	_, uploader := startUploader(t)

	uploader.Get("/media/photo.jpg").RequireError(http.StatusNotFound, "not_found")
}

func TestAnUnknownSizeIsRefused(t *testing.T) {
	t.Parallel()
	_, uploader := startUploader(t)

	uploader.Get("/media/" + uploader.UploadPhoto().String() + "?size=../full").RequireFieldError("size")
}
