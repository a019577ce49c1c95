package guide

import (
	"context"
	"fmt"
	"slices"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"kinstay/internal/api"
	"kinstay/internal/apperror"
	"kinstay/internal/media"
	"kinstay/internal/text"
)

// saveGuide stores input as the next version of guide.
func saveGuide(ctx context.Context, tx *gorm.DB, callerID uuid.UUID, guide Guide, input api.GuideInput) (Guide, error) {
	guide.Kind = input.Kind
	guide.Title = text.NormalizeLine(input.Title)
	guide.Version++
	guide.Steps = lo.Map(input.Steps, func(step api.GuideStep, index int) Step {
		return Step{GuideID: guide.ID, ID: step.ID, Order: index + 1, Text: text.NormalizeMultiline(step.Text), PhotoKey: step.PhotoKey}
	})
	if len(lo.FindDuplicatesBy(guide.Steps, func(step Step) uuid.UUID { return step.ID })) > 0 {
		return Guide{}, apperror.InvalidField("steps", "A step is listed twice.")
	}
	if err := attachNewPhotos(ctx, tx, callerID, guide); err != nil {
		return Guide{}, err
	}
	if err := gorm.G[Guide](tx, clause.OnConflict{UpdateAll: true}).Omit(clause.Associations).Create(ctx, &guide); err != nil {
		return Guide{}, err
	}
	if _, err := queryStoredSteps(tx, guide).Delete(ctx); err != nil {
		return Guide{}, err
	}
	return guide, gorm.G[Step](tx).CreateInBatches(ctx, &guide.Steps, len(guide.Steps))
}

// attachNewPhotos attaches the photos of guide that its stored steps do not have. A stored photo
// counts for one step only, so media.AttachUploads refuses a second use of it.
func attachNewPhotos(ctx context.Context, tx *gorm.DB, callerID uuid.UUID, guide Guide) error {
	var storedKeys []uuid.UUID
	if err := queryStoredSteps(tx, guide).Where("photo_key IS NOT NULL").Select("photo_key").Scan(ctx, &storedKeys); err != nil {
		return err
	}
	for index, step := range guide.Steps {
		if step.PhotoKey == nil {
			continue
		}
		if slices.Contains(storedKeys, *step.PhotoKey) {
			storedKeys = lo.Without(storedKeys, *step.PhotoKey)
		} else if err := media.AttachUploads(ctx, tx, callerID, fmt.Sprintf("steps.%d.photoKey", index), *step.PhotoKey); err != nil {
			return err
		}
	}
	return nil
}

func queryStoredSteps(db *gorm.DB, guide Guide) gorm.ChainInterface[Step] {
	return gorm.G[Step](db).Where("guide_id = ?", guide.ID)
}
