package guide

import (
	"context"
	"crypto/rand"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"kinstay/internal/database"
)

// GuestGuide is all that a public token reveals.
type GuestGuide struct {
	PublicToken string
	Title       string
	Steps       []GuestStep
}

// GuestStep has its photo's size, so that the page does not shift while photos load.
type GuestStep struct {
	Order       int `gorm:"column:sort_order"`
	Text        string
	PhotoKey    *uuid.UUID
	PhotoWidth  int
	PhotoHeight int
}

// GetGuestURL returns the address of a guide's guest page.
func (s *Service) GetGuestURL(ctx context.Context, callerID, guideID uuid.UUID) (string, error) {
	guide, _, err := requireManagedGuide(ctx, s.db, callerID, guideID)
	if err != nil {
		return "", err
	}
	return s.buildGuestURL(guide.PublicToken), nil
}

// RegenerateGuestURL replaces a guide's public token and returns the new address. The guide's version
// stays the same, so an edit in progress can still be saved.
func (s *Service) RegenerateGuestURL(ctx context.Context, callerID, guideID uuid.UUID) (string, error) {
	return database.RunTransaction(ctx, s.db, func(tx *gorm.DB) (string, error) {
		_, groupID, err := requireManagedGuide(ctx, tx, callerID, guideID, database.RowLock)
		if err != nil {
			return "", err
		}
		publicToken := rand.Text()
		if _, err := gorm.G[Guide](tx).Where("id = ?", guideID).Update(ctx, "public_token", publicToken); err != nil {
			return "", err
		}
		return s.buildGuestURL(publicToken), publishUpdate(ctx, tx, groupID)
	})
}

// FindGuestGuide returns the guide with publicToken, or nil when there is none.
func (s *Service) FindGuestGuide(ctx context.Context, publicToken string) (*GuestGuide, error) {
	guide, err := database.FindRow(ctx, gorm.G[Guide](s.db).Where("public_token = ?", publicToken))
	if err != nil || guide == nil {
		return nil, err
	}
	steps, err := gorm.G[GuestStep](s.db).Raw(`
		SELECT sort_order, text, photo_key, width AS photo_width, height AS photo_height
		FROM guide_steps LEFT JOIN uploads ON storage_key = photo_key
		WHERE guide_id = ? ORDER BY sort_order`, guide.ID).Find(ctx)
	return &GuestGuide{PublicToken: publicToken, Title: guide.Title, Steps: steps}, err
}

// RequireGuestPhoto fails with apperror.NotFound unless the guide with publicToken shows storageKey.
func (s *Service) RequireGuestPhoto(ctx context.Context, publicToken string, storageKey uuid.UUID) error {
	query := gorm.G[Step](s.db).Where("photo_key = ? AND guide_id = (SELECT id FROM guides WHERE public_token = ?)", storageKey, publicToken)
	_, err := database.RequireRow(ctx, query)
	return err
}

func (s *Service) buildGuestURL(publicToken string) string {
	return s.publicURL + "/guest/" + publicToken
}
