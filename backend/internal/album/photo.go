package album

import (
	"context"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"kinstay/internal/apperror"
	"kinstay/internal/database"
	"kinstay/internal/group"
	"kinstay/internal/media"
)

const pageSize = 60

// ListPhotos returns the page of an album that follows cursor, most recently added first.
func (s *Service) ListPhotos(ctx context.Context, callerID, albumID uuid.UUID, cursor string) (database.Page[Photo], error) {
	if _, _, err := requireAlbum(ctx, s.db, callerID, albumID); err != nil {
		return database.Page[Photo]{}, err
	}
	return database.FindPage(ctx, queryVisiblePhotos(s.db, callerID).Where("album_id = ?", albumID), database.NewestFirst, cursor, pageSize)
}

// GetPhoto returns one photo.
func (s *Service) GetPhoto(ctx context.Context, callerID, photoID uuid.UUID) (Photo, error) {
	photo, _, err := requirePhoto(ctx, s.db, callerID, photoID)
	return photo, err
}

// AddPhoto puts an upload of callerID in an album. When they have already done so, the stored photo
// is returned, so a request whose response was lost can be repeated.
func (s *Service) AddPhoto(ctx context.Context, callerID, albumID, storageKey uuid.UUID, takenAt *time.Time) (Photo, error) {
	return database.RunTransaction(ctx, s.db, func(tx *gorm.DB) (Photo, error) {
		album, _, err := requireAlbum(ctx, tx, callerID, albumID, database.RowLock)
		if err != nil {
			return Photo{}, err
		}
		storedPhoto := queryVisiblePhotos(tx, callerID).Where("album_id = ? AND uploader_id = ? AND storage_key = ?", albumID, callerID, storageKey)
		existing, err := database.FindRow(ctx, storedPhoto)
		if err != nil {
			return Photo{}, err
		}
		if existing != nil {
			return *existing, nil
		}

		photo := Photo{ID: uuid.New(), AlbumID: albumID, UploaderID: callerID, StorageKey: storageKey, TakenAt: takenAt}
		if err := insertPhoto(ctx, tx, photo); err != nil {
			return Photo{}, err
		}
		if err := publishUpdate(ctx, tx, album.GroupID); err != nil {
			return Photo{}, err
		}
		return storedPhoto.Take(ctx)
	})
}

// DeletePhoto deletes a photo of callerID, or any photo for an admin.
func (s *Service) DeletePhoto(ctx context.Context, callerID, photoID uuid.UUID) error {
	return s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		photo, membership, err := requirePhoto(ctx, tx, callerID, photoID)
		if err != nil {
			return err
		}
		if photo.UploaderID != callerID && !membership.HasRole(group.RoleAdmin) {
			return apperror.Forbidden("Only an admin or the person who added this photo can delete it.")
		}
		if _, err := gorm.G[Photo](tx).Where("id = ?", photoID).Delete(ctx); err != nil {
			return err
		}
		return publishUpdate(ctx, tx, membership.GroupID)
	})
}

// insertPhoto attaches the upload of photo and stores photo with the upload's dimensions.
func insertPhoto(ctx context.Context, tx *gorm.DB, photo Photo) error {
	if err := media.AttachUploads(ctx, tx, photo.UploaderID, "storageKey", photo.StorageKey); err != nil {
		return err
	}
	upload, err := media.GetUpload(ctx, tx, photo.StorageKey)
	if err != nil {
		return err
	}
	photo.Width, photo.Height = upload.Width, upload.Height
	return gorm.G[Photo](tx).Create(ctx, &photo)
}
