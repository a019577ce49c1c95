package guide

import (
	"context"
	"crypto/rand"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"kinstay/internal/api"
	"kinstay/internal/apperror"
	"kinstay/internal/database"
	"kinstay/internal/group"
	"kinstay/internal/property"
	"kinstay/internal/realtime"
)

// Service reads and writes guides.
type Service struct {
	db        *gorm.DB
	publicURL string
}

// NewService returns a Service whose guest links start with publicURL.
func NewService(db *gorm.DB, publicURL string) *Service {
	return &Service{db: db, publicURL: publicURL}
}

// ListGuides returns the guides of all of a group's properties, by kind and title.
func (s *Service) ListGuides(ctx context.Context, callerID, groupID uuid.UUID) ([]Guide, error) {
	if _, err := group.RequireMembership(ctx, s.db, callerID, groupID); err != nil {
		return nil, err
	}
	return queryGuides(s.db).
		Where("property_id IN (SELECT id FROM properties WHERE group_id = ?)", groupID).
		Order("kind, lower(title), id").
		Find(ctx)
}

// CreateGuide adds a guide to a property.
func (s *Service) CreateGuide(ctx context.Context, callerID, propertyID uuid.UUID, input api.GuideInput) (Guide, error) {
	return database.RunTransaction(ctx, s.db, func(tx *gorm.DB) (Guide, error) {
		target, err := property.RequireManager(ctx, tx, callerID, propertyID, database.RowLock)
		if err != nil {
			return Guide{}, err
		}
		created, err := saveGuide(ctx, tx, callerID, Guide{ID: uuid.New(), PropertyID: propertyID, PublicToken: rand.Text()}, input)
		if err != nil {
			return Guide{}, err
		}
		return created, publishUpdate(ctx, tx, target.GroupID)
	})
}

// UpdateGuide replaces a guide that is still at expectedVersion.
func (s *Service) UpdateGuide(ctx context.Context, callerID, guideID uuid.UUID, expectedVersion int, input api.GuideInput) (Guide, error) {
	return database.RunTransaction(ctx, s.db, func(tx *gorm.DB) (Guide, error) {
		previous, groupID, err := requireManagedGuide(ctx, tx, callerID, guideID, database.RowLock)
		if err != nil {
			return Guide{}, err
		}
		if previous.Version != expectedVersion {
			return Guide{}, apperror.Conflict("Someone changed this guide while you were editing it.")
		}
		updated, err := saveGuide(ctx, tx, callerID, previous, input)
		if err != nil {
			return Guide{}, err
		}
		return updated, publishUpdate(ctx, tx, groupID)
	})
}

// DeleteGuide deletes a guide, which releases its photos.
func (s *Service) DeleteGuide(ctx context.Context, callerID, guideID uuid.UUID) error {
	return s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		_, groupID, err := requireManagedGuide(ctx, tx, callerID, guideID)
		if err != nil {
			return err
		}
		if _, err := gorm.G[Guide](tx).Where("id = ?", guideID).Delete(ctx); err != nil {
			return err
		}
		return publishUpdate(ctx, tx, groupID)
	})
}

// CanReadUpload implements media.AccessChecker.
func (s *Service) CanReadUpload(ctx context.Context, userID, storageKey uuid.UUID) (bool, error) {
	stepCount, err := gorm.G[Step](s.db).
		Where(`photo_key = ? AND EXISTS (
			SELECT FROM guides JOIN properties ON properties.id = property_id JOIN memberships USING (group_id)
			WHERE guides.id = guide_id AND user_id = ? AND status = ?)`, storageKey, userID, group.StatusActive).
		Count(ctx, "*")
	return stepCount > 0, err
}

// requireManagedGuide returns a guide without its steps and the ID of its group, provided that
// callerID manages its property.
func requireManagedGuide(ctx context.Context, db *gorm.DB, callerID, guideID uuid.UUID, clauses ...clause.Expression) (Guide, uuid.UUID, error) {
	guide, err := database.RequireRow(ctx, gorm.G[Guide](db, clauses...).Where("id = ?", guideID))
	if err != nil {
		return Guide{}, uuid.Nil, err
	}
	target, err := property.RequireManager(ctx, db, callerID, guide.PropertyID)
	return guide, target.GroupID, err
}

func queryGuides(db *gorm.DB) gorm.ChainInterface[Guide] {
	return gorm.G[Guide](db).Preload("Steps", func(query gorm.PreloadBuilder) error {
		query.Order("sort_order")
		return nil
	})
}

func publishUpdate(ctx context.Context, tx *gorm.DB, groupID uuid.UUID) error {
	return realtime.Publish(ctx, tx, api.RealtimeEvent{Type: api.RealtimeEventTypeGuideUpdated, GroupID: groupID})
}
