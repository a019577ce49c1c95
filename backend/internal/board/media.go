package board

import (
	"context"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"gorm.io/gorm"

	"kinstay/internal/auth"
	"kinstay/internal/content"
	"kinstay/internal/database"
	"kinstay/internal/media"
)

// CanReadUpload implements media.AccessChecker for the photos of posts and the avatars of authors.
func (s *Service) CanReadUpload(ctx context.Context, userID, storageKey uuid.UUID) (bool, error) {
	photo, err := database.FindRow(ctx, gorm.G[postPhoto](s.db).Where("storage_key = ?", storageKey))
	if err != nil {
		return false, err
	}
	if photo != nil {
		return content.CanSee(ctx, s.db, userID, newTarget(photo.PostID))
	}
	avatarOwner, err := database.FindRow(ctx, gorm.G[auth.User](s.db).Where("avatar_key = ?", storageKey))
	if err != nil || avatarOwner == nil {
		return false, err
	}
	return content.CanSeeAuthor(ctx, s.db, userID, avatarOwner.ID)
}

// replacePhotos makes storageKeys the photos of postID. Those that it adds must be uploads of authorID.
func replacePhotos(ctx context.Context, tx *gorm.DB, authorID, postID uuid.UUID, storageKeys []uuid.UUID) error {
	var previousKeys []uuid.UUID
	if err := gorm.G[postPhoto](tx).Raw("DELETE FROM post_photos WHERE post_id = ? RETURNING storage_key", postID).Scan(ctx, &previousKeys); err != nil {
		return err
	}
	storageKeys = lo.Uniq(storageKeys)
	if err := media.AttachUploads(ctx, tx, authorID, "photoKeys", lo.Without(storageKeys, previousKeys...)...); err != nil {
		return err
	}
	for index, storageKey := range storageKeys {
		if _, err := database.InsertIfAbsent(ctx, tx, &postPhoto{PostID: postID, SortOrder: index, StorageKey: storageKey}); err != nil {
			return err
		}
	}
	return nil
}
