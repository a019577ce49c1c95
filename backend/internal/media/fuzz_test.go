package media

import (
	"bytes"
	"image"
	"image/jpeg"
	"image/png"
	"testing"

	"github.com/stretchr/testify/require"

	"kinstay/internal/apperror"
)

func FuzzPhotoIsRefusedOrWithinThePixelLimit(f *testing.F) {
	var jpegFile, pngFile bytes.Buffer
	pixels := image.NewRGBA(image.Rect(0, 0, 4, 3))
	require.NoError(f, jpeg.Encode(&jpegFile, pixels, nil))
	require.NoError(f, png.Encode(&pngFile, pixels))
	f.Add(jpegFile.Bytes())
	f.Add(pngFile.Bytes())
	f.Fuzz(func(t *testing.T, content []byte) {
		photo, err := decodePhoto("photo.jpg", content)
		if err != nil {
			require.ErrorAs(t, err, new(*apperror.Error))
			return
		}

		size := photo.Bounds().Size()
		require.Positive(t, min(size.X, size.Y))
		require.LessOrEqual(t, max(size.X, size.Y), maxLongEdge)
	})
}
