package media

import (
	"errors"
	"fmt"
	"image"
	"image/jpeg"
	"io/fs"
	"net/http"
	"os"
	"path/filepath"
	"time"

	"github.com/gin-gonic/gin"
	"github.com/google/uuid"

	"kinstay/internal/api"
	"kinstay/internal/apperror"
)

const jpegQuality = 85

// FileStore keeps the files of each upload in their own directory.
type FileStore struct {
	rootDirectory string
}

// NewFileStore returns a FileStore under rootDirectory, which it creates on the first write.
func NewFileStore(rootDirectory string) FileStore {
	return FileStore{rootDirectory: rootDirectory}
}

// CheckWritable creates the root directory, and fails unless a file can be stored in it.
func (f FileStore) CheckWritable() error {
	if err := os.MkdirAll(f.rootDirectory, 0o700); err != nil {
		return err
	}
	file, err := os.CreateTemp(f.rootDirectory, "*.tmp")
	if err != nil {
		return err
	}
	return errors.Join(file.Close(), os.Remove(file.Name()))
}

// ServeFile answers with one size of an upload. The caller has authorized the request.
func (f FileStore) ServeFile(c *gin.Context, storageKey uuid.UUID, size api.MediaSize, cacheControl string) error {
	file, err := os.Open(f.getFilePath(storageKey, size))
	if errors.Is(err, fs.ErrNotExist) {
		return apperror.NotFound()
	}
	if err != nil {
		return err
	}
	defer file.Close()
	c.Header("Cache-Control", cacheControl)
	c.Header("Content-Type", "image/jpeg")
	c.Header("ETag", fmt.Sprintf(`"%s-%s"`, storageKey, size))
	http.ServeContent(c.Writer, c.Request, "", time.Time{}, file)
	return nil
}

// writeFile renames a complete temporary file into place, so that no reader sees part of a photo.
func (f FileStore) writeFile(storageKey uuid.UUID, size api.MediaSize, photo image.Image) error {
	directory := f.getDirectory(storageKey)
	if err := os.MkdirAll(directory, 0o700); err != nil {
		return err
	}
	file, err := os.CreateTemp(directory, "*.tmp")
	if err != nil {
		return err
	}
	if err := errors.Join(jpeg.Encode(file, photo, &jpeg.Options{Quality: jpegQuality}), file.Sync(), file.Close()); err != nil {
		return err
	}
	return os.Rename(file.Name(), f.getFilePath(storageKey, size))
}

func (f FileStore) deleteFiles(uploads []Upload) error {
	var errs []error
	for _, upload := range uploads {
		errs = append(errs, os.RemoveAll(f.getDirectory(upload.StorageKey)))
	}
	return errors.Join(errs...)
}

// getDirectory shards by the key's first two digits, so that no directory grows very large.
func (f FileStore) getDirectory(storageKey uuid.UUID) string {
	name := storageKey.String()
	return filepath.Join(f.rootDirectory, name[:2], name)
}

func (f FileStore) getFilePath(storageKey uuid.UUID, size api.MediaSize) string {
	return filepath.Join(f.getDirectory(storageKey), string(size)+".jpg")
}
