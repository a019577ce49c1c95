package landscape

import "image/color"

const (
	paintRed     = 0xb23a2e
	roofGrey     = 0x35313a
	windowYellow = 0xffd97a
)

// fillShape fills a polygon whose vertices are multiples of scale from origin, with y pointing up.
func (p picture) fillShape(fill color.Color, origin point, scale float64, shape []point) {
	vertices := make([]point, len(shape))
	for index, vertex := range shape {
		vertices[index] = point{origin.x + vertex.x*scale, origin.y - vertex.y*scale}
	}
	p.fillPolygon(fill, vertices...)
}

func buildBox(left, bottom, right, top float64) []point {
	return []point{{left, bottom}, {right, bottom}, {right, top}, {left, top}}
}

func (p picture) drawCloud(center point, radius float64) {
	fill := mixColors(p.horizon, white, 0.45)
	p.fillEllipse(fill, center, radius, radius*0.16)
	p.fillEllipse(fill, point{center.x - radius*0.25, center.y - radius*0.16}, radius*0.36, radius*0.26)
	p.fillEllipse(fill, point{center.x + radius*0.25, center.y - radius*0.1}, radius*0.34, radius*0.19)
}

func (p picture) drawPine(fill color.Color, base point, height float64) {
	p.fillShape(fill, base, height, []point{
		{0, 1}, {0.09, 0.76}, {0.045, 0.77}, {0.14, 0.54}, {0.075, 0.56}, {0.185, 0.32}, {0.11, 0.34}, {0.23, 0.1}, {0.02, 0.12}, {0.02, 0},
		{-0.02, 0}, {-0.02, 0.12}, {-0.23, 0.11}, {-0.11, 0.35}, {-0.185, 0.33}, {-0.075, 0.57}, {-0.14, 0.55}, {-0.045, 0.78}, {-0.09, 0.77},
	})
}

func (p picture) drawCabin(base point, scale float64) {
	shade := 0.08
	if p.hasStars {
		shade = 0.6
	}
	roof, trim := mixColors(roofGrey, p.forest, shade), mixColors(white, p.forest, shade)
	p.fillShape(roof, base, scale, buildBox(0.45, 1.2, 0.68, 1.75))
	p.fillShape(mixColors(paintRed, p.forest, shade), base, scale, []point{{-1, 0}, {1, 0}, {1, 1}, {0, 1.7}, {-1, 1}})
	p.fillShape(roof, base, scale, []point{{-1.2, 0.84}, {0, 1.66}, {1.2, 0.84}, {1.2, 1}, {0, 1.84}, {-1.2, 1}})
	if p.hasSnow {
		p.fillShape(newColor(white, 1), base, scale, []point{{-1.24, 0.93}, {0, 1.78}, {1.24, 0.93}, {1.2, 1.1}, {0, 1.95}, {-1.2, 1.1}})
	}
	p.fillShape(trim, base, scale, buildBox(-0.22, 0, 0.22, 0.8))
	p.fillShape(roof, base, scale, buildBox(-0.17, 0, 0.17, 0.75))
	for _, centerX := range []float64{-0.6, 0.6} {
		p.fillShape(trim, base, scale, buildBox(centerX-0.22, 0.32, centerX+0.22, 0.8))
		p.fillShape(newColor(windowYellow, 1), base, scale, buildBox(centerX-0.18, 0.36, centerX-0.015, 0.76))
		p.fillShape(newColor(windowYellow, 1), base, scale, buildBox(centerX+0.015, 0.36, centerX+0.18, 0.76))
	}
	p.fillShape(roof, base, scale, buildBox(-1.04, -0.08, 1.04, 0))
}

func (p picture) drawSailboat(waterline point, scale float64) {
	p.fillEllipse(newColor(p.forest, 0.3), waterline, scale*1.1, scale*0.09)
	p.fillShape(mixColors(paintRed, p.forest, 0.25), waterline, scale, []point{{-0.7, 0}, {0.65, 0}, {1, 0.28}, {-0.9, 0.25}})
	p.fillShape(newColor(roofGrey, 1), waterline, scale, buildBox(0.02, 0.25, 0.07, 2.25))
	p.fillShape(mixColors(white, p.horizon, 0.15), waterline, scale, []point{{0, 0.4}, {0, 2.2}, {-0.85, 0.4}})
	p.fillShape(mixColors(white, p.horizon, 0.6), waterline, scale, []point{{0.12, 0.4}, {0.1, 1.9}, {0.9, 0.4}})
}
