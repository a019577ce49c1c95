// Package landscape draws the illustrations that stand in for photos in the demo data.
package landscape

// Scene is a subject and its colours, each written as 0xRRGGBB.
type Scene struct {
	zenith, horizon, sun, mountain, forest, ground uint32

	hasLake, hasCabin, hasSnow, hasStars bool
	// mountainHeight and sunHeight are fractions of the sky's height.
	mountainHeight, sunHeight float64
}

// The scenes that DrawPicture draws.
var (
	Lake = Scene{
		zenith: 0x3f97e0, horizon: 0xd6eefb, sun: 0xfffbe3, mountain: 0x3f7896, forest: 0x1d5745, ground: 0x5f9e55,
		hasLake: true, mountainHeight: 0.45, sunHeight: 0.75,
	}
	Sunset = Scene{
		zenith: 0x59408f, horizon: 0xffb26b, sun: 0xfff0c2, mountain: 0x7b3f72, forest: 0x2a1a3e, ground: 0x3a2248,
		hasLake: true, mountainHeight: 0.32, sunHeight: 0.34,
	}
	Dawn = Scene{
		zenith: 0x8fb8d8, horizon: 0xffe0d0, sun: 0xffffff, mountain: 0x6f86ad, forest: 0x32506b, ground: 0x4c7080,
		hasLake: true, mountainHeight: 0.4, sunHeight: 0.45,
	}
	Cabin = Scene{
		zenith: 0x4fb0cf, horizon: 0xfaf3d2, sun: 0xffffff, mountain: 0x4b8f88, forest: 0x1f5a3c, ground: 0x7cb351,
		hasLake: true, hasCabin: true, mountainHeight: 0.36, sunHeight: 0.65,
	}
	Autumn = Scene{
		zenith: 0x7fb2c4, horizon: 0xffe7b8, sun: 0xfffdf0, mountain: 0xc0763f, forest: 0x7d3519, ground: 0xd39a3c,
		hasLake: true, hasCabin: true, mountainHeight: 0.42, sunHeight: 0.55,
	}
	Night = Scene{
		zenith: 0x0a1033, horizon: 0x35658f, sun: 0xf3f1dc, mountain: 0x1b2f57, forest: 0x081426, ground: 0x122842,
		hasLake: true, hasCabin: true, hasStars: true, mountainHeight: 0.42, sunHeight: 0.72,
	}
	Mountains = Scene{
		zenith: 0x2f7fd1, horizon: 0xcfe7f7, sun: 0xfffbe3, mountain: 0x46618c, forest: 0x24584a, ground: 0x86b861,
		mountainHeight: 0.8, sunHeight: 0.82,
	}
	Snow = Scene{
		zenith: 0x5c9ad6, horizon: 0xf6e6ea, sun: 0xffffff, mountain: 0x6783b3, forest: 0x27495a, ground: 0xf3f8ff,
		hasCabin: true, hasSnow: true, mountainHeight: 0.72, sunHeight: 0.76,
	}
)
