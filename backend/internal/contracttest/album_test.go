package contracttest

import (
	"kinstay/internal/api"
	"kinstay/internal/testutil"
)

var albumInput = api.AlbumInput{Title: "Ski week", Year: 2026}

var albumRequestBuilders = map[string]requestBuilder{
	"listAlbums":  buildGroupRequest,
	"getAlbum":    buildAlbumRequest,
	"deleteAlbum": buildAlbumRequest,
	"listPhotos":  buildAlbumRequest,
	"getPhoto":    buildPhotoRequest,
	"deletePhoto": buildPhotoRequest,
	"createAlbum": func(group *testutil.Group) request {
		return request{pathValues: []any{group.ID}, body: albumInput}
	},
	"updateAlbum": func(group *testutil.Group) request {
		return request{pathValues: []any{group.CreateAlbum(group.Member).ID}, body: albumInput}
	},
	"addPhoto": func(group *testutil.Group) request {
		body := api.PhotoInput{StorageKey: group.Admin.UploadPhoto(), TakenAt: new("2026-07-03T14:05")}
		return request{pathValues: []any{group.CreateAlbum(group.Member).ID}, body: body}
	},
	"getMedia": func(group *testutil.Group) request {
		return request{pathValues: []any{createAlbumPhoto(group).StorageKey}}
	},
}

func buildAlbumRequest(group *testutil.Group) request {
	return request{pathValues: []any{createAlbumPhoto(group).AlbumID}}
}

func buildPhotoRequest(group *testutil.Group) request {
	return request{pathValues: []any{createAlbumPhoto(group).ID}}
}

func createAlbumPhoto(group *testutil.Group) api.Photo {
	return group.Member.AddPhoto(group.CreateAlbum(group.Member))
}
