package media

import (
	"cmp"
	"errors"
	"fmt"
	"io/fs"
	"net/http"

	"github.com/gin-gonic/gin"
	"github.com/google/uuid"
	"github.com/samber/lo"

	"kinstay/internal/api"
	"kinstay/internal/apperror"
	"kinstay/internal/caller"
)

const (
	multipartOverheadBytes = 1 << 20
	maxRequestBytes        = maxFileCount*maxFileBytes + multipartOverheadBytes
)

// Handler serves the media routes.
type Handler struct {
	service *Service
}

// NewHandler returns a Handler.
func NewHandler(service *Service) *Handler {
	return &Handler{service: service}
}

// UploadMedia stores the files of a multipart request.
func (h *Handler) UploadMedia(c *gin.Context) error {
	c.Request.Body = http.MaxBytesReader(c.Writer, c.Request.Body, maxRequestBytes)
	form, err := c.MultipartForm()
	if err != nil {
		return describeFormError(err)
	}
	// net/http removes temporary files only for its own Request, and the middleware made a copy.
	defer func() { _ = form.RemoveAll() }()

	ctx := c.Request.Context()
	uploads, err := h.service.CreateUploads(ctx, caller.GetUserID(ctx), form.File[filesField])
	if err != nil {
		return err
	}
	c.JSON(http.StatusCreated, gin.H{"items": lo.Map(uploads, func(upload Upload, _ int) api.Upload {
		return api.Upload{StorageKey: upload.StorageKey, Width: upload.Width, Height: upload.Height}
	})})
	return nil
}

// GetMedia answers with a photo or its thumbnail.
func (h *Handler) GetMedia(c *gin.Context) error {
	storageKey, err := uuid.Parse(c.Param("key"))
	if err != nil {
		return apperror.NotFound()
	}
	ctx := c.Request.Context()
	if err := h.service.RequireReadAccess(ctx, caller.GetUserID(ctx), storageKey); err != nil {
		return err
	}
	// Vary keeps a browser from reusing one session's copy for the next person who signs in.
	c.Writer.Header().Add("Vary", "Authorization")
	size := cmp.Or(api.MediaSize(c.Query("size")), api.MediaSizeFull)
	return h.service.files.ServeFile(c, storageKey, size, "private, max-age=31536000, immutable")
}

func describeFormError(err error) error {
	if _, isTooLarge := errors.AsType[*http.MaxBytesError](err); isTooLarge {
		return apperror.TooLarge(fmt.Sprintf("That is too much to send at once. The limit is %d photos of %d MB.", maxFileCount, maxFileMegabytes))
	}
	if _, isDiskError := errors.AsType[*fs.PathError](err); isDiskError {
		return fmt.Errorf("buffer multipart form: %w", err)
	}
	return apperror.InvalidField(filesField, "The photos didn’t arrive complete. Please try again.")
}
