package media

import (
	"context"
	"errors"
	"fmt"
	"io"
	"mime/multipart"

	"github.com/google/uuid"
	"golang.org/x/sync/errgroup"
	"gorm.io/gorm"

	"kinstay/internal/api"
	"kinstay/internal/apperror"
)

const (
	filesField       = "files"
	maxFileCount     = 20
	maxFileMegabytes = 10
	maxFileBytes     = maxFileMegabytes << 20
)

// CreateUploads stores all of files or none of them, and returns their uploads in the same order.
func (s *Service) CreateUploads(ctx context.Context, callerID uuid.UUID, files []*multipart.FileHeader) ([]Upload, error) {
	if err := checkFileLimits(files); err != nil {
		return nil, err
	}
	uploads := make([]Upload, len(files))
	conversions, conversionCtx := errgroup.WithContext(ctx)
	// The limit keeps a large request from queueing all of its files ahead of other requests.
	conversions.SetLimit(maxConcurrentConversions)
	for index, file := range files {
		uploads[index] = Upload{StorageKey: uuid.New(), UploaderID: callerID}
		conversions.Go(func() error { return s.convertFile(conversionCtx, file, &uploads[index]) })
	}

	err := conversions.Wait()
	if err == nil {
		err = gorm.G[Upload](s.db).CreateInBatches(ctx, &uploads, maxFileCount)
	}
	if err != nil {
		return nil, errors.Join(err, s.files.deleteFiles(uploads))
	}
	return uploads, nil
}

func checkFileLimits(files []*multipart.FileHeader) error {
	if len(files) == 0 {
		return apperror.InvalidField(filesField, "Choose at least one photo.")
	}
	if len(files) > maxFileCount {
		return apperror.InvalidField(filesField, fmt.Sprintf("Add at most %d photos at a time.", maxFileCount))
	}
	for _, file := range files {
		if file.Size > maxFileBytes {
			return apperror.TooLarge(fmt.Sprintf("%s is too large. The limit is %d MB.", file.Filename, maxFileMegabytes))
		}
	}
	return nil
}

// convertFile writes both sizes of file under the storage key of upload, and sets its dimensions.
func (s *Service) convertFile(ctx context.Context, file *multipart.FileHeader, upload *Upload) (err error) {
	// This runs outside the request's goroutine, where a panic in a decoder would end the process.
	defer func() {
		if recovered := recover(); recovered != nil {
			err = fmt.Errorf("panic in image conversion: %v", recovered)
		}
	}()
	if err := s.conversions.Acquire(ctx, 1); err != nil {
		return err
	}
	defer s.conversions.Release(1)

	content, err := readFile(file)
	if err != nil {
		return err
	}
	photo, err := decodePhoto(file.Filename, content)
	if err != nil {
		return err
	}
	upload.Width, upload.Height = photo.Bounds().Dx(), photo.Bounds().Dy()
	if err := s.files.writeFile(upload.StorageKey, api.MediaSizeFull, photo); err != nil {
		return err
	}
	return s.files.writeFile(upload.StorageKey, api.MediaSizeThumbnail, createThumbnail(photo))
}

func readFile(file *multipart.FileHeader) ([]byte, error) {
	reader, err := file.Open()
	if err != nil {
		return nil, err
	}
	defer reader.Close()
	content := make([]byte, file.Size)
	_, err = io.ReadFull(reader, content)
	return content, err
}
