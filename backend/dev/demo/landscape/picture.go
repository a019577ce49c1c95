package landscape

import (
	"image"
	"image/color"
	"math"
	"math/rand/v2"
	"slices"
)

const (
	longEdge  = 1024
	shortEdge = 768
	// portraitInterval makes every fifth picture taller than it is wide.
	portraitInterval = 5
	white            = 0xffffff
)

type picture struct {
	canvas
	Scene
	random                  *rand.Rand
	width, height, horizonY float64
}

// DrawPicture draws scene. Each seed gives another composition.
func DrawPicture(scene Scene, seed int) image.Image {
	p := picture{Scene: scene, random: rand.New(rand.NewPCG(uint64(seed), 1)), width: longEdge, height: shortEdge}
	if (seed+1)%portraitInterval == 0 {
		p.width, p.height = p.height, p.width
	}
	p.RGBA = image.NewRGBA(image.Rect(0, 0, int(p.width), int(p.height)))
	p.horizonY = math.Round(p.height * p.pickNumber(0.56, 0.66))

	p.drawSky()
	p.drawMountains()
	if p.hasLake {
		p.drawLake()
	} else {
		p.drawFields()
	}
	p.drawForeground()
	return p.RGBA
}

func (p picture) pickNumber(minimum, maximum float64) float64 {
	return minimum + p.random.Float64()*(maximum-minimum)
}

func (p picture) drawSky() {
	for y := range int(p.horizonY) {
		p.fillRow(mixColors(p.zenith, p.horizon, min(1, 1.25*float64(y)/p.horizonY)), y)
	}
	sunCenter := point{p.width * p.pickNumber(0.2, 0.8), p.horizonY * (1 - p.sunHeight)}
	for _, radius := range []float64{120, 90, 64} {
		p.fillEllipse(newColor(p.sun, 0.1), sunCenter, radius, radius)
	}
	p.fillEllipse(newColor(p.sun, 1), sunCenter, 42, 42)

	if p.hasStars {
		for range 160 {
			radius := p.pickNumber(0.7, 2)
			p.fillEllipse(newColor(white, p.pickNumber(0.4, 1)), point{p.pickNumber(0, p.width), p.pickNumber(0, p.horizonY)}, radius, radius)
		}
		return
	}
	for range 3 {
		p.drawCloud(point{p.pickNumber(0, p.width), p.horizonY * p.pickNumber(0.12, 0.45)}, p.pickNumber(50, 100))
	}
}

// drawMountains draws three ranges, each nearer one lower and less hazy, and the forest below them.
func (p picture) drawMountains() {
	for _, distance := range []float64{1, 0.66, 0.36} {
		ridge := p.buildRidge(p.horizonY * p.mountainHeight * distance)
		p.fillBelow(mixColors(p.mountain, p.horizon, 0.8*(distance-0.36)), ridge, p.horizonY)
		if !p.hasLake && distance > 0.5 {
			p.drawSnowCaps(ridge, p.horizonY*(1-0.62*p.mountainHeight*distance))
		}
	}
	for x := 0.0; x < p.width; x += p.pickNumber(5, 14) {
		p.drawPine(mixColors(p.forest, p.mountain, 0.35), point{x, p.horizonY + 5}, p.pickNumber(24, 52))
	}
}

// buildRidge returns a skyline made by midpoint displacement.
func (p picture) buildRidge(ridgeHeight float64) []point {
	var ridge []point
	for x := p.pickNumber(-200, 0); x < p.width+200; x += 200 {
		ridge = append(ridge, point{x, p.horizonY - ridgeHeight*p.pickNumber(0.35, 1)})
	}
	for displacement := ridgeHeight / 12; len(ridge) < 50; displacement /= 2 {
		for index := len(ridge) - 1; index > 0; index-- {
			left, right := ridge[index-1], ridge[index]
			ridge = slices.Insert(ridge, index, point{(left.x + right.x) / 2, (left.y+right.y)/2 + p.pickNumber(-displacement, displacement)})
		}
	}
	return ridge
}

func (p picture) drawSnowCaps(ridge []point, snowLineY float64) {
	outline := slices.Clone(ridge)
	for _, vertex := range slices.Backward(ridge) {
		outline = append(outline, point{vertex.x, vertex.y + max(0, snowLineY-vertex.y)*p.pickNumber(0.55, 0.95)})
	}
	p.fillPolygon(newColor(white, 0.9), outline...)
}

// drawLake mirrors the picture above the horizon, with ripples.
func (p picture) drawLake() {
	horizonRow := int(p.horizonY)
	for depth := range int(p.height) - horizonRow {
		rippleOffset := math.Sin(math.Sqrt(float64(depth))*7) * float64(depth) / 24
		p.copyRow(horizonRow-depth-1, horizonRow+depth, 0)
		p.copyRow(horizonRow-depth-1, horizonRow+depth, int(rippleOffset))
		p.fillRow(newColor(p.zenith, 0.34), horizonRow+depth)
	}
	p.fillRectangle(newColor(p.horizon, 0.6), 0, p.horizonY, p.width, 2)
	for range 24 {
		p.fillEllipse(newColor(p.horizon, 0.35), point{p.pickNumber(0, p.width), p.pickNumber(p.horizonY+8, p.height)}, p.pickNumber(20, 80), 1.3)
	}
}

func (p picture) drawFields() {
	for index, haze := range []float64{0.4, 0.27, 0.14} {
		phase, baseY := p.pickNumber(0, 2*math.Pi), p.horizonY+float64(index)*60
		outline := p.traceCurve(func(x float64) float64 { return baseY + math.Sin(x/190+phase)*float64(index)*16 })
		p.fillBelow(mixColors(p.ground, p.mountain, haze), outline, p.height)
	}
}

// drawForeground draws a wooded hill on one side, with the cabin on it or a boat beside it.
func (p picture) drawForeground() {
	// toX measures from the hill's side of the picture, in fractions of the width.
	edgeX := p.width * float64(p.random.IntN(2))
	toX := func(fraction float64) float64 { return math.Abs(edgeX - p.width*fraction) }
	hillWidth, hillHeight := p.width*0.5, p.pickNumber(70, 110)
	if p.hasCabin || !p.hasLake {
		hillWidth, hillHeight = p.width*0.9, p.pickNumber(140, 180)
	}
	getHillY := func(x float64) float64 { return p.height - hillHeight*(1-math.Pow(math.Abs(x-edgeX)/hillWidth, 4)) }

	p.fillBelow(newColor(p.ground, 1), p.traceCurve(getHillY), p.height)
	for fraction := 0.02; fraction < 0.26; fraction += p.pickNumber(0.05, 0.1) {
		base := point{toX(fraction), getHillY(toX(fraction)) + p.pickNumber(15, 60)}
		p.drawPine(mixColors(p.forest, p.ground, p.pickNumber(0, 0.16)), base, p.pickNumber(280, 400)*(1-1.6*fraction))
	}
	if p.hasCabin {
		x := toX(p.pickNumber(0.38, 0.48))
		p.drawCabin(point{x, getHillY(x) + 50}, p.pickNumber(85, 110))
	} else if p.hasLake {
		p.drawSailboat(point{toX(p.pickNumber(0.5, 0.75)), p.horizonY + p.pickNumber(90, 170)}, p.pickNumber(40, 68))
	}
}

func (p picture) traceCurve(getY func(x float64) float64) []point {
	var outline []point
	for x := 0.0; x <= p.width; x += 16 {
		outline = append(outline, point{x, min(getY(x), p.height)})
	}
	return outline
}

// fillBelow fills the area from outline, which runs left to right, down to bottomY.
func (p picture) fillBelow(fill color.Color, outline []point, bottomY float64) {
	corners := []point{{outline[len(outline)-1].x, bottomY}, {outline[0].x, bottomY}}
	p.fillPolygon(fill, slices.Concat(outline, corners)...)
}
