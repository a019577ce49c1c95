package media

import (
	"context"

	"github.com/google/uuid"
	"github.com/jonboulle/clockwork"
	"golang.org/x/sync/semaphore"
	"gorm.io/gorm"

	"kinstay/internal/apperror"
	"kinstay/internal/database"
)

// maxConcurrentConversions bounds memory: a photo takes up to about 80 MB while it is decoded, and
// the heap grows to twice that between collections.
const maxConcurrentConversions = 2

// AccessChecker is implemented by each feature that attaches uploads.
type AccessChecker interface {
	// CanReadUpload reports whether storageKey is attached to something of this feature that userID
	// can see.
	CanReadUpload(ctx context.Context, userID, storageKey uuid.UUID) (bool, error)
}

// Service stores, authorizes and deletes uploads.
type Service struct {
	db          *gorm.DB
	clock       clockwork.Clock
	files       FileStore
	checkers    []AccessChecker
	conversions *semaphore.Weighted
}

// NewService returns a Service that consults checkers in order.
func NewService(db *gorm.DB, clock clockwork.Clock, files FileStore, checkers ...AccessChecker) *Service {
	return &Service{db: db, clock: clock, files: files, checkers: checkers, conversions: semaphore.NewWeighted(maxConcurrentConversions)}
}

// RequireReadAccess fails with apperror.NotFound unless callerID made the upload or can see what it
// is attached to.
func (s *Service) RequireReadAccess(ctx context.Context, callerID, storageKey uuid.UUID) error {
	upload, err := GetUpload(ctx, s.db, storageKey)
	switch {
	case err != nil:
		return err
	case upload.isReleased():
		return apperror.NotFound()
	case upload.UploaderID == callerID:
		return nil
	}
	for _, checker := range s.checkers {
		if canRead, err := checker.CanReadUpload(ctx, callerID, storageKey); err != nil || canRead {
			return err
		}
	}
	return apperror.NotFound()
}

// GetUpload returns the upload with storageKey, without authorization.
func GetUpload(ctx context.Context, db *gorm.DB, storageKey uuid.UUID) (Upload, error) {
	return database.RequireRow(ctx, gorm.G[Upload](db).Where("storage_key = ?", storageKey))
}

// AttachUploads fails on the request field unless storageKeys are distinct uploads of callerID that
// have never been attached. The caller stores a reference to each of them in tx. For an edit, it
// passes only the keys that the edit adds.
func AttachUploads(ctx context.Context, tx *gorm.DB, callerID uuid.UUID, field string, storageKeys ...uuid.UUID) error {
	if len(storageKeys) == 0 {
		return nil
	}
	attachedCount, err := gorm.G[Upload](tx).
		Where("storage_key IN ? AND uploader_id = ? AND NOT was_attached", storageKeys, callerID).
		Update(ctx, "was_attached", true)
	if err != nil {
		return err
	}
	if attachedCount != len(storageKeys) {
		return apperror.InvalidField(field, "A photo is no longer available. Remove it and add it again.")
	}
	return nil
}
