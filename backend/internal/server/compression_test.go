package server_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"kinstay/internal/testutil"
)

func TestLargeResponseIsCompressed(t *testing.T) {
	t.Parallel()
	group := testutil.StartGroup(t)
	post := group.CreateFamilyPost(group.Admin, strings.Repeat("The dock is in. ", 100))

	actual := group.Admin.Get(post.BuildPath())

	actual.RequireStatus(http.StatusOK)
	assert.True(t, actual.WasCompressed)
}

func TestSmallResponseIsNotCompressed(t *testing.T) {
	t.Parallel()
	user := testutil.StartServer(t).CreateUser("Maja Berg")

	actual := user.Get("/me")

	actual.RequireStatus(http.StatusOK)
	assert.False(t, actual.WasCompressed)
}

func TestPhotoIsNotCompressed(t *testing.T) {
	t.Parallel()
	user := testutil.StartServer(t).CreateUser("Maja Berg")
	upload := user.UploadFiles(testutil.NewJPEG(800, 600))[0]

	actual := user.GetMedia(upload.StorageKey)

	actual.RequireStatus(http.StatusOK)
	assert.False(t, actual.WasCompressed)
}
