package demo

import (
	"bytes"
	"image"
	"image/jpeg"
	"mime/multipart"
	"net/http"
	"net/http/httptest"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/samber/lo/parallel"

	"kinstay/dev/demo/landscape"
	"kinstay/internal/api"
)

// PictureSource draws the picture for one demo photo.
type PictureSource func(scene landscape.Scene, seed int) image.Image

func (s *seeder) seedAvatars() {
	s.sendJSON(amara, http.MethodPut, "/me/avatar", api.SetAvatarJSONBody{StorageKey: s.uploadPictures(amara, landscape.Sunset)[0]}, nil)
	s.sendJSON(per, http.MethodPut, "/me/avatar", api.SetAvatarJSONBody{StorageKey: s.uploadPictures(per, landscape.Mountains)[0]}, nil)
}

// uploadPictures draws a new picture of each scene, uploads them as login and returns one storage
// key for each.
func (s *seeder) uploadPictures(login Login, scenes ...landscape.Scene) []uuid.UUID {
	storageKeys := make([]uuid.UUID, len(scenes))
	if len(scenes) == 0 {
		return storageKeys
	}
	files := parallel.Map(scenes, func(scene landscape.Scene, index int) []byte {
		var file bytes.Buffer
		lo.Must0(jpeg.Encode(&file, s.drawPicture(scene, s.pictureCount+index), &jpeg.Options{Quality: 92}))
		return file.Bytes()
	})
	s.pictureCount += len(scenes)

	var response struct{ Items []api.Upload }
	s.sendRequest(login, buildUploadRequest(files), &response)
	for index, upload := range response.Items {
		storageKeys[index] = upload.StorageKey
	}
	return storageKeys
}

func buildUploadRequest(files [][]byte) *http.Request {
	var body bytes.Buffer
	form := multipart.NewWriter(&body)
	for _, file := range files {
		lo.Must(lo.Must(form.CreateFormFile("files", "picture.jpg")).Write(file))
	}
	lo.Must0(form.Close())
	request := httptest.NewRequest(http.MethodPost, "/media", &body)
	request.Header.Set("Content-Type", form.FormDataContentType())
	return request
}
