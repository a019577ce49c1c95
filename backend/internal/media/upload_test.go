package media_test

import (
	"net/http"
	"slices"
	"strings"
	"testing"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"

	"kinstay/internal/api"
	"kinstay/internal/testutil"
)

var textFile = testutil.File{Name: "notes.jpg", Content: []byte("Bring firewood")}

func TestUploadsAreReturnedInTheOrderOfTheirFiles(t *testing.T) {
	t.Parallel()
	_, uploader := startUploader(t)
	expectedWidths := lo.RangeFrom(1, 20)

	uploads := uploader.UploadFiles(lo.Map(expectedWidths, func(width, _ int) testutil.File { return testutil.NewJPEG(width, 30) })...)

	assert.Equal(t, expectedWidths, lo.Map(uploads, func(upload api.Upload, _ int) int { return upload.Width }))
}

func TestARefusedUploadNamesTheCauseAndStoresNothing(t *testing.T) {
	t.Parallel()
	server, uploader := startUploader(t)
	photo := testutil.NewJPEG(400, 300)
	testCases := map[string]struct {
		files           []testutil.File
		expectedStatus  int
		expectedMessage string
	}{
		"no file":  {nil, http.StatusUnprocessableEntity, "Choose at least one photo."},
		"21 files": {slices.Repeat([]testutil.File{photo}, 21), http.StatusUnprocessableEntity, "Add at most 20 photos at a time."},
		"text named .jpg after a photo": {
			[]testutil.File{photo, textFile},
			http.StatusUnprocessableEntity, "notes.jpg isn’t a JPEG or PNG photo.",
		},
		"HEIC": {
			[]testutil.File{{Name: "IMG_0042.HEIC", Content: []byte("\x00\x00\x00\x18ftypheic\x00\x00\x00\x00mif1heic")}},
			http.StatusUnprocessableEntity, "IMG_0042.HEIC isn’t a JPEG or PNG photo.",
		},
		"empty file": {[]testutil.File{{Name: "empty.jpg"}}, http.StatusUnprocessableEntity, "empty.jpg isn’t a JPEG or PNG photo."},
		"truncated JPEG": {
			[]testutil.File{{Name: "half.jpg", Content: photo.Content[:len(photo.Content)/2]}},
			http.StatusUnprocessableEntity, "half.jpg is damaged and can’t be opened.",
		},
		"2049 px": {
			[]testutil.File{testutil.NewJPEG(10, 2049)},
			http.StatusUnprocessableEntity, "photo.jpg is too large. The limit is 2048 pixels on the longer side.",
		},
		"over 10 MB": {
			[]testutil.File{{Name: "large.jpg", Content: slices.Concat(photo.Content, make([]byte, 10<<20))}},
			http.StatusRequestEntityTooLarge, "large.jpg is too large. The limit is 10 MB.",
		},
	}
	for name, testCase := range testCases {
		actual := testutil.DecodeBody[api.Error](uploader.PostMedia(testCase.files...), testCase.expectedStatus)

		assert.Equal(t, testCase.expectedMessage, actual.Message, name)
		assert.Zero(t, server.CountStoredUploads(), name)
	}
}

func TestAnIncompleteMultipartBodyIsRefused(t *testing.T) {
	t.Parallel()
	_, uploader := startUploader(t)
	header := http.Header{"Content-Type": {"multipart/form-data; boundary=part"}}
	body := "--part\r\nContent-Disposition: form-data; name=\"files\"; filename=\"photo.jpg\"\r\n\r\n\xff\xd8"

	uploader.SendRequest(http.MethodPost, "/media", header, strings.NewReader(body)).RequireFieldError("files")
}
