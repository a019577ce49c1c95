package album

import (
	"context"
	"time"

	"github.com/samber/lo"

	"kinstay/internal/api"
	"kinstay/internal/apperror"
	"kinstay/internal/caller"
	"kinstay/internal/property"
)

// cameraTimezone converts Photo.TakenAt without shifting it, because a camera's zone is unknown.
var cameraTimezone = property.Timezone{Location: time.UTC}

// Handler implements the album and photo operations of api.StrictServerInterface.
type Handler struct {
	service *Service
}

// NewHandler returns a Handler.
func NewHandler(service *Service) *Handler {
	return &Handler{service: service}
}

func (h *Handler) ListAlbums(ctx context.Context, request api.ListAlbumsRequestObject) (api.ListAlbumsResponseObject, error) {
	summaries, err := h.service.ListAlbums(ctx, caller.GetUserID(ctx), request.GroupID)
	if err != nil {
		return nil, err
	}
	items := lo.Map(summaries, func(summary Summary, _ int) api.Album { return toAPIAlbum(summary) })
	return api.ListAlbums200JSONResponse{Items: items}, nil
}

func (h *Handler) CreateAlbum(ctx context.Context, request api.CreateAlbumRequestObject) (api.CreateAlbumResponseObject, error) {
	summary, err := h.service.CreateAlbum(ctx, caller.GetUserID(ctx), request.GroupID, request.Body.Title, request.Body.Year)
	if err != nil {
		return nil, err
	}
	return api.CreateAlbum201JSONResponse(toAPIAlbum(summary)), nil
}

func (h *Handler) GetAlbum(ctx context.Context, request api.GetAlbumRequestObject) (api.GetAlbumResponseObject, error) {
	summary, err := h.service.GetAlbum(ctx, caller.GetUserID(ctx), request.AlbumID)
	if err != nil {
		return nil, err
	}
	return api.GetAlbum200JSONResponse(toAPIAlbum(summary)), nil
}

func (h *Handler) UpdateAlbum(ctx context.Context, request api.UpdateAlbumRequestObject) (api.UpdateAlbumResponseObject, error) {
	err := h.service.UpdateAlbum(ctx, caller.GetUserID(ctx), request.AlbumID, request.Body.Title, request.Body.Year)
	return api.UpdateAlbum204Response{}, err
}

func (h *Handler) DeleteAlbum(ctx context.Context, request api.DeleteAlbumRequestObject) (api.DeleteAlbumResponseObject, error) {
	return api.DeleteAlbum204Response{}, h.service.DeleteAlbum(ctx, caller.GetUserID(ctx), request.AlbumID)
}

func (h *Handler) ListPhotos(ctx context.Context, request api.ListPhotosRequestObject) (api.ListPhotosResponseObject, error) {
	page, err := h.service.ListPhotos(ctx, caller.GetUserID(ctx), request.AlbumID, lo.FromPtr(request.Params.Cursor))
	if err != nil {
		return nil, err
	}
	items := lo.Map(page.Rows, func(photo Photo, _ int) api.Photo { return toAPIPhoto(photo) })
	return api.ListPhotos200JSONResponse{Items: items, NextCursor: lo.EmptyableToPtr(page.NextCursor)}, nil
}

func (h *Handler) AddPhoto(ctx context.Context, request api.AddPhotoRequestObject) (api.AddPhotoResponseObject, error) {
	takenAt, err := parseTakenAt(request.Body.TakenAt)
	if err != nil {
		return nil, err
	}
	photo, err := h.service.AddPhoto(ctx, caller.GetUserID(ctx), request.AlbumID, request.Body.StorageKey, takenAt)
	if err != nil {
		return nil, err
	}
	return api.AddPhoto201JSONResponse(toAPIPhoto(photo)), nil
}

func (h *Handler) GetPhoto(ctx context.Context, request api.GetPhotoRequestObject) (api.GetPhotoResponseObject, error) {
	photo, err := h.service.GetPhoto(ctx, caller.GetUserID(ctx), request.PhotoID)
	if err != nil {
		return nil, err
	}
	return api.GetPhoto200JSONResponse(toAPIPhoto(photo)), nil
}

func (h *Handler) DeletePhoto(ctx context.Context, request api.DeletePhotoRequestObject) (api.DeletePhotoResponseObject, error) {
	return api.DeletePhoto204Response{}, h.service.DeletePhoto(ctx, caller.GetUserID(ctx), request.PhotoID)
}

func parseTakenAt(value *api.LocalDateTime) (*time.Time, error) {
	if value == nil {
		return nil, nil
	}
	takenAt, err := cameraTimezone.ParseLocalDateTime(*value)
	if err != nil {
		return nil, apperror.InvalidField("takenAt", "This isn’t a real date and time.")
	}
	return &takenAt, nil
}

func toAPIAlbum(summary Summary) api.Album {
	return api.Album{
		ID:         summary.ID,
		Title:      summary.Title,
		Year:       summary.Year,
		PhotoCount: summary.PhotoCount,
		CoverKey:   summary.CoverKey,
		CanEdit:    summary.CanEdit,
		CanDelete:  summary.CanDelete,
	}
}

func toAPIPhoto(photo Photo) api.Photo {
	result := api.Photo{
		ID:                  photo.ID,
		AlbumID:             photo.AlbumID,
		UploaderID:          photo.UploaderID,
		UploaderDisplayName: photo.UploaderDisplayName,
		StorageKey:          photo.StorageKey,
		Width:               photo.Width,
		Height:              photo.Height,
		CreatedAt:           photo.CreatedAt.UTC(),
		Reactions:           photo.Reactions,
		CommentCount:        photo.CommentCount,
	}
	if photo.TakenAt != nil {
		result.TakenAt = new(cameraTimezone.FormatLocalDateTime(*photo.TakenAt))
	}
	return result
}
