package demo

import (
	"net/http"
	"slices"
	"time"

	"kinstay/dev/demo/landscape"
	"kinstay/internal/api"
)

type demoAlbum struct {
	title string
	// month is that of the photos, in the last year in which it has passed. yearsEarlier moves it back.
	month        time.Month
	yearsEarlier int
	batches      []demoPhotoBatch
}

type demoPhotoBatch struct {
	uploader Login
	scenes   []landscape.Scene
}

var demoAlbums = []demoAlbum{
	{"Cousins’ week", time.July, 1, []demoPhotoBatch{
		{elin, []landscape.Scene{landscape.Sunset, landscape.Lake, landscape.Night}},
	}},
	{"Hiking the ridge", time.August, 1, []demoPhotoBatch{
		{amara, []landscape.Scene{landscape.Mountains, landscape.Dawn, landscape.Mountains}},
	}},
	{"Ski week", time.February, 0, []demoPhotoBatch{
		{jonas, []landscape.Scene{landscape.Snow, landscape.Snow, landscape.Night}},
	}},
	{"Early mornings", time.May, 0, []demoPhotoBatch{
		{amara, []landscape.Scene{landscape.Dawn, landscape.Dawn}},
	}},
	{"Closing weekend", time.October, 0, []demoPhotoBatch{
		{per, []landscape.Scene{landscape.Autumn, landscape.Sunset, landscape.Autumn}},
	}},
	{"Midsummer at the lake", time.June, 0, []demoPhotoBatch{
		{maja, []landscape.Scene{landscape.Cabin, landscape.Lake, landscape.Sunset, landscape.Dawn, landscape.Night, landscape.Lake}},
		{elin, []landscape.Scene{landscape.Sunset, landscape.Mountains, landscape.Cabin, landscape.Night, landscape.Lake, landscape.Sunset}},
	}},
}

func (s *seeder) seedAlbums() {
	defer s.clock.SetNow(s.now)
	s.clock.SetNow(s.now.AddDate(0, 0, -3))
	var photoPaths []string
	for _, album := range demoAlbums {
		photoPaths = append(photoPaths, s.createAlbum(album)...)
	}

	slices.Reverse(photoPaths)
	sunsetPath, cabinPath := photoPaths[0], photoPaths[3]
	s.addReactions(sunsetPath, map[api.Emoji][]Login{api.EmojiHeart: {maja, per, amara}, api.EmojiSurprised: {jonas}})
	s.createThread(sunsetPath, []demoComment{{amara, "That sky! Who is out sailing so late?"}, {elin, "Jonas. He missed dessert for it."}})
	s.addReactions(cabinPath, map[api.Emoji][]Login{api.EmojiThumbsUp: {per, jonas}})
	s.createThread(cabinPath, []demoComment{{per, "The new paint held up well."}})
}

// createAlbum returns the path under which each of the album's photos takes reactions and comments.
func (s *seeder) createAlbum(album demoAlbum) (photoPaths []string) {
	year := s.today.Year - album.yearsEarlier
	if album.month >= s.today.Month {
		year--
	}
	var created api.Album
	s.sendJSON(album.batches[0].uploader, http.MethodPost, s.buildGroupPath("albums"), api.AlbumInput{Title: album.title, Year: year}, &created)

	takenAt := time.Date(year, album.month, 19, 9, 0, 0, 0, time.UTC)
	for _, batch := range album.batches {
		for _, storageKey := range s.uploadPictures(batch.uploader, batch.scenes...) {
			takenAt = takenAt.Add(7 * time.Hour)
			input := api.PhotoInput{StorageKey: storageKey, TakenAt: new(takenAt.Format("2006-01-02T15:04"))}
			var photo api.Photo
			s.sendJSON(batch.uploader, http.MethodPost, "/albums/"+created.ID.String()+"/photos", input, &photo)
			photoPaths = append(photoPaths, "/content/photo/"+photo.ID.String())
		}
	}
	return photoPaths
}
