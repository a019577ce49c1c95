package landscape

import (
	"image"
	"image/color"
	"image/draw"
	"math"

	"golang.org/x/image/vector"
)

const ellipseVertexCount = 64

type point struct{ x, y float64 }

// canvas draws antialiased shapes, in pixel coordinates.
type canvas struct{ *image.RGBA }

func (c canvas) fillPolygon(fill color.Color, vertices ...point) {
	var bounds image.Rectangle
	for _, vertex := range vertices {
		bounds = bounds.Union(image.Rect(int(vertex.x)-1, int(vertex.y)-1, int(vertex.x)+1, int(vertex.y)+1))
	}
	if bounds = bounds.Intersect(c.Bounds()); bounds.Empty() {
		return
	}
	toLocal := func(vertex point) (x, y float32) {
		return float32(vertex.x) - float32(bounds.Min.X), float32(vertex.y) - float32(bounds.Min.Y)
	}
	path := vector.NewRasterizer(bounds.Dx(), bounds.Dy())
	path.MoveTo(toLocal(vertices[0]))
	for _, vertex := range vertices[1:] {
		path.LineTo(toLocal(vertex))
	}
	path.ClosePath()
	path.Draw(c.RGBA, bounds, image.NewUniform(fill), image.Point{})
}

func (c canvas) fillRectangle(fill color.Color, left, top, width, height float64) {
	c.fillPolygon(fill, point{left, top}, point{left + width, top}, point{left + width, top + height}, point{left, top + height})
}

func (c canvas) fillEllipse(fill color.Color, center point, radiusX, radiusY float64) {
	vertices := make([]point, ellipseVertexCount)
	for index := range vertices {
		sine, cosine := math.Sincos(2 * math.Pi * float64(index) / ellipseVertexCount)
		vertices[index] = point{center.x + radiusX*cosine, center.y + radiusY*sine}
	}
	c.fillPolygon(fill, vertices...)
}

func (c canvas) fillRow(fill color.Color, y int) {
	draw.Draw(c.RGBA, image.Rect(0, y, c.Rect.Dx(), y+1), image.NewUniform(fill), image.Point{}, draw.Over)
}

// copyRow copies the row at sourceY to targetY, moved left by offsetX.
func (c canvas) copyRow(sourceY, targetY, offsetX int) {
	draw.Draw(c.RGBA, image.Rect(0, targetY, c.Rect.Dx(), targetY+1), c.RGBA, image.Pt(offsetX, sourceY), draw.Src)
}

func newColor(rgb uint32, opacity float64) color.NRGBA {
	return color.NRGBA{R: uint8(rgb >> 16), G: uint8(rgb >> 8), B: uint8(rgb), A: uint8(opacity * 255)}
}

// mixColors returns the opaque colour that is the given fraction of the way from start to end.
func mixColors(start, end uint32, fraction float64) color.NRGBA {
	mixChannel := func(shift int) uint8 {
		return uint8(float64(uint8(start>>shift))*(1-fraction) + float64(uint8(end>>shift))*fraction)
	}
	return color.NRGBA{R: mixChannel(16), G: mixChannel(8), B: mixChannel(0), A: 255}
}
