package media_test

import (
	"bytes"
	"encoding/binary"
	"image"
	"image/color"
	"image/draw"
	"image/jpeg"
	"image/png"
	"net/http"
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"kinstay/internal/api"
	"kinstay/internal/testutil"
)

// cameraEXIF is a big-endian EXIF block with orientation 6 and the GPS latitude 44° 58′ 12″.
const cameraEXIF = "Exif\x00\x00MM\x00\x2a\x00\x00\x00\x08" +
	"\x00\x02" + "\x01\x12\x00\x03\x00\x00\x00\x01\x00\x06\x00\x00" + "\x88\x25\x00\x04\x00\x00\x00\x01\x00\x00\x00\x26" + "\x00\x00\x00\x00" +
	"\x00\x01" + "\x00\x02\x00\x05\x00\x00\x00\x03\x00\x00\x00\x38" + "\x00\x00\x00\x00" + gpsLatitude

const gpsLatitude = "\x00\x00\x00\x2c\x00\x00\x00\x01\x00\x00\x00\x3a\x00\x00\x00\x01\x00\x00\x00\x0c\x00\x00\x00\x01"

// newCameraJPEG returns a 400×300 JPEG with cameraEXIF. Its stored left half, the upright top, is white.
func newCameraJPEG(t *testing.T) testutil.File {
	t.Helper()
	pixels := image.NewRGBA(image.Rect(0, 0, 400, 300))
	draw.Draw(pixels, image.Rect(0, 0, 200, 300), image.White, image.Point{}, draw.Src)
	var encoded bytes.Buffer
	require.NoError(t, jpeg.Encode(&encoded, pixels, nil))
	segmentHeader := binary.BigEndian.AppendUint16([]byte{0xff, 0xe1}, uint16(len(cameraEXIF)+2))
	content := slices.Concat(encoded.Bytes()[:2], segmentHeader, []byte(cameraEXIF), encoded.Bytes()[2:])
	return testutil.File{Name: "IMG_0042.jpg", Content: content}
}

// uploadAndDownload returns the file that the server makes of file.
func uploadAndDownload(t *testing.T, file testutil.File, size api.MediaSize) []byte {
	t.Helper()
	_, uploader := startUploader(t)
	response := uploader.Get("/media/" + uploader.UploadFiles(file)[0].StorageKey.String() + "?size=" + string(size))
	response.RequireStatus(http.StatusOK)
	return response.Body
}

func decodeJPEG(t *testing.T, content []byte) image.Image {
	t.Helper()
	photo, err := jpeg.Decode(bytes.NewReader(content))
	require.NoError(t, err)
	return photo
}

func isWhite(pixel color.Color) bool {
	return color.GrayModel.Convert(pixel).(color.Gray).Y > 240
}

func TestARotatedPhotoIsStoredUpright(t *testing.T) {
	t.Parallel()

	actual := decodeJPEG(t, uploadAndDownload(t, newCameraJPEG(t), api.MediaSizeFull))

	assert.Equal(t, image.Pt(300, 400), actual.Bounds().Size())
	assert.True(t, isWhite(actual.At(150, 50)))
	assert.False(t, isWhite(actual.At(150, 350)))
}

func TestLocationDataIsRemoved(t *testing.T) {
	t.Parallel()
	for _, size := range []api.MediaSize{api.MediaSizeFull, api.MediaSizeThumbnail} {
		actual := string(uploadAndDownload(t, newCameraJPEG(t), size))

		assert.NotContains(t, actual, "Exif", size)
		assert.NotContains(t, actual, gpsLatitude, size)
	}
}

func TestATransparentPNGIsStoredOnWhite(t *testing.T) {
	t.Parallel()
	var content bytes.Buffer
	require.NoError(t, png.Encode(&content, image.NewNRGBA(image.Rect(0, 0, 40, 30))))

	actual := decodeJPEG(t, uploadAndDownload(t, testutil.File{Name: "map.png", Content: content.Bytes()}, api.MediaSizeFull))

	assert.True(t, isWhite(actual.At(20, 15)))
}

func TestStoredDimensions(t *testing.T) {
	t.Parallel()
	testCases := map[string]struct {
		uploaded image.Point
		size     api.MediaSize
		expected image.Point
	}{
		"a photo at the limit keeps its size":       {image.Pt(2048, 1536), api.MediaSizeFull, image.Pt(2048, 1536)},
		"a small photo is not enlarged":             {image.Pt(800, 600), api.MediaSizeFull, image.Pt(800, 600)},
		"a thumbnail keeps the proportions":         {image.Pt(600, 800), api.MediaSizeThumbnail, image.Pt(480, 640)},
		"a panorama's thumbnail keeps a short edge": {image.Pt(2000, 500), api.MediaSizeThumbnail, image.Pt(1920, 480)},
		"a thumbnail is not enlarged":               {image.Pt(40, 30), api.MediaSizeThumbnail, image.Pt(40, 30)},
	}
	for name, testCase := range testCases {
		t.Run(name, func(t *testing.T) {
			t.Parallel()

			actual := decodeJPEG(t, uploadAndDownload(t, testutil.NewJPEG(testCase.uploaded.X, testCase.uploaded.Y), testCase.size))

			assert.Equal(t, testCase.expected, actual.Bounds().Size())
		})
	}
}
