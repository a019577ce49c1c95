package testutil

import (
	"net/http"

	"kinstay/internal/api"
)

// CreateAlbum creates the album "Midsummer" of 2027.
func (g *Group) CreateAlbum(creator *Client) api.Album {
	g.Server.t.Helper()
	return DecodeBody[api.Album](creator.Post(g.BuildPath("albums"), api.AlbumInput{Title: "Midsummer", Year: 2027}), http.StatusCreated)
}

// GetAlbum returns album as the client now sees it.
func (c *Client) GetAlbum(album api.Album) api.Album {
	c.server.t.Helper()
	return DecodeBody[api.Album](c.Get(BuildAlbumPath(album)), http.StatusOK)
}

// AddPhoto uploads a small photo and adds it to album.
func (c *Client) AddPhoto(album api.Album) api.Photo {
	c.server.t.Helper()
	return DecodeBody[api.Photo](c.PostPhoto(album, api.PhotoInput{StorageKey: c.UploadPhoto()}), http.StatusCreated)
}

// PostPhoto sends the request that adds an upload to album.
func (c *Client) PostPhoto(album api.Album, input api.PhotoInput) *Response {
	c.server.t.Helper()
	return c.Post(BuildAlbumPath(album)+"/photos", input)
}

// ListPhotos returns the first page of album.
func (c *Client) ListPhotos(album api.Album) []api.Photo {
	c.server.t.Helper()
	return DecodeItems[api.Photo](c.Get(BuildAlbumPath(album) + "/photos"))
}

// BuildAlbumPath returns "/albums/{id}".
func BuildAlbumPath(album api.Album) string {
	return "/albums/" + album.ID.String()
}

// BuildPhotoPath returns "/photos/{id}".
func BuildPhotoPath(photo api.Photo) string {
	return "/photos/" + photo.ID.String()
}
