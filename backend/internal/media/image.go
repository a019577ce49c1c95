package media

import (
	"bytes"
	"fmt"
	"image"
	"image/draw"
	"image/jpeg"
	"image/png"
	"io"
	"net/http"

	"github.com/kovidgoyal/imaging"

	"kinstay/internal/apperror"
)

const (
	maxLongEdge        = 2048
	thumbnailShortEdge = 480
)

type decoder struct {
	decodeConfig func(io.Reader) (image.Config, error)
	decodePixels func(io.Reader) (image.Image, error)
}

var decodersByContentType = map[string]decoder{
	"image/jpeg": {jpeg.DecodeConfig, decodeJPEG},
	"image/png":  {png.DecodeConfig, decodePNG},
}

// decodePhoto returns the upright, opaque pixels of content. Storing only these drops all metadata,
// location included.
func decodePhoto(fileName string, content []byte) (image.Image, error) {
	decoder, isSupported := decodersByContentType[http.DetectContentType(content)]
	if !isSupported {
		return nil, apperror.InvalidField(filesField, fileName+" isn’t a JPEG or PNG photo.")
	}
	damagedErr := apperror.InvalidField(filesField, fileName+" is damaged and can’t be opened.")

	// The header is checked first, because a small file can declare gigabytes of pixels.
	config, err := decoder.decodeConfig(bytes.NewReader(content))
	if err != nil || min(config.Width, config.Height) == 0 {
		return nil, damagedErr
	}
	if max(config.Width, config.Height) > maxLongEdge {
		return nil, apperror.InvalidField(filesField, fmt.Sprintf("%s is too large. The limit is %d pixels on the longer side.", fileName, maxLongEdge))
	}
	photo, err := decoder.decodePixels(bytes.NewReader(content))
	if err != nil {
		return nil, damagedErr
	}
	return photo, nil
}

// decodeJPEG applies the EXIF orientation and converts the colours to sRGB.
func decodeJPEG(reader io.Reader) (image.Image, error) {
	// Without this option, imaging hands a file that it cannot decode to ImageMagick.
	return imaging.Decode(reader, imaging.Backends(imaging.GO_IMAGE))
}

// decodePNG makes transparent areas white. It avoids imaging, which would hold every frame of an
// animated PNG in memory.
func decodePNG(reader io.Reader) (image.Image, error) {
	source, err := png.Decode(reader)
	if err != nil {
		return nil, err
	}
	opaque := image.NewRGBA(source.Bounds())
	draw.Draw(opaque, opaque.Bounds(), image.White, image.Point{}, draw.Src)
	draw.Draw(opaque, opaque.Bounds(), source, image.Point{}, draw.Over)
	return opaque, nil
}

// createThumbnail scales by the short edge, so that a panorama still fills a square tile.
func createThumbnail(photo image.Image) image.Image {
	size := photo.Bounds().Size()
	shortEdge := min(size.X, size.Y)
	if shortEdge <= thumbnailShortEdge {
		return photo
	}
	size = size.Mul(thumbnailShortEdge).Div(shortEdge)
	return imaging.Resize(photo, size.X, size.Y, imaging.CatmullRom)
}
