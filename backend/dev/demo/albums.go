package demo

import (
	"net/http"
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
	for _, album := range demoAlbums {
		s.createAlbum(album)
	}
}

func (s *seeder) createAlbum(album demoAlbum) {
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
			photo := api.PhotoInput{StorageKey: storageKey, TakenAt: new(takenAt.Format("2006-01-02T15:04"))}
			s.sendJSON(batch.uploader, http.MethodPost, "/albums/"+created.ID.String()+"/photos", photo, nil)
		}
	}
}
