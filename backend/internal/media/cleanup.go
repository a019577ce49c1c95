package media

import (
	"context"
	"time"

	"gorm.io/gorm"

	"kinstay/internal/database"
)

const (
	unattachedLifetime = 24 * time.Hour
	deletionBatchSize  = 500
)

// DeleteUnusedUploads deletes the released uploads, and those left unattached for a day.
func (s *Service) DeleteUnusedUploads(ctx context.Context) error {
	for {
		deletedCount, err := s.deleteUnusedBatch(ctx)
		if err != nil || deletedCount < deletionBatchSize {
			return err
		}
	}
}

// deleteUnusedBatch commits only after the files are gone, so that the next run retries a failure.
func (s *Service) deleteUnusedBatch(ctx context.Context) (int, error) {
	return database.RunTransaction(ctx, s.db, func(tx *gorm.DB) (int, error) {
		uploads, err := gorm.G[Upload](tx).Raw(`
			DELETE FROM uploads WHERE storage_key IN (
				SELECT storage_key FROM uploads
				WHERE reference_count = 0 AND (was_attached OR created_at <= ?)
				LIMIT ? FOR UPDATE SKIP LOCKED
			) RETURNING storage_key`, s.clock.Now().Add(-unattachedLifetime), deletionBatchSize).Find(ctx)
		if err != nil {
			return 0, err
		}
		return len(uploads), s.files.deleteFiles(uploads)
	})
}
