package reaction

import (
	"context"

	"gorm.io/gorm"

	"kinstay/internal/content"
	"kinstay/internal/database"
)

// Service adds and removes reactions.
type Service struct {
	db *gorm.DB
}

// NewService returns a Service.
func NewService(db *gorm.DB) *Service {
	return &Service{db: db}
}

// AddReaction stores reaction, if its user can see its target.
func (s *Service) AddReaction(ctx context.Context, reaction Reaction) error {
	return s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if _, err := content.RequireAccess(ctx, tx, reaction.UserID, reaction.Target); err != nil {
			return err
		}
		if isInserted, err := database.InsertIfAbsent(ctx, tx, &reaction); err != nil || !isInserted {
			return err
		}
		return content.PublishUpdate(ctx, tx, reaction.Target)
	})
}

// RemoveReaction deletes reaction, if its user can see its target.
func (s *Service) RemoveReaction(ctx context.Context, reaction Reaction) error {
	return s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if _, err := content.RequireAccess(ctx, tx, reaction.UserID, reaction.Target); err != nil {
			return err
		}
		deletedCount, err := gorm.G[Reaction](tx).
			Where(reaction.BuildTargetCondition()).
			Where("user_id = ? AND emoji = ?", reaction.UserID, reaction.Emoji).
			Delete(ctx)
		if err != nil || deletedCount == 0 {
			return err
		}
		return content.PublishUpdate(ctx, tx, reaction.Target)
	})
}
