package testutil

import (
	"bytes"
	"image"
	"image/jpeg"
	"mime/multipart"
	"net/http"
	"path/filepath"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/stretchr/testify/require"

	"kinstay/internal/api"
)

// File is one part of an upload request.
type File struct {
	Name    string
	Content []byte
}

// NewJPEG returns a black JPEG file.
func NewJPEG(width, height int) File {
	var content bytes.Buffer
	lo.Must0(jpeg.Encode(&content, image.NewRGBA(image.Rect(0, 0, width, height)), nil))
	return File{Name: "photo.jpg", Content: content.Bytes()}
}

// PostMedia sends the request that uploads files.
func (c *Client) PostMedia(files ...File) *Response {
	c.server.t.Helper()
	var body bytes.Buffer
	form := multipart.NewWriter(&body)
	for _, file := range files {
		lo.Must(lo.Must(form.CreateFormFile("files", file.Name)).Write(file.Content))
	}
	require.NoError(c.server.t, form.Close())
	return c.SendRequest(http.MethodPost, "/media", http.Header{"Content-Type": {form.FormDataContentType()}}, &body)
}

// UploadFiles uploads files and returns their uploads.
func (c *Client) UploadFiles(files ...File) []api.Upload {
	c.server.t.Helper()
	return DecodeBody[struct{ Items []api.Upload }](c.PostMedia(files...), http.StatusCreated).Items
}

// UploadPhoto uploads a small photo and returns its storage key.
func (c *Client) UploadPhoto() uuid.UUID {
	c.server.t.Helper()
	return c.UploadFiles(NewJPEG(40, 30))[0].StorageKey
}

// GetMedia sends the request that reads the photo with storageKey at full size.
func (c *Client) GetMedia(storageKey uuid.UUID) *Response {
	c.server.t.Helper()
	return c.Get("/media/" + storageKey.String())
}

// CountStoredUploads returns how many uploads have files in the media directory.
func (s *Server) CountStoredUploads() int {
	s.t.Helper()
	directories, err := filepath.Glob(filepath.Join(s.Config.MediaDirectory, "*", "*"))
	require.NoError(s.t, err)
	return len(directories)
}

// SetAvatar uploads a small photo as the client's avatar and returns its storage key.
func (c *Client) SetAvatar() uuid.UUID {
	c.server.t.Helper()
	storageKey := c.UploadPhoto()
	c.Put("/me/avatar", JSON{"storageKey": storageKey}).RequireStatus(http.StatusNoContent)
	return storageKey
}
