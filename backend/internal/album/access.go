package album

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"kinstay/internal/content"
	"kinstay/internal/database"
	"kinstay/internal/group"
)

// CanReadUpload implements media.AccessChecker.
func (s *Service) CanReadUpload(ctx context.Context, userID, storageKey uuid.UUID) (bool, error) {
	photo, err := database.FindRow(ctx, gorm.G[Photo](s.db).Select("id").Where("storage_key = ?", storageKey))
	if err != nil || photo == nil {
		return false, err
	}
	return content.CanSee(ctx, s.db, userID, content.NewTarget(content.TypePhoto, photo.ID))
}

// requireAlbum returns an album and the membership of callerID in its group.
func requireAlbum(ctx context.Context, db *gorm.DB, callerID, albumID uuid.UUID, clauses ...clause.Expression) (Album, group.Membership, error) {
	album, err := database.RequireRow(ctx, gorm.G[Album](db, clauses...).Where("id = ?", albumID))
	if err != nil {
		return Album{}, group.Membership{}, err
	}
	membership, err := group.RequireMembership(ctx, db, callerID, album.GroupID)
	return album, membership, err
}

func requireSummary(ctx context.Context, db *gorm.DB, callerID, albumID uuid.UUID, clauses ...clause.Expression) (Summary, error) {
	_, membership, err := requireAlbum(ctx, db, callerID, albumID, clauses...)
	if err != nil {
		return Summary{}, err
	}
	return database.RequireRow(ctx, querySummaries(db, membership).Where("id = ?", albumID))
}

// requirePhoto returns a photo that callerID can see, and their membership in its group.
func requirePhoto(ctx context.Context, db *gorm.DB, callerID, photoID uuid.UUID) (Photo, group.Membership, error) {
	photo, err := database.RequireRow(ctx, queryVisiblePhotos(db, callerID).Where("id = ?", photoID))
	if err != nil {
		return Photo{}, group.Membership{}, err
	}
	_, membership, err := requireAlbum(ctx, db, callerID, photo.AlbumID)
	return photo, membership, err
}
