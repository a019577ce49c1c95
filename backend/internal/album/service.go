package album

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"kinstay/internal/api"
	"kinstay/internal/apperror"
	"kinstay/internal/database"
	"kinstay/internal/group"
	"kinstay/internal/realtime"
	"kinstay/internal/text"
)

// Service manages albums and their photos.
type Service struct {
	db *gorm.DB
}

// NewService returns a Service.
func NewService(db *gorm.DB) *Service {
	return &Service{db: db}
}

// ListAlbums returns a group's albums by year, newest first.
func (s *Service) ListAlbums(ctx context.Context, callerID, groupID uuid.UUID) ([]Summary, error) {
	membership, err := group.RequireMembership(ctx, s.db, callerID, groupID)
	if err != nil {
		return nil, err
	}
	return querySummaries(s.db, membership).Where("group_id = ?", groupID).Order("year DESC, sort_order DESC").Find(ctx)
}

// GetAlbum returns one album.
func (s *Service) GetAlbum(ctx context.Context, callerID, albumID uuid.UUID) (Summary, error) {
	return requireSummary(ctx, s.db, callerID, albumID)
}

// CreateAlbum adds an empty album to a group.
func (s *Service) CreateAlbum(ctx context.Context, callerID, groupID uuid.UUID, title string, year int) (Summary, error) {
	return database.RunTransaction(ctx, s.db, func(tx *gorm.DB) (Summary, error) {
		if _, err := group.RequireMembership(ctx, tx, callerID, groupID); err != nil {
			return Summary{}, err
		}
		album := Album{ID: uuid.New(), GroupID: groupID, CreatorID: callerID, Year: year, Title: text.NormalizeLine(title)}
		if err := gorm.G[Album](tx).Create(ctx, &album); err != nil {
			return Summary{}, err
		}
		return Summary{Album: album, CanEdit: true, CanDelete: true}, publishUpdate(ctx, tx, groupID)
	})
}

// UpdateAlbum replaces an album's title and year.
func (s *Service) UpdateAlbum(ctx context.Context, callerID, albumID uuid.UUID, title string, year int) error {
	return s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		summary, err := requireSummary(ctx, tx, callerID, albumID)
		if err != nil {
			return err
		}
		if !summary.CanEdit {
			return apperror.Forbidden("Only an admin or the person who made this album can change it.")
		}
		if _, err := gorm.G[Album](tx).Where("id = ?", albumID).Updates(ctx, Album{Title: text.NormalizeLine(title), Year: year}); err != nil {
			return err
		}
		return publishUpdate(ctx, tx, summary.GroupID)
	})
}

// DeleteAlbum deletes an album with its photos.
func (s *Service) DeleteAlbum(ctx context.Context, callerID, albumID uuid.UUID) error {
	return s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		// The lock keeps another member from adding a photo between the check and the deletion.
		summary, err := requireSummary(ctx, tx, callerID, albumID, database.RowLock)
		if err != nil {
			return err
		}
		if !summary.CanDelete {
			return apperror.Forbidden("Only an admin can delete an album that someone else made or added photos to.")
		}
		if _, err := gorm.G[Album](tx).Where("id = ?", albumID).Delete(ctx); err != nil {
			return err
		}
		return publishUpdate(ctx, tx, summary.GroupID)
	})
}

func publishUpdate(ctx context.Context, tx *gorm.DB, groupID uuid.UUID) error {
	return realtime.Publish(ctx, tx, api.RealtimeEvent{Type: api.RealtimeEventTypeAlbumUpdated, GroupID: groupID})
}
